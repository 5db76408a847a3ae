import type { Page } from '@playwright/test';
import app from '../mobile/package.json' with { type: 'json' };
import { bodyOf, placeOrder, PUNE_ADDRESS, signIn } from '../server/src/testing/people';
import { button, field, placeOrderButton, shown, TWO_KEBABS } from './support/checkout-steps';
import { openApp } from './support/device-state';
import { inspect } from './support/inspect';
import { chooseArea, deviceContents, dialogButton, openTab, signInByPhone, signOut } from './support/profile-steps';
import { expect, test } from './support/test';

const notifications = (page: Page) => page.getByRole('switch', { name: 'Notifications' });

/** Everything on the screen that can be operated. */
function controls(page: Page) {
  return page
    .getByRole('main')
    .locator('button, a, input, select, [role=button], [role=link], [role=switch], [role=radio], [role=checkbox]')
    .evaluateAll((found) => found.map((control) => control.ariaLabel ?? control.textContent));
}

test("Profile and Settings have exactly the spec's entries", async ({ page, server }) => {
  await page.context().grantPermissions(['notifications']);
  await openApp(page, server, '/profile', { account: await signIn(server, '9876543210') });
  await expect(page.getByRole('main')).toContainText(/ARAsha Rao\+91 9876543210No e-mail address/);
  expect(await controls(page)).toEqual([
    ...['Settings', 'Edit name', 'Addresses', 'Orders', 'Notifications', 'Help'],
    ...['Sign out', 'Delete my data'],
  ]);
  await expect(page.getByText(/digital|download|seller|language|currency/i)).toHaveCount(0);

  await button(page, 'Settings').click();
  await expect(page.getByRole('main')).toHaveText(
    `SettingsNotificationsOrder updates, only while the app is openApp version${app.version}`,
  );
  expect(await controls(page)).toEqual(['Back', 'Notifications']);
});

test("a guest's Profile offers sign-in, and Help names the area's kitchen", async ({ page, server }) => {
  await openApp(page, server, '/profile', { pincode: '500001' });
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await controls(page)).toEqual(['Settings', 'Sign in', 'Notifications', 'Help', 'Delete my data']);

  await button(page, 'Help').click();
  await expect(button(page, /^Call the kitchen/)).toContainText('9000000010');
  await expect(shown(page, /If the app is reinstalled .* tracking is lost/)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'What we collect, and why' })).toBeVisible();
});

test('Profile and Settings share one notification preference, and say when the system refuses', async ({
  page,
  server,
}) => {
  // A browser that has not asked yet, and whose user will say no.
  await page.addInitScript(() => {
    let permission = 'default';
    Object.defineProperty(Notification, 'permission', { get: () => permission });
    Notification.requestPermission = async () => (permission = 'denied');
  });
  await openApp(page, server, '/profile');
  await button(page, 'Settings').click();
  await expect(button(page, 'Allow notifications')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/profile');
  await notifications(page).click();
  await button(page, 'Settings').click();
  await expect(page).toHaveURL('/settings');
  await page.reload();
  await expect(notifications(page)).not.toBeChecked();
  await expect(shown(page, /has refused notifications/)).toBeHidden();

  await notifications(page).click();
  await expect(shown(page, /has refused notifications/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Profile' })).toBeVisible();
  await expect(notifications(page)).toBeChecked();
});

test('the name can be edited, and a failed save keeps what was typed', async ({ page, server }) => {
  const account = await signIn(server, '9876543210');
  await openApp(page, server, '/profile', { account });
  await button(page, 'Edit name').click();
  await field(page, 'Your name').fill('  ');
  await dialogButton(page, 'Save').click();
  await expect(shown(page, 'Enter your name.')).toBeVisible();

  await page.route('**/api/me', (route) => route.abort());
  await field(page, 'Your name').fill(' आशा  कुलकर्णी ');
  await dialogButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('We could not reach the server');
  await page.unrouteAll();
  await dialogButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'आशा कुलकर्णी' })).toBeVisible();
  expect(bodyOf(await account.get('/me')).name).toBe('आशा कुलकर्णी');
});

test('an e-mail account can add its phone, which Checkout then has ready', async ({ page, server }) => {
  const account = await signIn(server, 'asha@example.com', 'Asha');
  await openApp(page, server, '/profile', { account, cart: TWO_KEBABS });
  await button(page, 'Edit phone').click();
  await dialogButton(page, 'Save').click();
  await inspect(page, 'profile-phone', page.getByRole('dialog').getByRole('alert'));
  await field(page, 'Mobile number').fill('098765-43210');
  await dialogButton(page, 'Save').click();
  await inspect(page, 'profile-email', '+91 9876543210');
  await page.goto('/checkout');
  await expect(field(page, 'Mobile number')).toHaveValue('9876543210');
});

test('a long name stays within a narrow screen', async ({ page, server }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  const name = 'Venkatanarasimharajuvaripeta Subrahmanyam';
  await openApp(page, server, '/profile', { account: await signIn(server, '9876543210', name) });
  await expect(page.getByRole('heading', { name })).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Edit name')).toBeInViewport({ ratio: 1 });
});

test("scenario 13: after A signs out and the app restarts, B finds nothing of A's", async ({ page, server }) => {
  const first = await signIn(server, '9876543210', 'Asha Rao');
  await first.post('/addresses', PUNE_ADDRESS);
  const { order } = await placeOrder(server, {}, first);
  await openApp(page, server, '/checkout', { account: first, cart: TWO_KEBABS });
  await expect(placeOrderButton(page)).toBeEnabled();
  await field(page, 'Note for the kitchen').fill('Ring twice');
  await page.goto('/orders');
  await expect(page.getByRole('heading', { name: 'Order #1' })).toBeVisible();
  await expect.poll(() => deviceContents(page)).toContain(order.id);

  await signOut(page);
  await expect.poll(async () => (await first.get('/me')).status).toBe(401);
  await page.reload();
  await signInByPhone(page, '9123456780', 'Bilal Khan');
  await chooseArea(page);

  await openTab(page, 'Orders');
  await expect(shown(page, 'No orders yet')).toBeVisible();
  await openTab(page, 'Profile');
  await button(page, 'Addresses').click();
  await expect(shown(page, 'No saved addresses')).toBeVisible();
  await page.goto('/cart');
  await expect(shown(page, 'Your cart is empty')).toBeVisible();
  const kept = await deviceContents(page);
  const traces = ['Asha', '9876543210', PUNE_ADDRESS.line1, 'Ring twice', order.id, first.token as string];
  expect(traces.filter((trace) => kept.includes(trace))).toEqual([]);
});

test('scenario 14: three spellings of a number are one account and one throttle', async ({ page, server }) => {
  await page.goto('/');
  await signInByPhone(page, '09876543210', 'Asha Rao');
  await chooseArea(page);
  await signOut(page);

  await button(page, 'Sign in').click();
  await field(page, 'Mobile number').fill('9876543210');
  await button(page, 'Send code').click();
  await expect(button(page, 'Use this code')).toBeVisible();
  await page.reload();
  await field(page, 'Mobile number').fill('+91 98765-43210');
  await button(page, 'Send code').click();
  await expect(page.getByRole('alert')).toContainText('We sent a code a short while ago');

  await server.advance(30_000);
  await page.goto('/');
  await signInByPhone(page, '+91 98765-43210');
  await chooseArea(page);
  await openTab(page, 'Profile');
  await expect(page.getByRole('main')).toContainText('Asha Rao+91 9876543210');
  const customers = server.running.context.db.selectFrom('users').select('phone').where('role', '=', 'customer');
  expect(await customers.execute()).toEqual([{ phone: '9876543210' }]);
});
