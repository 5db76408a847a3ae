import { formatRupees } from '@chicken-mutton/core';
import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { press } from '@/testing/actions';
import { appModule, bootApp, launchApp } from '@/testing/app';
import { phone } from '@/testing/phone';
import { ScriptedSocket } from '@/testing/scripted-socket';
import { serverForTests } from '@/testing/server';
import { shiftForTests } from '@/testing/shift';

const server = serverForTests();
const { staff, guestOrderAt, orderAt, read, takeTo } = shiftForTests(server);

const KITCHEN = { lat: 18.5153, lng: 73.8568 };
const HALFWAY = { lat: 18.522, lng: 73.863 };

const stored = () => [...phone.storage.values()].join();
const expectSharedAt = (order, point) =>
  waitFor(async () => expect((await read(order.id)).riderLocation).toMatchObject(point), { interval: 250 });

beforeEach(() => {
  phone.locationAllowed = true;
  phone.position = KITCHEN;
});

async function onTheRoad(options = {}) {
  const order = await orderAt('picked_up');
  const app = await launchApp(server, { at: `/rider/trip?id=${order.id}`, account: staff.rider, ...options });
  await screen.findByText(/Your location is shared/);
  await waitFor(() => expect(stored()).toContain('Flat 4B'));
  return { order, app };
}

/** The system starts the app with no screen, to hand it a fix. */
async function wakeInBackground() {
  phone.setAppState('background');
  const tasks = [...phone.process.runningTasks];
  await bootApp(server);
  for (const task of tasks) phone.process.runningTasks.add(task);
  appModule('@/lib/rider/location-task');
}

test('scenario 8: minimised before the pick-up reply comes, sharing starts on return', async () => {
  const order = await orderAt('ready');
  const app = await launchApp(server, { at: '/rider', account: staff.rider });
  await press('Pick up');
  phone.setAppState('background');
  await waitFor(() => expect(app.path()).toBe('/rider/trip'));
  expect(phone.isSharingInBackground).toBe(false);

  phone.setAppState('active');
  await screen.findByText(/also while you are in the maps app/);
  expect(phone.isSharingInBackground).toBe(true);
  await expectSharedAt(order, KITCHEN);
});

test('scenario 9: reading the token throws in mid-delivery; it is tried again and nobody is signed out', async () => {
  const { order } = await onTheRoad();
  await wakeInBackground();
  phone.failingKeychainReads = Infinity;
  await phone.moveTo({ lat: 18.518, lng: 73.86 });
  expect((await read(order.id)).riderLocation?.lat).not.toBe(18.518);
  expect(phone.isSharingInBackground).toBe(true);

  phone.failingKeychainReads = 2;
  await phone.moveTo(HALFWAY);
  await expectSharedAt(order, HALFWAY);

  phone.setAppState('active');
  phone.failingKeychainReads = 2;
  await launchApp(server);
  await screen.findByRole('button', { name: 'Open trip' });
});

test('the background task shares over HTTP from the maps app, and stops with the last delivery', async () => {
  const socket = new ScriptedSocket();
  const { order } = await onTheRoad({ socket });
  expect(phone.isKeptAwake).toBe(true);
  await press('Open in maps');
  expect(phone.openedUrls).toEqual([
    Platform.OS === 'ios' ? 'https://maps.apple.com/?daddr=18.53,73.87' : 'geo:18.53,73.87?q=18.53,73.87',
  ]);

  phone.setAppState('background');
  await phone.moveTo({ ...HALFWAY, heading: 40 });
  await expectSharedAt(order, { ...HALFWAY, heading: 40 });

  phone.setAppState('active');
  await press('Cash collected ₹450');
  await screen.findByText('You have collected ₹450.');
  await press('Delivered');
  await waitFor(() => expect([phone.isSharingInBackground, phone.isKeptAwake]).toEqual([false, false]));
  await waitFor(() => expect(stored()).not.toMatch(/Flat 4B|Imran/));
  expect(await read(order.id)).toMatchObject({ status: 'delivered', paymentStatus: 'cod_collected' });
});

test('with no map pin, the rider is told so and the maps app gets the written address', async () => {
  const { order } = await guestOrderAt('picked_up', null);
  await launchApp(server, { at: `/rider/trip?id=${order.id}`, account: staff.rider });
  await screen.findByText('No map pin. Go by this address, not the map.');
  await press('Open in maps');
  const query = new URLSearchParams(phone.openedUrls[0].split('?')[1]);
  expect(query.get(Platform.OS === 'ios' ? 'daddr' : 'q')).toBe('Flat 4B, Pune 411001');
});

test('the background task stops itself when the order has ended elsewhere', async () => {
  const { order } = await onTheRoad();
  await wakeInBackground();
  await takeTo(order.id, 'delivered');
  await waitFor(
    async () => {
      await phone.moveTo(HALFWAY);
      expect(phone.isSharingInBackground).toBe(false);
    },
    { interval: 250 },
  );
});

test('an old fix goes with its true age', async () => {
  phone.position = { ...KITCHEN, timestamp: Date.now() - 90_000 };
  const { order } = await onTheRoad();
  await expectSharedAt(order, KITCHEN);
  expect(Date.now() - Date.parse((await read(order.id)).riderLocation!.at)).toBeGreaterThan(80_000);
});

test('a build without background location says so, and still shares while it is in front', async () => {
  phone.backgroundLocationWorks = false;
  const { order } = await onTheRoad();
  expect(screen.getByText(/shared only while this app is on screen/)).toBeTruthy();
  await expectSharedAt(order, KITCHEN);
});

test('signing out stops the sharing and leaves nothing of the trip', async () => {
  await onTheRoad();
  await press('Back');
  await press('Sign out');
  await screen.findByText(/You are still carrying food/);
  await press('Yes, sign out');
  await waitFor(() => expect(phone.isSharingInBackground).toBe(false));
  await waitFor(() => expect(stored()).not.toContain('Flat 4B'));
});

test("a repeated delivery is the rider's own, also when it blanked the order", async () => {
  const { order, guestToken } = await guestOrderAt('picked_up');
  await server.as(guestToken).delete(`/orders/${order.id}/personal-data`);
  await takeTo(order.id, 'delivered');
  await bootApp(server, { account: staff.rider });
  const repeated = await appModule('@/lib/orders/api').moveOrder(order.id, { status: 'delivered' });
  expect(repeated.events.at(-1)).toMatchObject({ status: 'delivered', actorId: null });
});

test('cash whose reply was lost is sent again after a restart, and counted once', async () => {
  const { order } = await onTheRoad();
  const cashInHand = async () => (await server.as(staff.rider.token).get('/rider/orders')).data.today.cashPaise;
  const before = await cashInHand();
  server.signal.loseReplies();
  await press('Cash collected ₹450');
  await screen.findByText('Not yet sent');
  await press('Delivered');
  await screen.findByText(/delivery for #/);

  server.signal.cut();
  await launchApp(server);
  await screen.findByText(
    `Saved on this phone until there is a signal: cash for #${order.number}, delivery for #${order.number}.`,
  );
  server.signal.restore();
  await waitFor(() => expect(screen.queryAllByText('Not yet sent').length).toBe(0));
  expect(await read(order.id)).toMatchObject({ status: 'delivered' });
  expect(await cashInHand()).toBe(before + 45_000);
  expect(screen.getByLabelText(`Cash in hand: ${formatRupees(before + 45_000)}`)).toBeTruthy();
  expect(screen.queryByText(/could not be updated/)).toBeNull();
});

describe('confirmations that are unsent when the session ends', () => {
  const beginSession = (account) => appModule('@/lib/accounts/session').beginSession(account);
  const delivered = (order) =>
    waitFor(async () => expect(await read(order.id)).toMatchObject({ status: 'delivered' }), { interval: 250 });

  test("outlive a dead token and another rider's shift, and go when their own rider is back", async () => {
    const order = await orderAt('picked_up');
    const account = await server.signIn('9000000002');
    await server.as(account.token).post('/auth/sign-out', {});
    // As release 0.1.0 stored them.
    const actions = ['cash', 'delivered'].map((kind) => ({ orderId: order.id, number: order.number, kind }));
    phone.storage.set('chicken-mutton.rider-outbox', JSON.stringify({ version: 1, state: { actions } }));
    await launchApp(server, { account });
    await screen.findByText(/Sign in again to send/);

    await launchApp(server);
    await screen.findByText('Where should we deliver?');
    await beginSession(await server.signIn('9000000003'));
    await screen.findByLabelText('Cash in hand: ₹0');
    await press('Sign out');
    expect(screen.queryByText(/Not yet sent|could not be updated/)).toBeNull();
    await press('Yes, sign out');
    await screen.findByText('Where should we deliver?');
    expect(await read(order.id)).toMatchObject({ status: 'picked_up', paymentStatus: 'cod_due' });

    await beginSession(staff.rider);
    await delivered(order);
    await waitFor(() => expect(stored()).not.toContain(order.id));
  });

  test('outlive signing out on purpose, without any detail of the customer', async () => {
    const { order } = await onTheRoad();
    server.signal.cut();
    await press('Cash collected ₹450');
    await screen.findByText('You have collected ₹450.');
    await press('Delivered');
    await press('Sign out');
    await press('Sign out anyway');
    await screen.findByText('Where should we deliver?');
    await waitFor(() => expect(stored()).not.toMatch(/Flat 4B|Imran|98200/));

    server.signal.restore();
    await beginSession(await server.signIn('9000000002'));
    await delivered(order);
  });
});
