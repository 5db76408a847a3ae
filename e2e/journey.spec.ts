import type { Page } from '@playwright/test';
import { STAFF } from '../server/src/testing/people';
import { button, checkoutButton, orderAsGuest, shown, storedOrders } from './support/checkout-steps';
import { chooseArea, signInByPhone } from './support/profile-steps';
import {
  accept,
  AT_THE_KITCHEN,
  cardOf,
  collectCash,
  markDelivered,
  markPreparing,
  markReady,
  pickUp,
  rideTo,
} from './support/staff-steps';
import { expect, test } from './support/test';
import { expectReached, step } from './support/tracking-steps';

const ORDER = { number: 1 };

async function startShift(page: Page, phone: string) {
  await page.goto('/');
  await signInByPhone(page, phone);
  return page;
}

/** How far apart the rider's pin and the door's are drawn, in points. */
async function gapOnMap(page: Page) {
  const [rider, door] = await Promise.all(
    ['Rider', 'PIN 411001'].map((name) => page.getByRole('img', { name, exact: true }).boundingBox()),
  );
  return Math.hypot(rider!.x - door!.x, rider!.y - door!.y);
}

test('a guest, the kitchen and a rider take a cash order from PIN code to delivered', async ({
  page: guest,
  newDevice,
  server,
}) => {
  const kitchen = await startShift(await newDevice(), STAFF.kitchen);
  const rider = await startShift(await newDevice(AT_THE_KITCHEN), STAFF.rider);

  await test.step('the guest orders', async () => {
    await guest.goto('/');
    await chooseArea(guest, '411001');
    await guest.getByRole('searchbox', { name: 'Search dishes' }).fill('chicken seekh');
    await button(guest, 'Add Chicken Seekh Kebab').click();
    await guest.getByRole('radio', { name: /^Full/ }).click();
    await button(guest, /^Add to cart/).click();
    await button(guest, /^View cart/).click();
    await button(guest, /^Add one/).click();
    await expect(checkoutButton(guest)).toHaveText('Checkout · ₹450');
    await orderAsGuest(guest, { 'House or flat': 'Flat 4B', 'Note for the kitchen': 'Extra onions' });
    await expectReached(guest, 'Placed');
    await expect(step(guest, 'Accepted')).toHaveAccessibleName(/still to come/);
  });
  let reloads = 0;
  guest.on('load', () => reloads++);

  await test.step('the kitchen cooks', async () => {
    await expect(cardOf(kitchen, ORDER)).toContainText(/Chicken Seekh Kebab.*Extra onions/);
    await accept(kitchen, ORDER);
    await expectReached(guest, 'Accepted');
    await markPreparing(kitchen, ORDER);
    await expectReached(guest, 'Preparing');
    await markReady(kitchen, ORDER);
    await expectReached(guest, 'Ready');
  });

  await test.step('the rider rides, and the map follows', async () => {
    await pickUp(rider, ORDER);
    await expect(shown(rider, /Flat 4B/)).toBeVisible();
    await expectReached(guest, 'Picked up');
    await expect(shown(guest, /km away$/)).toBeVisible();
    const gapAtKitchen = await gapOnMap(guest);

    const [{ address }] = await storedOrders(server);
    await rideTo(rider, JSON.parse(address as string));
    await expect(shown(guest, /^In the area$/)).toBeVisible();
    await expect.poll(() => gapOnMap(guest)).toBeLessThan(gapAtKitchen / 2);
  });

  await test.step('the rider collects the cash and delivers', async () => {
    await collectCash(rider);
    await markDelivered(rider);
    await expect(guest.getByRole('heading', { name: 'Delivered' })).toBeVisible();
    await expectReached(guest, 'Delivered');
    await expect(shown(guest, 'Cash on delivery · Paid')).toBeVisible();
    await expect(rider.getByRole('group', { name: 'Cash in hand: ₹450' })).toBeVisible();
    await expect(cardOf(kitchen, ORDER)).toBeHidden();
  });

  expect(reloads).toBe(0);
  expect(await storedOrders(server)).toMatchObject([{ status: 'delivered', paymentStatus: 'cod_collected' }]);
});
