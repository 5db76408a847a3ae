import type { Page } from '@playwright/test';
import { openApp } from './support/device-state';
import { button, cartBar, search } from './support/menu-steps';
import { expect, test } from './support/test';

const addToCart = (page: Page) => button(page, /^Add to cart/);

async function openSheet(page: Page, dish = 'Chicken Biryani') {
  await button(page, new RegExp(`^${dish},`)).click();
  await expect(addToCart(page)).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Close')).toBeInViewport({ ratio: 1 });
  // Waits for the slide to end.
  await button(page, 'Close').click({ trial: true });
  return page.getByRole('dialog', { name: dish });
}

test('the sheet tells all about a dish, keeps a running price and stops a merged line at 10', async ({
  page,
  server,
}) => {
  await openApp(page, server, '/home', { cart: [['Chicken Seekh Kebab', 'full', 7]] });
  await search(page, 'murgh seekh');
  const sheet = await openSheet(page, 'Chicken Seekh Kebab');
  for (const fact of ['Medium', 'Boneless', /marinated fresh/, 'Contains milk', /2 pieces · Serves 1/, /Picture: \w/]) {
    await expect(sheet).toContainText(fact);
  }
  await expect(sheet.getByRole('img', { name: 'Non-vegetarian' })).toBeVisible();
  await expect(sheet.getByRole('radio', { checked: true })).toHaveAccessibleName(/^Full, ₹200.*7 in cart$/);

  await sheet.getByRole('button', { name: /^Add one/ }).click({ clickCount: 4 });
  await expect(sheet).toContainText('You can order up to 10 of each portion. Your cart already has 7.');
  await expect(addToCart(page)).toHaveText('Add to cart · ₹600');
  // The sheet has grown to keep its last line clear of the notice.
  const top = async (text: RegExp) => (await sheet.getByText(text).boundingBox())?.y ?? NaN;
  await expect.poll(async () => (await top(/^You can order/)) - (await top(/^Picture:/))).toBeGreaterThan(20);
  await sheet.getByRole('radio', { name: /^Half/ }).click();
  await expect(addToCart(page)).toHaveText('Add to cart · ₹480');
  await addToCart(page).click();

  await expect(sheet).toBeHidden();
  await expect(page.getByText('7 full, 4 half')).toBeVisible();
  await button(page, 'Remove one Chicken Seekh Kebab').click();
  await expect(cartBar(page)).toContainText('10 items · ₹1,878');
});

test('the sheet works by keyboard alone, and gives the focus back', async ({ page, server }) => {
  await openApp(page, server, '/home');
  await button(page, 'Add Chicken Biryani').press('Enter');
  await expect(addToCart(page)).toBeInViewport({ ratio: 1 });
  const steps = [
    ['Close'],
    [/^Half/],
    [/^Full/, 'Space'],
    [/^Add one/, 'Enter'],
    [/^Add to cart · ₹680/, 'Enter'],
  ] as const;
  for (const [name, key] of steps) {
    await page.keyboard.press('Tab');
    await expect(page.locator(':focus')).toHaveAccessibleName(name);
    if (key) await page.keyboard.press(key);
  }
  await expect(cartBar(page)).toContainText('2 items · ₹744');
  await expect(button(page, 'Add one Chicken Biryani')).toBeFocused();
});

for (const reducedMotion of ['reduce', 'no-preference'] as const) {
  const title = reducedMotion === 'reduce' ? 'scenario 16: with Reduce Motion on' : 'with motion';
  test(`${title}, the sheet opens again after each way of closing it`, async ({ page, server }) => {
    await page.emulateMedia({ reducedMotion });
    await openApp(page, server, '/home');
    const waysOut = [
      () => button(page, 'Close').click(),
      () => page.keyboard.press('Escape'),
      () => page.mouse.click(195, 20),
      () => addToCart(page).click(),
    ];
    for (const close of waysOut) {
      const sheet = await openSheet(page);
      await close();
      await expect(sheet).toBeHidden();
    }
    await openSheet(page);
  });
}

test('on a small phone a finger scrolls the sheet to its end, and pulls it shut', async ({ newDevice, server }) => {
  const page = await newDevice({ viewport: { width: 320, height: 568 }, hasTouch: true, isMobile: true });
  const devtools = await page.context().newCDPSession(page);
  async function swipe(from: number, to: number) {
    await devtools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: 120, y: from }] });
    for (let step = 1; step <= 10; step++) {
      const y = from + ((to - from) * step) / 10;
      await devtools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x: 120, y }] });
    }
    await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  await openApp(page, server, '/home');
  const sheet = await openSheet(page);
  const credit = sheet.getByText(/^Picture:/);
  await swipe(400, 80);
  await expect.poll(async () => (await credit.boundingBox())?.y).toBeLessThan(480);

  await page.keyboard.press('Escape');
  await openSheet(page);
  await swipe(60, 500);
  await expect(sheet).toBeHidden();
});

test("the menu works without the sheet's code, which is fetched again after a failure", async ({ page, server }) => {
  await page.route('**/DishSheet-*.js', (route) => route.abort());
  await openApp(page, server, '/home');
  await button(page, 'Add Chicken Biryani').click();
  await expect(page.getByText('We could not reach the server.')).toBeVisible();
  await page.unrouteAll();
  await openSheet(page);
});
