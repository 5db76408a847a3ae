import type { Order } from '@chicken-mutton/core';
import { useEffect, type ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { SkeletonCards } from '@/components/ui/Skeleton';
import { errorText, isTransient } from '@/lib/api/errors';
import { LocationRefused } from '@/lib/device/position';
import { openTrip, usePickUp } from '@/lib/rider/pick-up';
import { riderFeed } from '@/lib/rider/queue';
import { useShift } from '@/lib/rider/shift';
import { LocationRefusedBanner, RiderAlerts } from './RiderAlerts';
import { RiderHeader } from './RiderHeader';
import { NothingToPickUp, ShiftList } from './ShiftList';

const ALERT_MARGINS = 'mx-gutter mt-2';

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
      compact
      tone="danger"
      title={
        isTransient(error) ? `Pick-up of #${order.number} is not confirmed` : `You did not get order #${order.number}`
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

  const hasOrders = shift !== undefined && shift.active.length + shift.ready.length > 0;
  return (
    <Screen
      scroll={!hasOrders}
      title="Deliveries"
      headerTone="dark"
      header={<RiderHeader shift={shift} />}
      banner={
        <>
          <RiderAlerts whenCutOff="This list may be out of date." className={ALERT_MARGINS} />
          {pickUp.isError && <PickUpProblem order={pickUp.variables} error={pickUp.error} onDismiss={pickUp.reset} />}
        </>
      }
    >
      {hasOrders ? (
        <ShiftList
          shift={shift}
          pickingUp={pickUp.isPending ? pickUp.variables : undefined}
          onPickUp={(order) => pickUp.mutate(order, { onSuccess: () => openTrip(order) })}
        />
      ) : shift ? (
        <NothingToPickUp />
      ) : error ? (
        <ErrorState error={error} onRetry={riderFeed.refresh} />
      ) : (
        <SkeletonCards label="Loading orders" />
      )}
    </Screen>
  );
}
