import type { Order, StatusMessage } from '@chicken-mutton/core';

/** A socket event, or the whole order from the reply to a move. */
export type OrderNews = StatusMessage | Order;

export const subjectOf = (news: OrderNews): string => ('id' in news ? news.id : news.orderId);

function updated(order: Order, news: OrderNews): Order {
  // The whole order wins a tie, since the event of the same change carries only part of it.
  if ('id' in news) return news.version >= order.version ? news : order;
  if (news.version <= order.version) return order;
  const { orderId, status, paymentStatus, etaAt, version, at } = news;
  const events = status === order.status ? order.events : [...order.events, { orderId, status, at, actorId: null }];
  return { ...order, status, paymentStatus, etaAt, version, events, updatedAt: at };
}

/** Never adds an order and never takes one back to an earlier version, so news may come late or twice. */
export function withNews(orders: Order[], news: OrderNews): Order[] {
  return orders.map((order) => (order.id === subjectOf(news) ? updated(order, news) : order));
}
