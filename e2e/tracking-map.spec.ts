import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pointBetween } from '@chicken-mutton/core';
import type { Page } from '@playwright/test';
import { puneCrew } from '../server/src/testing/people';
import type { TestServer } from '../server/src/testing/test-server';
import { openApp } from './support/device-state';
import { expect, test } from './support/test';
import { openTracking, shareFix } from './support/tracking-steps';

const MARKUP = '<img src=x> © Mappers';

async function openRide(page: Page, server: TestServer) {
  const { rider, takeTo } = await puneCrew(server);
  const { order } = await openTracking(page, server);
  await takeTo(order.id, 'picked_up');
  await expect(page.getByRole('application')).toBeVisible();
  const rideTo = (share: number) => shareFix(rider, order, pointBetween(order.kitchen, order.addressSnapshot!, share));
  await rideTo(0);
  await expect(page.getByRole('img', { name: 'Rider' })).toBeInViewport();
  return rideTo;
}

const riderX = async (page: Page) => (await page.getByRole('img', { name: 'Rider' }).boundingBox())!.x;

test('the labels of the distance rings stay clear of the pins on a small phone', async ({ page, server }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openRide(page, server);
  const boxes = (selector: string) =>
    page.locator(selector).evaluateAll((nodes) => nodes.map((node) => node.getBoundingClientRect().toJSON()));
  const [labels, pins] = [await boxes('.map-ring-label > *'), await boxes('.map-pin [role=img] > *')];
  const overlap = (a, b) => a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
  expect(labels).not.toEqual([]);
  expect(labels.filter((label) => pins.some((pin) => overlap(label, pin)))).toEqual([]);
});

for (const reducedMotion of ['no-preference', 'reduce'] as const) {
  test(`with motion set to ${reducedMotion}, the marker ${reducedMotion === 'reduce' ? 'jumps' : 'glides'}`, async ({
    page,
    server,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await page.clock.install();
    const rideTo = await openRide(page, server);
    await expect(page.getByText('1.0 km', { exact: true }).first()).toBeVisible();
    const start = await riderX(page);

    // Each pause lets the page's own timers hand the fix on, and is a small part of a glide of 5 s.
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5_000);
    await rideTo(0.4);
    await expect(async () => {
      await page.clock.runFor(50);
      expect(await riderX(page)).toBeGreaterThan(start);
    }).toPass({ intervals: [20] });
    const early = await riderX(page);
    await page.clock.runFor(5_000);
    await expect.poll(() => riderX(page)).toBeGreaterThan(start + 50);
    expect(early === (await riderX(page))).toBe(reducedMotion === 'reduce');
  });
}

test.describe("with the owner's streets and tiles", () => {
  test.use({
    environment: async ({}, provide) => {
      const folder = mkdtempSync(join(tmpdir(), 'streets-'));
      const geometry = {
        type: 'LineString',
        coordinates: [
          [73.85, 18.5153],
          [73.89, 18.5115],
        ],
      };
      const street = { type: 'Feature', properties: { highway: 'primary', name: MARKUP }, geometry };
      const MAP_STREETS_FILE = join(folder, 'streets.geojson');
      writeFileSync(MAP_STREETS_FILE, JSON.stringify({ type: 'FeatureCollection', features: [street] }));
      await provide({
        MAP_STREETS_FILE,
        MAP_TILE_URL: 'https://127.0.0.1:4443/{z}/{x}/{y}.png',
        MAP_ATTRIBUTION: MARKUP,
      });
      rmSync(folder, { recursive: true });
    },
  });

  test('the map draws both, and credits them as plain text', async ({ page, server }) => {
    await page.route('https://127.0.0.1:4443/**', (route) =>
      route.fulfill({ path: 'mobile/assets/brand/favicon.png' }),
    );
    await openRide(page, server);
    await expect(page.getByText(MARKUP)).toBeVisible();
    await expect(page.locator('img.leaflet-tile-loaded').first()).toHaveAttribute('src', /\/\d+\/\d+\/\d+\.png$/);

    const hasMainRoad = `[...document.querySelectorAll('canvas')].some((tile) =>
      tile.getContext('2d').getImageData(0, 0, 256, 256).data.join().includes('255,241,204,255'))`;
    await expect.poll(() => page.evaluate(hasMainRoad)).toBe(true);
  });
});

test("tracking carries on while the map's code cannot be fetched", async ({ page, server }) => {
  await page.clock.install();
  await page.route('**/LeafletMap-*', (route) => route.abort());
  const { takeTo } = await puneCrew(server);
  const { order } = await openTracking(page, server);
  const refused = page.waitForEvent('requestfailed');
  await takeTo(order.id, 'picked_up');
  await refused;
  await expect(page.getByText('2.5 km away')).toBeVisible();

  await page.unrouteAll();
  await page.clock.fastForward(5_000);
  await expect(page.getByRole('img', { name: 'You' })).toBeVisible();
});

test('the door pin can be set by a tap, by the keyboard and from the position', async ({ page, context, server }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 18.5205, longitude: 73.8803 });
  await openApp(page, server, '/checkout', { cart: [['Chicken Seekh Kebab', 'full', 2]] });
  const map = page.getByRole('application');

  await map.press('ArrowLeft');
  await expect(page.getByText(/The pin is \d+ m west of the PIN code/)).toBeVisible();
  await map.click({ position: { x: 40, y: 200 } });
  await expect(page.getByText(/The pin is \d+ m south-west of the PIN code/)).toBeVisible();
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByText('The pin is 1.0 km north of the PIN code')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Your door' })).toBeInViewport();
});
