import { hasEnded, wasCalledOff, type Order } from '@chicken-mutton/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { classes } from '@/components/ui/classes';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useServerNow } from '@/lib/api/clock';
import { formatClock } from '@/lib/time';
import { arrivalOf, awaitsPayment, stepsOf, storyOf, timeOf } from '@/lib/tracking/story';
import { iconFor } from './status-icons';

function groundFor(order: Order): string {
  if (order.status === 'delivered') return 'bg-success';
  return wasCalledOff(order.status) || awaitsPayment(order) ? 'bg-ink' : 'bg-brand-strong';
}

function Progress({ order }: { order: Order }): ReactElement {
  return (
    <View aria-hidden className="flex-row gap-1">
      {stepsOf(order).map(({ status, state }) => (
        <View
          key={status}
          className={classes('h-1.5 flex-1 rounded-full', state === 'to-come' ? 'bg-veil' : 'bg-white')}
        />
      ))}
    </View>
  );
}

/** The arrival time while there is one, and otherwise where the order stands. */
export function Headline({ order }: { order: Order }): ReactElement {
  const arrival = arrivalOf(order, useServerNow(1_000));
  const { title, detail } = storyOf(order);
  const deliveredAt = timeOf(order, 'delivered');
  const reason = order.rejectReason ?? order.cancelReason;

  return (
    <View className={classes('gap-3.5 rounded-sheet p-5', groundFor(order))}>
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          {arrival ? (
            <>
              <Text color="white" weight="semibold">{`Arriving in about ${arrival.minutes} min`}</Text>
              <Text variant="display" level={2} color="white" aria-label={`Arriving at ${formatClock(arrival.at)}`}>
                {formatClock(arrival.at)}
              </Text>
            </>
          ) : (
            <Text variant="display" level={2} color="white">
              {title}
            </Text>
          )}
        </View>
        <View className="h-14 w-14 items-center justify-center rounded-full bg-veil">
          <Icon icon={iconFor(order)} size={28} color="white" />
        </View>
      </View>
      {!hasEnded(order.status) && !awaitsPayment(order) && <Progress order={order} />}
      <View role="status" aria-live="polite" className="gap-1">
        <Text color="white">
          {arrival && <Text color="white" weight="extrabold">{`${title}. `}</Text>}
          {deliveredAt ? `It reached you at ${formatClock(deliveredAt)}. ${detail}` : detail}
        </Text>
        {reason ? <Text color="white" weight="bold">{`Reason: ${reason}`}</Text> : null}
      </View>
    </View>
  );
}
