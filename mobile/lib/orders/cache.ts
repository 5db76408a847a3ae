import { hasEnded, type Order, type OrderPage } from '@chicken-mutton/core';
import type { InfiniteData } from '@tanstack/react-query';
import { queryClient } from '@/lib/query-client';
import { holdsGuestOrder } from '@/store/guest-orders';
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

export function knownOrders(): Order[] {
  return queryClient.getQueriesData<Order>({ queryKey: ORDER_KEY }).flatMap(([, order]) => order ?? []);
}

/** The order's row in the account's history. */
export function listedOrder(orderId: string): Order | undefined {
  const history = queryClient.getQueryData<History>(ORDER_HISTORY_KEY);
  return history?.pages.flatMap((page) => page.orders).find(({ id }) => id === orderId);
}

/** Nothing more will happen to it: it has ended, and any refund through the gateway has been confirmed. */
export function isSettled({ status, paymentStatus, paymentMethod, refundedAt }: Order): boolean {
  const refundAwaited = paymentStatus === 'refunded' && paymentMethod !== 'cod' && refundedAt === null;
  return hasEnded(status) && !refundAwaited;
}

function updateHistory(order: Order): void {
  const history = queryClient.getQueryData<History>(ORDER_HISTORY_KEY);
  if (!history || order.userId === null) return;
  const listed = listedOrder(order.id);
  if (!listed) return void queryClient.invalidateQueries({ queryKey: ORDER_HISTORY_KEY });
  if (listed.version > order.version) return;
  const pages = history.pages.map((page) => ({
    ...page,
    orders: page.orders.map((other) => (other === listed ? order : other)),
  }));
  queryClient.setQueryData<History>(ORDER_HISTORY_KEY, { ...history, pages });
}

/** Puts a customer's order in the cache, unless a newer copy is there, and gives the copy that stands. */
export function rememberOrder(incoming: Order): Order {
  // A guest's reply that arrives after the device was wiped must not put their address back on it.
  if (incoming.userId === null && !holdsGuestOrder(incoming.id)) return incoming;
  const order = newerOrder(knownOrder(incoming.id), incoming);
  queryClient.setQueryData(orderKey(order.id), order);
  updateHistory(order);
  return order;
}

/** Applies a socket event to an order that is in the cache. */
export function amendOrder(orderId: string, amend: (order: Order) => Order): void {
  const known = knownOrder(orderId);
  if (!known) return;
  const order = amend(known);
  if (order.version > known.version) rememberOrder(order);
  else if (order !== known) queryClient.setQueryData(orderKey(orderId), order);
}

/** Reconciles a row of the history with the cache. This is how an order from another device comes to be followed. */
export function noteListedOrder(listed: Order): Order {
  const known = knownOrder(listed.id);
  const order = newerOrder(known, listed);
  if (known || !isSettled(order)) queryClient.setQueryData(orderKey(order.id), order);
  return order;
}

export function refetchOrder(orderId: string): Promise<void> {
  return queryClient.refetchQueries({ queryKey: orderKey(orderId) });
}

export function dropOrder(orderId: string): void {
  queryClient.removeQueries({ queryKey: orderKey(orderId) });
}
