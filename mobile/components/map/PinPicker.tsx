import { distanceMetres, formatDistance, headingDegrees, type Point } from '@chicken-mutton/core';
import { useMutation } from '@tanstack/react-query';
import House from 'lucide-react-native/icons/house';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { errorText } from '@/lib/api/errors';
import { currentPosition } from '@/lib/device/position';
import { frameAround } from '@/lib/tracking/frame';
import { canShowMap, MapCanvas } from './MapCanvas';
import { PlacePin } from './pins';

interface PinPickerProps {
  value: Point | null;
  /** The centre of the PIN code, where the map starts when there is no pin. */
  centre: Point;
  onChange: (point: Point) => void;
}

const VIEW_RADIUS_METRES = 150;
const DIRECTIONS = ['north', 'north-east', 'east', 'south-east', 'south', 'south-west', 'west', 'north-west'];

/** The pin in words, for a map with no streets and for screen readers. */
function describePin(pin: Point, centre: Point): string {
  const metres = distanceMetres(centre, pin);
  if (metres < 10) return 'The pin is at the PIN code’s centre.';
  const direction = DIRECTIONS[Math.round(headingDegrees(centre, pin) / 45) % DIRECTIONS.length];
  return `The pin is ${formatDistance(metres)} ${direction} of the PIN code’s centre.`;
}

const samePlace = (a: Point, b: Point): boolean => a.lat === b.lat && a.lng === b.lng;

export function PinPicker({ value, centre, onChange }: PinPickerProps): ReactElement {
  const shown = value ?? centre;
  const [view, setView] = useState(() => ({ shown, frame: frameAround([shown], VIEW_RADIUS_METRES) }));
  const [picked, setPicked] = useState<Point>();
  if (!samePlace(shown, view.shown)) {
    // The map goes to a pin that came from elsewhere, and holds still under one that was put on it.
    const putOnMap = picked && samePlace(picked, shown);
    setView({ shown, frame: putOnMap ? view.frame : frameAround([shown], VIEW_RADIUS_METRES) });
  }

  const locating = useMutation({ mutationFn: () => currentPosition({ precise: true }) });

  function pick(point: Point): void {
    locating.reset();
    setPicked(point);
    onChange(point);
  }

  const hasMap = canShowMap();
  const hint = hasMap
    ? 'Tap the map where your door is, or use your location.'
    : 'Use your location when you are at this address.';
  return (
    <View className="gap-2">
      {hasMap && (
        <View className="h-56 overflow-hidden rounded-card border border-mist bg-land">
          <MapCanvas
            label="Map pin for your door"
            frame={view.frame}
            landmark={centre}
            pins={value ? [{ id: 'door', at: value, face: <PlacePin icon={House} label="Your door" main /> }] : []}
            onPick={pick}
          />
        </View>
      )}
      <Text role="status" variant="label" weight="medium" color={locating.error ? 'danger' : 'muted'}>
        {locating.error ? errorText(locating.error) : value ? describePin(value, centre) : hint}
      </Text>
      <Button
        compact
        variant="secondary"
        icon={LocateFixed}
        label="Use my location"
        busy={locating.isPending}
        onPress={() => locating.mutate(undefined, { onSuccess: (point) => onChange(point) })}
      />
    </View>
  );
}
