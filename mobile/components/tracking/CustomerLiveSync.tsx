import type { ReactElement } from 'react';
import { useOrderNotifications } from '@/lib/notifications/hooks';
import { useOrderHistory, useUnsettledOrders } from '@/lib/orders/hooks';
import { useFollowOrder, useKeepGuestOrder } from '@/lib/tracking/follow';
import { useGuestOrders } from '@/store/guest-orders';

function FollowOrder({ orderId }: { orderId: string }): null {
  useFollowOrder(orderId);
  return null;
}

function KeepGuestOrder({ orderId }: { orderId: string }): null {
  useKeepGuestOrder(orderId);
  return null;
}

/** Owns the customer's order subscriptions and feeds the query cache, whichever screen is open. Draws nothing. */
export function CustomerLiveSync(): ReactElement {
  const guestTokens = useGuestOrders((state) => state.tokens);
  const orders = useUnsettledOrders();
  // The history brings the account's open orders into the cache.
  useOrderHistory();
  useOrderNotifications();

  return (
    <>
      {Object.keys(guestTokens).map((id) => (
        <KeepGuestOrder key={id} orderId={id} />
      ))}
      {orders.map(({ id }) => (
        <FollowOrder key={id} orderId={id} />
      ))}
    </>
  );
}
