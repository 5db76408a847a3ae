import { distanceMetres, formatDistance, type AddressSnapshot, type Point } from '@chicken-mutton/core';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import House from 'lucide-react-native/icons/house';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { classes } from '@/components/ui/classes';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { shadows } from '@/constants/theme';
import type { Frame } from '@/lib/tracking/frame';
import { extendRide, newRide, type RiderFix } from '@/lib/tracking/ride';
import { canShowMap, MapCanvas } from './MapCanvas';
import { PlacePin, RiderPin } from './pins';
import type { MapLine, MapPin } from './scene';
import { TripStrip } from './TripStrip';
import { useGlide } from './use-glide';

export interface TripMapProps {
  kitchen: Point;
  door: AddressSnapshot;
  /** The latest fix, or null before the first. */
  rider: RiderFix | null;
  /** Fixes from before the map was opened. */
  earlier?: RiderFix[];
  /** Greys the rider, and says that the position is out of date. */
  stale?: boolean;
  doorLabel?: string;
  /** Points of height that a panel covers. */
  coveredBottom?: number;
  /** Gives it a size. */
  className?: string;
}

const AT_THE_DOOR_METRES = 30;
const IN_THE_AREA_METRES = 500;
/** Any nearer, and the kitchen's pin would only blot the door's. */
const PINS_APART_METRES = 50;

function distanceText(metres: number, { rider, door }: TripMapProps): string {
  if (door.approximate) return metres < IN_THE_AREA_METRES ? 'In the area' : `About ${formatDistance(metres)} away`;
  return rider && metres < AT_THE_DOOR_METRES ? 'At the door' : `${formatDistance(metres)} away`;
}

function RideOnMap({
  kitchen,
  door,
  rider,
  earlier,
  stale = false,
  doorLabel = 'You',
  coveredBottom,
}: TripMapProps): ReactElement {
  const [ride, setRide] = useState(() => newRide(kitchen, door, earlier));
  const extended = rider ? extendRide(ride, rider, door) : ride;
  if (extended !== ride) setRide(extended);
  // Once the user has moved the map, it stays where they put it.
  const [heldFrame, setHeldFrame] = useState<Frame>();
  const pose = useGlide(ride.fixes.at(-1));

  const pins: MapPin[] = [{ id: 'door', at: door, face: <PlacePin icon={House} label={doorLabel} main /> }];
  if (distanceMetres(kitchen, door) >= PINS_APART_METRES) {
    pins.unshift({ id: 'kitchen', at: kitchen, face: <PlacePin icon={ChefHat} label="Kitchen" /> });
  }
  const lines: MapLine[] = [{ kind: 'ahead', points: [pose ?? kitchen, door] }];
  if (pose) {
    pins.push({ id: 'rider', at: pose, face: <RiderPin heading={pose.heading} stale={stale} /> });
    lines.push(
      { kind: 'behind', points: [kitchen, ride.fixes[0] ?? pose] },
      { kind: 'trail', points: [...ride.fixes.slice(0, -1), pose] },
    );
  }

  function followAgain(): void {
    setHeldFrame(undefined);
    setRide({ ...ride, frame: [...ride.frame] });
  }

  return (
    <>
      <MapCanvas
        label="Map of the delivery"
        frame={heldFrame ?? ride.frame}
        landmark={door}
        {...{ pins, lines, coveredBottom }}
        onMovedByUser={() => setHeldFrame(heldFrame ?? ride.frame)}
      />
      {heldFrame && (
        <IconButton
          icon={LocateFixed}
          label="Follow the rider"
          variant="white"
          className="absolute right-3 top-3"
          onPress={followAgain}
        />
      )}
    </>
  );
}

/** A delivery under way. It keeps the trail of the fixes it is given, so each order needs its own `key`. */
export function TripMap({ className, ...given }: TripMapProps): ReactElement {
  const { kitchen, door, rider, stale = false, coveredBottom = 0 } = given;
  const trip = door.approximate ? { ...given, doorLabel: `PIN ${door.pincode}` } : given;
  const metresLeft = distanceMetres(rider ?? kitchen, door);

  return (
    <View className={classes('overflow-hidden bg-land', className)}>
      {canShowMap() ? (
        <RideOnMap {...trip} />
      ) : (
        <View className="flex-1 justify-center px-6 pt-10" style={{ paddingBottom: coveredBottom }}>
          <TripStrip progress={1 - metresLeft / (distanceMetres(kitchen, door) || 1)} {...trip} />
        </View>
      )}
      <View className="absolute left-3 right-16 top-3 flex-row flex-wrap gap-2" style={{ pointerEvents: 'none' }}>
        <View className="rounded-full bg-white px-3 py-1.5" style={shadows.raised}>
          <Text variant="label" weight="bold">
            {distanceText(metresLeft, trip)}
          </Text>
        </View>
        <View role="status">
          {stale && (
            <View className="rounded-full bg-warning-tint px-3 py-1.5" style={shadows.raised}>
              <Text variant="label" weight="bold" color="warning">
                Location updating…
              </Text>
            </View>
          )}
        </View>
      </View>
    </View>
  );
}
