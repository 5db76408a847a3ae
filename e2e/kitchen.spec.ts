import type { Page } from '@playwright/test';
import { cancelStuckOrder } from '../server/src/orders/owner-cancel';
import { bodyOf, findDish, move, pay, placeOrder, puneCrew } from '../server/src/testing/people';
import { accept, cardOf, markPreparing, markReady, openKitchen, pressOnCard } from './support/staff-steps';
import { expect, test } from './support/test';

const TABLET = { viewport: { width: 1024, height: 768 } };

/** Watches the page's real audio nodes. Gives a function that says whether a sound is looping audibly. */
async function listenTo(page: Page) {
  await page.addInitScript(() => {
    const playing = new Set<AudioBufferSourceNode>();
    const { start } = AudioBufferSourceNode.prototype;
    AudioBufferSourceNode.prototype.start = function () {
      playing.add(this);
      this.addEventListener('ended', () => playing.delete(this));
      start.call(this);
    };
    const isRinging = () => [...playing].some((node) => node.loop && node.context.state === 'running');
    Object.assign(window, { isRinging });
  });
  return () => page.evaluate('isRinging()');
}

test('a ticket shows the whole order and goes from placed to ready', async ({ page, server }) => {
  await page.setViewportSize(TABLET.viewport);
  await openKitchen(page, server);
  await expect(page.getByText('No open orders')).toBeVisible();

  const kebab = await findDish(server, 'Chicken Seekh Kebab');
  const note = 'Less oil, please. <b>No</b> onions. '.repeat(8).trim();
  const lines = ['half', 'full'].map((portion) => ({ dishId: kebab.id, portion, qty: 2 }));
  const { order, customer } = await placeOrder(server, { lines, note });
  const inLane = (name) => page.getByRole('region', { name }).getByRole('group', { name: `Order ${order.number}` });
  await expect(inLane('Placed').getByRole('listitem')).toHaveText([/2×.*KebabHalf/, /2×.*KebabFull/]);
  await expect(inLane('Placed').getByText(note)).toBeVisible();
  await expect(inLane('Placed').getByText(/^Cash ₹/)).toBeVisible();

  await accept(page, order, 90);
  await expect(inLane('Accepted')).toBeVisible();
  await markPreparing(page, order);
  await expect(inLane('Preparing')).toBeVisible();
  await markReady(page, order);
  await expect(inLane('Ready')).toContainText('Waiting for a rider');
  expect(bodyOf(await customer.get(`/orders/${order.id}`))).toMatchObject({ status: 'ready', prepMinutes: 90 });
});

test('scenario 6: the bell rings until both orders are answered, then stops everywhere', async ({
  page,
  server,
  newDevice,
}) => {
  const second = await newDevice(TABLET);
  const bells = [await listenTo(page), await listenTo(second)];
  const ringing = () => Promise.all(bells.map((isRinging) => isRinging()));
  await openKitchen(page, server);
  await openKitchen(second, server);
  await page.getByRole('tab', { name: 'Menu' }).click();
  await second.getByText('No open orders').click();
  expect(await ringing()).toEqual([false, false]);

  const [first, other] = [await placeOrder(server), await placeOrder(server)];
  await expect(page.getByText('2 new orders are waiting')).toBeVisible();
  await expect.poll(ringing).toEqual([true, true]);

  await page.getByRole('button', { name: 'See orders' }).click();
  await accept(page, first.order);
  await expect(cardOf(second, first.order)).toContainText('Mark preparing');
  expect(await ringing()).toEqual([true, true]);

  await accept(second, other.order);
  await expect.poll(ringing).toEqual([false, false]);
});

test('a browser that holds sound back says so, until a tap allows it', async ({ page, server }) => {
  // The test driver's own calls count as taps, so the browser's rule is played here.
  await page.addInitScript(() => {
    window.AudioContext = class extends AudioContext {
      constructor() {
        super();
        void this.suspend();
      }
    };
  });
  const isRinging = await listenTo(page);
  await placeOrder(server);
  await openKitchen(page, server);
  await expect(page.getByText('Sound is off')).toBeVisible();
  expect(await isRinging()).toBe(false);

  await page.getByRole('button', { name: 'Turn on' }).click();
  await expect.poll(isRinging).toBe(true);
  await expect(page.getByText('Sound is off')).toBeHidden();
});

test('rejecting needs a reason, which reaches the customer with the refund', async ({ page, server }) => {
  await openKitchen(page, server);
  const { order, customer } = await placeOrder(server, { paymentMethod: 'upi' });
  await pay(customer, order.id);
  await expect(cardOf(page, order)).toContainText('Paid ₹450');

  await pressOnCard(page, order, 'Reject');
  await page.getByRole('button', { name: 'Reject order' }).click();
  await expect(page.getByText('Give a reason.')).toBeVisible();
  await page.getByRole('radio', { name: 'Kitchen too busy' }).click();
  await page.getByRole('button', { name: 'Reject order' }).click();

  await expect(page.getByText('No open orders')).toBeVisible();
  expect(bodyOf(await customer.get(`/orders/${order.id}`))).toMatchObject({
    status: 'rejected',
    rejectReason: 'Kitchen too busy',
    paymentStatus: 'refunded',
  });
});

test('a dialog closes and says why when its order is cancelled or answered elsewhere', async ({ page, server }) => {
  const { kitchen } = await puneCrew(server);
  const [first, second] = [await placeOrder(server), await placeOrder(server)];
  await openKitchen(page, server);

  await pressOnCard(page, first.order, 'Accept');
  await move(first.customer, first.order.id, 'cancelled');
  await expect(page.getByText(`Order #${first.order.number} was cancelled.`)).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();

  await pressOnCard(page, second.order, 'Reject');
  await move(kitchen, second.order.id, 'accepted');
  await expect(page.getByText(`Order #${second.order.number} has already been accepted.`)).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a double tap moves one order, not also the one that takes its place', async ({ page, server }) => {
  const { takeTo, kitchen } = await puneCrew(server);
  const orders = [(await placeOrder(server)).order, (await placeOrder(server)).order];
  for (const { id } of orders) await takeTo(id, 'preparing');
  await openKitchen(page, server);

  await cardOf(page, orders[0]).getByRole('button', { name: 'Mark ready' }).dblclick({ delay: 60 });
  await expect(cardOf(page, orders[0])).toContainText('Waiting for a rider');
  expect(bodyOf(await kitchen.get('/kitchen/orders')).orders.map(({ status }) => status)).toEqual([
    'ready',
    'preparing',
  ]);
});

test('after an outage the board catches up, and points out an order cancelled in mid-cooking', async ({
  page,
  server,
}) => {
  const { takeTo, kitchen } = await puneCrew(server);
  const { order: cooking } = await placeOrder(server);
  await takeTo(cooking.id, 'preparing');
  await openKitchen(page, server);
  await expect(cardOf(page, cooking)).toContainText('Just now');

  await page.context().setOffline(true);
  await expect(page.getByText('Reconnecting…')).toBeVisible();
  await cancelStuckOrder(server.running.context, cooking.id, 'The customer rang to cancel');
  const { order: missed } = await placeOrder(server);
  await kitchen.patch('/kitchen', { open: false });
  server.clock.advance(4 * 60_000);
  await page.context().setOffline(false);

  await expect(cardOf(page, missed)).toContainText('Overdue · 4 min');
  await expect(cardOf(page, cooking)).toBeHidden();
  await expect(page.getByRole('alert')).toContainText(/was cancelled.*Stop cooking it.*The customer rang to cancel/);
  await expect(page.getByText('The kitchen is closed')).toBeVisible();
  await page.getByRole('button', { name: 'Got it' }).click();
  await expect(page.getByText('Stop cooking it')).toBeHidden();
});
