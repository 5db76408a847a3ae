import { expect, type Page } from '@playwright/test';
import { button, field } from './checkout-steps';

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true }).click();
export const dialogButton = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true });

export const expectSplash = (page: Page) =>
  expect(page.getByRole('heading', { name: 'Where should we deliver?' })).toBeVisible();

/** From Splash or Profile. A name is asked of new customers only. */
export async function signInByPhone(page: Page, phone: string, name?: string) {
  await button(page, 'Sign in').click();
  await field(page, 'Mobile number').fill(phone);
  await button(page, 'Send code').click();
  await button(page, 'Use this code').click();
  if (name) {
    await field(page, 'Your name').fill(name);
    await button(page, 'Create account').click();
  }
  await expect(page).toHaveURL(/\/(home|kitchen|rider)$/);
}

export async function chooseArea(page: Page, pincode = '411001') {
  await field(page, 'PIN code').fill(pincode);
  await button(page, 'See the menu').click();
}

export async function signOut(page: Page) {
  await openTab(page, 'Profile');
  await button(page, 'Sign out').click();
  await dialogButton(page, 'Sign out').click();
  await expectSplash(page);
}

/** All that the site keeps in this browser, as one text. */
export async function deviceContents(page: Page) {
  const saved = await page.context().storageState({ indexedDB: true });
  const rest = await page.evaluate(async () => {
    const texts = [JSON.stringify({ ...sessionStorage })];
    for (const name of await caches.keys()) {
      const cache = await caches.open(name);
      for (const request of await cache.keys()) texts.push(request.url, await (await cache.match(request))!.text());
    }
    return texts.join('\n');
  });
  return JSON.stringify(saved) + rest;
}
