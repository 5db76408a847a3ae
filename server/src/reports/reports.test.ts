import { text } from 'node:stream/consumers';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { removeStaff } from '../accounts/staff';
import { chunks } from '../db/chunks';
import { cancelStuckOrder } from '../orders/owner-cancel';
import { startWithOwner } from '../testing/owner-files';
import { move, pay, placeOrder, puneCrew, STAFF } from '../testing/people';
import { testClock } from '../testing/test-server';
import { dayReport } from './day-report';
import { readDay } from './days';
import { exportOrders } from './export-orders';
import { findOrderByNumber } from './find-orders';

const exported = async (db, range) =>
  Papa.parse(await text(exportOrders(db, range)), { header: true, skipEmptyLines: true }).data;

test("a day's report counts delivered orders as sales, and only collected cash as owed", async () => {
  const { server, owner } = await startWithOwner();
  const { kitchen, rider, takeTo } = await puneCrew(server);
  async function place(paymentMethod, goal?, outcome?) {
    const { order, customer } = await placeOrder(server, { paymentMethod });
    if (paymentMethod !== 'cod') await pay(customer, order.id, outcome);
    if (goal) await takeTo(order.id, goal);
    return order.id;
  }
  await place('cod', 'delivered');
  await place('upi', 'delivered');
  await place('upi', undefined, 'failure');
  await place('cod', 'picked_up');
  await rider.post(`/orders/${await place('cod', 'picked_up')}/cash-collected`);
  const handedBack = await place('cod', 'picked_up');
  await rider.post(`/orders/${handedBack}/cash-collected`);
  await cancelStuckOrder(owner, handedBack, 'Wrong dish');
  await move(kitchen, await place('cod'), 'rejected');
  await move(kitchen, await place('card'), 'rejected');
  await server.advance(0);
  const stuck = await place('card', 'ready');
  // A gateway that is down keeps this refund owed.
  server.running.context.gateway = {
    ...server.running.context.gateway,
    refund: () => Promise.reject(new Error('down')),
  };
  await cancelStuckOrder(owner, stuck, 'No rider');
  await removeStaff(owner, { channel: 'phone', address: STAFF.rider });

  const report = await dayReport(owner.db, '2027-01-08');

  expect(report.total).toEqual({
    ...{ delivered: 2, underWay: 2, rejected: 2, cancelled: 2, unpaid: 1 },
    ...{ foodPaise: 80000, deliveryFeePaise: 6000, taxPaise: 4000, salesPaise: 90000 },
    ...{ cashSalesPaise: 45000, onlineSalesPaise: 45000 },
    ...{ refundedPaise: 45000, refundsOwedPaise: 45000, cashReturnedPaise: 45000 },
  });
  expect(report.kitchens).toEqual([{ name: 'Pune', ...report.total }]);
  expect(report.riders).toEqual([{ name: 'Pune rider 1 (removed)', kitchen: 'Pune', deliveries: 2, owesPaise: 90000 }]);
});

test('scenario 15: an order at 18:45 UTC on 31 March belongs to 1 April', async () => {
  const { server, owner } = await startWithOwner({ clock: testClock('2027-03-31T18:15:00Z') });
  await placeOrder(server);
  await server.advance(30 * 60_000);
  const { order } = await placeOrder(server);

  const rows = await exported(owner.db, { from: '2027-04-01', to: '2027-04-01' });

  expect(rows).toMatchObject([
    { id: order.id, day: '2027-04-01', 'placed at': '2027-04-01 00:15:00', total: '450.00' },
  ]);
  expect(JSON.stringify(rows)).not.toMatch(/Imran|Flat 4B/);
  expect((await dayReport(owner.db, '2027-04-01')).total.underWay).toBe(1);
  expect(readDay('today', server.clock.now())).toBe('2027-04-01');
  await expect(findOrderByNumber(owner.db, order.number, {})).rejects.toThrow('--kitchen "Pune" --day 2027-03-31');
  expect((await findOrderByNumber(owner.db, order.number, { day: '2027-04-01' })).id).toBe(order.id);
});

test('an export longer than one page has every order once', async () => {
  const { server, owner } = await startWithOwner();
  await placeOrder(server);
  const model = await owner.db.selectFrom('orders').selectAll().executeTakeFirstOrThrow();
  const kitchens = await owner.db.selectFrom('kitchens').select('id').orderBy('id').execute();
  const orders = ['2026-12-30', '2026-12-31', '2027-01-01'].flatMap((day) =>
    kitchens.flatMap(({ id: kitchenId }) =>
      Array.from({ length: 350 }, (_, at) => ({
        ...{ ...model, day, kitchenId, number: at + 1, idempotencyHash: null },
        id: `${day}-${kitchenId}-${at}`,
      })),
    ),
  );
  for (const chunk of chunks(orders)) await owner.db.insertInto('orders').values(chunk).execute();

  const rows = await exported(owner.db, { from: '2026-12-31', to: '2027-01-01' });

  expect(rows.map(({ id }) => id)).toEqual(orders.slice(1_050).map(({ id }) => id));
  expect(await exported(owner.db, { from: '2026-12-30', to: '2027-01-01', kitchenId: kitchens[1].id })).toHaveLength(
    1_050,
  );
  expect(await text(exportOrders(owner.db, { from: '2020-01-01', to: '2020-01-01' }))).toMatch(/^day,[^\n]*\n$/);
});

test('dates are read as people write them, and refused when they could mean two days', () => {
  const read = (typed) => readDay(typed, 0);
  const spellings = ['2027-03-31', '2027/3/31', '31-03-2027', '31 Mar 2027', '31st March, 2027', '31-MAR-2027'];

  expect(new Set(spellings.map(read))).toEqual(new Set(['2027-03-31']));
  expect(() => read('01/04/2027')).toThrow('Either number could be the month');
  for (const typed of ['2027-02-30', '03/31/2027', '1 Foo 2027', 'soon', ''])
    expect(() => read(typed)).toThrow('not a date');
});
