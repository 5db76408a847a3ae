import { PAYMENT_WINDOW_MS } from '@chicken-mutton/core';
import type { Page } from '@playwright/test';
import { localGateway } from '../server/src/demo/local-gateway';
import { settlePayment } from '../server/src/payments/settle';
import { signIn, STAFF } from '../server/src/testing/people';
import type { TestServer } from '../server/src/testing/test-server';
import {
  button,
  cartLines,
  choosePayment,
  field,
  fillGuestForm,
  kitchenQueue,
  placeOrderButton,
  shown,
  storedOrders,
  trackedOrderId,
  TWO_KEBABS,
} from './support/checkout-steps';
import { openApp } from './support/device-state';
import { inspect } from './support/inspect';
import { OUTAGE } from './support/network';
import { expect, test } from './support/test';

async function openSheet(page: Page, server: TestServer, method: string) {
  await openApp(page, server, '/checkout', { cart: TWO_KEBABS });
  await fillGuestForm(page);
  await choosePayment(page, method);
  await placeOrderButton(page).click();
  await expect(page.getByRole('dialog', { name: method })).toBeVisible();
  return (await storedOrders(server))[0]?.id as string;
}

test('acceptance check 6: a declined UPI payment returns to Checkout with the reason', async ({ page, server }) => {
  await openSheet(page, server, 'UPI');
  await expect(page.getByRole('dialog')).toContainText('no money moves');
  await button(page, 'Try a declined payment').click();

  await expect(page.getByRole('alert')).toContainText('Your bank declined the payment.');
  await expect(page).toHaveURL('/checkout');
  expect(await storedOrders(server)).toMatchObject([{ status: 'cancelled', sentToKitchenAt: null }]);
  expect(await kitchenQueue(server)).toEqual([]);

  await choosePayment(page, 'Net banking');
  await placeOrderButton(page).click();
  await page.getByRole('radio', { name: 'Axis Bank' }).click();
  await button(page, 'Pay ₹450').click();
  const id = await trackedOrderId(page);
  expect(await kitchenQueue(server)).toMatchObject([{ id, paymentMethod: 'netbanking', paymentStatus: 'paid' }]);
});

test('no card number or UPI ID is sent or stored', async ({ page, server }) => {
  const sent: string[] = [];
  page.on('request', (request) => sent.push(request.url(), request.postData() ?? ''));
  page.on('websocket', (socket) => socket.on('framesent', ({ payload }) => sent.push(String(payload))));

  await openSheet(page, server, 'UPI');
  await field(page, 'UPI ID').fill('planted.payer@okbank');
  await button(page, 'Try a declined payment').click();
  await choosePayment(page, 'Credit or debit card');
  await placeOrderButton(page).click();
  await field(page, 'Card number').fill('5105-1051');
  await button(page, 'Pay ₹450').click();
  await expect(shown(page, 'Enter the whole card number.')).toBeVisible();
  await field(page, 'Card number').fill('5105105105105100');
  await button(page, 'Pay ₹450').click();
  await trackedOrderId(page);

  const stored = await page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));
  expect(sent.join()).toContain('"outcome":"success"');
  expect([...sent, stored, ...server.logLines].join()).not.toMatch(/planted\.payer|5105 ?1051/);
});

test('after a reload in mid-payment, the same order can be paid, and only then is the cart emptied', async ({
  page,
  server,
}) => {
  const id = await openSheet(page, server, 'Wallet');
  await page.reload();
  await expect(page.getByRole('timer')).toHaveText(/^1[45]:\d\d left to pay$/);
  await expect(placeOrderButton(page)).toBeHidden();
  expect(await cartLines(page)).toHaveLength(1);

  await button(page, 'Continue to pay ₹450').click();
  await button(page, 'Pay ₹450').click();
  expect(await trackedOrderId(page)).toBe(id);
  expect(await storedOrders(server)).toMatchObject([{ paymentStatus: 'paid' }]);
  await expect.poll(() => cartLines(page)).toEqual([]);
});

test('a payment that does not start says so, and can be tried again', async ({ page, server }) => {
  await page.route('**/payments', (route) => route.fulfill({ status: 503, json: OUTAGE }));
  await openSheet(page, server, 'UPI');
  await inspect(page, 'payment-not-started', 'The payment did not start');
  await page.unroute('**/payments');
  await button(page, 'Try again').click();
  await expect(shown(page, 'The payment did not start')).toBeHidden();
  await expect(button(page, /^Pay/)).toBeVisible();
});

test('a closed sheet can be cancelled, and silence ends the order after 15 minutes', async ({ page, server }) => {
  await openSheet(page, server, 'UPI');
  await button(page, 'Close').click();
  await button(page, 'Cancel order').click();
  await inspect(page, 'payment-cancel', 'Cancel this order?');
  await button(page, 'Yes, cancel it').click();
  await expect(shown(page, 'Nothing was charged, and your cart is as you left it.')).toBeVisible();

  await placeOrderButton(page).click();
  await expect(button(page, 'Pay ₹450')).toBeVisible();
  await server.advance(PAYMENT_WINDOW_MS);
  await expect(page.getByRole('alert')).toContainText('Payment was not confirmed within 15 minutes.');
  await expect(placeOrderButton(page)).toBeEnabled();
  expect(await storedOrders(server)).toMatchObject([{ status: 'cancelled' }, { status: 'cancelled' }]);
});

test('a sheet opened again after the kitchen has closed takes no payment, and the cart is kept', async ({
  page,
  server,
}) => {
  await openSheet(page, server, 'UPI');
  await expect(button(page, 'Pay ₹450')).toBeVisible();
  await button(page, 'Close').click();
  await (await signIn(server, STAFF.kitchen)).patch('/kitchen', { open: false });
  await button(page, 'Continue to pay ₹450').click();
  await inspect(page, 'payment-kitchen-closed', /^The kitchen has closed\./);
  expect(await storedOrders(server)).toMatchObject([{ status: 'cancelled', paymentStatus: 'failed' }]);
  expect(await cartLines(page)).toHaveLength(1);
});

test('a payment declined on the tracking screen also returns to Checkout', async ({ page, server }) => {
  await page.goto(`/track?id=${await openSheet(page, server, 'UPI')}`);
  await button(page, 'Continue to pay ₹450').click();
  await button(page, 'Try a declined payment').click();
  await expect(page).toHaveURL('/checkout');
  await expect(page.getByRole('alert')).toContainText('Your bank declined the payment.');
});

test.describe('with a gateway that has its own page', () => {
  async function plugInGateway(page: Page, server: TestServer, checkoutUrl: string) {
    const provider = { hasCaptured: async () => false };
    server.running.context.gateway = {
      ...localGateway,
      createPayment: async (orderId) => ({ providerOrderId: orderId, checkoutUrl }),
      confirm: async () =>
        (await provider.hasCaptured()) ? { status: 'captured', providerPaymentId: 'p1' } : { status: 'pending' },
    };
    await page.route('**/api/config', async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, json: { ...(await response.json()), mode: 'live' } });
    });
    await page.addInitScript(() => {
      window.open = (url) => (sessionStorage.setItem('opened', String(url)), null);
    });
    return provider;
  }

  test('the page opens, the app waits, and a capture is found after a restart', async ({ page, server }) => {
    const provider = await plugInGateway(page, server, 'https://pay.example/1');
    const id = await openSheet(page, server, 'UPI');
    const asked = page.waitForResponse('**/payments/confirm');
    await button(page, 'Open the payment page').click();
    expect((await asked).status()).toBe(409);
    await expect(shown(page, 'Your order goes to the kitchen as soon as it confirms.')).toBeVisible();
    expect(await page.evaluate(() => sessionStorage.getItem('opened'))).toBe('https://pay.example/1');

    await page.goto('/api/health');
    provider.hasCaptured = async () => true;
    await page.goto('/');
    await expect(shown(page, 'Payment received.')).toBeVisible();
    await expect.poll(() => cartLines(page)).toEqual([]);
    expect(await kitchenQueue(server)).toMatchObject([{ id }]);
  });

  test('a capture that nobody reported is found and refunded when the order is cancelled', async ({ page, server }) => {
    const provider = await plugInGateway(page, server, 'https://pay.example/1');
    await openSheet(page, server, 'UPI');
    await button(page, 'Open the payment page').click();
    await button(page, 'Close').click();
    provider.hasCaptured = async () => (await storedOrders(server))[0]?.status === 'cancelled';
    await button(page, 'Cancel order').click();
    await button(page, 'Yes, cancel it').click();
    await expect(shown(page, 'Anything you paid is refunded')).toBeVisible();
    await server.advance(30_000);
    expect(await storedOrders(server)).toMatchObject([{ status: 'cancelled', paymentStatus: 'refunded' }]);
  });

  test("a page without https is not opened, and the provider's own word arrives by socket", async ({
    page,
    server,
  }) => {
    await plugInGateway(page, server, 'http://pay.example/1');
    const id = await openSheet(page, server, 'UPI');
    await expect(shown(page, 'The payment service gave no secure page.')).toBeVisible();
    await expect(button(page, 'Open the payment page')).toBeHidden();

    await settlePayment(server.running.context, id, { status: 'captured', providerPaymentId: 'p1' });
    expect(await trackedOrderId(page)).toBe(id);
  });
});
