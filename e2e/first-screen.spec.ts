import { openApp } from './support/device-state';
import { expect, test } from './support/test';

test('the first screen is static HTML, and what is typed before the code arrives is not lost', async ({ page }) => {
  let releaseCode = () => {};
  const held = new Promise<void>((resolve) => (releaseCode = resolve));
  await page.route('**/*.js', (route) => held.then(() => route.continue()));
  await page.goto('/', { waitUntil: 'commit' });
  await page.getByLabel('PIN code', { exact: true }).fill('411001');
  releaseCode();
  await expect(page.getByText('We deliver here')).toBeVisible();
});

test('the first screen transfers at most 450 kB, with none of the later screens', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Pune' })).toBeVisible();
  const loaded = await page.evaluate(() =>
    (performance.getEntries() as PerformanceResourceTiming[]).map(({ name, transferSize = 0 }) => ({
      name,
      transferSize,
    })),
  );
  expect(loaded.filter(({ name }) => name.includes('later-screens'))).toEqual([]);
  expect(loaded.reduce((bytes, { transferSize }) => bytes + transferSize, 0)).toBeLessThanOrEqual(450_000);
});

test('a failed download of the later screens can be tried again', async ({ page }) => {
  await page.route('**/later-screens-*', (route) => route.abort());
  await page.goto('/sign-in');
  await expect(page.getByText('No connection')).toBeVisible();
  await page.unroute('**/later-screens-*');
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByLabel('Mobile number')).toBeVisible();
});

test('a returning customer is not shown the PIN code field while the code arrives', async ({ page, server }) => {
  await openApp(page, server, '/api/health');
  let releaseCode = () => {};
  const held = new Promise<void>((resolve) => (releaseCode = resolve));
  await page.route('**/*.js', (route) => held.then(() => route.continue()));
  await page.goto('/', { waitUntil: 'commit' });
  await expect(page.getByRole('heading', { name: 'Chicken Mutton' })).toBeVisible();
  await expect(page.getByLabel('PIN code', { exact: true })).toBeHidden();
  releaseCode();
  await expect(page.getByRole('tab', { name: 'Mutton' })).toBeVisible();
  await expect(page).toHaveURL('/home');
});

test('a returning device fetches its screens before it draws anything', async ({ page, server }) => {
  await openApp(page, server, '/api/health');
  await page.route('**/later-screens-*', () => {});
  await Promise.all([page.waitForRequest('**/later-screens-*'), page.goto('/', { waitUntil: 'commit' })]);
  expect(await page.evaluate('location.pathname')).toBe('/');
});

test('a device whose saved area cannot be read starts at Splash', async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem('chicken-mutton.area', '{"sta'));
  await page.goto('/');
  await page.getByRole('button', { name: 'Pune' }).click();
  await expect(page.getByText('We deliver here')).toBeVisible();
});

test('a connection lost before the request library has arrived is recovered from', async ({ page }) => {
  const html = await (await page.request.get('/')).text();
  const isLaterScript = ({ pathname }: URL) => pathname.endsWith('.js') && !html.includes(pathname);
  await page.route(isLaterScript, (route) => route.abort());
  await page.goto('/');
  await page.getByLabel('PIN code', { exact: true }).fill('411001');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await page.unroute(isLaterScript);
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('We deliver here')).toBeVisible();
});

test.describe('with location allowed', () => {
  test.use({ permissions: ['geolocation'], geolocation: { latitude: 18.5153, longitude: 73.8568 } });

  test('the position finds the area, which can be changed later', async ({ page }) => {
    await page.goto('/');
    await page.getByRole('button', { name: 'See the menu' }).click();
    await page.getByRole('button', { name: /Pune/ }).click();
    await page.getByLabel('PIN code', { exact: true }).fill('226001');
    await page.getByRole('button', { name: 'See the menu' }).click();
    await expect(page).toHaveURL('/home');
    await page.getByRole('button', { name: /Lucknow/ }).click();
    await page.getByRole('button', { name: 'Use my location' }).click();
    await expect(page.getByText('Pune, Maharashtra 411002')).toBeVisible();
  });
});
