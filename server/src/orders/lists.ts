import {
  indianDay,
  type KitchenQueue,
  type OrderPage,
  ORDERS_PER_PAGE,
  type RiderQueue,
  startOfIndianDay,
} from '@chicken-mutton/core';
import type { Context } from '../context';
import type { Database } from '../db/tables';
import { presentOrders } from './order-view';

interface Staff {
  id: string;
  kitchenId: string;
}

/** Far more than a kitchen can cook at once. Newer orders come into view as these end. */
const LONGEST_QUEUE = 1_000;

const openOrdersOf = (db: Database, kitchenId: string) =>
  db
    .selectFrom('orders')
    .selectAll()
    .where('kitchenId', '=', kitchenId)
    .where('endedAt', 'is', null)
    .where('sentToKitchenAt', 'is not', null)
    .orderBy('sentToKitchenAt')
    .orderBy('number')
    .limit(LONGEST_QUEUE);

export async function listCustomerOrders(context: Context, userId: string, cursor?: string): Promise<OrderPage> {
  const rows = await context.db
    .selectFrom('orders')
    .selectAll()
    .where('userId', '=', userId)
    .$if(cursor !== undefined, (query) => query.where('id', '<', cursor as string))
    .orderBy('id', 'desc')
    .limit(ORDERS_PER_PAGE + 1)
    .execute();
  const page = rows.slice(0, ORDERS_PER_PAGE);
  return {
    orders: await presentOrders(context, page, { role: 'customer', id: userId }),
    nextCursor: rows.length > page.length ? (page.at(-1)?.id ?? null) : null,
  };
}

export async function listKitchenQueue(context: Context, { id, kitchenId }: Staff): Promise<KitchenQueue> {
  return {
    orders: await presentOrders(context, await openOrdersOf(context.db, kitchenId).execute(), { role: 'kitchen', id }),
  };
}

export async function listRiderQueue(context: Context, { id, kitchenId }: Staff): Promise<RiderQueue> {
  const { db, clock } = context;
  const [open, deliveredToday] = await Promise.all([
    openOrdersOf(db, kitchenId)
      .where('status', 'in', ['ready', 'picked_up'])
      .where((order) => order('riderId', 'is', null).or('riderId', '=', id))
      .execute(),
    db
      .selectFrom('orders')
      .select(['id', 'paymentStatus', 'totalPaise'])
      .where('riderId', '=', id)
      .where('endedAt', '>=', startOfIndianDay(indianDay(clock.now())))
      .where('status', '=', 'delivered')
      .execute(),
  ]);

  const orders = await presentOrders(context, open, { role: 'rider', id });
  // Keyed by id, since an order that ended between the two reads is in both.
  const collected = new Map(
    [...open, ...deliveredToday]
      .filter((order) => order.paymentStatus === 'cod_collected')
      .map((order) => [order.id, order.totalPaise]),
  );
  return {
    ready: orders.filter(({ status }) => status === 'ready'),
    active: orders.filter(({ status }) => status === 'picked_up'),
    today: {
      deliveries: deliveredToday.length,
      cashPaise: [...collected.values()].reduce((sum, paise) => sum + paise, 0),
    },
  };
}
