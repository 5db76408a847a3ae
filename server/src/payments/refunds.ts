import type { Context } from '../context';
import type { PaymentAttemptRow } from '../db/tables';
import { changeOrder } from '../orders/change-order';
import { askGateway, GATEWAY_TIMEOUT_MS } from './ask-gateway';
import { updateAttempt } from './settle';

const REFUNDS_AT_A_TIME = 20;
// Longer than a call to the gateway can last, so no second process starts while the first still waits.
const FIRST_RETRY_MS = 2 * GATEWAY_TIMEOUT_MS;
const LONGEST_RETRY_MS = 60 * 60_000;

async function refund(context: Context, attempt: PaymentAttemptRow): Promise<void> {
  const { id, orderId, providerOrderId, providerPaymentId, amountPaise, refundTries } = attempt;
  // Booking the next try claims this one, and is all that a failure or a crash needs.
  const claimed = await context.db
    .updateTable('paymentAttempts')
    .set({
      refundTries: refundTries + 1,
      refundDueAt: context.clock.now() + Math.min(FIRST_RETRY_MS * 2 ** refundTries, LONGEST_RETRY_MS),
    })
    .where((row) => row.and({ id, refundTries }))
    .returning('id')
    .executeTakeFirst();
  if (!claimed) return;

  await askGateway(context, (gateway) =>
    gateway.refund({ refundId: id, providerOrderId, providerPaymentId: providerPaymentId as string, amountPaise }),
  );
  await changeOrder(context, orderId, (_, refundedAt) => ({
    set: { refundedAt },
    alongside: (db) => updateAttempt(db, orderId, { refundedAt, refundDueAt: null }),
  }));
}

export async function makeDueRefunds(context: Context): Promise<void> {
  const due = await context.db
    .selectFrom('paymentAttempts')
    .selectAll()
    .where('refundDueAt', '<=', context.clock.now())
    .orderBy('refundDueAt')
    .limit(REFUNDS_AT_A_TIME)
    .execute();
  await Promise.all(
    due.map((attempt) =>
      refund(context, attempt).catch((err: unknown) =>
        context.log.warn({ err, orderId: attempt.orderId }, 'refund will be retried'),
      ),
    ),
  );
}
