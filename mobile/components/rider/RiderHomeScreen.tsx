import type { Order, RiderQueue } from '@chicken-mutton/core';
import Bike from 'lucide-react-native/icons/bike';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { SkeletonCards } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { errorText, isUnreachable } from '@/lib/api/errors';
import { LocationRefused } from '@/lib/device/position';
import { openTrip, usePickUp } from '@/lib/rider/pick-up';
import { riderFeed } from '@/lib/rider/queue';
import { useShift } from '@/lib/rider/shift';
import { CarriedCard, ReadyCard } from './OrderCards';
import { LocationRefusedBanner, RiderAlerts } from './RiderAlerts';
import { RiderHeader } from './RiderHeader';

const ALERT_MARGINS = 'mx-gutter mt-2';

function SectionHeading({ title, count }: { title: string; count: number }): ReactElement {
  return (
    <View className="flex-row items-center gap-2 px-1 pt-2">
      <Text variant="strong" level={2} className="flex-1">
        {title}
      </Text>
      <Badge label={String(count)} />
    </View>
  );
}

interface OrderListsProps {
  shift: RiderQueue;
  pickingUp: Order | undefined;
  onPickUp: (order: Order) => void;
}

function OrderLists({ shift: { active, ready }, pickingUp, onPickUp }: OrderListsProps): ReactElement {
  return (
    <>
      {active.length > 0 && <SectionHeading title="On the road" count={active.length} />}
      {active.map((order) => (
        <CarriedCard key={order.id} order={order} disabled={Boolean(pickingUp)} />
      ))}
      {ready.length > 0 ? (
        <SectionHeading title="Ready for pick-up" count={ready.length} />
      ) : (
        <EmptyState icon={Bike} title="Nothing to pick up" message="Orders appear here as soon as they are ready." />
      )}
      {ready.map((order) => (
        <ReadyCard key={order.id} order={order} pickingUp={pickingUp} onPickUp={onPickUp} />
      ))}
    </>
  );
}

function PickUpProblem({
  order,
  error,
  onDismiss,
}: {
  order: Order;
  error: Error;
  onDismiss: () => void;
}): ReactElement {
  if (error instanceof LocationRefused)
    return <LocationRefusedBanner title="Allow location to pick up orders" className={ALERT_MARGINS} />;
  return (
    <Banner
      tone="danger"
      title={
        isUnreachable(error) ? `Pick-up of #${order.number} is not confirmed` : `You did not get order #${order.number}`
      }
      message={errorText(error)}
      action={{ label: 'Got it', onPress: onDismiss }}
      className={ALERT_MARGINS}
    />
  );
}

export function RiderHomeScreen(): ReactElement {
  const { shift, error } = useShift();
  const pickUp = usePickUp();
  // A pick-up whose reply was lost turns out to have worked when the list is next fetched.
  const gotItAfterAll = pickUp.isError && shift?.active.some(({ id }) => id === pickUp.variables.id);
  const { reset } = pickUp;
  useEffect(() => {
    if (gotItAfterAll) reset();
  }, [gotItAfterAll, reset]);

  return (
    <Screen
      title="Deliveries"
      headerTone="dark"
      header={<RiderHeader shift={shift} />}
      banner={
        <>
          <RiderAlerts className={ALERT_MARGINS} />
          {pickUp.isError && <PickUpProblem order={pickUp.variables} error={pickUp.error} onDismiss={pickUp.reset} />}
        </>
      }
    >
      {shift ? (
        <OrderLists
          shift={shift}
          pickingUp={pickUp.isPending ? pickUp.variables : undefined}
          onPickUp={(order) => pickUp.mutate(order, { onSuccess: () => openTrip(order) })}
        />
      ) : error ? (
        <ErrorState error={error} onRetry={riderFeed.refresh} />
      ) : (
        <SkeletonCards label="Loading orders" />
      )}
    </Screen>
  );
}
