import type { Role } from '@chicken-mutton/core';
import type { Caller } from '../accounts/callers';
import { ApiError, notFound } from '../api-error';
import type { Database, OrderRow } from '../db/tables';

/** A caller's part in one order. A guest is a customer. */
export interface Party {
  role: Role;
  id: string;
}

export async function readOrder(db: Database, id: string): Promise<OrderRow> {
  const order = await db.selectFrom('orders').selectAll().where('id', '=', id).executeTakeFirst();
  if (!order) throw notFound('order');
  return order;
}

/** Its customer, or staff of its kitchen once it has been sent there. To anyone else the order does not exist. */
export function partyTo(order: OrderRow, caller: Caller): Party {
  if (caller.kind === 'guest' && caller.orderId === order.id) return { role: 'customer', id: 'guest' };
  if (caller.kind === 'account') {
    const { id, role, kitchenId } = caller.user;
    const belongs =
      role === 'customer' ? order.userId === id : order.kitchenId === kitchenId && order.sentToKitchenAt !== null;
    if (belongs) return { role, id };
  }
  throw notFound('order');
}

export function isAnotherRiders(order: OrderRow, { role, id }: Party): boolean {
  return role === 'rider' && order.riderId !== null && order.riderId !== id;
}

export async function readOrderAs(
  db: Database,
  caller: Caller,
  id: string,
): Promise<{ order: OrderRow; party: Party }> {
  const order = await readOrder(db, id);
  const party = partyTo(order, caller);
  if (isAnotherRiders(order, party)) throw notFound('order');
  return { order, party };
}

export function requireRole(party: Party, role: Role): void {
  if (party.role !== role) throw new ApiError('forbidden', `Only the ${role} can do this.`);
}

export async function readOwnOrder(db: Database, caller: Caller, id: string): Promise<OrderRow> {
  const { order, party } = await readOrderAs(db, caller, id);
  requireRole(party, 'customer');
  return order;
}
