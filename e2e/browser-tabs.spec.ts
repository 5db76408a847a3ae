import { button, cartLines, field, orderAsGuest, TWO_KEBABS } from './support/checkout-steps';
import { openApp } from './support/device-state';
import { cartBar } from './support/menu-steps';
import { openTab } from './support/profile-steps';
import { expect, test } from './support/test';
import { expectReached } from './support/tracking-steps';

test("two browser tabs share one cart, and keep each other's guest orders", async ({ page, context, server }) => {
  await openApp(page, server, '/cart', { cart: TWO_KEBABS });
  const other = await context.newPage();
  await other.goto('/home');
  await expect(cartBar(other)).toContainText('2 items');
  const first = await orderAsGuest(page);
  await expect(cartBar(other)).toBeHidden();

  await button(other, 'Add Chicken Biryani').click();
  await other.getByRole('radio', { name: /^Full/ }).click();
  await button(other, /^Add to cart/).click();
  expect(await cartLines(other)).toMatchObject([{ name: 'Chicken Biryani' }]);
  await cartBar(other).click();
  const second = await orderAsGuest(other);

  for (const id of [first, second]) {
    await page.goto(`/track?id=${id}`);
    await expectReached(page, 'Placed');
  }
});

test('a visited tab behind the open one is out of reach of the keyboard', async ({ page, server }) => {
  await openApp(page, server, '/profile');
  const settings = page.getByRole('button', { name: 'Settings', includeHidden: true });
  await expect(settings).toBeVisible();
  await openTab(page, 'Home');
  await expect(settings).toBeHidden();
  await settings.focus();
  await expect(settings).not.toBeFocused();
  await openTab(page, 'Profile');
  await expect(settings).toBeVisible();
});

test('a tap just after signing in from a link is not undone', async ({ page, server }) => {
  await page.clock.install();
  await openApp(page, server, '/profile');
  const tapped = page.evaluate(async () => {
    const pause = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));
    while (location.pathname !== '/home') await pause(10);
    await pause(150);
    document.querySelector<HTMLElement>('[role=tab][aria-label=Orders]')?.click();
  });
  await button(page, 'Sign in').click();
  await field(page, 'Mobile number').fill('9876543210');
  await button(page, 'Send code').click();
  await button(page, 'Use this code').click();
  await field(page, 'Your name').fill('Asha Rao');
  await button(page, 'Create account').click();
  await tapped;
  await page.clock.runFor(1_000);
  await expect(page).toHaveURL('/orders');
});
