import { pointBetween } from '@chicken-mutton/core';
import { bodyOf, move, placeOrder, PUNE_ADDRESS, puneCrew, signIn } from '../server/src/testing/people';
import {
  button,
  checkoutButton,
  choosePayment,
  field,
  fillGuestForm,
  placeOrderButton,
  TWO_KEBABS,
} from './support/checkout-steps';
import { openApp } from './support/device-state';
import { inspect } from './support/inspect';
import { dialogButton, openTab } from './support/profile-steps';
import { AT_THE_KITCHEN, collectCash, markDelivered, pickUp, pressOnCard } from './support/staff-steps';
import { expect, test } from './support/test';
import { openTracking, shareFix } from './support/tracking-steps';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('coverage and registration', async ({ page }) => {
  await page.goto('/nowhere');
  await inspect(page, 'not-found', /page/i);
  await page.goto('/');
  await inspect(page, 'splash', 'Where should we deliver?');
  await field(page, 'PIN code').fill('302001');
  await inspect(page, 'splash-unserved', 'Not yet in your area');
  await field(page, 'PIN code').fill('411001');
  await inspect(page, 'splash-served', 'We deliver here');
  await button(page, 'Sign in').click();
  await inspect(page, 'sign-in', 'Sign in or register');
  await field(page, 'Mobile number').fill('9876543210');
  await button(page, 'Send code').click();
  await inspect(page, 'sign-in-code', 'Use this code');
  await button(page, 'Use this code').click();
  await inspect(page, 'sign-in-name', 'Create account');
});

test("a guest's menu and tabs", async ({ page, server }) => {
  await openApp(page, server, '/cart');
  await inspect(page, 'cart-empty', 'Your cart is empty');
  await page.goto('/area');
  await inspect(page, 'area', 'PIN code');
  await openApp(page, server, '/home', { cart: TWO_KEBABS });
  await inspect(page, 'menu', 'Chicken Biryani');
  await button(page, /^Chicken Biryani,/).click();
  await expect(button(page, /^Add to cart/)).toBeInViewport({ ratio: 1 });
  await inspect(page, 'menu-dish', /^Add to cart/);
  await button(page, 'Close').click();
  await page.getByRole('searchbox').fill('pizza');
  await inspect(page, 'menu-no-match', /pizza/);
  await openTab(page, 'Orders');
  await inspect(page, 'orders-guest', 'Sign in');
  await openTab(page, 'Profile');
  await inspect(page, 'profile-guest', 'Delete my data');
});

test("a guest's checkout and payment", async ({ page, server }) => {
  await openApp(page, server, '/cart', { cart: [...TWO_KEBABS, ['Mutton Nihari', 'half', 1]] });
  await inspect(page, 'cart', 'Subtotal');
  await checkoutButton(page).click();
  await placeOrderButton(page).click();
  await inspect(page, 'checkout-guest', 'Enter your name.');
  await fillGuestForm(page);
  for (const method of ['Credit or debit card', 'UPI', 'Net banking', 'Wallet']) {
    await choosePayment(page, method);
    await placeOrderButton(page).click();
    await inspect(page, `payment-${method.split(' ')[0]?.toLowerCase()}`, 'Try a declined payment');
    await button(page, 'Try a declined payment').click();
    await expect(page.getByRole('dialog')).toBeHidden();
  }
  await inspect(page, 'checkout-declined', 'Payment failed');
});

test('tracking', async ({ page, server }) => {
  const { kitchen, rider, takeTo } = await puneCrew(server);
  const { order } = await openTracking(page, server);
  await inspect(page, 'tracking-placed', 'Cancel order');
  await button(page, 'Cancel order').click();
  await inspect(page, 'tracking-cancel', 'Keep order');
  await button(page, 'Keep order').click();
  await takeTo(order.id, 'picked_up');
  await shareFix(rider, order, pointBetween(order.kitchen, order.addressSnapshot!, 0.4));
  await expect(page.getByRole('img', { name: 'Rider' })).toBeVisible();
  await inspect(page, 'tracking-ride', /km away$/);
  await takeTo(order.id, 'delivered');
  await inspect(page, 'tracking-delivered', 'Cash on delivery · Paid');
  await move(kitchen, (await openTracking(page, server)).order.id, 'rejected');
  await inspect(page, 'tracking-rejected', 'Kitchen too busy');
});

test("a customer's orders and addresses", async ({ page, server }) => {
  const account = await signIn(server, '9876543210');
  bodyOf(await account.post('/addresses', { ...PUNE_ADDRESS, label: 'Home' }));
  bodyOf(await account.post('/addresses', { label: 'Work', line1: 'Desk 12', pincode: '411004' }));
  await (await puneCrew(server)).takeTo((await placeOrder(server, {}, account)).order.id, 'delivered');
  await placeOrder(server, {}, account);
  await openApp(page, server, '/home', { account, cart: [['Butter Chicken', 'full', 1]] });
  await inspect(page, 'menu-returning', /#2/);
  await openTab(page, 'Orders');
  await inspect(page, 'orders', 'Order #1');
  await button(page, 'Reorder').last().click();
  await inspect(page, 'orders-reorder', 'Replace your cart?');
  await dialogButton(page, 'Replace cart').click();
  await checkoutButton(page).click();
  await inspect(page, 'checkout', /Flat 4B/);
  await button(page, /Flat 4B.*Change/).click();
  await inspect(page, 'checkout-addresses', 'Manage addresses');
  await button(page, 'Manage addresses').click();
  await inspect(page, 'addresses', 'Add address');
  await button(page, 'Add address').click();
  await inspect(page, 'addresses-form', 'Save address');
});

test("a customer's profile", async ({ page, server }) => {
  await openApp(page, server, '/profile', { account: await signIn(server, '9876543210') });
  await inspect(page, 'profile', 'Asha Rao');
  for (const action of ['Edit name', 'Sign out', 'Delete my data']) {
    await button(page, action).click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await inspect(page, `profile-${action.split(' ')[0]?.toLowerCase()}`, 'Asha Rao');
    await page.keyboard.press('Escape');
  }
  await button(page, 'Settings').click();
  await inspect(page, 'settings', 'App version');
  await button(page, 'Back').click();
  await button(page, 'Help').click();
  await inspect(page, 'help', 'What we collect, and why');
});

test('the kitchen', async ({ page, server }) => {
  const { kitchen, takeTo } = await puneCrew(server);
  await openApp(page, server, '/kitchen', { account: kitchen });
  await inspect(page, 'kitchen-empty', 'No open orders');
  for (const status of ['ready', 'preparing', 'accepted'] as const) {
    await takeTo((await placeOrder(server)).order.id, status);
  }
  const { order } = await placeOrder(server, { note: 'Less oil, please' });
  await inspect(page, 'kitchen', 'Less oil, please');
  await pressOnCard(page, order, 'Accept');
  await inspect(page, 'kitchen-accept', 'Accept · 20 min');
  await page.keyboard.press('Escape');
  await pressOnCard(page, order, 'Reject');
  await inspect(page, 'kitchen-reject', 'Kitchen too busy');
  await page.keyboard.press('Escape');
  await openTab(page, 'Menu');
  await inspect(page, 'kitchen-menu', 'Chicken Biryani');
  await page.getByRole('switch', { name: 'Kitchen open' }).click();
  await inspect(page, 'kitchen-close', 'Close kitchen');
});

test.describe(() => {
  test.use(AT_THE_KITCHEN);

  test('the rider', async ({ page, server }) => {
    const { rider, takeTo } = await puneCrew(server);
    const order = await takeTo((await placeOrder(server)).order.id, 'ready');
    await openApp(page, server, '/rider', { account: rider });
    await inspect(page, 'rider', 'Pick up');
    await pickUp(page, order);
    await expect(page.getByRole('application')).toBeVisible();
    await markDelivered(page);
    await inspect(page, 'rider-trip', /confirm it first/);
    await collectCash(page);
    await markDelivered(page);
    await expect(page).toHaveURL('/rider');
    await inspect(page, 'rider-empty', 'Cash in hand');
  });
});
