import type { Database, OrderRow } from '../db/tables';

export type NamedOrder = OrderRow & { kitchen: string };

const namedOrders = (db: Database) =>
  db
    .selectFrom('orders')
    .innerJoin('kitchens', 'kitchens.id', 'orders.kitchenId')
    .selectAll('orders')
    .select('kitchens.name as kitchen');

/** Orders that have not ended, oldest first. */
export async function listOpenOrders(db: Database, kitchenId?: string): Promise<NamedOrder[]> {
  const orders = await namedOrders(db)
    .where('endedAt', 'is', null)
    .$if(kitchenId !== undefined, (query) => query.where('kitchenId', '=', kitchenId as string))
    .execute();
  // Sorting in the query would tempt the database to walk every stored order instead of the open ones.
  return orders.sort((a, b) => a.createdAt - b.createdAt);
}

export function findOrderById(db: Database, id: string): Promise<NamedOrder> {
  return namedOrders(db)
    .where('orders.id', '=', id.toLowerCase())
    .executeTakeFirstOrThrow(() => new Error(`No order has the id ${id}. See "orders list".`));
}

/** Numbers start again at each kitchen every day, so a number without both must fit one open order only. */
export async function findOrderByNumber(
  db: Database,
  number: number,
  { kitchenId, day }: { kitchenId?: string; day?: string },
): Promise<NamedOrder> {
  const fitting =
    kitchenId && day
      ? await namedOrders(db)
          .where((order) => order.and({ day, kitchenId, number }))
          .execute()
      : (await listOpenOrders(db, kitchenId)).filter((order) => order.number === number && (!day || order.day === day));
  const [order, another] = fitting;
  if (!order) throw new Error(`No open order fits the number ${number}. See "orders list".`);
  if (another) {
    const choices = fitting.map(({ kitchen, day }) => `\n  --kitchen "${kitchen}" --day ${day}`);
    throw new Error(`Several open orders have the number ${number}. Add one of:${choices.join('')}`);
  }
  return order;
}
