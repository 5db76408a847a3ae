import type { Order, RiderQueue } from '@chicken-mutton/core';
import { useMemo } from 'react';
import { holds, useOutbox, type DoorstepAction } from '@/store/rider-outbox';
import { cashFrom, isMine, riderFeed, type RiderOrders } from './queue';

/** The order as it will stand once the outbox has been sent. */
function withUnsent(order: Order, actions: DoorstepAction[]): Order {
  if (order.status !== 'picked_up') return order;
  return {
    ...order,
    ...(holds(actions, order.id, 'cash') && { paymentStatus: 'cod_collected' }),
    ...(holds(actions, order.id, 'delivered') && { status: 'delivered' }),
  };
}

function shiftOf({ orders, earlier }: RiderOrders, actions: DoorstepAction[]): RiderQueue {
  const mine = orders.filter(isMine).map((order) => withUnsent(order, actions));
  return {
    ready: orders.filter(({ status }) => status === 'ready'),
    active: mine.filter(({ status }) => status === 'picked_up'),
    today: {
      deliveries: earlier.deliveries + mine.filter(({ status }) => status === 'delivered').length,
      cashPaise: earlier.cashPaise + cashFrom(mine),
    },
  };
}

/** The rider's day as the rider knows it: the server's word, and what has not yet been sent. */
export function useShift(): { shift: RiderQueue | undefined; error: unknown } {
  const { data, error } = riderFeed.useData();
  const actions = useOutbox((state) => state.actions);
  const loaded = useOutbox.useLoaded();
  return {
    shift: useMemo(() => (data && loaded ? shiftOf(data, actions) : undefined), [data, loaded, actions]),
    error,
  };
}

/** For code outside the screens. */
export async function carriedOrders(): Promise<Order[]> {
  await useOutbox.load();
  const data = riderFeed.current();
  return data ? shiftOf(data, useOutbox.getState().actions).active : [];
}
