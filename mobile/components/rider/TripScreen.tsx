import type { AddressSnapshot, Order } from '@chicken-mutton/core';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useMemo, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { TripMap } from '@/components/map/TripMap';
import { OrderLines } from '@/components/orders/OrderLines';
import { Divider } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { classes } from '@/components/ui/classes';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { useShortScreen } from '@/components/ui/short-screen';
import { Skeleton, SkeletonCards } from '@/components/ui/Skeleton';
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

interface OwnMapProps {
  order: Order;
  door: AddressSnapshot;
  coveredBottom?: number;
  className: string;
}

function OwnMap({ order, door, ...look }: OwnMapProps): ReactElement {
  const coords = useOwnPosition((state) => state.location?.coords);
  const rider = useMemo(() => (coords ? { lat: coords.latitude, lng: coords.longitude } : null), [coords]);
  return <TripMap kitchen={order.kitchen} door={door} rider={rider} doorLabel="Customer" {...look} />;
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
  // Under a banner and the buttons, a map above the address would push it out of sight.
  const addressFirst = useShortScreen();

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
          <>
            <Skeleton className="h-60" />
            <SkeletonCards label="Loading the trip" count={1} />
          </>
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
      banner={<RiderAlerts whenCutOff="You can still confirm cash and deliveries." className="mx-gutter my-1.5" />}
      footer={<DoorstepButtons key={order.id} order={order} />}
    >
      <ScrollView tabIndex={0} contentContainerClassName="grow">
        {door && !addressFirst && (
          <OwnMap key={order.id} order={order} door={door} coveredBottom={PANEL_OVERLAP} className="min-h-60 grow" />
        )}
        <View
          className={classes('gap-3 bg-white p-gutter', addressFirst ? 'grow' : 'rounded-t-sheet')}
          style={{ marginTop: door && !addressFirst ? -PANEL_OVERLAP : 0 }}
        >
          {shift && shift.active.length > 1 && <OtherStops orders={shift.active} currentId={order.id} />}
          {door && <StopCard order={order} door={door} />}
          {door && addressFirst && <OwnMap key={order.id} order={order} door={door} className="h-56 rounded-card" />}
          <SharingNote />
          <Divider />
          <OrderLines lines={order.lines} />
        </View>
      </ScrollView>
    </Screen>
  );
}
