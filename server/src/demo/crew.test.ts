import { TIMELINE } from '@chicken-mutton/core';
import { expect, test } from 'vitest';
import { heard, openPune } from '../testing/fixtures';
import { move, placeOrder } from '../testing/people';

test('the stand-in crew delivers an order in about a minute, even if a real cook joins in', async () => {
  const { server, kitchen } = await openPune();
  const { order, customer } = await placeOrder(server);
  const socket = await server.connect(customer.token);
  await socket.emitWithAck('subscribe', { orderId: order.id });
  const positions = heard(socket, 'rider');

  await customer.post(`/demo/orders/${order.id}/play`);
  await server.advance(1_000);
  await move(kitchen, order.id, 'preparing');
  for (let second = 0; second < 65; second++) await server.advance(1_000);

  const { body } = await customer.get(`/orders/${order.id}`);
  expect(body.events.map(({ status }) => status)).toEqual(TIMELINE);
  expect(body.paymentStatus).toBe('cod_collected');
  expect(positions.at(0)?.lat).toBeCloseTo(order.kitchen.lat, 4);
  expect(positions.at(-1)?.lng).toBeCloseTo(order.addressSnapshot.lng, 4);
});
