import { bodyOf, puneCrew, PUNE_ADDRESS, signIn } from '../server/src/testing/people';
import { button, field, fillGuestForm, placeOrderButton, shown } from './support/checkout-steps';
import { openApp } from './support/device-state';
import { inspect } from './support/inspect';
import { OUTAGE } from './support/network';
import { chooseArea, deviceContents, expectSplash, signInByPhone, signOut } from './support/profile-steps';
import { expect, test } from './support/test';
import { openTracking, shareFix } from './support/tracking-steps';

test.describe('4.7 km from the nearest PIN code that is served', () => {
  test.use({ permissions: ['geolocation'], geolocation: { latitude: 18.548, longitude: 73.902 } });

  test('the guessed PIN code is not taken for the address, also after a reload', async ({ page }) => {
    await page.goto('/');
    await button(page, 'See the menu').click();
    await page.getByRole('searchbox').fill('chicken 65');
    await button(page, 'Add Chicken 65').click();
    await button(page, /^Add one/).click();
    await page.goto('/checkout');
    await fillGuestForm(page);
    await placeOrderButton(page).click();
    await expect(shown(page, 'Enter a 6-digit PIN code.')).toBeVisible();
    await field(page, 'PIN code').fill('411014');
    await expect(placeOrderButton(page)).toBeDisabled();

    await page.goto('/profile');
    await signInByPhone(page, '9876543210', 'Asha');
    await page.goto('/address');
    await expect(field(page, 'PIN code')).toHaveValue('');
  });

  test('a position that is found late does not replace what was typed', async ({ page }) => {
    let release = () => {};
    const held = new Promise<void>((resolve) => (release = resolve));
    const byPosition = /coverage\?lat/;
    await page.route(byPosition, (route) => held.then(() => route.continue()));
    await Promise.all([page.waitForRequest(byPosition), page.goto('/')]);
    await field(page, 'PIN code').fill('226001');
    await expect(shown(page, /^Lucknow, /)).toBeVisible();
    await Promise.all([page.waitForResponse(byPosition), release()]);

    await signInByPhone(page, '9876543210', 'Asha');
    await expect(button(page, /Lucknow/)).toBeVisible();
  });
});

test('signing in on a new device opens the menu of the default address, until signing out', async ({
  page,
  server,
}) => {
  const account = await signIn(server, '9876543210');
  bodyOf(await account.post('/addresses', { line1: 'Flat 9', pincode: '226001' }));
  await page.goto('/');
  await signInByPhone(page, '9876543210');
  await expect(button(page, /Lucknow/)).toBeVisible();

  const other = await page.context().newPage();
  await other.goto(page.url());
  await expect(button(other, /Lucknow/)).toBeVisible();
  await signOut(page);
  await expectSplash(other);
  expect(await deviceContents(page)).not.toContain('chicken-mutton.area');
});

test('when the saved addresses do not load, Home asks for the area', async ({ page }) => {
  await page.route('**/api/addresses', (route) => route.fulfill({ status: 503, json: OUTAGE }));
  await page.goto('/');
  await signInByPhone(page, '9876543210', 'Asha');
  await inspect(page, 'home-no-area', page.getByRole('heading', { name: 'Welcome' }));
  await chooseArea(page);
  await expect(button(page, /Pune 411001/)).toBeVisible();
});

test('an address saved with no pin is edited with no pin', async ({ page, server }) => {
  const account = await signIn(server, '9876543210');
  const { id } = bodyOf(await account.post('/addresses', PUNE_ADDRESS));
  await openApp(page, server, `/address?id=${id}`, { account });
  await expect(shown(page, /^Tap the map where your door is/)).toBeVisible();
  await expect(page.getByRole('img', { name: 'Your door' })).toBeHidden();
});

test("with no pin, neither map takes the PIN code's centre for the door", async ({ page, server, newDevice }) => {
  const { rider, takeTo } = await puneCrew(server);
  // The demo's kitchen stands on this PIN code's centre.
  const { order } = await openTracking(page, server, { address: { ...PUNE_ADDRESS, pincode: '411002' } });
  await takeTo(order.id, 'picked_up');
  await shareFix(rider, order, { lat: 18.5173, lng: 73.8568 });
  await expect(page.getByRole('img', { name: 'PIN 411002' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Kitchen' })).toBeHidden();
  await inspect(page, 'tracking-no-pin', 'In the area');

  const riding = await newDevice({ permissions: ['geolocation'], geolocation: { latitude: 18.52, longitude: 73.86 } });
  await openApp(riding, server, `/rider/trip?id=${order.id}`, { account: rider });
  await inspect(riding, 'rider-no-pin', 'No map pin. Go by this address, not the map.');
});
