import { MOVES, ORDER_STATUSES, TIMELINE } from '@chicken-mutton/core';
import { expect, test } from 'vitest';
import { openPune } from '../testing/fixtures';
import { move, placeOrder, signIn, STAFF } from '../testing/people';
import { cancelStuckOrder } from './owner-cancel';

test('acceptance check 11: marking a placed order ready is a 409 and changes nothing', async () => {
  const { server, kitchen } = await openPune();
  const { order, customer } = await placeOrder(server);

  const { status, body } = await move(kitchen, order.id, 'ready');

  expect([status, body.code, body.order.status]).toEqual([409, 'invalid_move', 'placed']);
  expect((await customer.get(`/orders/${order.id}`)).body).toEqual(order);
});

test("at every step, another role's move is a 403 and a move out of order a 409", async () => {
  const { server, kitchen, rider, takeTo } = await openPune();
  const { order, customer } = await placeOrder(server);

  for (const from of TIMELINE) {
    const { version } = await takeTo(order.id, from);
    for (const [role, caller] of Object.entries({ customer, kitchen, rider })) {
      for (const to of ORDER_STATUSES) {
        const rule = MOVES.find((one) => one.to === to);
        if (rule?.by === role && rule.from === from) continue;
        expect((await move(caller, order.id, to)).status, `${role}: ${from} → ${to}`).toBe(
          rule && rule.by !== role ? 403 : 409,
        );
      }
    }
    expect((await customer.get(`/orders/${order.id}`)).body).toMatchObject({ status: from, version });
  }
  const { events } = (await customer.get(`/orders/${order.id}`)).body;
  expect(events.map(({ status }) => status)).toEqual(TIMELINE);
});

test('accepting needs minutes, and rejecting a reason', async () => {
  const { server, kitchen } = await openPune();
  const { order, customer } = await placeOrder(server);

  expect((await kitchen.post(`/orders/${order.id}/status`, { status: 'accepted' })).body.field).toBe('prepMinutes');
  expect((await kitchen.post(`/orders/${order.id}/status`, { status: 'rejected', reason: ' ' })).body.field).toBe(
    'reason',
  );
  await move(kitchen, order.id, 'rejected');

  expect((await customer.get(`/orders/${order.id}`)).body).toMatchObject({
    rejectReason: 'Kitchen too busy',
    paymentStatus: 'failed',
  });
});

test('in a race one caller wins, and the rest are told how the order stands', async () => {
  const { server, kitchen, rider, takeTo } = await openPune();
  const secondRider = await signIn(server, STAFF.secondRider);
  const first = await placeOrder(server);
  const second = await placeOrder(server);
  await takeTo(second.order.id, 'ready');

  const answers = await Promise.all([
    move(kitchen, first.order.id, 'accepted'),
    move(kitchen, first.order.id, 'rejected'),
    move(first.customer, first.order.id, 'cancelled'),
  ]);
  const pickUps = await Promise.all([rider, secondRider].map((one) => move(one, second.order.id, 'picked_up')));

  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  expect((await first.customer.get(`/orders/${first.order.id}`)).body.events).toHaveLength(2);
  const [won, lost] = pickUps.sort((a, b) => a.status - b.status);
  expect(lost?.body).toMatchObject({
    message: 'Another rider has picked up this order.',
    order: { riderId: won?.body.riderId, addressSnapshot: null, contactPhone: null },
  });
});

test('acceptance check 9: a cash order cannot be delivered until the cash is confirmed', async () => {
  const { server, rider, takeTo } = await openPune();
  const { order } = await placeOrder(server);
  await takeTo(order.id, 'ready');
  expect((await rider.post(`/orders/${order.id}/cash-collected`)).status).toBe(409);
  await takeTo(order.id, 'picked_up');

  expect((await move(rider, order.id, 'delivered')).body.code).toBe('cash_not_collected');
  await rider.post(`/orders/${order.id}/cash-collected`);

  expect((await move(rider, order.id, 'delivered')).body).toMatchObject({
    status: 'delivered',
    paymentStatus: 'cod_collected',
  });
  expect((await rider.get('/rider/orders')).body).toEqual({
    ready: [],
    active: [],
    today: { deliveries: 1, cashPaise: 45000 },
  });
});

test('a rider sees the locality first, the address and phone on the way, and neither afterwards', async () => {
  const { server, rider, takeTo } = await openPune();
  const { order } = await placeOrder(server, { guestPhone: '9876543210', note: 'Ring twice' });
  const hidden = {
    addressSnapshot: null,
    contactPhone: null,
    guestPhone: null,
    customerName: null,
    guestName: null,
    note: null,
  };

  await takeTo(order.id, 'ready');
  expect((await rider.get('/rider/orders')).body.ready).toMatchObject([{ ...hidden, locality: 'Pune 411001' }]);
  await takeTo(order.id, 'picked_up');
  expect((await rider.get('/rider/orders')).body.active).toMatchObject([
    { addressSnapshot: { line1: 'Flat 4B' }, contactPhone: '9876543210', note: 'Ring twice' },
  ]);
  await takeTo(order.id, 'delivered');
  expect((await rider.get(`/orders/${order.id}`)).body).toMatchObject({ ...hidden, locality: null });
});

test('the owner can end an order that is on the road, and its cash is then not owed', async () => {
  const { server, rider, takeTo } = await openPune();
  const { order, customer } = await placeOrder(server);
  await takeTo(order.id, 'picked_up');
  await rider.post(`/orders/${order.id}/cash-collected`);

  await cancelStuckOrder(server.running.context, order.id, 'The scooter broke down');

  const { body } = await customer.get(`/orders/${order.id}`);
  expect(body).toMatchObject({ status: 'cancelled', cancelReason: 'The scooter broke down', etaAt: null });
  expect(body.events.at(-1)).toMatchObject({ status: 'cancelled', actorId: 'owner' });
  expect((await rider.get('/rider/orders')).body).toMatchObject({ active: [], today: { cashPaise: 0 } });
});
