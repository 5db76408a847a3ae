import type { Order } from '@chicken-mutton/core';
import {
  notifyManager,
  replaceEqualDeep,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { queryClient } from '@/lib/query-client';
import { useOrderToken } from '@/store/guest-orders';
import { useSession } from '@/store/session';
import { fetchOrder, fetchOrderPage } from './api';
import {
  isSettled,
  knownOrders,
  listedOrder,
  noteListedOrder,
  ORDER_HISTORY_KEY,
  ORDER_KEY,
  orderKey,
  rememberOrder,
} from './cache';

export { ORDER_HISTORY_KEY, orderKey, rememberOrder } from './cache';

/** One order, kept on the device. It stays idle when this device holds no token that could open it. */
export function useOrder(orderId: string, { enabled = true }: { enabled?: boolean } = {}): UseQueryResult<Order> {
  const token = useOrderToken(orderId);
  return useQuery({
    queryKey: orderKey(orderId),
    queryFn: () => fetchOrder(orderId).then(rememberOrder),
    initialData: () => listedOrder(orderId),
    enabled: enabled && orderId !== '' && token !== null,
  });
}

/** The account's orders, newest first, as one list that grows with `fetchNextPage`. Idle for guests. */
export function useOrderHistory(): UseInfiniteQueryResult<Order[]> {
  const { status } = useSession();
  return useInfiniteQuery({
    queryKey: ORDER_HISTORY_KEY,
    queryFn: async ({ pageParam }) => {
      const page = await fetchOrderPage(pageParam ?? undefined);
      return { ...page, orders: page.orders.map(noteListedOrder) };
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.orders),
    enabled: status === 'signed-in',
    meta: { persist: true },
  });
}

function newestFirst(wanted: (order: Order) => boolean): Order[] {
  return knownOrders()
    .filter(wanted)
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
}

/** The cached orders that are `wanted`, newest first. Pass the same function each time. */
export function useKnownOrders(wanted: (order: Order) => boolean): Order[] {
  const [orders, setOrders] = useState(() => newestFirst(wanted));
  useEffect(() => {
    // Put off, because a query can be created while another component is rendering.
    const update = notifyManager.batchCalls(() => setOrders((old) => replaceEqualDeep(old, newestFirst(wanted))));
    update();
    return queryClient.getQueryCache().subscribe(({ query }) => query.queryKey[0] === ORDER_KEY[0] && update());
  }, [wanted]);
  return orders;
}

const canChange = (order: Order): boolean => !isSettled(order);

/** The cached orders that can still change. `CustomerLiveSync` finds them and keeps them current. */
export function useUnsettledOrders(): Order[] {
  return useKnownOrders(canChange);
}
