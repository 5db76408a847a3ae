import { indianDateTime, LIVE_REFETCH_MS } from '@chicken-mutton/core';
import { findDish, signIn, STAFF } from '../server/src/testing/people';
import { button, checkoutButton, field, placeOrderButton, reprice, shown, TWO_KEBABS } from './support/checkout-steps';
import { openApp } from './support/device-state';
import { expect, test } from './support/test';

const KEBAB = 'Chicken Seekh Kebab (Full)';

test('acceptance check 1: outside every area, the app says so and Checkout is unavailable', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Use my location').click();
  await field(page, 'PIN code').fill('302001');
  await expect(shown(page, 'Not yet in your area')).toBeVisible();
  await button(page, 'Browse the menu').click();
  await button(page, /^Add.*Butter Chicken/)
    .first()
    .click();
  await button(page, /^Add to cart/).click();
  await button(page, /View cart/).click();

  await expect(shown(page, 'We do not deliver to 302001 yet.')).toBeVisible();
  await expect(checkoutButton(page)).toBeDisabled();
  await page.goto('/checkout');
  await expect(shown(page, 'Not yet in your area')).toBeVisible();
  await expect(placeOrderButton(page)).toBeDisabled();
});

test('acceptance check 3: two ₹200 portions come to ₹400, with ₹20 tax and ₹450 in all', async ({ page, server }) => {
  await openApp(page, server, '/cart', { cart: [['Chicken Seekh Kebab', 'full', 1]] });
  await button(page, `Add one ${KEBAB}`).click();
  for (const name of ['Subtotal ₹400', 'Delivery fee ₹30', 'Taxes (5%) ₹20', 'Total ₹450']) {
    await expect(page.getByRole('group', { name, exact: true })).toBeVisible();
  }
  await expect(checkoutButton(page)).toBeEnabled();
});

test('acceptance check 4: below the minimum, Checkout is disabled and shows the shortfall', async ({
  page,
  server,
}) => {
  await openApp(page, server, '/cart', { cart: TWO_KEBABS });
  await button(page, `Remove one ${KEBAB}`).click();
  await expect(checkoutButton(page)).toHaveText('Checkout · add ₹50 more');
  await expect(checkoutButton(page)).toBeDisabled();

  await button(page, `Remove one ${KEBAB}`).click();
  await expect(shown(page, 'Your cart is empty')).toBeVisible();
  await expect(checkoutButton(page)).toBeDisabled();
  await button(page, 'Browse the menu').click();
  await expect(page).toHaveURL('/home');
});

test('an open cart learns of a sold-out dish, a new price and a closed kitchen', async ({ page, server }) => {
  const kitchen = await signIn(server, STAFF.kitchen);
  await openApp(page, server, '/cart', { cart: [...TWO_KEBABS, ['Butter Chicken', 'half', 1]] });
  await expect(checkoutButton(page)).toBeEnabled();

  await kitchen.patch(`/dishes/${(await findDish(server, 'Butter Chicken')).id}`, { available: false });
  await expect(page.getByRole('listitem', { name: 'Butter Chicken (Half)' })).toContainText('Sold out');
  await expect(checkoutButton(page)).toBeDisabled();
  await button(page, 'Remove it').click();
  await expect(checkoutButton(page)).toHaveText('Checkout · ₹450');

  await reprice(server, 'Chicken Seekh Kebab', 22_000);
  await expect(page.getByRole('listitem', { name: KEBAB })).toContainText('Now ₹220 each');
  await expect(checkoutButton(page)).toBeDisabled();
  await button(page, 'Agree to ₹492').click();
  await expect(checkoutButton(page)).toHaveText('Checkout · ₹492');

  await kitchen.patch('/kitchen', { open: false });
  await expect(shown(page, 'The kitchen is closed just now.')).toBeVisible();
  await expect(checkoutButton(page)).toBeDisabled();
  await kitchen.patch('/kitchen', { open: true });
  await expect(checkoutButton(page)).toBeEnabled();
});

test('offline, the cart is read-only and an order cannot be placed', async ({ page, server, context }) => {
  await openApp(page, server, '/cart', { cart: TWO_KEBABS });
  await checkoutButton(page).click();
  await expect(placeOrderButton(page)).toBeEnabled();
  await expect(page.getByRole('application')).toBeVisible();

  await context.setOffline(true);
  await expect(shown(page, 'You are offline')).toBeVisible();
  await expect(placeOrderButton(page)).toBeDisabled();
  await button(page, 'Back').click();
  await expect(button(page, `Add one ${KEBAB}`)).toBeDisabled();
  await context.setOffline(false);
  await expect(button(page, `Add one ${KEBAB}`)).toBeEnabled();
});

test('a cart opened before opening time can be ordered once the hours begin', async ({ page, server }) => {
  const hour = Number(indianDateTime(server.clock.now()).slice(11, 13));
  const hours = JSON.stringify([{ opens: ((hour + 2) % 24) * 60, closes: ((hour + 6) % 24) * 60 }]);
  await server.running.context.db.updateTable('kitchens').set({ hours }).execute();
  await page.clock.install();
  await openApp(page, server, '/cart', { cart: TWO_KEBABS });
  await expect(shown(page, /closed just now/)).toBeVisible();
  await page.waitForLoadState('networkidle');

  await server.advance(3 * 60 * 60_000);
  await page.clock.fastForward(LIVE_REFETCH_MS);
  await expect(checkoutButton(page)).toBeEnabled();
});
