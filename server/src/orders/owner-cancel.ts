import { hasEnded } from '@chicken-mutton/core';
import { ApiError } from '../api-error';
import type { Context } from '../context';
import type { OrderRow } from '../db/tables';
import { callOff, changeOrder } from './change-order';

/**
 * Ends an order that cannot be finished. The API has no such move.
 * A running server makes the refund. A cash order that comes back `refunded` had its cash collected, to be handed back.
 */
export function cancelStuckOrder(context: Context, orderId: string, reason: string): Promise<OrderRow> {
  return changeOrder(context, orderId, (order) => {
    if (hasEnded(order.status)) throw new ApiError('invalid_move', `Order ${order.number} is already ${order.status}.`);
    return callOff(order, 'cancelled', 'owner', reason);
  });
}
