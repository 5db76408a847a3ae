import type { LocationFix, RiderLocation } from './contract';
import type { OrderStatus } from './status';
import type { PaymentStatus } from './vocabulary';

/** Sent on every change to an order, so the status may repeat with a higher version. */
export interface StatusMessage {
  orderId: string;
  status: OrderStatus;
  paymentStatus: PaymentStatus;
  etaAt: string | null;
  version: number;
  at: string;
}

/** With `dish`, only that dish's availability changed. Without it, fetch the menu and coverage again. */
export interface MenuMessage {
  kitchenId: string;
  dish?: { id: string; available: boolean };
}

export interface ServerEvents {
  /** To the subscribers of an order. */
  status: (message: StatusMessage) => void;
  rider: (message: Omit<RiderLocation, 'riderId'>) => void;
  /** To a kitchen's cooks and riders, who need not subscribe. */
  queue: (message: StatusMessage) => void;
  /** To those who watch a menu, and to that kitchen's staff. */
  menu: (message: MenuMessage) => void;
}

export interface Acknowledgement {
  ok: boolean;
  code?: string;
  message?: string;
}

type Acknowledge = (reply: Acknowledgement) => void;

export interface ClientEvents {
  subscribe: (message: { orderId: string }, acknowledge?: Acknowledge) => void;
  /** Needs no token. A socket watches one menu at a time. */
  'menu.watch': (message: { kitchenId: string }, acknowledge?: Acknowledge) => void;
  'rider.location': (message: LocationFix & { orderId: string }, acknowledge?: Acknowledge) => void;
}

/** The `message` of a handshake that was refused because the token is dead; retrying will not help. */
export const SOCKET_TOKEN_REFUSED = 'token_refused';
