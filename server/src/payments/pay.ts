import type { PaymentResult, PaymentStarted, PaymentVerdict } from '@chicken-mutton/core';
import { v7 as newId } from 'uuid';
import type { Caller } from '../accounts/callers';
import { ApiError, notFound } from '../api-error';
import type { Context } from '../context';
import { presentOrder } from '../orders/order-view';
import { partyTo, readOrder, readOwnOrder } from '../orders/visibility';
import { askGateway } from './ask-gateway';
import { nextCheckAt } from './checks';
import { isAwaitingPayment } from './expiry';
import { findAttempt, settlePayment } from './settle';
import { cancelIfUncookable } from './uncookable';

/** An order has one payment at the provider, so opening the sheet again can never charge twice. */
export async function startPayment(context: Context, caller: Caller, orderId: string): Promise<PaymentStarted> {
  const { db, clock } = context;
  const order = await cancelIfUncookable(context, await readOwnOrder(db, caller, orderId));
  if (!isAwaitingPayment(order, clock.now())) {
    const details = { order: await presentOrder(context, order, partyTo(order, caller)) };
    throw new ApiError('payment_not_due', 'This order is not waiting for a payment.', details);
  }

  if (!(await findAttempt(db, { orderId }))) {
    const amountPaise = order.totalPaise;
    const { providerOrderId, checkoutUrl } = await askGateway(context, (gateway) =>
      gateway.createPayment(orderId, amountPaise),
    );
    const createdAt = clock.now();
    await db
      .insertInto('paymentAttempts')
      .values({
        id: newId(),
        orderId,
        providerOrderId,
        checkoutUrl,
        amountPaise,
        status: 'created',
        refundTries: 0,
        // Without a page of the provider's, as in the demo, nothing can be paid behind our back.
        checkDueAt: checkoutUrl ? nextCheckAt(createdAt, order.payBy, createdAt) : null,
        createdAt,
      })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  const attempt = await findAttempt(db, { orderId });
  if (!attempt) throw new Error('The payment gateway gave one providerOrderId to two orders.');
  return { providerOrderId: attempt.providerOrderId, checkoutUrl: attempt.checkoutUrl ?? undefined };
}

export async function confirmPayment(
  context: Context,
  caller: Caller,
  orderId: string,
  result: PaymentResult,
): Promise<PaymentVerdict> {
  const party = partyTo(await readOwnOrder(context.db, caller, orderId), caller);
  const attempt = await findAttempt(context.db, { orderId, providerOrderId: result.providerOrderId });
  if (!attempt) throw notFound('payment');

  if (attempt.status !== 'captured') {
    const verdict = await askGateway(context, (gateway) => gateway.confirm(result));
    if (verdict.status !== 'captured' && verdict.status !== 'failed') {
      throw new ApiError('payment_pending', 'The payment service has not confirmed your payment yet.');
    }
    await settlePayment(context, orderId, verdict);
  }

  const order = await presentOrder(context, await readOrder(context.db, orderId), party);
  if (order.paymentStatus === 'paid') return { status: 'captured', order };
  if (order.paymentStatus === 'refunded') {
    return { status: 'captured', reason: 'This order was cancelled, so your payment is being refunded.', order };
  }
  return { status: 'failed', reason: order.cancelReason ?? 'This order was cancelled.', order };
}

/** The provider's own word, which arrives even when the customer has closed the app. */
export async function takeCallback(
  context: Context,
  body: Buffer,
  headers: Record<string, string | string[] | undefined>,
): Promise<void> {
  if (!context.gateway?.readCallback) throw notFound('page');
  const verdict = await askGateway(context, async (gateway) => gateway.readCallback?.(body, headers));
  if (!verdict) throw new ApiError('bad_signature', 'The signature does not match.');
  if (verdict.status !== 'captured' && verdict.status !== 'failed') return;

  // A provider also reports payments that are none of ours, and would keep retrying a refusal.
  const attempt = await findAttempt(context.db, { providerOrderId: String(verdict.providerOrderId) });
  if (attempt) await settlePayment(context, attempt.orderId, verdict);
}
