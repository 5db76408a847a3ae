import type { Order, OrderStatus } from '@chicken-mutton/core';

const MINUTE = 60_000;
const ANSWER_WITHIN_MINUTES = 3;
const PICK_UP_WITHIN_MINUTES = 10;

/** When the order reached a status, on the server's clock. */
export function reachedAt(order: Order, status: OrderStatus): number {
  // An order that is paid online waits for the kitchen only from its payment.
  const at = status === 'placed' ? order.sentToKitchenAt : order.events.find((event) => event.status === status)?.at;
  return Date.parse(at ?? order.updatedAt);
}

/** When the order should have moved on: answered, cooked as promised, or picked up while hot. */
export function dueAt(order: Order): number | undefined {
  if (order.status === 'placed') return reachedAt(order, 'placed') + ANSWER_WITHIN_MINUTES * MINUTE;
  if (order.status === 'ready') return reachedAt(order, 'ready') + PICK_UP_WITHIN_MINUTES * MINUTE;
  return order.prepMinutes ? reachedAt(order, 'accepted') + order.prepMinutes * MINUTE : undefined;
}

/** "Just now", "12 min" or "1 h 5 min". */
export function formatWait(ms: number): string {
  const minutes = Math.floor(ms / MINUTE);
  if (minutes < 1) return 'Just now';
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}
