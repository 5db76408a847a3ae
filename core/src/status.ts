import type { Role } from './vocabulary';

/** The steps of an order that goes well, in order. */
export const TIMELINE = ['placed', 'accepted', 'preparing', 'ready', 'picked_up', 'delivered'] as const;
export const ORDER_STATUSES = [...TIMELINE, 'rejected', 'cancelled'] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export interface Move {
  from: OrderStatus;
  to: OrderStatus;
  by: Role;
}

/** Every move that the API allows. The server's guards and the consoles' buttons both derive from it. */
export const MOVES: readonly Move[] = [
  { from: 'placed', to: 'accepted', by: 'kitchen' },
  { from: 'placed', to: 'rejected', by: 'kitchen' },
  { from: 'placed', to: 'cancelled', by: 'customer' },
  { from: 'accepted', to: 'preparing', by: 'kitchen' },
  { from: 'preparing', to: 'ready', by: 'kitchen' },
  { from: 'ready', to: 'picked_up', by: 'rider' },
  { from: 'picked_up', to: 'delivered', by: 'rider' },
];

export const STATUS_LABELS: Record<OrderStatus, string> = {
  placed: 'Placed',
  accepted: 'Accepted',
  preparing: 'Preparing',
  ready: 'Ready',
  picked_up: 'Picked up',
  delivered: 'Delivered',
  rejected: 'Rejected',
  cancelled: 'Cancelled',
};

/** The one move that leads to a status; none leads to `placed`. */
export function moveTo(status: OrderStatus): Move | undefined {
  return MOVES.find((move) => move.to === status);
}

export function nextStatuses(from: OrderStatus, by: Role): OrderStatus[] {
  return MOVES.filter((move) => move.from === from && move.by === by).map((move) => move.to);
}

export function hasEnded(status: OrderStatus): boolean {
  return !MOVES.some((move) => move.from === status);
}

/** Ended without being delivered. */
export function wasCalledOff(status: OrderStatus): boolean {
  return status === 'rejected' || status === 'cancelled';
}
