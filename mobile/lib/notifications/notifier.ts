import { wasCalledOff, type Order } from '@chicken-mutton/core';
import { serverNow } from '@/lib/api/clock';
import { knownOrder, knownOrders, ORDER_KEY } from '@/lib/orders/cache';
import { queryClient } from '@/lib/query-client';
import { refundOf, storyOf } from '@/lib/tracking/story';
import { tray } from './tray';
import type { PushMessage, PushNotifier } from './types';

function messageFor(order: Order): PushMessage {
  const { title, detail } = storyOf(order);
  const refund = wasCalledOff(order.status) ? ` ${refundOf(order).title}.` : '';
  return { orderId: order.id, title: `${title} · #${order.number}`, body: detail + refund };
}

/** A declined payment cancels its order, and Checkout says so itself. */
function wasDeclined(before: Order, after: Order): boolean {
  return after.paymentStatus === 'failed' && before.payBy !== null && after.updatedAt < before.payBy;
}

/**
 * The local notifier. It watches the order cache, which socket events feed and which never rewinds, so a status that
 * arrives twice, late or only through a refetch still makes exactly one message.
 */
export const pushNotifier: PushNotifier = {
  async register() {
    if ((await tray.permission()) === 'unasked') await tray.askPermission();
    return (await tray.permission()) === 'granted';
  },

  onMessage(handler) {
    const listeningSince = Date.now();
    const seen = new Map(knownOrders().map((order) => [order.id, order]));

    return queryClient.getQueryCache().subscribe(({ query }) => {
      const [kind, orderId] = query.queryKey as [string, string];
      const order = kind === ORDER_KEY[0] ? knownOrder(orderId) : undefined;
      if (!order) return;
      const before = seen.get(orderId);
      seen.set(orderId, order);
      if (!before || before.status === order.status || wasDeclined(before, order)) return;
      // What happened while the app was closed is on the screen, and is no longer news.
      if (serverNow() - Date.parse(order.updatedAt) <= Date.now() - listeningSince) handler(messageFor(order));
    });
  },
};
