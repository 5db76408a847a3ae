import type { Order } from '@chicken-mutton/core';
import { move, placeOrder, puneCrew } from '../server/src/testing/people';
import { button, field, shown, TWO_KEBABS } from './support/checkout-steps';
import { openApp } from './support/device-state';
import { inspect } from './support/inspect';
import { AT_THE_KITCHEN, cardOf, markReady, pickUp } from './support/staff-steps';
import { expect, test } from './support/test';

test.use({ viewport: { width: 320, height: 568 }, ...AT_THE_KITCHEN });

test('a notice that appears in the footer leaves the focused field in view', async ({ page, server }) => {
  await openApp(page, server, '/checkout', { cart: TWO_KEBABS });
  await field(page, 'PIN code').evaluate((input) => input.scrollIntoView({ block: 'end' }));
  await field(page, 'PIN code').fill('500001');
  await expect(shown(page, /^Another kitchen cooks for/)).toBeVisible();
  await expect(field(page, 'PIN code')).toBeInViewport({ ratio: 1 });

  await button(page, 'Move my cart there').click();
  await inspect(page, 'checkout-move-cart', 'Move your cart?');
});

test("the menu's header has room for the area's name", async ({ page, server }) => {
  await openApp(page, server, '/home', { pincode: '500001' });
  expect(await shown(page, 'Hyderabad 500001').evaluate((name) => name.scrollWidth - name.clientWidth)).toBe(0);
});

test('in a rush, a count jumps all the way to its lane, and new orders move no ticket', async ({ page, server }) => {
  const { kitchen, takeTo } = await puneCrew(server);
  const orders: Order[] = [];
  for (let round = 0; round < 10; round++) {
    for (const status of ['placed', 'accepted', 'preparing', 'ready'] as const) {
      orders.push(await takeTo((await placeOrder(server)).order.id, status));
    }
  }
  await page.clock.install();
  await page.setViewportSize({ width: 390, height: 844 });
  await openApp(page, server, '/kitchen', { account: kitchen });
  await button(page, '10 Preparing').click();
  await expect(cardOf(page, { number: 7 })).toBeInViewport({ ratio: 1 });
  // The list starts to hold its place 200 ms after a jump.
  await page.clock.runFor(200);

  await move(kitchen, orders[0]!.id, 'rejected');
  for (let placed = 0; placed < 3; placed++) await placeOrder(server);
  await expect(button(page, '12 Placed')).toBeVisible();
  await expect(cardOf(page, { number: 3 })).toBeInViewport({ ratio: 0.9 });
  await markReady(page, { number: 3 });
  await expect(button(page, '11 Ready')).toBeVisible();
  await button(page, '12 Placed').click();
  await expect(cardOf(page, { number: 5 })).toBeInViewport({ ratio: 1 });
});

test("a rider's long list draws only the orders in view, and reaches the last", async ({ page, server }) => {
  const { rider, takeTo } = await puneCrew(server);
  const count = 30;
  for (let placed = 0; placed < count; placed++) await takeTo((await placeOrder(server)).order.id, 'ready');
  await openApp(page, server, '/rider', { account: rider });
  await expect(cardOf(page, { number: 1 })).toBeInViewport();
  expect(await button(page, 'Pick up').count()).toBeLessThan(10);

  await cardOf(page, { number: 1 }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    await expect(cardOf(page, { number: count })).toBeInViewport({ timeout: 300 });
  }).toPass();
  await pickUp(page, { number: count });
});
