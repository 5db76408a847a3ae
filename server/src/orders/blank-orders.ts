import type { Database } from '../db/tables';

/** Removes everything that points to a person, and keeps amounts and lines for the tax records. */
export async function blankOrders(db: Database, orderIds: string[]): Promise<void> {
  await db
    .updateTable('orders')
    .set({ userId: null, customerName: null, contactPhone: null, address: null, note: null, reason: null })
    .set({ idempotencyHash: null, requestHash: null, blankAt: null })
    .where('id', 'in', orderIds)
    .execute();
  await db.updateTable('statusEvents').set({ actorId: null }).where('orderId', 'in', orderIds).execute();
  await db.deleteFrom('guestTokens').where('orderId', 'in', orderIds).execute();
}
