import { type CartLine, indianDateTime } from '@chicken-mutton/core';
import type { Database, OrderRow } from '../db/tables';
import type { Progress } from '../progress';
import { csvLines, csvOpening, type CsvRow, csvRupees } from '../spreadsheets/write-csv';

const ORDERS_PER_QUERY = 1_000;

/** Indian days, both included. */
export interface OrderRange {
  from: string;
  to: string;
  kitchenId?: string;
}

type Place = Pick<OrderRow, 'day' | 'kitchenId' | 'number'>;
type Exported = Awaited<ReturnType<typeof readPage>>[number];

const moment = (epochMs: number | null): string | null =>
  epochMs === null ? null : indianDateTime(epochMs).replace('T', ' ');

const items = (lines: string): string =>
  (JSON.parse(lines) as CartLine[]).map(({ qty, name, portion }) => `${qty} x ${name} (${portion})`).join(', ');

/** No customer's name, phone or address: a copy in a spreadsheet would be beyond the reach of "Delete my data". */
const COLUMNS: Record<string, (order: Exported) => CsvRow[number]> = {
  day: (order) => order.day,
  kitchen: (order) => order.kitchen,
  number: (order) => order.number,
  id: (order) => order.id,
  'placed at': (order) => moment(order.createdAt),
  'ended at': (order) => moment(order.endedAt),
  status: (order) => order.status,
  'payment method': (order) => order.paymentMethod,
  'payment status': (order) => order.paymentStatus,
  subtotal: (order) => csvRupees(order.subtotalPaise),
  'delivery fee': (order) => csvRupees(order.deliveryFeePaise),
  tax: (order) => csvRupees(order.taxPaise),
  total: (order) => csvRupees(order.totalPaise),
  'refunded at': (order) => moment(order.refundedAt),
  rider: (order) => order.rider,
  items: (order) => items(order.lines),
};

/** Carries on along the `ordersByDay` index, so a page costs the same wherever it lies. */
function readPage(db: Database, after: Place, { to, kitchenId }: OrderRange) {
  return db
    .selectFrom('orders')
    .select(['day', 'kitchenId', 'number', 'id', 'createdAt', 'endedAt', 'status', 'paymentMethod', 'paymentStatus'])
    .select(['subtotalPaise', 'deliveryFeePaise', 'taxPaise', 'totalPaise', 'refundedAt', 'lines'])
    .select(({ selectFrom }) => [
      selectFrom('kitchens').select('name').whereRef('kitchens.id', '=', 'orders.kitchenId').as('kitchen'),
      selectFrom('users').select('name').whereRef('users.id', '=', 'orders.riderId').as('rider'),
    ])
    .where(({ eb, refTuple, tuple }) =>
      eb(refTuple('day', 'kitchenId', 'number'), '>', tuple(after.day, after.kitchenId, after.number)),
    )
    .where('day', '<=', to)
    .$if(kitchenId !== undefined, (query) => query.where('kitchenId', '=', kitchenId as string))
    .orderBy('day')
    .orderBy('kitchenId')
    .orderBy('number')
    .limit(ORDERS_PER_QUERY)
    .execute();
}

/** CSV text, a page of orders at a time. */
export async function* exportOrders(db: Database, range: OrderRange, onProgress?: Progress): AsyncGenerator<string> {
  let after: Place | undefined = { day: range.from, kitchenId: '', number: 0 };
  for (let count = 0; after;) {
    const orders = await readPage(db, after, range);
    const rows = orders.map((order) => Object.values(COLUMNS).map((cell) => cell(order)));
    yield count === 0 ? csvOpening(Object.keys(COLUMNS), rows) : csvLines(rows);
    count += orders.length;
    onProgress?.(count);
    after = orders[ORDERS_PER_QUERY - 1];
  }
}
