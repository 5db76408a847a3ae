import { formatRupees, hasEnded, type Order } from '@chicken-mutton/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useServerNow } from '@/lib/api/clock';
import { useReconnecting } from '@/lib/live/hooks';
import { useOrder, useUnsettledOrders } from '@/lib/orders/hooks';
import { formatClock } from '@/lib/time';
import { useUnseenEndings } from '@/lib/tracking/endings';
import { openTracking } from '@/lib/tracking/open';
import { arrivalOf, awaitsPayment, refundOf, storyOf } from '@/lib/tracking/story';
import { iconFor } from './status-icons';

function nextFor(order: Order, now: number): string {
  if (hasEnded(order.status)) return refundOf(order).title;
  if (awaitsPayment(order)) return `${formatRupees(order.totalPaise)} to pay`;
  const arrival = arrivalOf(order, now);
  return arrival ? `Arriving ${formatClock(arrival.at)}` : 'Sent to the kitchen';
}

function OrderCard({ order }: { order: Order }): ReactElement {
  const { title } = storyOf(order);
  const now = useServerNow(5_000);
  const cutOff = useReconnecting(useOrder(order.id, { enabled: false }).isError);
  const next = cutOff && !hasEnded(order.status) ? 'May be out of date' : nextFor(order, now);
  return (
    <Tappable
      aria-label={`Track order ${order.number}: ${title}. ${next} · #${order.number}`}
      onPress={() => openTracking(order.id)}
      className="flex-row items-center gap-3 rounded-card bg-ink p-3"
    >
      <View className="h-11 w-11 items-center justify-center rounded-control bg-brand">
        <Icon icon={iconFor(order)} size={22} color="white" />
      </View>
      <View className="flex-1">
        <Text variant="strong" color="white">
          {title}
        </Text>
        <Text variant="label" weight="medium" color="mist">
          {`${next} · #${order.number}`}
        </Text>
      </View>
      <Icon icon={ChevronRight} color="white" />
    </Tappable>
  );
}

/** A card for each order that is on its way, awaits payment or was called off unseen. Takes no room without one. */
export function OrdersOnTheirWay(): ReactElement | null {
  const orders = [...useUnseenEndings(), ...useUnsettledOrders().filter(({ status }) => !hasEnded(status))];
  if (orders.length === 0) return null;
  return (
    <View className="gap-2 pt-3">
      {orders.map((order) => (
        <OrderCard key={order.id} order={order} />
      ))}
    </View>
  );
}
