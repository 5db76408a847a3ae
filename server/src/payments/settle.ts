import type { Context } from '../context';
import type { Database, OrderRow, PaymentAttemptRow } from '../db/tables';
import { callOff, changeOrder, type OrderChange } from '../orders/change-order';
import { expire, isAwaitingPayment } from './expiry';
import type { GatewayVerdict } from './gateway';

export function findAttempt(
  db: Database,
  match: Partial<Pick<PaymentAttemptRow, 'orderId' | 'providerOrderId'>>,
): Promise<PaymentAttemptRow | undefined> {
  return db
    .selectFrom('paymentAttempts')
    .selectAll()
    .where((attempt) => attempt.and(match))
    .executeTakeFirst();
}

export function updateAttempt(db: Database, orderId: string, set: Partial<PaymentAttemptRow>): Promise<unknown> {
  return db.updateTable('paymentAttempts').set(set).where('orderId', '=', orderId).execute();
}

function afterCapture(order: OrderRow, now: number): OrderChange {
  if (isAwaitingPayment(order, now)) return { set: { paymentStatus: 'paid', payBy: null, sentToKitchenAt: now } };
  // Too late: the money goes back, and the order is not revived.
  const ending = order.paymentStatus === 'pending' ? expire(order) : undefined;
  return { ...ending, set: { ...ending?.set, paymentStatus: 'refunded' } };
}

/** Applies the gateway's word, which may come late, twice or out of order. */
export async function settlePayment(context: Context, orderId: string, verdict: GatewayVerdict): Promise<void> {
  await changeOrder(context, orderId, (order, now) => {
    const { paymentStatus } = order;
    if (verdict.status === 'failed') {
      if (paymentStatus !== 'pending') return null;
      return {
        ...callOff(order, 'cancelled', 'system', verdict.reason),
        alongside: (db) =>
          updateAttempt(db, orderId, { status: 'failed', failureReason: verdict.reason, checkDueAt: null }),
      };
    }
    if (paymentStatus === 'paid' || paymentStatus === 'refunded') return null;
    const { providerPaymentId } = verdict;
    return {
      ...afterCapture(order, now),
      alongside: (db) =>
        updateAttempt(db, orderId, { status: 'captured', providerPaymentId, failureReason: null, checkDueAt: null }),
    };
  });
}
