import { PAYMENT_WINDOW_MS, wasCalledOff } from '@chicken-mutton/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { heard, openPune, recordingGateway } from '../testing/fixtures';
import { findDish, move, placeOrder } from '../testing/people';

const ACTIONS = ['pay', 'fail', 'expire', 'cancel', 'reject', 'deliver', 'outage'] as const;

/** Orders to place, then bursts of actions on them. The actions of one burst run at the same time. */
const plans = fc.record({
  orders: fc.array(fc.record({ method: fc.constantFrom('upi', 'card', 'cod'), qty: fc.integer({ min: 2, max: 10 }) }), {
    minLength: 1,
    maxLength: 3,
  }),
  bursts: fc.array(fc.array(fc.tuple(fc.constantFrom(...ACTIONS), fc.nat(2)), { minLength: 1, maxLength: 5 }), {
    minLength: 1,
    maxLength: 4,
  }),
});

test('in any interleaving totals add up, no unpaid order reaches a kitchen, and dead orders are refunded once', async () => {
  const provider = recordingGateway();
  const { server, kitchen, rider } = await openPune({ edition: { gateway: provider.gateway } });
  const tickets = heard(await server.connect(kitchen.token), 'queue');
  const dish = await findDish(server, 'Chicken Seekh Kebab');
  const endings = new Set<string>();

  async function place({ method, qty }) {
    const { order, customer } = await placeOrder(server, {
      paymentMethod: method,
      lines: [{ dishId: dish.id, portion: 'full', qty }],
    });
    const { providerOrderId = 'none' } = (await customer.post(`/orders/${order.id}/payments`)).body;
    return { id: order.id, customer, providerOrderId, qty, cash: method === 'cod', captured: false };
  }

  async function act(action, placed) {
    const { id, customer, providerOrderId } = placed;
    const confirm = (outcome) => customer.post(`/orders/${id}/payments/confirm`, { providerOrderId, outcome });
    if (action === 'expire') return server.advance(PAYMENT_WINDOW_MS).then(() => []);
    if (action === 'outage') return ((provider.down = !provider.down), []);
    if (action === 'fail') return [await confirm('failure')];
    if (action === 'cancel') return [await move(customer, id, 'cancelled')];
    if (action === 'reject') return [await move(kitchen, id, 'rejected')];
    if (action === 'pay') return ((placed.captured = !placed.cash), [await confirm('success')]);
    return [
      ...[await move(kitchen, id, 'accepted'), await move(kitchen, id, 'preparing'), await move(kitchen, id, 'ready')],
      ...[
        await move(rider, id, 'picked_up'),
        await rider.post(`/orders/${id}/cash-collected`),
        await move(rider, id, 'delivered'),
      ],
    ];
  }

  await fc.assert(
    fc.asyncProperty(plans, async ({ orders, bursts }) => {
      const placed = await Promise.all(orders.map(place));
      for (const burst of bursts) {
        const replies = await Promise.all(burst.map(([action, at]) => act(action, placed[at % placed.length])));
        expect(replies.flat().filter(({ status }) => status >= 500)).toEqual([]);
      }
      provider.down = false;
      await server.advance(3_600_000);

      for (const { id, customer, providerOrderId, qty, cash, captured } of placed) {
        const order = (await customer.get(`/orders/${id}`)).body;
        const dead = wasCalledOff(order.status);
        endings.add(`${order.status} ${order.paymentStatus}`);
        expect(order).toMatchObject({
          subtotalPaise: qty * 20000,
          taxPaise: qty * 1000,
          totalPaise: qty * 21000 + 3000,
        });
        expect(order.events.at(-1).status).toBe(order.status);
        const refunds = provider.refunds.filter((refund) => refund.providerOrderId === providerOrderId);
        expect(refunds.map(({ amountPaise }) => amountPaise)).toEqual(captured && dead ? [order.totalPaise] : []);
        if (!cash) expect(order.paymentStatus).toBe(!captured ? 'failed' : dead ? 'refunded' : 'paid');
        if (!cash && !captured) {
          expect((await kitchen.get(`/orders/${id}`)).status).toBe(404);
          expect(tickets.filter(({ orderId }) => orderId === id)).toEqual([]);
        }
      }
    }),
    { seed: 20270108, numRuns: 80 },
  );
  expect([...endings]).toEqual(
    expect.arrayContaining([
      'delivered paid',
      'delivered cod_collected',
      'rejected refunded',
      'cancelled refunded',
      'cancelled failed',
    ]),
  );
});
