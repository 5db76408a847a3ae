import type { Page } from '@playwright/test';
import { signIn } from '../server/src/testing/people';
import { openApp } from './support/device-state';
import { expect, test } from './support/test';

async function register(page: Page) {
  await page.getByLabel('Mobile number').fill('+91 98765-43210');
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByRole('button', { name: 'Use this code' }).click();
  await page.getByLabel('Your name').fill('Asha Kulkarni');
  await page.getByRole('button', { name: 'Create account' }).click();
}

async function expectHomeThenExit(page: Page, outside: string | RegExp) {
  await expect(page).toHaveURL('/home');
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  await page.goBack();
  await expect(page).toHaveURL(outside);
}

test('acceptance check 2: after registration Home shows, and back leaves the app', async ({ page }) => {
  await page.goto('/');
  await page.getByLabel('PIN code', { exact: true }).fill('411001');
  await expect(page.getByText('We deliver here')).toBeVisible();
  await page.getByRole('button', { name: 'Sign in' }).click();
  await register(page);
  await expect(page.getByRole('searchbox', { name: 'Search dishes' })).toBeVisible();
  await expectHomeThenExit(page, 'about:blank');
});

test('acceptance check 2: also when sign-up began from the cart, which is kept', async ({ page, server }) => {
  await openApp(page, server, '/', { cart: [['Chicken Seekh Kebab', 'full', 2]] });
  await page.getByRole('button', { name: /^View cart/ }).click();
  await page.getByRole('button', { name: /Sign in/ }).click();
  await register(page);
  await expect(page.getByRole('button', { name: /^View cart/ })).toContainText('2 items');
  await expectHomeThenExit(page, '/api/health');
});

test('acceptance check 2: also when sign-up began from another tab', async ({ page, server }) => {
  await openApp(page, server, '/');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: /Sign in/ }).click();
  await register(page);
  await expectHomeThenExit(page, '/api/health');
});

test('an e-mail account is made by keyboard, and "Continue as guest" leads back', async ({ page }) => {
  await page.goto('/sign-in');
  await page.getByRole('button', { name: 'Continue as guest' }).press('Enter');
  await page.getByRole('button', { name: 'Sign in' }).press('Enter');
  await page.getByRole('tab', { name: 'E-mail' }).press('Space');
  await page.getByLabel('E-mail address').fill(' Asha@Example.com ');
  await page.keyboard.press('Enter');
  const demoCode = await page.getByText(/Your demo code is/).innerText();
  await page.keyboard.type(demoCode.slice(-6));
  await expect(page.getByLabel('Your name')).toBeFocused();
  await page.keyboard.type('Asha\n');
  await expect(page).toHaveURL('/home');
});

test('signing out returns to Splash, and back leaves the app', async ({ page, server }) => {
  await openApp(page, server, '/', { account: await signIn(server, '9876543210') });
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('Ordered before, or work with us?')).toBeVisible();
  await page.goBack();
  await expect(page).toHaveURL('/api/health');
});
