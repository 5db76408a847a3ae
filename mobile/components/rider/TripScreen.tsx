import type { AddressSnapshot, Order } from '@chicken-mutton/core';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useMemo, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { TripMap } from '@/components/map/TripMap';
import { OrderLines } from '@/components/orders/OrderLines';
import { Divider } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { classes } from '@/components/ui/classes';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { SkeletonCards } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { goBack } from '@/lib/navigation';
import { useOwnPosition } from '@/lib/rider/fixes';
import { riderFeed } from '@/lib/rider/queue';
import { useSharing } from '@/lib/rider/sharing';
import { useShift } from '@/lib/rider/shift';
import { DoorstepButtons } from './DoorstepButtons';
import { RiderAlerts } from './RiderAlerts';
import { StopCard } from './StopCard';

const PANEL_OVERLAP = 24;
/** Below this height the map gives way to the address. */
const SHORT_SCREEN = 720;

function OwnMap({ order, door }: { order: Order; door: AddressSnapshot }): ReactElement {
  const { height } = useWindowDimensions();
  const coords = useOwnPosition((state) => state.location?.coords);
  const rider = useMemo(() => (coords ? { lat: coords.latitude, lng: coords.longitude } : null), [coords]);
  return (
    <TripMap
      kitchen={order.kitchen}
      door={door}
      rider={rider}
      doorLabel="Customer"
      coveredBottom={PANEL_OVERLAP}
      className={classes('grow', height < SHORT_SCREEN ? 'min-h-[200px]' : 'min-h-[240px]')}
    />
  );
}

function SharingNote(): ReactElement | null {
  const { trouble, inBackground } = useSharing();
  if (trouble || inBackground === undefined) return null;
  return (
    <Text variant="label" weight={inBackground ? 'medium' : 'semibold'} color={inBackground ? 'muted' : 'warning'}>
      {inBackground
        ? 'Your location is shared, also while you are in the maps app.'
        : 'Your location is shared only while this app is on screen. It pauses while you are in the maps app.'}
    </Text>
  );
}

function OtherStops({ orders, currentId }: { orders: Order[]; currentId: string }): ReactElement {
  return (
    <View role="radiogroup" aria-label="Orders you are carrying" className="-my-1 flex-row flex-wrap gap-x-2">
      {orders.map(({ id, number }) => (
        <Chip
          key={id}
          role="radio"
          label={`#${number}`}
          selected={id === currentId}
          onPress={() => router.setParams({ id })}
        />
      ))}
    </View>
  );
}

export function TripScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { shift, error } = useShift();
  const order = shift?.active.find((carried) => carried.id === id);
  const door = order?.addressSnapshot;

  // Delivered or cancelled: the list says which.
  const over = useIsFocused() && shift !== undefined && !order;
  useEffect(() => {
    if (over) goBack('/rider');
  }, [over]);

  if (!order) {
    return (
      <Screen title="Trip" back="/rider" headerTone="dark">
        {!shift && error ? (
          <ErrorState error={error} onRetry={riderFeed.refresh} />
        ) : (
          <SkeletonCards label="Loading the trip" count={1} />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      title={`Order #${order.number}`}
      subtitle={order.locality ?? undefined}
      back="/rider"
      headerTone="dark"
      scroll={false}
      banner={<RiderAlerts className="mx-gutter my-1.5" />}
      footer={<DoorstepButtons key={order.id} order={order} />}
    >
      <ScrollView tabIndex={0} contentContainerClassName="grow">
        {door && <OwnMap key={order.id} order={order} door={door} />}
        <View className="gap-3 rounded-t-sheet bg-white p-gutter" style={{ marginTop: door ? -PANEL_OVERLAP : 0 }}>
          {shift && shift.active.length > 1 && <OtherStops orders={shift.active} currentId={order.id} />}
          {door && <StopCard order={order} door={door} />}
          <SharingNote />
          <Divider />
          <OrderLines lines={order.lines} />
        </View>
      </ScrollView>
    </Screen>
  );
}
