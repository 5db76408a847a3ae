import type { Route } from '@playwright/test';
import { findDish, signIn, STAFF } from '../server/src/testing/people';
import { openApp } from './support/device-state';
import { button, cartBar, search } from './support/menu-steps';
import { expect, test } from './support/test';

test("the kitchen's switches reach an open menu, sheet and cart bar", async ({ page, newDevice, server }) => {
  const cook = await newDevice();
  await openApp(cook, server, '/kitchen/menu', { account: await signIn(server, STAFF.kitchen) });
  await openApp(page, server, '/home', { cart: [['Chicken Biryani', 'full', 1]] });
  await button(page, /^Chicken Donne Biryani/).click();
  await expect(button(page, /^Add to cart/)).toBeEnabled();

  await search(cook, 'murgh biriyani');
  await cook.getByRole('switch', { name: 'Chicken Donne Biryani available' }).click();
  await expect(page.getByRole('dialog')).toContainText('This dish is sold out for now.');
  await expect(button(page, /^Add to cart/)).toBeDisabled();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Sold out: Chicken Donne Biryani')).toBeDisabled();

  const biryani = cook.getByRole('switch', { name: 'Chicken Biryani available' });
  await biryani.click();
  await expect(cartBar(page)).toContainText('Sold out: Chicken Biryani');
  await expect(button(page, 'Add one Chicken Biryani')).toBeDisabled();
  await expect(button(page, 'Remove one Chicken Biryani')).toBeEnabled();
  await cook.getByRole('radio', { name: 'Sold out 2' }).click();
  await biryani.click();
  await expect(button(page, 'Add one Chicken Biryani')).toBeEnabled();

  await cook.getByRole('switch', { name: 'Kitchen open' }).click();
  await button(cook, 'Close kitchen').click();
  await expect(page.getByText('The kitchen is closed just now.')).toBeVisible();
  await expect(cook.getByText('Nobody can order until you switch this on.')).toBeVisible();
  await cook.getByRole('switch', { name: 'Kitchen open' }).click();
  await expect(page.getByText('The kitchen is closed just now.')).toBeHidden();
});

test('a switch moves at once, and moves back with the reason when it is not saved', async ({ page, server }) => {
  await openApp(page, server, '/kitchen/menu', { account: await signIn(server, STAFF.kitchen) });
  const biryani = page.getByRole('switch', { name: 'Chicken Biryani available' });
  await page.route(/api\/(dishes\/.*|kitchen)$/, async (route) => {
    await expect(page.getByRole('switch', { checked: false })).toHaveCount(1);
    await route.fulfill({ status: 503, json: { code: 'unavailable', message: 'Please try again shortly.' } });
  });

  await biryani.click();
  await expect(page.getByText('Could not mark Chicken Biryani sold out. Please try again shortly.')).toBeVisible();
  await expect(biryani).toBeChecked();
  await page.getByRole('switch', { name: 'Kitchen open' }).click();
  await button(page, 'Close kitchen').click();
  await expect(page.getByText('Could not close the kitchen.')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Kitchen open' })).toBeChecked();

  await page.unrouteAll();
  await biryani.click();
  await expect(page.getByText('Could not mark Chicken Biryani')).toBeHidden();
  await expect.poll(async () => (await findDish(server, 'Chicken Biryani')).available).toBe(false);
});

test('a reply that was read before a dish sold out does not bring it back', async ({ page, server }) => {
  const kitchen = await signIn(server, STAFF.kitchen);
  await openApp(page, server, '/home');
  await kitchen.patch(`/dishes/${(await findDish(server, 'Chicken Donne Biryani')).id}`, { available: false });
  await expect(button(page, 'Sold out: Chicken Donne Biryani')).toBeVisible();

  const { id } = await findDish(server, 'Chicken Biryani');
  const overtaken = new Promise<void>((resolve) => {
    const holdBack = async (route: Route) => {
      const response = await route.fetch();
      await kitchen.patch(`/dishes/${id}`, { available: false });
      await button(page, 'Sold out: Chicken Biryani').waitFor();
      await route.fulfill({ response });
      resolve();
    };
    void page
      .route('**/api/kitchens/*/menu', holdBack, { times: 1 })
      .then(() => kitchen.patch('/kitchen', { open: true }));
  });
  await overtaken;
  await page.getByRole('tab', { name: 'Mutton' }).click();
  await page.getByRole('tab', { name: 'Chicken' }).click();
  await expect(button(page, 'Sold out: Chicken Biryani')).toBeVisible();
});
