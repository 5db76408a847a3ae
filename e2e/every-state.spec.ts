import type { Page } from '@playwright/test';
import { bodyOf, placeOrder, PUNE_ADDRESS, puneCrew, signIn } from '../server/src/testing/people';
import { button, shown, TWO_KEBABS } from './support/checkout-steps';
import { openApp } from './support/device-state';
import { inspect } from './support/inspect';
import { controlNetwork, OUTAGE } from './support/network';
import { openTab } from './support/profile-steps';
import { AT_THE_KITCHEN, cardOf, pickUp, pressOnCard } from './support/staff-steps';
import { expect, test } from './support/test';
import { expectReached } from './support/tracking-steps';

test.use({ contextOptions: { reducedMotion: 'reduce' }, ...AT_THE_KITCHEN });

const loading = (page: Page) => page.getByRole('progressbar', { name: /^Loading/ });

/** Well inside the 30 s at which a live screen refetches anyway. */
async function expectCaughtUp(page: Page) {
  await page.clock.fastForward(5_000);
  await expect(shown(page, 'Reconnecting…')).toBeHidden({ timeout: 8_000 });
}

test('a kitchen that cannot fetch its orders says so, and catches up', async ({ page, server }) => {
  await page.clock.install();
  const network = await controlNetwork(page, 'slow');
  await openApp(page, server, '/kitchen', { account: (await puneCrew(server)).kitchen });
  await inspect(page, 'kitchen-loading', loading(page));
  await network('failing');
  await inspect(page, 'kitchen-error', 'That did not load');
  await network('fine');
  await page.clock.fastForward(30_000);
  await expect(shown(page, 'No open orders')).toBeVisible();

  await network('failing');
  const { order } = await placeOrder(server);
  await inspect(page, 'kitchen-cut-off', 'Orders may be waiting');
  await expect(shown(page, 'Reconnecting…')).toBeVisible();
  await network('fine');
  await expectCaughtUp(page);

  await pressOnCard(page, order, 'Accept');
  await network('offline');
  await button(page, 'Accept · 20 min').click();
  await inspect(page, 'kitchen-accept-failed', /could not reach the server/);
  await page.keyboard.press('Escape');
  await openTab(page, 'Menu');
  await inspect(page, 'kitchen-menu-offline', /the switches will not work/);
});

test('a rider whose list is out of date is told, and keeps the address offline', async ({ page, server }) => {
  await page.clock.install();
  const network = await controlNetwork(page);
  const { rider, takeTo } = await puneCrew(server);
  const order = await takeTo((await placeOrder(server)).order.id, 'ready');
  await openApp(page, server, '/rider', { account: rider });
  await expect(cardOf(page, order)).toBeVisible();

  await network('failing');
  await pressOnCard(page, order, 'Pick up');
  await expect(shown(page, 'Pick-up of #1 is not confirmed')).toBeVisible();
  await inspect(page, 'rider-failing', 'This list may be out of date.');
  await network('fine');
  await expectCaughtUp(page);

  await pickUp(page, order);
  await network('offline');
  await inspect(page, 'rider-trip-offline', 'You can still confirm cash and deliveries.');
  await page.setViewportSize({ width: 320, height: 568 });
  await expect(shown(page, /^Flat 4B/)).toBeInViewport({ ratio: 1 });
  await button(page, /^Cash collected/).click();
  await button(page, 'Back').click();
  await button(page, 'Sign out').click();
  await inspect(page, 'rider-sign-out', 'Sign out anyway');
});

test('tracking never shows an order that it cannot fetch as live', async ({ page, server }) => {
  await page.clock.install();
  const network = await controlNetwork(page, 'slow');
  const { takeTo } = await puneCrew(server);
  const { order, customer } = await placeOrder(server);
  await openApp(page, server, `/track?id=${order.id}`, { guestOrders: { [order.id]: customer.token } });
  await inspect(page, 'tracking-loading', loading(page));
  await network('fine');
  await button(page, 'Cancel order').click();
  await takeTo(order.id, 'accepted');
  await inspect(page, 'tracking-too-late', 'Too late to cancel');
  await button(page, 'OK').click();

  await network('failing');
  await takeTo(order.id, 'picked_up');
  await inspect(page, 'tracking-failing', 'Reconnecting…');
  await network('fine');
  await expectCaughtUp(page);
  await expectReached(page, 'Picked up');

  await button(page, 'Back').click();
  await expect(button(page, /^Track order 1.*Arriving/)).toBeVisible();
  await network('offline');
  await inspect(page, 'menu-offline', 'May be out of date · #1');
  await page.goto('/track?id=unknown');
  await inspect(page, 'tracking-lost', 'We cannot track this order here');
});

test("a customer's screens while the server is slow or failing, and their dialogs", async ({ page, server }) => {
  const account = await signIn(server, '9876543210');
  bodyOf(await account.post('/addresses', { ...PUNE_ADDRESS, label: 'Home' }));
  await (await puneCrew(server)).takeTo((await placeOrder(server, {}, account)).order.id, 'delivered');
  const network = await controlNetwork(page, 'slow');
  await openApp(page, server, '/checkout', { account, cart: TWO_KEBABS });
  await inspect(page, 'checkout-loading', 'Deliver to');
  await network('offline');
  await inspect(page, 'checkout-offline', 'Your addresses did not load');

  await network('fine');
  await page.goto('/orders');
  await button(page, 'Bill').click();
  await inspect(page, 'orders-bill', 'Bill for order #1');
  await page.keyboard.press('Escape');
  await openTab(page, 'Profile');
  await network('failing');
  await openTab(page, 'Orders');
  await inspect(page, 'orders-failing', 'This list may be out of date');

  await network('fine');
  await page.goto('/addresses');
  await button(page, 'Delete Home').click();
  await network('failing');
  await button(page, 'Delete address').click();
  await inspect(page, 'addresses-delete-failed', /cannot save or read/);
});

test('an order on its way stays within reach when the menu cannot load', async ({ page, server }) => {
  const { order, customer } = await placeOrder(server);
  await page.route('**/api/kitchens/*/menu', (route) => route.fulfill({ status: 503, json: OUTAGE }));
  await openApp(page, server, '/home', { guestOrders: { [order.id]: customer.token } });
  await expect(shown(page, 'That did not load')).toBeVisible();
  await inspect(page, 'menu-error', button(page, /^Track order 1/));
});
