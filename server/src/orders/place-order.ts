import type { CheckedPlaceOrder, PlacedOrder } from '@chicken-mutton/core';
import type { Caller } from '../accounts/callers';
import { keyedHash, newToken } from '../accounts/tokens';
import { ApiError } from '../api-error';
import { type Context, oncePerContext } from '../context';
import { createBatcher } from '../db/batcher';
import { announceOrder } from './change-order';
import { draftOrder } from './draft-order';
import { presentOrder, toOrder } from './order-view';
import { placedEvent, type Placement, type Saved, saveOrders } from './save-orders';
import type { Party } from './visibility';

const saverOf = oncePerContext(({ db }) => createBatcher<Placement, Saved>((placements) => saveOrders(db, placements)));

export async function placeOrder(
  context: Context,
  caller: Caller,
  key: string,
  input: CheckedPlaceOrder,
): Promise<PlacedOrder> {
  const user = caller.kind === 'account' ? caller.user : undefined;
  if (user && user.role !== 'customer') throw new ApiError('forbidden', 'Staff accounts cannot place orders.');

  const draft = await draftOrder(context, user, input).catch((error: unknown) => {
    if (error instanceof ApiError) return error;
    throw error;
  });
  const guest = user ? undefined : newToken('guest');
  const { order, isNew } = await saverOf(context)({
    idempotencyHash: keyedHash(context, 'key', user?.id ?? input.guestPhone, key),
    // A retry must repeat the whole order, so a guessed key alone opens nothing.
    requestHash: keyedHash(context, 'request', { ...input, expectedTotalPaise: undefined }),
    guestTokenHash: guest?.tokenHash,
    draft,
  });

  const party: Party = { role: 'customer', id: user?.id ?? 'guest' };
  if (!isNew || draft instanceof ApiError) {
    return { order: await presentOrder(context, order, party), guestToken: guest?.token };
  }
  if (order.sentToKitchenAt !== null) await announceOrder(context, order);
  const parts = { kitchen: draft.kitchen, events: [placedEvent(order)] };
  return { order: toOrder(order, parts, party, order.createdAt), guestToken: guest?.token };
}
