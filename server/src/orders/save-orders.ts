import { MAX_OPEN_CASH_ORDERS } from '@chicken-mutton/core';
import { sql } from 'kysely';
import { signedOut } from '../accounts/callers';
import { ApiError } from '../api-error';
import { takeTurn } from '../db/engine';
import type { Database, OrderRow, StatusEventRow } from '../db/tables';
import type { Draft } from './draft-order';

/** Orders are saved one batch at a time, which keeps keys, numbers and the cash allowance exact across processes. */
export const PLACING_TURN = 'placing';

export interface Placement {
  idempotencyHash: string;
  requestHash: string;
  guestTokenHash?: string;
  /** A refusal still comes here, because a retry must get its order even if the dish has sold out since. */
  draft: Draft | ApiError;
}

export interface Saved {
  order: OrderRow;
  isNew: boolean;
}

export function placedEvent({ id, userId, createdAt }: OrderRow): StatusEventRow {
  return { orderId: id, version: 1, status: 'placed', at: createdAt, actorId: userId ?? 'guest' };
}

interface Standing {
  byKey: Map<string | null, OrderRow>;
  openCash: Map<string | null, number>;
  userIds: Set<string | null>;
}

/**
 * What the database already holds that bears on these placements. Every other order waits meanwhile, so it is one
 * query; and it looks each value up by itself, because for a list PostgreSQL may choose to read a whole young table.
 */
async function readStanding(db: Database, placements: Placement[]): Promise<Standing> {
  const asked = placements.map(({ idempotencyHash, draft }) => {
    const order = draft instanceof ApiError ? undefined : draft.order;
    return sql`(${idempotencyHash}, ${order?.openCashHash ?? null}, ${order?.userId ?? null})`;
  });
  const { rows } = await sql<{ orderId: string | null; cash: string | null; open: number; userId: string | null }>`
    with "asked" ("key", "cash", "user") as (values ${sql.join(asked)})
    select
      (select "id" from "orders" where "idempotencyHash" = "asked"."key") as "orderId",
      "cash",
      (select count(*) from "orders" where "openCashHash" = "asked"."cash") as "open",
      (select "id" from "users" where "id" = "asked"."user") as "userId"
    from "asked"`.execute(db);

  const retried = rows.flatMap(({ orderId }) => orderId ?? []);
  const earlier = retried.length ? await db.selectFrom('orders').selectAll().where('id', 'in', retried).execute() : [];
  return {
    byKey: new Map(earlier.map((order) => [order.idempotencyHash, order])),
    openCash: new Map(rows.map(({ cash, open }) => [cash, open])),
    userIds: new Set(rows.map(({ userId }) => userId)),
  };
}

function judge(placement: Placement, standing: Standing): Saved | ApiError {
  const { idempotencyHash, requestHash, draft } = placement;
  const earlier = standing.byKey.get(idempotencyHash);
  if (earlier?.requestHash === requestHash) return { order: earlier, isNew: false };
  if (earlier) return new ApiError('key_reused', 'This Idempotency-Key was already used for a different order.');
  if (draft instanceof ApiError) return draft;

  const { userId, openCashHash } = draft.order;
  if (userId && !standing.userIds.has(userId)) return signedOut();
  if (openCashHash) {
    const open = standing.openCash.get(openCashHash) ?? 0;
    if (open >= MAX_OPEN_CASH_ORDERS) {
      const message = `You have ${MAX_OPEN_CASH_ORDERS} cash orders on their way. Wait for one to arrive first.`;
      return new ApiError('too_many_open_orders', message);
    }
    standing.openCash.set(openCashHash, open + 1);
  }
  const order = { ...draft.order, idempotencyHash, requestHash, number: 0 };
  standing.byKey.set(idempotencyHash, order);
  return { order, isNew: true };
}

async function giveNumbers(db: Database, orders: OrderRow[]): Promise<void> {
  let waiting = orders;
  while (waiting[0]) {
    const { kitchenId, day } = waiting[0];
    const alike = waiting.filter((order) => order.kitchenId === kitchenId && order.day === day);
    const { lastNumber } = await db
      .insertInto('orderCounters')
      .values({ kitchenId, day, lastNumber: alike.length })
      .onConflict((conflict) =>
        conflict.columns(['kitchenId', 'day']).doUpdateSet((row) => ({
          lastNumber: row('orderCounters.lastNumber', '+', alike.length),
        })),
      )
      .returning('lastNumber')
      .executeTakeFirstOrThrow();
    alike.forEach((order, at) => (order.number = lastNumber - alike.length + 1 + at));
    waiting = waiting.filter(({ number }) => number === 0);
  }
}

/** Saves a batch of placements in one transaction, and gives each its order or its refusal. */
export function saveOrders(database: Database, placements: Placement[]): Promise<(Saved | ApiError)[]> {
  return database.transaction().execute(async (db) => {
    await takeTurn(db, PLACING_TURN);
    const standing = await readStanding(db, placements);
    const results = placements.map((placement) => judge(placement, standing));

    const orders = results.flatMap((result) => (result instanceof ApiError || !result.isNew ? [] : result.order));
    if (orders.length > 0) {
      await giveNumbers(db, orders);
      await db.insertInto('orders').values(orders).execute();
      await db.insertInto('statusEvents').values(orders.map(placedEvent)).execute();
    }
    // Only hashes of tokens are kept, so a guest's retry gets a new token for the same order.
    const tokens = results.flatMap((result, at) => {
      const tokenHash = placements[at]?.guestTokenHash;
      return tokenHash && !(result instanceof ApiError) ? { tokenHash, orderId: result.order.id } : [];
    });
    if (tokens.length > 0) await db.insertInto('guestTokens').values(tokens).execute();
    return results;
  });
}
