import { indianDateTime } from '@chicken-mutton/core';
import type { Page } from '@playwright/test';
import { bodyOf, puneCrew } from '../server/src/testing/people';
import { expect, test } from './support/test';
import { expectReached, openTracking, shareFix, step, tapSocket } from './support/tracking-steps';

const MINUTE = 60_000;

const reconnecting = (page: Page) => page.getByText('Reconnecting…');

function clockInIndia(moment: string) {
  const [hours, minutes] = indianDateTime(Date.parse(moment)).slice(11, 16).split(':');
  return `${Number(hours) % 12 || 12}:${minutes} ${Number(hours) < 12 ? 'am' : 'pm'}`;
}

test('tracking carries on across a server restart', async ({ page, server }) => {
  const { rider, takeTo } = await puneCrew(server);
  const { order } = await openTracking(page, server);
  await takeTo(order.id, 'accepted');
  await expectReached(page, 'Accepted');

  await server.restart(async () => {
    await expect(reconnecting(page)).toBeVisible();
    await expectReached(page, 'Placed', 'Accepted');
  });
  await takeTo(order.id, 'picked_up');
  await expect(reconnecting(page)).toBeHidden();
  await expectReached(page, 'Preparing', 'Ready', 'Picked up');
  await shareFix(rider, order, order.kitchen);
  await expect(page.getByRole('img', { name: 'Rider' })).toBeVisible();
});

test('scenario 11: a silent line shows "Reconnecting…" within 15 s, then holds one subscription', async ({
  page,
  server,
}) => {
  await page.clock.install();
  const { takeTo } = await puneCrew(server);
  const line = await tapSocket(page);
  const { order } = await openTracking(page, server);
  await expect.poll(line.liveSubscriptions).toBe(1);

  line.fallSilent();
  await takeTo(order.id, 'accepted');
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 500);
  for (let second = 0; second < 14; second++) await page.clock.runFor(1_000);
  await expect(reconnecting(page)).toBeVisible();

  line.recover();
  await page.clock.resume();
  await page.clock.fastForward(10_000);
  await expect(reconnecting(page)).toBeHidden();
  await expectReached(page, 'Accepted');
  await expect.poll(line.liveSubscriptions).toBe(1);
  await takeTo(order.id, 'preparing');
  await expectReached(page, 'Preparing');
  expect(line.liveSubscriptions()).toBe(1);
});

test('where no socket gets through, the order is still fetched every 30 s', async ({ page, server }) => {
  await page.clock.install();
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  const { takeTo } = await puneCrew(server);
  const { order } = await openTracking(page, server);
  await expect(reconnecting(page)).toBeVisible();
  await takeTo(order.id, 'accepted');
  await page.clock.fastForward(30_000);
  await expectReached(page, 'Accepted');
});

test.describe('with the app kept for offline use', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a minute offline keeps the last state, also over a reload, and then catches up', async ({
    page,
    context,
    server,
  }) => {
    await page.clock.install({ time: Date.now() + 10 * MINUTE });
    const { takeTo } = await puneCrew(server);
    const { order } = await openTracking(page, server);
    await takeTo(order.id, 'accepted');
    await expectReached(page, 'Accepted');
    const minutesLeft = Number(/\d+/.exec(await page.getByText(/^Arriving in about/).innerText()));
    await expect.poll(() => page.evaluate('navigator.serviceWorker.controller !== null')).toBe(true);
    await expect.poll(() => page.evaluate('Object.values(localStorage).join()')).toContain('"accepted"');

    await context.setOffline(true);
    await expect(reconnecting(page)).toBeVisible();
    await server.advance(MINUTE);
    await page.clock.fastForward(MINUTE);
    await takeTo(order.id, 'picked_up');
    await page.reload();
    await expect(reconnecting(page)).toBeVisible();
    await expectReached(page, 'Placed', 'Accepted');
    await expect(step(page, 'Picked up')).toHaveAccessibleName(/still to come/);
    // The device's clock is 10 minutes fast, and there is no server to ask.
    await expect(page.getByText(new RegExp(`about (${minutesLeft - 1}|${minutesLeft - 2}) min`))).toBeVisible();

    await context.setOffline(false);
    await expectReached(page, 'Preparing', 'Ready', 'Picked up');
    await expect(reconnecting(page)).toBeHidden();
  });
});

for (const [wrong, offset] of [
  ['fast', 10 * MINUTE],
  ['slow', -10 * MINUTE],
] as const) {
  test(`a device clock that is 10 minutes ${wrong} changes neither the arrival nor a fix's age`, async ({
    page,
    server,
  }) => {
    await page.clock.install({ time: Date.now() + offset });
    const { rider, takeTo } = await puneCrew(server);
    const { order, customer } = await openTracking(page, server);
    await takeTo(order.id, 'picked_up');
    await shareFix(rider, order, order.kitchen);
    await expect(page.getByRole('img', { name: 'Rider' })).toBeVisible();

    const { etaAt } = bodyOf(await customer.get(`/orders/${order.id}`));
    const minutes = Math.round((Date.parse(etaAt) - server.clock.now()) / MINUTE);
    await expect(page.getByRole('heading', { name: `Arriving at ${clockInIndia(etaAt)}` })).toBeVisible();
    await expect(page.getByText(new RegExp(`about (${minutes}|${minutes - 1}) min`))).toBeVisible();
    await expect(page.getByText('Location updating…')).toBeHidden();

    // Long past the estimate, with the rider silent.
    await server.advance(30 * MINUTE);
    await page.clock.fastForward(30 * MINUTE);
    await expect(page.getByText('Location updating…')).toBeVisible();
    await expect(page.getByText('Arriving in about 1 min')).toBeVisible();
  });
}
