import { hasEnded } from '@chicken-mutton/core';
import { sql } from 'kysely';
import type { Database } from '../db/tables';
import { listKitchens } from '../menu/kitchens';

/** Counts of orders, and amounts in paise. Sales are the delivered orders alone. */
export interface Figures {
  delivered: number;
  underWay: number;
  rejected: number;
  cancelled: number;
  /** Online orders that never reached the kitchen. */
  unpaid: number;
  foodPaise: number;
  deliveryFeePaise: number;
  taxPaise: number;
  salesPaise: number;
  cashSalesPaise: number;
  onlineSalesPaise: number;
  refundedPaise: number;
  refundsOwedPaise: number;
  /** Collected for an order that the owner then cancelled. It goes back to the customer, not to the till. */
  cashReturnedPaise: number;
}

export interface DayReport {
  kitchens: (Figures & { name: string })[];
  total: Figures;
  riders: { name: string; kitchen: string; deliveries: number; owesPaise: number }[];
}

type Group = Awaited<ReturnType<typeof readGroups>>[number];

/** One query along the `ordersByDay` index, so the figures agree with each other while orders move. */
function readGroups(db: Database, day: string, kitchenId?: string) {
  const isSet = (column: string) => sql<0 | 1>`case when ${sql.ref(column)} is null then 0 else 1 end`;
  return db
    .selectFrom('orders')
    .select(['kitchenId', 'riderId', 'status', 'paymentMethod', 'paymentStatus'])
    .select([isSet('sentToKitchenAt').as('reachedKitchen'), isSet('refundedAt').as('refundMade')])
    .select(({ fn }) => [
      fn.countAll<number>().as('count'),
      fn.sum<number>('subtotalPaise').as('food'),
      fn.sum<number>('deliveryFeePaise').as('fees'),
      fn.sum<number>('taxPaise').as('tax'),
      fn.sum<number>('totalPaise').as('total'),
    ])
    .where('day', '=', day)
    .$if(kitchenId !== undefined, (query) => query.where('kitchenId', '=', kitchenId as string))
    .groupBy(['kitchenId', 'riderId', 'status', 'paymentMethod', 'paymentStatus', 'reachedKitchen', 'refundMade'])
    .execute();
}

function sum(
  groups: Group[],
  of: 'count' | 'food' | 'fees' | 'tax' | 'total',
  when?: (group: Group) => unknown,
): number {
  return groups.reduce((total, group) => (!when || when(group) ? total + group[of] : total), 0);
}

const isCash = (group: Group): boolean => group.paymentMethod === 'cod';

function figuresOf(groups: Group[]): Figures {
  const seen = groups.filter((group) => group.reachedKitchen);
  const sold = groups.filter((group) => group.status === 'delivered');
  const refunds = groups.filter((group) => group.paymentStatus === 'refunded');
  return {
    delivered: sum(sold, 'count'),
    underWay: sum(seen, 'count', (group) => !hasEnded(group.status)),
    rejected: sum(seen, 'count', (group) => group.status === 'rejected'),
    cancelled: sum(seen, 'count', (group) => group.status === 'cancelled'),
    unpaid: sum(groups, 'count', (group) => !group.reachedKitchen),
    foodPaise: sum(sold, 'food'),
    deliveryFeePaise: sum(sold, 'fees'),
    taxPaise: sum(sold, 'tax'),
    salesPaise: sum(sold, 'total'),
    cashSalesPaise: sum(sold, 'total', isCash),
    onlineSalesPaise: sum(sold, 'total', (group) => !isCash(group)),
    refundedPaise: sum(refunds, 'total', (group) => !isCash(group) && group.refundMade),
    refundsOwedPaise: sum(refunds, 'total', (group) => !isCash(group) && !group.refundMade),
    cashReturnedPaise: sum(refunds, 'total', isCash),
  };
}

/** The orders placed on one Indian day, as they stand now. */
export async function dayReport(db: Database, day: string, kitchenId?: string): Promise<DayReport> {
  const groups = await readGroups(db, day, kitchenId);
  const riderIds = [...new Set(groups.flatMap(({ riderId }) => riderId ?? []))];
  const riders = riderIds.length
    ? await db.selectFrom('users').selectAll().where('id', 'in', riderIds).orderBy('name').execute()
    : [];
  const kitchens = (await listKitchens(db))
    .map(({ id, name }) => ({ name, own: groups.filter((group) => group.kitchenId === id) }))
    .filter(({ own }) => own.length > 0);

  return {
    kitchens: kitchens.map(({ name, own }) => ({ name, ...figuresOf(own) })),
    total: figuresOf(groups),
    riders: kitchens.flatMap(({ name: kitchen, own }) =>
      riders.flatMap(({ id, name, phone, email }) => {
        const trips = own.filter(({ riderId }) => riderId === id);
        if (trips.length === 0) return [];
        return {
          name: `${name} (${phone ?? email ?? 'removed'})`,
          kitchen,
          deliveries: sum(trips, 'count', (group) => group.status === 'delivered'),
          owesPaise: sum(trips, 'total', (group) => group.paymentStatus === 'cod_collected'),
        };
      }),
    ),
  };
}
