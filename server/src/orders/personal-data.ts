import type { Caller } from '../accounts/callers';
import { ApiError } from '../api-error';
import type { Context } from '../context';
import { takeTurn } from '../db/engine';
import type { Database } from '../db/tables';
import { rooms } from '../tracking/announcements';
import { blankOrders } from './blank-orders';
import { callOff, changeOrder } from './change-order';
import { PLACING_TURN } from './save-orders';
import { readOwnOrder } from './visibility';

const ORDERS_AT_A_TIME = 200;

/** Call it in the transaction that deletes the account; the marks then outlast a crash. */
export async function markOrdersForBlanking(transaction: Database, userId: string, now: number): Promise<void> {
  // Waits for an order of theirs that is being saved at this moment.
  await takeTurn(transaction, PLACING_TURN);
  await transaction.updateTable('orders').set({ blankAt: now }).where('userId', '=', userId).execute();
}

/** Cancels marked orders that are still placed and blanks those that have ended. One that is cooking is blanked as it ends. */
export async function blankDueOrders(context: Context, only?: { userId: string } | { id: string }): Promise<void> {
  const due = await context.db
    .selectFrom('orders')
    .select(['id', 'status'])
    .where('blankAt', '<=', context.clock.now())
    .where((order) => order('endedAt', 'is not', null).or('status', '=', 'placed'))
    .$if(only !== undefined, (query) => query.where((order) => order.and(only ?? {})))
    .$if(only === undefined, (query) => query.limit(ORDERS_AT_A_TIME))
    .execute();

  for (const { id } of due.filter(({ status }) => status === 'placed')) {
    await changeOrder(context, id, (order) =>
      order.status === 'placed' ? callOff(order, 'cancelled', 'system', null) : null,
    );
  }
  const ended = due.filter(({ status }) => status !== 'placed').map(({ id }) => id);
  if (ended.length > 0) await context.db.transaction().execute((db) => blankOrders(db, ended));
}

export function forgetCustomerOrders(context: Context, userId: string): Promise<void> {
  return blankDueOrders(context, { userId });
}

export async function forgetGuestOrder(context: Context, caller: Caller, orderId: string): Promise<void> {
  await readOwnOrder(context.db, caller, orderId);
  if (caller.kind !== 'guest') throw new ApiError('forbidden', 'To delete your data, delete your account.');

  await context.db.transaction().execute(async (db) => {
    await db.updateTable('orders').set({ blankAt: context.clock.now() }).where('id', '=', orderId).execute();
    await db.deleteFrom('guestTokens').where('orderId', '=', orderId).execute();
  });
  await context.announce({ type: 'disconnect', room: rooms.guest(orderId) });
  await blankDueOrders(context, { id: orderId });
}
