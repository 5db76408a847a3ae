import { hasEnded, type Order } from '@chicken-mutton/core';
import {
  queryOptions,
  useInfiniteQuery,
  useQueries,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { refusalOf } from '@/lib/api/errors';
import { useGuestOrders, useOrderToken } from '@/store/guest-orders';
import { useSession } from '@/store/session';
import { fetchOrder, fetchOrderPage } from './api';
import { knownOrder, ORDER_HISTORY_KEY, orderKey } from './cache';
import { newerOrder } from './merge';

export { ORDER_HISTORY_KEY, orderKey, rememberOrder } from './cache';

/** Nothing more will happen to it: it has ended, and any refund has gone through. */
export function isSettled({ status, paymentStatus, refundedAt }: Order): boolean {
  return hasEnded(status) && (paymentStatus !== 'refunded' || refundedAt !== null);
}

const orUpdated = (fetched: Order): Order => newerOrder(knownOrder(fetched.id), fetched);

function orderQuery(orderId: string): UseQueryOptions<Order, Error, Order, ReturnType<typeof orderKey>> {
  return queryOptions({ queryKey: orderKey(orderId), queryFn: () => fetchOrder(orderId).then(orUpdated) });
}

/** One order, kept on the device. It stays idle when this device holds no token that could open it. */
export function useOrder(orderId: string): UseQueryResult<Order> {
  const token = useOrderToken(orderId);
  return useQuery({ ...orderQuery(orderId), enabled: orderId !== '' && token !== null });
}

/** The account's orders, newest first, as one list that grows with `fetchNextPage`. Idle for guests. */
export function useOrderHistory(): UseInfiniteQueryResult<Order[]> {
  const { status } = useSession();
  return useInfiniteQuery({
    queryKey: ORDER_HISTORY_KEY,
    queryFn: async ({ pageParam }) => {
      const page = await fetchOrderPage(pageParam ?? undefined);
      return { ...page, orders: page.orders.map(orUpdated) };
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.orders),
    enabled: status === 'signed-in',
    meta: { persist: true },
  });
}

/** The orders on this device that can still change, the guest's and the account's, newest first. */
export function useUnsettledOrders(): Order[] {
  const guestIds = Object.keys(useGuestOrders((state) => state.tokens));
  const listed = useOrderHistory().data?.filter((order) => !isSettled(order)) ?? [];
  const results = useQueries({
    queries: [
      ...guestIds.map(orderQuery),
      ...listed.map((order) => ({ ...orderQuery(order.id), initialData: order })),
    ].map((query) => {
      const known = knownOrder(query.queryKey[1]);
      return { ...query, enabled: !known || !isSettled(known) };
    }),
  });
  return results
    .flatMap(({ data, error }) => (data && !isSettled(data) && !refusalOf(error, 'not_found') ? [data] : []))
    .sort((a, b) => b.createdAt.localeCompare(a.createdAt));
}
