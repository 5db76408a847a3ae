import type { KitchenQueue } from '@chicken-mutton/core';
import { api } from '@/lib/api/client';
import { whenCancelled } from '@/lib/staff/lost-orders';
import { createOrderFeed } from '@/lib/staff/order-feed';
import { postNotice } from '@/store/staff-notices';
import { isLane } from './lanes';

export const kitchenFeed = createOrderFeed({
  name: 'kitchen-orders',
  fetch: () => api.get<KitchenQueue>('/kitchen/orders'),
  // An event carries neither a new order's lines nor the minutes that another device promised.
  needsFetch: ({ status }, held) => isLane(status) && (!held || (status !== 'placed' && held.prepMinutes === null)),
  onLost({ id, status }) {
    if (status === 'placed' || !isLane(status)) return;
    whenCancelled(id, ({ number, cancelReason }) =>
      postNotice({
        orderId: id,
        title: `Order #${number} was cancelled`,
        message: status === 'ready' ? 'Do not hand it to a rider.' : 'Stop cooking it.',
        reason: cancelReason,
      }),
    );
  },
});

export function useUnansweredCount(): number {
  return kitchenFeed.useData().data?.orders.filter(({ status }) => status === 'placed').length ?? 0;
}
