import { formatRupees, type Order, type RiderQueue } from '@chicken-mutton/core';
import { api } from '@/lib/api/client';
import { whenCancelled } from '@/lib/staff/lost-orders';
import { createOrderFeed } from '@/lib/staff/order-feed';
import { holds, useOutbox } from '@/store/rider-outbox';
import { useAccount } from '@/store/session';
import { postNotice } from '@/store/staff-notices';

export interface RiderOrders {
  orders: Order[];
  /** Today's figures without the listed orders, whose share changes between fetches. */
  earlier: RiderQueue['today'];
}

export function cashFrom(orders: Order[]): number {
  return orders.reduce((sum, order) => sum + (order.paymentStatus === 'cod_collected' ? order.totalPaise : 0), 0);
}

export function isMine({ riderId }: Order): boolean {
  return riderId === useAccount.getState().account?.user.id;
}

export function explainCancellation(order: Order, tookUnsentCash: boolean): void {
  const tookCash = tookUnsentCash || (order.paymentMethod === 'cod' && order.paymentStatus === 'refunded');
  postNotice({
    orderId: order.id,
    title: `Order #${order.number} was cancelled`,
    message: tookCash
      ? `It does not count as delivered. Ask the kitchen about handing back the ${formatRupees(order.totalPaise)} you collected.`
      : 'It does not count as delivered. If you still have the food, take it back to the kitchen.',
    reason: order.cancelReason,
  });
}

export const riderFeed = createOrderFeed<RiderOrders>({
  name: 'rider-orders',
  persist: true,
  async fetch() {
    const { ready, active, today } = await api.get<RiderQueue>('/rider/orders');
    return { orders: [...active, ...ready], earlier: { ...today, cashPaise: today.cashPaise - cashFrom(active) } };
  },
  // An event does not say who picked an order up, and only a fetch takes an ended trip's address off the device.
  needsFetch: ({ status }, held) => (held ? held.status !== status : status === 'ready'),
  onLost(order) {
    if (!isMine(order)) return;
    const tookUnsentCash = holds(useOutbox.getState().actions, order.id, 'cash');
    whenCancelled(order.id, (cancelled) => explainCancellation(cancelled, tookUnsentCash));
  },
});
