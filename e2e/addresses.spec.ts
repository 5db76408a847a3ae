import { bodyOf, PUNE_ADDRESS, signIn } from '../server/src/testing/people';
import {
  button,
  checkoutButton,
  field,
  placeOrderButton,
  shown,
  trackedOrderId,
  TWO_KEBABS,
} from './support/checkout-steps';
import { openApp } from './support/device-state';
import { expect, test } from './support/test';

test('acceptance check 5: the pop-up lists both addresses and has no add entry; guests get the form', async ({
  page,
  server,
  newDevice,
}) => {
  const account = await signIn(server, '9876543210');
  await account.post('/addresses', { ...PUNE_ADDRESS, label: 'Home' });
  await account.post('/addresses', { label: 'Work', line1: 'Desk 12', pincode: '411004' });
  await openApp(page, server, '/checkout', { account, cart: TWO_KEBABS });
  await button(page, /Flat 4B.*Change/).click();

  const popup = page.getByRole('dialog', { name: 'Delivery address' });
  await expect(popup.getByRole('radio')).toHaveText([/^Home.*Flat 4B/, /^Work.*Desk 12/]);
  await expect(popup.getByRole('button')).toHaveText(['', 'Edit', 'Delete', 'Edit', 'Delete', 'Manage addresses']);
  await popup.getByRole('radio', { name: 'Work' }).click();
  await page.reload();
  await placeOrderButton(page).click();
  const order = bodyOf(await account.get(`/orders/${await trackedOrderId(page)}`));
  expect(order.addressSnapshot.line1).toBe('Desk 12');

  const guest = await newDevice();
  await openApp(guest, server, '/checkout', { cart: TWO_KEBABS });
  await expect(field(guest, 'House or flat')).toBeVisible();
  await expect(button(guest, /Change|Choose|Manage addresses/)).toHaveCount(0);
});

test('with none saved, "Manage addresses" leads back to Checkout with the new address, to edit or delete', async ({
  page,
  server,
}) => {
  const account = await signIn(server, '9876543210');
  await openApp(page, server, '/cart', { account, cart: TWO_KEBABS });
  await checkoutButton(page).click();
  await placeOrderButton(page).click();
  await expect(page.getByRole('dialog').getByRole('button')).toHaveText(['', 'Manage addresses']);
  await button(page, 'Manage addresses').click();
  await button(page, 'Add address').click();
  await field(page, 'House or flat').fill('ਮਕਾਨ 7');
  await button(page, 'Work').click();
  await button(page, 'Back').click();
  await button(page, 'Add address').click();
  await expect(field(page, 'House or flat')).toHaveValue('ਮਕਾਨ 7');
  await field(page, 'PIN code').fill(' 411-005 ');
  await button(page, 'Save address').click();

  await expect(page).toHaveURL('/checkout');
  await button(page, /Work.*ਮਕਾਨ 7, Pune 411005/).click();
  await button(page, 'Edit Work').click();
  await field(page, 'Landmark').fill('Opposite the bank');
  await button(page, 'Save address').click();
  await button(page, /ਮਕਾਨ 7, Opposite the bank/).click();
  await button(page, 'Delete Work').click();
  await button(page, 'Delete address').click();
  await expect(shown(page, 'You have none saved yet.')).toBeVisible();
  expect(bodyOf(await account.get('/addresses')).addresses).toEqual([]);
});

test('when the PIN code look-up fails, the city and state are typed, and grant no coverage', async ({
  page,
  server,
}) => {
  const account = await signIn(server, '9876543210');
  await openApp(page, server, '/address', { account, cart: TWO_KEBABS });
  await page.route('**/api/coverage?pincode=302001', (route) =>
    route.fulfill({ status: 503, json: { code: 'unavailable', message: 'Try again shortly.' } }),
  );
  await field(page, 'House or flat').fill('12 Rose Villa');
  await field(page, 'PIN code').fill('302001');
  await expect(shown(page, 'We could not look up this PIN code.')).toBeVisible();
  await button(page, 'Save address').click();
  await expect(shown(page, 'Enter the city.')).toBeVisible();
  await field(page, 'City').fill('Pune');
  await field(page, 'State').fill('Maharashtra');
  await button(page, 'Save address').click();
  await expect(shown(page, '12 Rose Villa, Pune 302001')).toBeVisible();

  await page.unrouteAll();
  await page.goto('/checkout');
  await expect(shown(page, 'Not yet in your area')).toBeVisible();
  await expect(placeOrderButton(page)).toBeDisabled();
});
