import { type Order, pointBetween } from '@chicken-mutton/core';
import type { Page } from '@playwright/test';
import { bodyOf, move, pay, placeOrder, puneCrew, signIn } from '../server/src/testing/people';
import { openApp } from './support/device-state';
import { inspect } from './support/inspect';
import { expect, test } from './support/test';
import { expectReached, openTracking, shareFix, step, tapSocket } from './support/tracking-steps';

const riderPin = (page: Page) => page.getByRole('img', { name: 'Rider' });
/** The door is 2.5 km east of the kitchen. */
const along = (order: Order, share: number) => pointBetween(order.kitchen, order.addressSnapshot!, share);

test('acceptance check 7: the timeline follows each step of a cash order without a refresh', async ({
  page,
  server,
}) => {
  const { kitchen, rider, takeTo } = await puneCrew(server);
  const line = await tapSocket(page);
  const { order } = await openTracking(page, server);
  await expect.poll(line.liveSubscriptions).toBe(1);
  await expect(step(page, 'Accepted')).toHaveAccessibleName(/still to come/);

  // With fetching cut off, only the events themselves can move the screen.
  await page.route('**/api/orders/*', () => {});
  for (const [staff, status, label] of [
    [kitchen, 'accepted', 'Accepted'],
    [kitchen, 'preparing', 'Preparing'],
    [kitchen, 'ready', 'Ready'],
    [rider, 'picked_up', 'Picked up'],
  ] as const) {
    bodyOf(await move(staff, order.id, status));
    await expect(step(page, label)).toHaveAccessibleName(/\d:\d\d [ap]m/, { timeout: 3_000 });
  }
  await expect(page.getByRole('heading', { name: /^Arriving at/ })).toBeVisible();

  await page.unrouteAll();
  await takeTo(order.id, 'delivered');
  await expect(page.getByRole('heading', { name: 'Delivered' })).toBeVisible();
  await expect(page.getByText('Cash on delivery · Paid')).toBeVisible();
  await expect(page.getByRole('application')).toBeHidden();
});

test('a paid order rejected while the page was closed is on Home, with its refund', async ({ page, server }) => {
  const { kitchen } = await puneCrew(server);
  const { order, customer } = await placeOrder(server, { paymentMethod: 'upi' });
  bodyOf(await pay(customer, order.id));
  bodyOf(await move(kitchen, order.id, 'rejected'));
  await openApp(page, server, '/home', { guestOrders: { [order.id]: customer.token } });
  await inspect(page, 'home-rejected', /₹450 (refunded|on its way)/);

  await page.getByRole('tab', { name: 'Orders' }).click();
  await inspect(page, 'orders-guest-rejected', 'Lost track of a guest order?');
  const card = page.getByRole('button', { name: /Order rejected/ });
  await card.click();
  await expect(page.getByText('Reason: Kitchen too busy')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Orders', exact: true })).toBeVisible();
  await expect(card).toBeHidden();
});

test('acceptance check 8, scenario 7: the marker moves, goes stale after 60 s of silence, and recovers', async ({
  page,
  server,
}) => {
  await page.clock.install();
  const { rider, takeTo } = await puneCrew(server);
  const { order } = await openTracking(page, server);
  const pickedUp = await takeTo(order.id, 'picked_up');
  await expect(page.getByRole('button', { name: `Call ${pickedUp.rider?.name}` })).toBeVisible();

  await shareFix(rider, order, along(order, 0.05));
  await expect(riderPin(page)).toBeInViewport();
  await expect(page.getByRole('img', { name: 'You' })).toBeInViewport();
  const start = await riderPin(page).boundingBox();
  await shareFix(rider, order, { ...along(order, 0.28), heading: 90 });
  await expect.poll(async () => (await riderPin(page).boundingBox())!.x).toBeGreaterThan(start!.x + 30);
  await expect(page.getByTestId('rider-heading')).toHaveAttribute('style', /rotate\(90deg\)/);
  await expect(page.getByText('1.8 km away')).toBeVisible();
  await expect(page.getByText('Location updating…')).toBeHidden();

  await server.advance(61_000);
  await page.clock.setSystemTime(server.clock.now());
  await expect(page.getByText('Location updating…')).toBeVisible();
  await shareFix(rider, order, along(order, 0.3));
  await expect(page.getByText('Location updating…')).toBeHidden();

  await server.advance(5_000);
  await shareFix(rider, order, along(order, 1));
  await expect(page.getByText('At the door', { exact: true })).toBeVisible();
});

test('the demo button plays the kitchen and the rider through to the door', async ({ page, server }) => {
  await openTracking(page, server);
  await page.getByRole('button', { name: 'Play the kitchen and the rider' }).click();
  await expect(page.getByText(/stand-in kitchen and rider/)).toBeVisible();

  for (let moves = 0; moves < 5; moves++) await server.advance(5_000);
  await expect(riderPin(page)).toBeVisible();
  await server.advance(45_000);
  await expect(page.getByRole('heading', { name: 'Delivered' })).toBeVisible();
  await expectReached(page, 'Placed', 'Accepted', 'Preparing', 'Ready', 'Picked up', 'Delivered');
});

test('cancelling a paid order asks first, then shows the refund and leaves Home', async ({ page, server }) => {
  const account = await signIn(server, '9876543210');
  const { order } = await placeOrder(server, { paymentMethod: 'upi' }, account);
  await pay(account, order.id);
  await openApp(page, server, '/home', { account });
  await page.getByRole('button', { name: /^Track order 1/ }).click();

  await page.getByRole('button', { name: 'Cancel order' }).click();
  await expect(page.getByText('The full ₹450 goes back the way you paid.')).toBeVisible();
  await page.getByRole('button', { name: 'Keep order' }).click();
  expect(bodyOf(await account.get(`/orders/${order.id}`)).status).toBe('placed');

  await page.getByRole('button', { name: 'Cancel order' }).click();
  await page.getByRole('button', { name: 'Yes, cancel it' }).click();
  await expect(page.getByRole('heading', { name: 'Order cancelled' })).toBeVisible();
  await server.advance(1_000);
  await expect(page.getByText('₹450 refunded')).toBeVisible();

  await page.getByRole('button', { name: 'Back to the menu' }).click();
  await expect(page.getByRole('tab', { name: 'Chicken' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Track order/ })).toBeHidden();
});

test('a browser raises one notification for a status, and a click on it opens the order', async ({ page, server }) => {
  await page.addInitScript(() => {
    const raised: object[] = [];
    class Recorded {
      static permission = 'default';
      static requestPermission = async () => (Recorded.permission = 'granted');
      title: string;
      constructor(title: string) {
        this.title = title;
        raised.push(this);
      }
      close() {}
    }
    Object.assign(globalThis, { Notification: Recorded, raised });
  });
  const { takeTo } = await puneCrew(server);
  const { order } = await openTracking(page, server);
  await page.getByRole('button', { name: 'Allow notifications' }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await takeTo(order.id, 'accepted');
  await expect(page.getByRole('button', { name: /^Track order 1: Order accepted/ })).toBeVisible();
  await expect.poll(() => page.evaluate('raised.map(({ title }) => title)')).toEqual(['Order accepted · #1']);
  await page.evaluate('raised[0].onclick()');
  await expectReached(page, 'Accepted');
});
