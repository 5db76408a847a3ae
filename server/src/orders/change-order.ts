import { hasEnded, type OrderStatus } from '@chicken-mutton/core';
import type { Context } from '../context';
import type { Database, OrderRow } from '../db/tables';
import { toIso } from '../moments';
import { blankOrders } from './blank-orders';
import { shownEta } from './order-view';
import { readOrder } from './visibility';

export interface OrderChange {
  set: Partial<OrderRow>;
  /** Recorded on the status event, when `set` has a status. */
  actorId?: string;
  /** Further writes that belong in the same transaction. */
  alongside?(db: Database): Promise<unknown>;
}

type Decide = (order: OrderRow, now: number) => OrderChange | null | Promise<OrderChange | null>;

/** Ends an order undelivered. Money that was taken goes back, and money that was not is no longer due. */
export function callOff(
  order: OrderRow,
  status: Extract<OrderStatus, 'rejected' | 'cancelled'>,
  actorId: string,
  reason: string | null,
): OrderChange {
  const taken = order.paymentStatus === 'paid' || order.paymentStatus === 'cod_collected';
  return { actorId, set: { status, reason, paymentStatus: taken ? 'refunded' : 'failed', payBy: null } };
}

export function announceOrder(context: Context, order: OrderRow): Promise<void> {
  const { id: orderId, status, paymentStatus, version, updatedAt } = order;
  return context.announce({
    type: 'order',
    kitchenId: order.sentToKitchenAt === null ? null : order.kitchenId,
    message: { orderId, status, paymentStatus, version, etaAt: shownEta(order, updatedAt), at: toIso(updatedAt) },
  });
}

async function writeChange(
  db: Database,
  seen: OrderRow,
  change: OrderChange,
  now: number,
): Promise<OrderRow | undefined> {
  const { status, paymentStatus } = change.set;
  const ends = status !== undefined && hasEnded(status);
  const order = await db
    .updateTable('orders')
    .set({ ...change.set, ...(ends && { endedAt: now, etaAt: null, openCashHash: null }) })
    .set({ version: seen.version + 1, updatedAt: now })
    .where('id', '=', seen.id)
    .where('version', '=', seen.version)
    .returningAll()
    .executeTakeFirst();
  if (!order) return undefined;

  const { id: orderId, version } = order;
  if (status) {
    await db
      .insertInto('statusEvents')
      .values({ orderId, version, status, at: now, actorId: change.actorId })
      .execute();
  }
  await change.alongside?.(db);
  if (paymentStatus === 'refunded') {
    await db.updateTable('paymentAttempts').set({ refundDueAt: now }).where('orderId', '=', orderId).execute();
  }
  if (ends && order.riderId) await db.deleteFrom('riderLocations').where('orderId', '=', orderId).execute();
  if (ends && order.blankAt !== null && order.blankAt <= now) await blankOrders(db, [orderId]);
  return order;
}

/**
 * The one way to change an order. `decide` looks at it and returns a change, returns null, or throws.
 * The update holds only if nothing else changed the order since; otherwise `decide` is asked again.
 */
export async function changeOrder(context: Context, orderId: string, decide: Decide): Promise<OrderRow> {
  for (;;) {
    const seen = await readOrder(context.db, orderId);
    const now = context.clock.now();
    const change = await decide(seen, now);
    if (!change) return seen;

    const order = await context.db.transaction().execute((db) => writeChange(db, seen, change, now));
    if (order) {
      await announceOrder(context, order);
      return order;
    }
  }
}
