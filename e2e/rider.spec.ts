import { cancelStuckOrder } from '../server/src/orders/owner-cancel';
import { bodyOf, move, placeOrder, puneCrew, signIn, STAFF } from '../server/src/testing/people';
import type { TestServer } from '../server/src/testing/test-server';
import {
  AT_THE_KITCHEN,
  cardOf,
  collectCash,
  markDelivered,
  openRider,
  pickUp,
  pressOnCard,
  rideTo,
} from './support/staff-steps';
import { expect, test } from './support/test';

test.use(AT_THE_KITCHEN);

async function readyOrder(server: TestServer) {
  const { order, customer } = await placeOrder(server);
  await (await puneCrew(server)).takeTo(order.id, 'ready');
  return { order, asCustomerSees: async () => bodyOf(await customer.get(`/orders/${order.id}`)) };
}

const storedText = (page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

test('acceptance check 9: Delivered is blocked until the cash is confirmed', async ({ page, server }) => {
  await openRider(page, server);
  const { order, asCustomerSees } = await readyOrder(server);
  await expect(cardOf(page, order)).toContainText('Pune 411001');
  await expect(page.getByText(/Flat 4B|Imran/)).toBeHidden();

  await pickUp(page, order);
  await expect(page.getByText('Landmark: Near the clock tower')).toBeVisible();
  await expect(page.getByText(/shared only while this app is on screen/)).toBeVisible();
  await markDelivered(page);
  await expect(page.getByText('Collect ₹450 in cash and confirm it first.')).toBeVisible();
  expect(await asCustomerSees()).toMatchObject({ status: 'picked_up', paymentStatus: 'cod_due' });

  await page.getByRole('button', { name: 'Cash collected ₹450' }).click();
  await markDelivered(page);
  await expect.poll(asCustomerSees).toMatchObject({ status: 'delivered', paymentStatus: 'cod_collected' });
  await expect(page.getByRole('group', { name: 'Delivered today: 1' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Cash in hand: ₹450' })).toBeVisible();
});

test('every carried order gets fresh fixes, standing still and with the clock 10 minutes wrong', async ({
  page,
  server,
}) => {
  await page.clock.install({ time: Date.now() + 10 * 60_000 });
  const [first, second] = [await readyOrder(server), await readyOrder(server)];
  await openRider(page, server);
  await pickUp(page, first.order);
  await page.getByRole('button', { name: 'Back' }).click();
  await pickUp(page, second.order);

  await rideTo(page, { lat: 18.52, lng: 73.86 });
  for (const { asCustomerSees } of [first, second]) {
    await expect.poll(asCustomerSees).toMatchObject({ riderLocation: { lat: 18.52, lng: 73.86 } });
  }
  const fixTime = async () => Date.parse((await first.asCustomerSees()).riderLocation.at);
  const moved = await fixTime();
  await expect.poll(fixTime).toBeGreaterThan(moved + 3_000);
  expect(Math.abs(server.clock.now() - (await fixTime()))).toBeLessThan(30_000);

  await page.getByRole('radio', { name: `#${first.order.number}` }).click();
  await expect(page.getByRole('heading', { name: `Order #${first.order.number}` })).toBeVisible();
});

test('the rider who loses a pick-up race is told why', async ({ page, server }) => {
  const { order } = await readyOrder(server);
  const rival = await signIn(server, STAFF.secondRider);
  await openRider(page, server);
  await page.route('**/status', async (route) => {
    await move(rival, order.id, 'picked_up');
    await route.continue();
  });

  await pressOnCard(page, order, 'Pick up');
  await expect(page.getByRole('alert')).toContainText('Another rider has picked up this order.');
  await expect(cardOf(page, order)).toBeHidden();
  await expect(page).toHaveURL(/\/rider$/);
});

test('with location refused, an order cannot be picked up', async ({ server, newDevice }) => {
  const page = await newDevice({ permissions: [] });
  const { order, asCustomerSees } = await readyOrder(server);
  await openRider(page, server);
  await pressOnCard(page, order, 'Pick up');
  await expect(page.getByText('Allow location to pick up orders')).toBeVisible();
  expect(await asCustomerSees()).toMatchObject({ status: 'ready', riderId: null });

  await page.context().grantPermissions(['geolocation']);
  await pickUp(page, order);
});

test.describe('with no signal', () => {
  test.use({ serviceWorkers: 'allow' });

  test('cash and delivery are kept across a reload and sent in order later', async ({ page, server }) => {
    const { order, asCustomerSees } = await readyOrder(server);
    await openRider(page, server);
    await pickUp(page, order);
    await page.evaluate(() => navigator.serviceWorker.ready.then(() => undefined));
    await expect.poll(() => storedText(page)).toContain('Flat 4B');

    await page.context().setOffline(true);
    await collectCash(page);
    await expect(page.getByRole('main').getByText('Not yet sent')).toBeVisible();
    await page.reload();
    await expect(page.getByText('Flat 4B, Lane 6, Pune 411001')).toBeVisible();
    await expect(page.getByText('You have collected ₹450.')).toBeVisible();
    await markDelivered(page);
    await expect(page).toHaveURL(/\/rider$/);
    await page.reload();

    await expect(page.getByText(`cash for #${order.number}, delivery for #${order.number}`)).toBeVisible();
    await expect(page.getByRole('group', { name: 'Cash in hand: ₹450' })).toBeVisible();
    await page.getByRole('button', { name: 'Sign out' }).click();
    await expect(page.getByRole('dialog')).toContainText('nothing is sent until you sign in again');
    await page.getByRole('button', { name: 'Stay' }).click();
    expect(await asCustomerSees()).toMatchObject({ status: 'picked_up', paymentStatus: 'cod_due' });

    await page.context().setOffline(false);
    await expect.poll(asCustomerSees).toMatchObject({ status: 'delivered', paymentStatus: 'cod_collected' });
    await expect(page.getByRole('main').getByText('Not yet sent')).toBeHidden();
    await expect.poll(() => storedText(page)).not.toMatch(/Flat 4B|Imran/);
    await expect(page.getByRole('group', { name: 'Delivered today: 1' })).toBeVisible();
    await expect(page.getByRole('group', { name: 'Cash in hand: ₹450' })).toBeVisible();
  });

  test('a delivery of an order that was cancelled meanwhile is explained', async ({ page, server }) => {
    const { order } = await readyOrder(server);
    await openRider(page, server);
    await pickUp(page, order);
    await page.context().setOffline(true);
    await expect(page.getByRole('main').getByText('Reconnecting…')).toBeVisible();
    await collectCash(page);
    await markDelivered(page);
    await cancelStuckOrder(server.running.context, order.id, 'Nobody at the door');
    await page.context().setOffline(false);

    await expect(page.getByRole('alert')).toContainText(/was cancelled.*handing back the ₹450.*Nobody at the door/);
    await expect(page.getByRole('main').getByText('Not yet sent')).toBeHidden();
    await expect(page.getByRole('group', { name: 'Delivered today: 0' })).toBeVisible();
  });
});
