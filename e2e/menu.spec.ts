import { findDish } from '../server/src/testing/people';
import { openApp } from './support/device-state';
import { button, cartBar, listedDishes, replaceMenu, search } from './support/menu-steps';
import { inspect } from './support/inspect';
import { expect, test } from './support/test';

test('chips jump to a group and follow the scroll, and the place is kept over a visit to the cart', async ({
  page,
  server,
}) => {
  await openApp(page, server, '/home', { cart: [['Chicken 65', 'full', 1]] });
  await expect(button(page, 'Add Chicken Donne Biryani')).toBeInViewport({ ratio: 1 });
  await page.getByRole('tab', { name: 'Mutton' }).click();
  await expect(button(page, 'Add Mutton Biryani')).toBeInViewport();

  await page.getByRole('radio', { name: 'Grills and kebabs' }).click();
  await expect(page.getByRole('heading', { name: 'Grills and kebabs' })).toBeInViewport();
  await expect(page.getByRole('radio', { checked: true })).toHaveText('Grills and kebabs');

  await page.mouse.move(100, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(button(page, 'Add Mutton Raan')).toBeInViewport({ timeout: 1000 });
    await expect(page.getByRole('radio', { name: 'Slow-cooked', checked: true })).toBeInViewport({ timeout: 1000 });
  }).toPass();

  await cartBar(page).click();
  await button(page, 'Back').click();
  await expect(button(page, 'Add Mutton Raan')).toBeInViewport();
  await page.getByRole('tab', { name: 'Chicken' }).click();
  await expect(button(page, 'Add Chicken Biryani')).toBeInViewport();
  await expect(page.getByRole('radio', { checked: true })).toHaveText('Biryani');
});

test('search and filters narrow both sections, and an empty result leads back to food', async ({ page, server }) => {
  await openApp(page, server, '/home');
  await page.getByRole('checkbox', { name: 'Mild' }).click();
  await page.getByRole('checkbox', { name: 'Boneless' }).click();
  await expect.poll(() => listedDishes(page)).toEqual(['Butter Chicken', 'Chicken Malai Tikka']);

  await search(page, 'kadai');
  await expect(page.getByText('Your filters are hiding 2 dishes.')).toBeVisible();
  await button(page, 'Clear filters').click();
  await expect.poll(() => listedDishes(page)).toEqual(['Chicken Karahi', 'Mutton Karahi']);

  await search(page, 'paneer korma');
  await expect(page.getByText('No dish matches “paneer korma”')).toBeVisible();
  await button(page, 'Korma').click();
  await expect.poll(() => listedDishes(page)).toEqual(['Chicken Korma']);
});

test('the stepper counts what is in the cart and explains the limit of 10', async ({ page, server }) => {
  await openApp(page, server, '/home');
  await search(page, 'chicken 65');
  await button(page, 'Add Chicken 65').click();
  await expect(cartBar(page)).toHaveAccessibleName('View cart, 1 item, ₹240. Add ₹10 more to order');
  await button(page, 'Remove one Chicken 65').click();
  await expect(cartBar(page)).toBeHidden();

  await button(page, 'Add Chicken 65').click();
  await button(page, 'Add one Chicken 65').click({ clickCount: 10 });
  await expect(page.getByText('You can order up to 10 of each portion.')).toBeVisible();
  await expect(cartBar(page)).toHaveAccessibleName('View cart, 10 items, ₹2,550. With delivery and tax');
});

test('a twenty-first line is refused with the reason, in the list and in the sheet', async ({ page, server }) => {
  const names = Array.from({ length: 21 }, (_, index) => `Thali ${index + 101}`);
  await replaceMenu(
    server,
    names.map((name) => `chicken,${name},full,100`),
  );
  await openApp(page, server, '/home', { cart: names.slice(1).map((name) => [name, 'full', 1]) });
  await button(page, 'Add Thali 101').click();
  await expect(page.getByText('A cart holds up to 20 different items.')).toBeVisible();
  await button(page, /^Thali 101/).click();
  await expect(page.getByRole('dialog')).toContainText('A cart holds up to 20 different items.');
  await expect(button(page, /^Add to cart/)).toBeDisabled();
});

test("after a change of area, adding asks before it clears the other kitchen's cart", async ({ page, server }) => {
  await openApp(page, server, '/home', { cart: [['Butter Chicken', 'half', 2]] });
  await button(page, 'Delivering to Pune 411001. Change area').click();
  await page.getByRole('textbox', { name: 'PIN code' }).fill('500001');
  await button(page, 'See the menu').click();
  await expect(cartBar(page)).toContainText('From another kitchen');

  await search(page, 'chicken 65');
  await button(page, 'Add Chicken 65').click();
  await inspect(page, 'menu-new-cart', 'Start a new cart?');
  await button(page, 'Keep my cart').click();
  await expect(cartBar(page)).toContainText('2 items');

  await button(page, /^Chicken 65/).click();
  await button(page, /^Add to cart/).click();
  await button(page, 'Clear cart and add').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(cartBar(page)).toContainText('1 item · ₹240');
});

test('the Tab key visits dishes in the order seen, down the list and back up', async ({ page, server }) => {
  await openApp(page, server, '/home');
  await button(page, /^Chicken Biryani/).focus();
  const walk = async (key: string) => {
    const visited = [];
    for (let step = 0; step < 24; step++) {
      await page.keyboard.press(key);
      visited.push(await page.locator(':focus').getAttribute('aria-label'));
      await page.evaluate(() => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))));
    }
    return visited.filter((label) => label?.startsWith('Add '));
  };
  const { kitchenId } = await findDish(server, 'Chicken Biryani');
  const { dishes } = (await server.as().get(`/kitchens/${kitchenId}/menu`)).body;
  const inOrder = dishes.slice(0, 12).map(({ name }: { name: string }) => `Add ${name}`);
  expect(await walk('Tab')).toEqual(inOrder);
  expect(await walk('Shift+Tab')).toEqual(inOrder.reverse());
});

test('a tablet shows two columns, and a small phone needs no sideways scrolling', async ({ page, server }) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await openApp(page, server, '/home');
  const top = async (name: string) => (await button(page, `Add ${name}`).boundingBox())?.y;
  expect(await top('Chicken Donne Biryani')).toBe(await top('Chicken Biryani'));

  await page.setViewportSize({ width: 320, height: 640 });
  await expect.poll(() => top('Chicken Donne Biryani')).toBeGreaterThan(500);
  await expect(button(page, 'Add Chicken Biryani')).toBeInViewport({ ratio: 1 });
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
});

test('a visitor from outside every area can browse, and is told why they cannot order', async ({ page, server }) => {
  await openApp(page, server, '/home', { pincode: '302001' });
  await expect(page.getByText('Not yet in your area')).toBeVisible();
  await search(page, 'chicken 65');
  await button(page, 'Add Chicken 65').click();
  await expect(cartBar(page)).toContainText('We do not deliver here yet');
});

test('an import reaches an open menu, and bare dishes show no empty parts', async ({ page, server }) => {
  await openApp(page, server, '/home');
  await expect(button(page, 'Add Chicken Biryani')).toBeVisible();
  await replaceMenu(server, ['mutton,Dalcha,full,199.5']);
  await button(page, 'See the mutton dishes').click();
  await expect(button(page, /^Dalcha/)).toHaveText('Dalcha₹199.50');
  await expect(page.locator('img, [role=checkbox], [role=radio]')).toHaveCount(0);
  await button(page, /^Dalcha/).click();
  await expect(page.getByRole('dialog')).toContainText('Allergens: Not listed.');
});

test('the menu loads as a skeleton, can be retried after a failure, and may be empty', async ({ page, server }) => {
  await server.running.context.db.updateTable('dishes').set({ retired: 1 }).execute();
  let fail = () => {};
  const failing = new Promise<void>((resolve) => (fail = resolve));
  await page.route('**/api/kitchens/*/menu', async (route) => {
    await failing;
    await route.fulfill({ status: 503, json: { code: 'unavailable', message: 'Please try again shortly.' } });
  });
  await openApp(page, server, '/home');
  await expect(page.getByRole('progressbar', { name: 'Loading the menu' })).toBeVisible();
  fail();
  await expect(page.getByText('Please try again shortly.')).toBeVisible();
  await page.unrouteAll({ behavior: 'wait' });
  await button(page, 'Try again').click();
  await expect(page.getByText('No dishes here yet')).toBeVisible();
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('scenario 12: after a failed refetch and a reload offline, the menu and all its pictures are there', async ({
    page,
    context,
    server,
  }) => {
    const { thumbnailUrl } = await findDish(server, 'Mutton Raan');
    await openApp(page, server, '/home', { cart: [['Chicken Biryani', 'half', 2]] });
    await expect
      .poll(() => page.evaluate(async (url) => Boolean(await caches.match(url!)), thumbnailUrl), { timeout: 60_000 })
      .toBe(true);
    await (await context.newCDPSession(page)).send('Network.clearBrowserCache');

    await server.restart(async () => {
      await expect(page.getByText('You are offline')).toBeVisible();
      await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
      await page.waitForEvent('requestfailed', (request) => request.url().endsWith('/menu'));
      await page.reload();
      await expect(page.getByText('You are offline')).toBeVisible();
      await expect(cartBar(page)).toContainText('2 items');
      await expect(button(page, 'Remove one Chicken Biryani')).toBeDisabled();

      await search(page, 'raan');
      await expect(button(page, 'Add Mutton Raan')).toBeDisabled();
      await button(page, /^Mutton Raan/).click();
      await expect(button(page, /^Add to cart/)).toBeDisabled();
      await expect(page.getByRole('dialog').locator(`img[src$="${thumbnailUrl}"]`)).toHaveJSProperty(
        'naturalWidth',
        400,
      );
    });
    await expect(button(page, /^Add to cart/)).toBeEnabled({ timeout: 45_000 });
  });
});
