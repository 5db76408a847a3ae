import type { Order, OrderPage } from '@chicken-mutton/core';
import type { InfiniteData } from '@tanstack/react-query';
import { queryClient } from '@/lib/query-client';
import { newerOrder } from './merge';

export const ORDER_KEY = ['order'] as const;
export const ORDER_HISTORY_KEY = ['order-history'] as const;
export const orderKey = (orderId: string): readonly ['order', string] => [...ORDER_KEY, orderId];

// As a default, so that an order is also kept when it is remembered before any screen has asked for it.
queryClient.setQueryDefaults(ORDER_KEY, { meta: { persist: true } });

type History = InfiniteData<OrderPage>;

export function knownOrder(orderId: string): Order | undefined {
  return queryClient.getQueryData<Order>(orderKey(orderId));
}

function updateHistory(order: Order): void {
  const history = queryClient.getQueryData<History>(ORDER_HISTORY_KEY);
  if (!history || order.userId === null) return;
  const listed = history.pages.flatMap((page) => page.orders).find(({ id }) => id === order.id);
  if (!listed) return void queryClient.invalidateQueries({ queryKey: ORDER_HISTORY_KEY });
  if (listed.version >= order.version) return;
  const pages = history.pages.map((page) => ({
    ...page,
    orders: page.orders.map((other) => (other === listed ? order : other)),
  }));
  queryClient.setQueryData<History>(ORDER_HISTORY_KEY, { ...history, pages });
}

/** Puts a customer's order in the cache, unless a newer copy is there, and gives the copy that stands. */
export function rememberOrder(incoming: Order): Order {
  const known = knownOrder(incoming.id);
  const order = newerOrder(known, incoming);
  queryClient.setQueryData(orderKey(order.id), order);
  if (order.version !== known?.version) updateHistory(order);
  return order;
}
