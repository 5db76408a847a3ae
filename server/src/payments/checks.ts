/** A customer may pay and close the app, and the provider's callback may never come. So the server asks by itself. */
import { DAY_MS } from '@chicken-mutton/core';
import type { Context } from '../context';
import type { OrderRow, PaymentAttemptRow } from '../db/tables';
import { askGateway, GATEWAY_TIMEOUT_MS } from './ask-gateway';
import { settlePayment, updateAttempt } from './settle';

const CHECKS_AT_A_TIME = 20;
// Longer than a call to the gateway can last, so that calls about one payment do not pile up.
const SHORTEST_WAIT_MS = 2 * GATEWAY_TIMEOUT_MS;
// Time for the gateway to answer the last check before the order expires.
const LAST_CHECK_LEAD_MS = 5_000;
const LONGEST_WAIT_MS = 6 * 60 * 60_000;
const GIVE_UP_AFTER_MS = 3 * DAY_MS;

/** Often while the order can still go to the kitchen, and ever more rarely afterwards. */
export function nextCheckAt(createdAt: number, payBy: number | null, now: number): number {
  const lastInTime = payBy === null ? 0 : payBy - LAST_CHECK_LEAD_MS;
  if (now < lastInTime) return Math.min(now + SHORTEST_WAIT_MS, lastInTime);
  return now + Math.min(Math.max(Math.round((now - createdAt) / 8), SHORTEST_WAIT_MS), LONGEST_WAIT_MS);
}

async function check(context: Context, attempt: PaymentAttemptRow & Pick<OrderRow, 'payBy'>): Promise<void> {
  const { id, orderId, providerOrderId, checkDueAt, createdAt, payBy } = attempt;
  const now = context.clock.now();
  // Booking the next check claims this one, and is all that a failure or a crash needs.
  const claimed = await context.db
    .updateTable('paymentAttempts')
    .set({ checkDueAt: nextCheckAt(createdAt, payBy, now) })
    .where((row) => row.and({ id, checkDueAt }))
    .returning('id')
    .executeTakeFirst();
  if (!claimed) return;

  const verdict = await askGateway(context, (gateway) => gateway.confirm({ providerOrderId }));
  if (verdict.status === 'captured' || verdict.status === 'failed') await settlePayment(context, orderId, verdict);
  else if (now - createdAt < GIVE_UP_AFTER_MS) return;
  await updateAttempt(context.db, orderId, { checkDueAt: null });
}

export async function checkOpenPayments(context: Context): Promise<void> {
  const due = await context.db
    .selectFrom('paymentAttempts')
    .innerJoin('orders', 'orders.id', 'paymentAttempts.orderId')
    .selectAll('paymentAttempts')
    .select('orders.payBy')
    .where('checkDueAt', '<=', context.clock.now())
    // Newest first, so that a backlog of old ones keeps no waiting order from the kitchen.
    .orderBy('checkDueAt', 'desc')
    .limit(CHECKS_AT_A_TIME)
    .execute();
  await Promise.all(
    due.map((attempt) =>
      check(context, attempt).catch((err: unknown) =>
        context.log.warn({ err, orderId: attempt.orderId }, 'payment will be checked again'),
      ),
    ),
  );
}
