import type { Page } from '@playwright/test';
import { bodyOf, placeOrder, puneCrew, signIn } from '../server/src/testing/people';
import {
  button,
  choosePayment,
  fillGuestForm,
  orderAsGuest,
  placeOrderButton,
  shown,
  storedOrders,
  trackedOrderId,
  TWO_KEBABS,
} from './support/checkout-steps';
import { openApp } from './support/device-state';
import { deviceContents, dialogButton, expectSplash, openTab, signInByPhone, signOut } from './support/profile-steps';
import { AT_THE_KITCHEN, collectCash, markDelivered, openRider } from './support/staff-steps';
import { expect, test } from './support/test';

async function anotherTab(page: Page, path: string) {
  const tab = await page.context().newPage();
  await tab.goto(path);
  return tab;
}

test('signing out in one tab, and in as someone else, changes the other tab too', async ({ page, server }) => {
  await openApp(page, server, '/home', { account: await signIn(server, '9753108642', 'Zubeida Qwertywala') });
  const other = await anotherTab(page, '/profile');
  await expect(shown(other, 'Zubeida Qwertywala')).toBeVisible();
  // The server never hears of it, so the other tab's token stays good.
  await page.route('**/auth/sign-out', (route) => route.abort());
  await signOut(page);
  await expectSplash(other);
  await expect.poll(() => deviceContents(other)).not.toMatch(/Zubeida|9753108642/);

  await signInByPhone(page, '9876543210', 'Asha Rao');
  await openTab(other, 'Profile');
  await expect(shown(other, 'Asha Rao')).toBeVisible();
});

test("a guest's deleted data leaves every tab, and none writes it back", async ({ page, server }) => {
  await openApp(page, server, '/cart', { cart: TWO_KEBABS });
  const other = await anotherTab(page, `/track?id=${await orderAsGuest(page)}`);
  await expect(shown(other, /Flat 4B/)).toBeVisible();
  await page.goto('/profile');
  await button(page, 'Delete my data').click();
  await dialogButton(page, 'Delete my data').click();
  await expectSplash(other);
  await expect.poll(() => deviceContents(other)).not.toMatch(/Flat 4B|Imran|9812345678/);
});

test('an unpaid order holds Checkout in every tab, and each learns how it ended', async ({ page, server }) => {
  await openApp(page, server, '/checkout', { cart: TWO_KEBABS });
  const other = await anotherTab(page, '/checkout');
  await expect(placeOrderButton(other)).toBeEnabled();
  await fillGuestForm(page);
  await choosePayment(page, 'UPI');
  await placeOrderButton(page).click();
  await expect(button(other, 'Continue to pay ₹450')).toBeVisible();

  // The paying tab gets its answers only after the other has heard of the payment and settled it.
  await page.route('**/api/orders/**', async (route) => {
    const response = await route.fetch();
    if ((await storedOrders(server))[0]?.paymentStatus === 'paid') await trackedOrderId(other);
    await route.fulfill({ response });
  });
  await button(page, 'Pay ₹450').click();
  expect(await storedOrders(server)).toHaveLength(1);
  expect(await trackedOrderId(page)).toBe(await trackedOrderId(other));
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test("a rider's confirmations from two tabs are all kept", async ({ newDevice, server }) => {
  const crew = await puneCrew(server);
  const trips = [await placeOrder(server), await placeOrder(server)];
  for (const { order } of trips) await crew.takeTo(order.id, 'picked_up');
  const page = await newDevice(AT_THE_KITCHEN);
  await openRider(page, server);
  const tabs: Page[] = [];
  for (const { order } of trips) {
    tabs.push(await anotherTab(page, `/rider/trip?id=${order.id}`));
    await expect(button(tabs.at(-1)!, 'Delivered')).toBeVisible();
  }

  await page.context().setOffline(true);
  for (const tab of tabs) {
    await collectCash(tab);
    await markDelivered(tab);
    await expect(tab).toHaveURL('/rider');
  }
  for (const tab of tabs) await tab.close();
  await page.context().setOffline(false);
  for (const { order, customer } of trips) {
    await expect.poll(async () => bodyOf(await customer.get(`/orders/${order.id}`)).status).toBe('delivered');
  }
});

for (const reloadAt of ['/cart', '/checkout']) {
  test(`after a reload at ${reloadAt}, Back from tracking leads Home`, async ({ page, server }) => {
    await openApp(page, server, '/home', { cart: TWO_KEBABS });
    await button(page, /^View cart/).click();
    for (const [path, next] of [['/cart', /^Checkout/] as const, ['/checkout', /^Place order/] as const]) {
      await expect(page).toHaveURL(path);
      if (path === reloadAt) await page.reload();
      if (path === '/checkout') await fillGuestForm(page);
      await button(page, next).click();
    }
    await trackedOrderId(page);
    await page.goBack();
    await expect(page).toHaveURL('/home');
    await expect(button(page, 'Add Chicken Biryani')).toBeVisible();
  });
}
