import type { Locator } from '@playwright/test';
import { bodyOf, findDish, placeOrder, PUNE_ADDRESS, signIn, STAFF } from '../server/src/testing/people';
import {
  button,
  cartLines,
  checkoutButton,
  field,
  fillGuestForm,
  justBeforeOrdering,
  kitchenQueue,
  placeOrderButton,
  reprice,
  shown,
  storedOrders,
  trackedOrderId,
  TWO_KEBABS,
} from './support/checkout-steps';
import { openApp } from './support/device-state';
import { inspect } from './support/inspect';
import { expect, test } from './support/test';

test('a guest orders in an Indian script with a pasted phone and PIN code, and back leads Home', async ({
  page,
  server,
}) => {
  await openApp(page, server, '/', { cart: TWO_KEBABS });
  await button(page, /^View cart/).click();
  await checkoutButton(page).click();
  await field(page, 'Mobile number').fill('12345');
  await placeOrderButton(page).click();
  await expect(page.getByRole('alert')).toHaveText([
    'Enter your name.',
    'Enter a 10-digit Indian mobile number.',
    'Enter your house or flat.',
  ]);
  await expect(field(page, 'Your name')).toBeFocused();

  await fillGuestForm(page, {
    'Your name': ' इम्रान  शेख ',
    'Mobile number': '\u202a+91 98123-45678\u202c',
    'House or flat': 'எண் 4, முதல் மாடி',
    'PIN code': '४११ ०३०',
    'Note for the kitchen': '<b>ঝাল কম</b>',
  });
  await expect(shown(page, 'Pune, Maharashtra · We deliver here')).toBeVisible();
  await page.getByRole('application').click({ position: { x: 40, y: 120 } });
  await expect(shown(page, /The pin is .* west of/)).toBeVisible();
  await button(page, 'Back').click();
  await checkoutButton(page).click();
  await expect(field(page, 'House or flat')).toHaveValue('எண் 4, முதல் மாடி');

  await placeOrderButton(page).dblclick();
  const id = await trackedOrderId(page);
  const orders = await storedOrders(server);
  expect(orders).toMatchObject([
    { id, customerName: 'इम्रान शेख', contactPhone: '9812345678', note: '<b>ঝাল কম</b>', totalPaise: 45_000 },
  ]);
  const address = JSON.parse(orders[0]?.address as string);
  expect(address).toMatchObject({ line1: 'எண் 4, முதல் மாடி', pincode: '411030', city: 'Pune' });
  expect(address.lng).toBeLessThan(73.8494);
  await expect.poll(() => cartLines(page)).toEqual([]);

  await page.goBack();
  await expect(page).toHaveURL('/home');
});

test('scenario 2: the reply is lost, and after a restart the guest tracks the same order', async ({ page, server }) => {
  await openApp(page, server, '/checkout', { cart: TWO_KEBABS });
  await page.route('**/api/orders', (route) => route.fetch().then(() => route.abort()));
  await fillGuestForm(page);
  await placeOrderButton(page).click();
  await expect(shown(page, 'Confirming your order')).toBeVisible();
  await expect(placeOrderButton(page)).toBeHidden();

  await page.goto('/api/health');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.goto('/');
  const id = await trackedOrderId(page);
  await expect(shown(page, '2 × Chicken Seekh Kebab')).toBeVisible();
  expect(await storedOrders(server)).toMatchObject([{ id }]);
  await expect.poll(() => cartLines(page)).toEqual([]);
});

test('scenario 4: a price that rose is agreed to before anything is placed', async ({ page, server }) => {
  await openApp(page, server, '/checkout', { cart: TWO_KEBABS });
  await fillGuestForm(page);
  await justBeforeOrdering(page, () => reprice(server, 'Chicken Seekh Kebab', 22_000));
  await placeOrderButton(page).click();
  await expect(page.getByRole('dialog')).toContainText('The total is now ₹492 instead of ₹450.');
  await inspect(page, 'checkout-new-total', 'The total has changed');
  expect(await storedOrders(server)).toEqual([]);

  await button(page, 'Order for ₹492').click();
  await trackedOrderId(page);
  expect(await kitchenQueue(server)).toMatchObject([{ totalPaise: 49_200 }]);
});

test('scenario 5: a kitchen that closes and a dish that sells out refuse the order, and the cart is kept', async ({
  page,
  server,
}) => {
  const kitchen = await signIn(server, STAFF.kitchen);
  const { id: dishId } = await findDish(server, 'Butter Chicken');
  await openApp(page, server, '/checkout', { cart: [...TWO_KEBABS, ['Butter Chicken', 'half', 1]] });
  await fillGuestForm(page);

  await justBeforeOrdering(page, () => kitchen.patch('/kitchen', { open: false }));
  await placeOrderButton(page).click();
  await expect(shown(page, 'The kitchen is closed just now. Your cart will be here')).toBeVisible();
  await expect(placeOrderButton(page)).toBeDisabled();
  await expect(placeOrderButton(page)).toHaveAttribute('aria-busy', 'false');
  await kitchen.patch('/kitchen', { open: true });

  await justBeforeOrdering(page, () => kitchen.patch(`/dishes/${dishId}`, { available: false }));
  await placeOrderButton(page).click();
  await expect(shown(page, 'Butter Chicken (Half) is sold out')).toBeVisible();
  await expect(placeOrderButton(page)).toHaveAttribute('aria-busy', 'false');
  expect(await storedOrders(server)).toEqual([]);
  expect(await cartLines(page)).toHaveLength(2);

  await button(page, 'Remove it').click();
  await expect(shown(page, 'Your order was not placed')).toBeHidden();
  await button(page, 'Place order · ₹450').click();
  await trackedOrderId(page);
});

test("an address in another city moves the cart to that kitchen, with that area's fee", async ({ page, server }) => {
  const hyderabad = await signIn(server, STAFF.hyderabadKitchen);
  await hyderabad.patch(`/dishes/${(await findDish(server, 'Butter Chicken', '500001')).id}`, { available: false });
  await reprice(server, 'Chicken Seekh Kebab', 21_000, '500001');
  await openApp(page, server, '/checkout', { cart: [...TWO_KEBABS, ['Butter Chicken', 'half', 1]] });

  await fillGuestForm(page, { 'PIN code': '302001' });
  await field(page, 'City').fill('Pune');
  await expect(shown(page, 'Not yet in your area')).toBeVisible();
  await expect(placeOrderButton(page)).toBeDisabled();

  await field(page, 'PIN code').fill('500001');
  await button(page, 'Move my cart there').click();
  await expect(page.getByRole('list', { name: 'Left out' })).toHaveText('Butter Chicken (Half)Sold out');
  await expect(page.getByRole('list', { name: 'New prices' })).toContainText('₹210, was ₹200');
  await button(page, 'Move my cart').click();
  await button(page, 'Place order · ₹481').click();
  await trackedOrderId(page);
  expect(await kitchenQueue(server, STAFF.hyderabadKitchen)).toMatchObject([{ deliveryFeePaise: 4_000 }]);
});

test('an e-mail account gives a contact phone, and is offered UPI past five open cash orders', async ({
  page,
  server,
}) => {
  const account = await signIn(server, 'asha@example.com', 'Asha');
  await account.post('/addresses', PUNE_ADDRESS);
  for (let placed = 0; placed < 5; placed++) await placeOrder(server, { contactPhone: '9876543210' }, account);

  await openApp(page, server, '/checkout', { account, cart: TWO_KEBABS });
  await placeOrderButton(page).click();
  await expect(shown(page, 'Enter a 10-digit Indian mobile number.')).toBeVisible();
  await field(page, 'Mobile number').fill('098765 00000');
  await placeOrderButton(page).click();
  await expect(shown(page, 'You have 5 cash orders on their way.')).toBeVisible();

  await button(page, 'Pay by UPI instead').click();
  await placeOrderButton(page).click();
  await button(page, 'Pay ₹450').click();
  const id = await trackedOrderId(page);
  expect(bodyOf(await account.get(`/orders/${id}`))).toMatchObject({
    contactPhone: '9876500000',
    paymentStatus: 'paid',
  });
});

test('a map pin far from the PIN code is refused beside the map, and dropped with that PIN code', async ({
  page,
  server,
  context,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 19.076, longitude: 72.8777 });
  await openApp(page, server, '/checkout', { cart: TWO_KEBABS });
  await fillGuestForm(page);
  await button(page, 'Use my location').click();
  await expect(shown(page, /The pin is .* km north-west/)).toBeVisible();
  await placeOrderButton(page).click();
  await expect(shown(page, 'The map pin is far from PIN code 411001.')).toHaveCount(2);

  await field(page, 'PIN code').fill('411002');
  await placeOrderButton(page).click();
  await trackedOrderId(page);
  expect(await kitchenQueue(server)).toMatchObject([{ distanceMetres: 0 }]);
});

test('a guest can order by keyboard alone', async ({ page, server }) => {
  const tabTo = async (control: Locator) => {
    await expect(control).toBeEnabled();
    for (let presses = 0; presses < 40 && !(await control.evaluate((node) => node.matches(':focus'))); presses++) {
      await page.keyboard.press('Tab');
    }
  };
  await openApp(page, server, '/cart', { cart: TWO_KEBABS });
  await tabTo(checkoutButton(page));
  await page.keyboard.press('Enter');
  await tabTo(field(page, 'Your name'));
  for (const [label, text] of [
    ['Your name', 'Imran\n'],
    ['Mobile number', '9812345678\n'],
    ['House or flat', 'Flat 4B'],
  ] as const) {
    await expect(field(page, label)).toBeFocused();
    await page.keyboard.type(text);
  }
  await tabTo(page.getByRole('radio', { name: 'Wallet' }));
  await page.keyboard.press('Space');
  await tabTo(placeOrderButton(page));
  await page.keyboard.press('Enter');
  await tabTo(button(page, 'Pay ₹450'));
  await page.keyboard.press('Enter');
  await trackedOrderId(page);
});
