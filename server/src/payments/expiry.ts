import { PAYMENT_WINDOW_MS } from '@chicken-mutton/core';
import type { Context } from '../context';
import type { OrderRow } from '../db/tables';
import { callOff, changeOrder, type OrderChange } from '../orders/change-order';

const ORDERS_AT_A_TIME = 200;

export function isAwaitingPayment({ payBy }: OrderRow, now: number): boolean {
  return payBy !== null && now < payBy;
}

export function expire(order: OrderRow): OrderChange {
  return callOff(
    order,
    'cancelled',
    'system',
    `Payment was not confirmed within ${PAYMENT_WINDOW_MS / 60_000} minutes.`,
  );
}

export async function expireUnpaidOrders(context: Context): Promise<void> {
  const overdue = await context.db
    .selectFrom('orders')
    .select('id')
    .where('payBy', '<=', context.clock.now())
    .limit(ORDERS_AT_A_TIME)
    .execute();
  for (const { id } of overdue) {
    await changeOrder(context, id, (order) => (order.paymentStatus === 'pending' ? expire(order) : null));
  }
}
