import { GUEST_DATA_LIFETIME_MS } from '@chicken-mutton/core';
import { useEffect } from 'react';
import { serverNow } from '@/lib/api/clock';
import { refusalOf } from '@/lib/api/errors';
import { useLive, useRefetchTimer } from '@/lib/live/hooks';
import { amendOrder, dropOrder, knownOrder, refetchOrder } from '@/lib/orders/cache';
import { useOrder } from '@/lib/orders/hooks';
import { withRiderFix, withStatus } from '@/lib/orders/merge';
import { forgetGuestOrder, useOrderToken } from '@/store/guest-orders';
import { useCollectTrail } from './trail';

/** Keeps one cached order current: from its events at once, and by fetching, since events can be lost. */
export function useFollowOrder(orderId: string): void {
  const token = useOrderToken(orderId);
  const { data: cached, error, refetch } = useOrder(orderId);
  useCollectTrail(orderId, cached?.riderLocation);
  const refresh = (): void => void refetchOrder(orderId);

  const state = useLive({
    token,
    enabled: token !== null,
    topic: orderId,
    // Fetching after the acknowledgement leaves no gap for a change to fall into.
    onConnect: (send) => send('subscribe', { orderId }, refresh),
    on: {
      status(message) {
        if (message.orderId !== orderId) return;
        amendOrder(orderId, (order) => withStatus(order, message));
        refresh();
      },
      rider: (fix) => fix.orderId === orderId && amendOrder(orderId, (order) => withRiderFix(order, fix)),
    },
  });

  useRefetchTimer(refetch, error !== null);

  useEffect(() => {
    if (state === 'refused') void refetch();
  }, [state, refetch]);

  const gone = token === null || refusalOf(error, 'not_found') !== undefined;
  useEffect(() => {
    if (gone) dropOrder(orderId);
  }, [gone, orderId]);
}

/**
 * Fetches a guest's order if the cache lacks it. The token outlives the delivery, because deleting the guest's data
 * needs it, and goes only when the server has blanked the order.
 */
export function useKeepGuestOrder(orderId: string): void {
  const known = knownOrder(orderId);
  const dueForBlanking = known && serverNow() - Date.parse(known.createdAt) > GUEST_DATA_LIFETIME_MS;
  const { error } = useOrder(orderId, { enabled: !known || dueForBlanking });

  const gone = refusalOf(error, 'not_found') !== undefined;
  useEffect(() => {
    if (!gone) return;
    dropOrder(orderId);
    // The store itself reports a failed write.
    forgetGuestOrder(orderId).catch(() => undefined);
  }, [gone, orderId]);
}
