import type { Order, OrderStatus } from '@chicken-mutton/core';

export const LANES = ['placed', 'accepted', 'preparing', 'ready'] as const;
export type LaneName = (typeof LANES)[number];

export interface Lane {
  name: LaneName;
  orders: Order[];
}

export function isLane(status: OrderStatus): status is LaneName {
  return LANES.some((lane) => lane === status);
}

/** Each lane keeps the server's order, which is oldest first. */
export function intoLanes(orders: Order[]): Lane[] {
  return LANES.map((name) => ({ name, orders: orders.filter(({ status }) => status === name) }));
}
