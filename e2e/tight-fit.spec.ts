import { placeOrder, puneCrew } from '../server/src/testing/people';
import { button, field, shown, TWO_KEBABS } from './support/checkout-steps';
import { openApp } from './support/device-state';
import { inspect } from './support/inspect';
import { AT_THE_KITCHEN, cardOf, pickUp } from './support/staff-steps';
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
