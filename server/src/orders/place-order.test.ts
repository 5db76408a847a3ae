import { expect, test } from 'vitest';
import { markMenuChanged } from '../menu/kitchens';
import { heard, openPune } from '../testing/fixtures';
import { findDish, move, orderRequest, placeOrder, PUNE_ADDRESS, sendOrder, signIn } from '../testing/people';
import { testClock } from '../testing/test-server';

test('the server computes every amount, whatever the app says', async () => {
  const { server } = await openPune();
  const request = await orderRequest(server, { totalPaise: 1, taxPaise: 0, status: 'ready', paymentStatus: 'paid' });

  const { body } = await sendOrder(server.as(), { ...request, lines: [{ ...request.lines[0], unitPricePaise: 1 }] });

  expect(body.order).toMatchObject({
    ...{ number: 1, status: 'placed', paymentStatus: 'cod_due' },
    ...{ subtotalPaise: 40000, deliveryFeePaise: 3000, taxPaise: 2000, totalPaise: 45000 },
    addressSnapshot: { city: 'Pune', state: 'Maharashtra' },
  });
  expect((await server.as(body.guestToken).get(`/orders/${body.order.id}`)).body).toEqual(body.order);
});

test('scenario 1: one order sent five times at once is one order and one ticket', async () => {
  const { server, kitchen } = await openPune();
  const tickets = heard(await server.connect(kitchen.token), 'queue');
  const request = await orderRequest(server);

  const replies = await Promise.all(Array.from({ length: 5 }, () => sendOrder(server.as(), request, 'one-tap')));

  const { orders } = (await kitchen.get('/kitchen/orders')).body;
  expect(orders).toHaveLength(1);
  for (const { body } of replies) {
    expect((await server.as(body.guestToken).get(`/orders/${body.order.id}`)).body.id).toBe(orders[0].id);
  }
  await expect.poll(() => tickets).toHaveLength(1);
});

test('scenario 2: a retry gets its order after a restart, though the kitchen has closed since', async () => {
  const { server, kitchen } = await openPune();
  const request = await orderRequest(server);
  const first = await sendOrder(server.as(), request, 'lost-reply');
  await kitchen.patch('/kitchen', { open: false });
  await server.restart();

  const { body } = await sendOrder(server.as(), request, 'lost-reply');

  expect(body.order.id).toBe(first.body.order.id);
  expect((await server.as(body.guestToken).get(`/orders/${body.order.id}`)).status).toBe(200);
});

test("a key opens no one else's order, and cannot be reused for another", async () => {
  const { server } = await openPune();
  const request = await orderRequest(server);
  const first = await sendOrder(server.as(), request, '1');

  const stranger = await sendOrder(server.as(), await orderRequest(server), '1');
  const guesser = await sendOrder(server.as(), { ...request, guestName: 'Someone Else' }, '1');

  expect(stranger.body.order.id).not.toBe(first.body.order.id);
  expect([guesser.status, guesser.body]).toEqual([409, { code: 'key_reused', message: expect.any(String) }]);
});

test('scenario 4: a new price is refused until the customer agrees to it', async () => {
  const { server, kitchen } = await openPune();
  const request = await orderRequest(server, { expectedTotalPaise: 45000 });
  const dish = await findDish(server, 'Chicken Seekh Kebab');
  const { db } = server.running.context;
  const portions = JSON.stringify(dish.portions.map((portion) => ({ ...portion, pricePaise: 22000 })));
  await db.updateTable('dishes').set({ portions }).where('id', '=', dish.id).execute();
  await markMenuChanged(db, dish.kitchenId);

  const refused = await sendOrder(server.as(), request);

  expect([refused.status, refused.body]).toMatchObject([409, { code: 'price_changed', bill: { totalPaise: 49200 } }]);
  expect((await kitchen.get('/kitchen/orders')).body.orders).toEqual([]);
  expect((await sendOrder(server.as(), { ...request, expectedTotalPaise: 49200 })).body.order.totalPaise).toBe(49200);
});

test('scenario 5: a sold-out dish and a closed kitchen are refused with the reason', async () => {
  const { server, kitchen } = await openPune();
  const request = await orderRequest(server, { paymentMethod: 'upi' });

  await kitchen.patch(`/dishes/${request.lines[0]?.dishId}`, { available: false });
  expect((await sendOrder(server.as(), request)).body).toMatchObject({
    code: 'sold_out',
    message: 'Chicken Seekh Kebab is sold out just now.',
  });
  await kitchen.patch('/kitchen', { open: false });
  expect((await sendOrder(server.as(), request)).body.code).toBe('kitchen_closed');
  expect(await server.running.context.db.selectFrom('orders').select('id').execute()).toEqual([]);
});

test('bad input names its field and changes nothing', async () => {
  const { server } = await openPune();
  const good = await orderRequest(server);
  const [line] = good.lines;
  const cases: [object, number, string, string?][] = [
    [{ lines: [] }, 400, 'invalid_input', 'lines'],
    [{ lines: [{ ...line, qty: 11 }] }, 400, 'invalid_input', 'lines.0.qty'],
    [{ lines: [{ ...line, qty: 1.5 }] }, 400, 'invalid_input', 'lines.0.qty'],
    [
      {
        lines: [
          { ...line, qty: 6 },
          { ...line, qty: 5 },
        ],
      },
      400,
      'invalid_input',
      'lines',
    ],
    [{ lines: Array(21).fill(line) }, 400, 'invalid_input', 'lines'],
    [{ lines: [{ ...line, dishId: 'none' }] }, 400, 'invalid_input', 'lines'],
    [{ lines: [{ ...line, qty: 1 }] }, 422, 'below_minimum', 'lines'],
    [{ paymentMethod: 'cheque' }, 400, 'invalid_input', 'paymentMethod'],
    [{ guestPhone: '12345' }, 400, 'invalid_input', 'guestPhone'],
    [{ guestName: ' ' }, 400, 'invalid_input', 'guestName'],
    [{ address: undefined }, 400, 'invalid_input', 'address'],
    [{ address: undefined, addressId: 'not-mine' }, 404, 'not_found', 'addressId'],
    [{ address: { ...PUNE_ADDRESS, line1: '' } }, 400, 'invalid_input', 'address.line1'],
    [{ address: { ...PUNE_ADDRESS, lat: 28.6, lng: 77.2 } }, 400, 'invalid_input', 'lat'],
    [{ address: { ...PUNE_ADDRESS, pincode: '302001', city: 'Pune' } }, 422, 'not_served', 'address.pincode'],
    [{ address: { ...PUNE_ADDRESS, pincode: '500001' } }, 409, 'other_kitchen'],
  ];

  for (const [change, ...expected] of cases) {
    const { status, body } = await sendOrder(server.as(), { ...good, ...change });
    expect([status, body.code, body.field].filter(Boolean), JSON.stringify(change)).toEqual(expected);
  }
  expect((await server.as().post('/orders', good)).body.field).toBe('idempotency-key');
  expect((await placeOrder(server)).order.number).toBe(1);
});

test('a guest phone and an account each have five open cash orders, counted apart', async () => {
  const { server, kitchen } = await openPune();
  const request = await orderRequest(server, { guestPhone: '9876543210' });

  const replies = await Promise.all(Array.from({ length: 8 }, () => sendOrder(server.as(), request)));

  const placed = replies.filter(({ status }) => status === 200).map(({ body }) => body.order);
  expect(placed.map(({ number }) => number).sort()).toEqual([1, 2, 3, 4, 5]);
  expect((await sendOrder(server.as(), { ...request, guestPhone: '+91 98765 43210' })).body.code).toBe(
    'too_many_open_orders',
  );
  expect((await sendOrder(server.as(), { ...request, paymentMethod: 'upi' })).status).toBe(200);
  expect((await sendOrder(await signIn(server, '9876543210'), request)).status).toBe(200);
  await move(kitchen, placed[0].id, 'rejected');
  expect((await sendOrder(server.as(), request)).status).toBe(200);
});

test('scenario 15: order numbers start again at midnight in India', async () => {
  const { server } = await openPune({ clock: testClock('2027-03-31T18:15:00Z') });
  await placeOrder(server);
  expect((await placeOrder(server)).order.number).toBe(2);

  await server.advance(30 * 60_000);

  expect((await placeOrder(server)).order).toMatchObject({ number: 1, createdAt: '2027-03-31T18:45:00.000Z' });
});
