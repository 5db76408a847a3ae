import type { Page } from '@playwright/test';
import type { ApiClient } from '../server/src/testing/api-client';
import { bodyOf, findDish, move, pay, placeOrder, PUNE_ADDRESS, puneCrew, signIn } from '../server/src/testing/people';
import type { TestServer } from '../server/src/testing/test-server';
import { button, cartLines, checkoutButton, reprice, shown, trackedOrderId } from './support/checkout-steps';
import { openApp } from './support/device-state';
import { dialogButton, openTab } from './support/profile-steps';
import { expect, test } from './support/test';

const KEBAB = 'Chicken Seekh Kebab';
const NIHARI = 'Mutton Nihari';

const cardOf = (page: Page, number: number) => page.getByRole('group', { name: new RegExp(`^Order #${number},`) });

/** A customer whose order of two kebabs and a nihari was delivered. */
async function returningCustomer(server: TestServer) {
  const [account, crew] = [await signIn(server, '9876543210'), await puneCrew(server)];
  const [kebab, nihari] = [await findDish(server, KEBAB), await findDish(server, NIHARI)];
  const lines = [
    { dishId: kebab.id, portion: 'full', qty: 2 },
    { dishId: nihari.id, portion: 'full', qty: 1 },
  ];
  const addressId = bodyOf(await account.post('/addresses', PUNE_ADDRESS)).id;
  const { order } = await placeOrder(server, { lines, addressId, address: undefined }, account);
  await crew.takeTo(order.id, 'delivered');
  const sellOut = async ({ id }: { id: string }) =>
    bodyOf(await crew.kitchen.patch(`/dishes/${id}`, { available: false }));
  return { account, order, kebab, nihari, sellOut };
}

test('acceptance check 10: Reorder fills the cart at current prices and names the skipped dish', async ({
  page,
  server,
}) => {
  const { account, nihari, sellOut } = await returningCustomer(server);
  await sellOut(nihari);
  await reprice(server, KEBAB, 22_000);
  await page.clock.install();
  await openApp(page, server, '/orders', { account });
  await button(page, 'Reorder').click();

  await expect(checkoutButton(page)).toHaveText('Checkout · ₹492');
  expect(await cartLines(page)).toMatchObject([{ name: KEBAB, qty: 2, unitPricePaise: 22_000 }]);
  await page.clock.fastForward(20_000);
  await expect(shown(page, `Skipped ${NIHARI} (Full): sold out.`)).toBeInViewport();
  await expect(shown(page, `${KEBAB} (Full) is now ₹220, was ₹200.`)).toBeInViewport();

  await button(page, 'Got it').click();
  await expect(shown(page, /^Skipped/)).toBeHidden();
});

test('Reorder asks before it replaces a cart, and explains when nothing is left', async ({ page, server }) => {
  const { account, kebab, nihari, sellOut } = await returningCustomer(server);
  await openApp(page, server, '/orders', { account, cart: [['Butter Chicken', 'full', 1]] });
  await button(page, 'Reorder').click();
  await expect(page.getByRole('dialog')).toContainText('Replace your cart?');
  await dialogButton(page, 'Not now').click();
  expect(await cartLines(page)).toMatchObject([{ name: 'Butter Chicken' }]);

  await button(page, 'Reorder').click();
  await dialogButton(page, 'Replace cart').click();
  await expect.poll(() => cartLines(page)).toMatchObject([{ name: KEBAB }, { name: NIHARI }]);

  await Promise.all([sellOut(kebab), sellOut(nihari)]);
  await button(page, 'Back').click();
  await button(page, 'Reorder').click();
  await expect(page.getByRole('dialog')).toContainText('Nothing left to reorder');
  await expect(page.getByRole('list', { name: 'Left out' })).toContainText(new RegExp(`${KEBAB}.*${NIHARI}`));
  await dialogButton(page, 'Browse the menu').click();
  await expect(page).toHaveURL('/home');
  expect(await cartLines(page)).toHaveLength(2);
});

test("in another city, Reorder asks first and takes that kitchen's dishes", async ({ page, server }) => {
  const { account } = await returningCustomer(server);
  await reprice(server, KEBAB, 24_000, '500001');
  await openApp(page, server, '/orders', { account, pincode: '500001' });
  await button(page, 'Reorder').click();
  await expect(page.getByRole('dialog')).toContainText(/Order from another kitchen\?.*₹240, was ₹200/);
  expect(await cartLines(page)).toEqual([]);

  await dialogButton(page, 'Fill my cart').click();
  await expect(checkoutButton(page)).toBeEnabled();
  const { id } = await findDish(server, KEBAB, '500001');
  expect(await cartLines(page)).toMatchObject([{ dishId: id, unitPricePaise: 24_000 }, { name: NIHARI }]);
});

test('a returning customer places a repeat cash order within 4 taps of opening the app', async ({ page, server }) => {
  const { account, order } = await returningCustomer(server);
  let taps = 0;
  await page.exposeFunction('countTap', () => taps++);
  await page.addInitScript("addEventListener('pointerdown', () => countTap(), true)");
  await openApp(page, server, '/', { account });

  for (const name of [/^Order again/, /^Checkout/, /^Place order/]) await button(page, name).click();
  const repeat = bodyOf(await account.get(`/orders/${await trackedOrderId(page)}`));
  expect(repeat).toMatchObject({ number: 2, status: 'placed', paymentMethod: 'cod', lines: order.lines });
  expect(taps).toBe(3);
});

test('scenario 15: an order at 18:45 UTC on 31 March is listed under 1 April, with its bill and refund', async ({
  page,
  server,
}) => {
  server.clock.advance(Date.parse('2027-03-31T18:45:00Z') - server.clock.now());
  const [account, crew] = [await signIn(server, '9876543210'), await puneCrew(server)];
  const { order } = await placeOrder(server, { paymentMethod: 'upi' }, account);
  await pay(account, order.id);
  await openApp(page, server, '/orders', { account });
  await expect(cardOf(page, 1)).toContainText(/Placed1 Apr 2027, 12:15 am.*₹450UPI · Paid/);

  await move(crew.kitchen, order.id, 'rejected');
  await expect(cardOf(page, 1)).toContainText(/Rejected.*Kitchen too busy.*UPI · Refunded/);

  await button(page, 'Bill').click();
  for (const name of ['Subtotal ₹400', 'Delivery fee ₹30', 'Taxes (5%) ₹20', 'Total ₹450']) {
    await expect(page.getByRole('dialog').getByRole('group', { name, exact: true })).toBeVisible();
  }
  await dialogButton(page, 'Close').click();
  await button(page, 'Details').click();
  expect(await trackedOrderId(page)).toBe(order.id);
});

async function placeAndCancel(server: TestServer, account: ApiClient, count: number) {
  for (let placed = 0; placed < count; placed++) {
    await move(account, (await placeOrder(server, {}, account)).order.id, 'cancelled');
  }
}

test('orders are listed newest first, a page at a time, and a page that fails can be tried again', async ({
  page,
  server,
}) => {
  const account = await signIn(server, '9876543210');
  await placeAndCancel(server, account, 23);
  await page.route(/orders\?cursor=/, (route) =>
    route.fulfill({ status: 500, json: { code: 'internal', message: 'Oops.' } }),
  );
  await openApp(page, server, '/orders', { account });
  await expect(page.getByRole('heading', { level: 2 }).first()).toHaveText('Order #23');

  const scrollUntil = (target: ReturnType<Page['locator']>) =>
    expect(async () => {
      await page.mouse.move(200, 400);
      await page.mouse.wheel(0, 2_000);
      await expect(target).toBeInViewport({ timeout: 300 });
    }).toPass();
  await scrollUntil(button(page, 'Try again'));
  await expect(cardOf(page, 4)).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await scrollUntil(cardOf(page, 1));
  await expect(page.getByRole('progressbar')).toBeHidden();
});

test('Orders starts empty, catches up when opened again, and stays readable offline', async ({ page, server }) => {
  const account = await signIn(server, '9876543210');
  await openApp(page, server, '/orders', { account });
  await button(page, 'Browse the menu').click();
  await placeAndCancel(server, account, 1);
  await openTab(page, 'Orders');
  await expect(cardOf(page, 1)).toContainText('Cancelled');

  await page.context().setOffline(true);
  await expect(shown(page, 'These are your saved orders')).toBeVisible();
  await expect(cardOf(page, 1).getByRole('button', { name: 'Reorder' })).toBeDisabled();
});

test('a guest is offered sign-in, and sees the order on its way', async ({ page, server }) => {
  const { order, customer } = await placeOrder(server);
  await openApp(page, server, '/orders', { guestOrders: { [order.id]: customer.token } });
  await expect(button(page, 'Sign in')).toBeVisible();
  await button(page, /^Track order 1/).click();
  expect(await trackedOrderId(page)).toBe(order.id);
});
