import { DAY_MS, lineFor, pointBetween } from '@chicken-mutton/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { press } from '@/testing/actions';
import { appModule, closeApp, launchApp } from '@/testing/app';
import { phone } from '@/testing/phone';
import { ScriptedSocket } from '@/testing/scripted-socket';
import { serverForTests } from '@/testing/server';
import { shiftForTests } from '@/testing/shift';

const mockBuild = { hasAndroidMapsKey: true };
jest.mock('expo-constants', () => {
  const constants = jest.requireActual('expo-constants');
  return { ...constants, __esModule: true, default: { ...constants.default, expoConfig: { extra: mockBuild } } };
});

const server = serverForTests();
const shift = shiftForTests(server);

afterEach(() => void (mockBuild.hasAndroidMapsKey = true));

/** Opens a guest's order with the scripted socket, once the app has subscribed. */
async function follow(status, at?: string) {
  const { order, guestToken } = await shift.guestOrderAt(status);
  const socket = new ScriptedSocket();
  const guestTokens = { [order.id]: guestToken };
  const app = await launchApp(server, {
    at: at ?? `/track?id=${order.id}`,
    area: await server.coverage(),
    guestTokens,
    socket,
  });
  const subscriptions = () => socket.sent.filter(({ event }) => event === 'subscribe');
  await waitFor(() =>
    expect(subscriptions()).toEqual([{ token: guestToken, event: 'subscribe', message: { orderId: order.id } }]),
  );

  const announce = ({ id, status, paymentStatus, etaAt, version, updatedAt }) =>
    socket.emit('status', { orderId: id, status, paymentStatus, etaAt, version, at: updatedAt });
  const now = () => appModule('@/lib/api/clock').serverNow();
  function sendFix(share, { ageMs = 0, heading = null } = {}) {
    const point = pointBetween(order.kitchen, { lat: 18.53, lng: 73.87 }, share);
    socket.emit('rider', { orderId: order.id, ...point, heading, at: new Date(now() - ageMs).toISOString() });
    return point;
  }
  return { app, order, guestToken, socket, subscriptions, announce, sendFix };
}

const timed = (label) => new RegExp(`^${label}, \\d+:\\d\\d [ap]m$`);
const titles = () => phone.notifications.map(({ title }) => title.replace(/ · #\d+$/, ''));
const tapOn = (orderId) => ({ notification: { request: { content: { data: { orderId } } } } });

test('scenario 10: reconnecting fills in the timeline, and an older reply or event does not rewind it', async () => {
  const { order, guestToken, socket, subscriptions, announce } = await follow('accepted');
  const older = (await server.as(guestToken).get(`/orders/${order.id}`)).data;
  socket.drop();
  await screen.findByText('Reconnecting…');
  expect(screen.getByLabelText(timed('Accepted'))).toBeTruthy();

  await shift.takeTo(order.id, 'picked_up');
  socket.restore();
  await screen.findByLabelText(timed('Picked up'));
  expect(screen.queryByText('Reconnecting…')).toBeNull();
  expect(subscriptions()).toHaveLength(2);

  announce(older);
  expect(appModule('@/lib/orders/cache').rememberOrder(older).status).toBe('picked_up');
  for (const label of ['Placed', 'Accepted', 'Preparing', 'Ready', 'Picked up']) {
    expect(screen.getByLabelText(timed(label))).toBeTruthy();
  }
  await waitFor(() => expect(titles()).toEqual(['On its way']));
});

test('scenario 7: the map follows the rider, and a fix 61 s old shows "Location updating…" until a fresh one', async () => {
  const { order, sendFix } = await follow('picked_up');
  await screen.findByTestId('map');
  sendFix(0.1, { ageMs: 61_000 });
  await screen.findByText('Location updating…');

  const { lat, lng } = sendFix(0.5, { heading: 45 });
  await waitFor(() => expect(screen.queryAllByText('Location updating…').length).toBe(0));
  sendFix(0.2, { ageMs: 30_000 });
  const pins = () => screen.getAllByTestId('map-marker').map(({ props }) => props.coordinate);
  await waitFor(() =>
    expect(pins().slice(1)).toEqual([
      { latitude: 18.53, longitude: 73.87 },
      { latitude: lat, longitude: lng },
    ]),
  );
  expect(screen.getByTestId('rider-heading')).toHaveStyle({ transform: [{ rotate: '45deg' }] });

  fireEvent(screen.getByTestId('map'), 'panDrag');
  await press('Follow the rider');
  await press(`Call ${order.rider.name}`);
  expect(phone.openedUrls).toEqual(['tel:9000000002']);
});

test('without a map key, Android shows the distance and arrival and mounts no map; iOS needs no key', async () => {
  mockBuild.hasAndroidMapsKey = false;
  const { sendFix } = await follow('picked_up');
  sendFix(0.5);
  await screen.findByText('1.1 km away');
  expect(screen.getByText(/^Arriving in about \d+ min$/)).toBeTruthy();
  expect(screen.queryByTestId('map') === null).toBe(Platform.OS === 'android');
  expect(screen.queryByLabelText('The ride so far') === null).toBe(Platform.OS === 'ios');
});

test("a tap on the phone's map sets the door pin, and a refused location is explained", async () => {
  const area = await server.coverage();
  const lines = [lineFor((await server.menu()).dishes[0], 'full', 2)];
  await launchApp(server, { at: '/checkout', area, cart: { kitchenId: area.kitchenId, lines } });
  const coordinate = { latitude: 18.5205, longitude: 73.8803 };
  fireEvent.press(await screen.findByTestId('map'), { nativeEvent: { coordinate } });
  await screen.findByText(/^The pin is 1.0 km north/);
  await press('Use my location');
  await screen.findByText('Location is not allowed for this app.');
  expect(screen.getByTestId('map-marker').props.coordinate).toEqual(coordinate);
});

test('each status raises one notification, none while the preference is off, and a tap opens the order', async () => {
  const { app, order, announce } = await follow('placed', '/home');
  const accepted = await shift.takeTo(order.id, 'accepted');
  announce(accepted);
  announce(accepted);
  await screen.findByRole('button', { name: /^Track order \d+: Order accepted/ });

  const { setNotifications } = appModule('@/store/preferences');
  setNotifications(false);
  announce(await shift.takeTo(order.id, 'preparing'));
  await screen.findByText('Being cooked');
  setNotifications(true);

  // This one's event is lost, and the return to the foreground finds it.
  phone.setAppState('background');
  const ready = await shift.takeTo(order.id, 'ready');
  phone.setAppState('active');
  await screen.findByText('Packed and ready');
  announce({ ...ready, version: ready.version + 1 });
  await waitFor(() => expect(titles()).toEqual(['Order accepted', 'Packed and ready']));

  phone.emit('notificationTap', tapOn(order.id));
  await screen.findByLabelText(timed('Ready'));
  expect(app.path()).toBe('/track');
});

test('a tap that starts the app opens the order, and what happened while it was closed raises nothing', async () => {
  const { order } = await follow('placed', '/home');
  await waitFor(() => expect([...phone.storage.values()].join()).toContain('"status":"placed"'));
  await shift.takeTo(order.id, 'ready');
  await server.advance(60_000);
  phone.launchingNotification = tapOn(order.id);
  await launchApp(server, { socket: new ScriptedSocket() });
  await screen.findByLabelText(timed('Ready'));
  expect(phone.notifications).toEqual([]);
});

test('a rejection gives the reason, and says that nothing was charged', async () => {
  const { order, announce, socket } = await follow('placed');
  const change = { status: 'rejected', reason: 'Out of mutton' };
  announce((await server.as(shift.staff.cook.token).post(`/orders/${order.id}/status`, change)).data);
  await screen.findByText('Reason: Out of mutton');
  expect(screen.getByText('You were not charged')).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'Cancel order' })).toBeNull();
  await waitFor(() => expect(socket.openCount).toBe(0));
});

test('an order rejected while the app was closed is on Home until it has been opened', async () => {
  const { order } = await follow('placed', '/home');
  await waitFor(() => expect([...phone.storage.values()].join()).toContain(order.id));
  await closeApp();
  await server.as(shift.staff.cook.token).post(`/orders/${order.id}/status`, { status: 'rejected', reason: 'No gas' });

  const card = /Order rejected\. You were not charged/;
  await launchApp(server);
  await press(card);
  await screen.findByText('Reason: No gas');
  await press('Back to the menu');
  await screen.findByRole('button', { name: 'Add Chicken 65' });
  await waitFor(() => expect(screen.queryByRole('button', { name: card })).toBeNull());

  await launchApp(server);
  await screen.findByRole('button', { name: 'Add Chicken 65' });
  expect(screen.queryByRole('button', { name: card })).toBeNull();
});

test('cancelling just after the kitchen accepts is explained', async () => {
  const { order } = await follow('placed');
  await press('Cancel order');
  await screen.findByText('Cancel this order?');
  const confirm = screen.getByRole('button', { name: 'Yes, cancel it' });
  await shift.takeTo(order.id, 'accepted');
  fireEvent.press(confirm);
  await screen.findByText('Too late to cancel');
  expect((await shift.read(order.id)).status).toBe('accepted');
});

test("a repeat of one's own move succeeds, and someone else's move is still refused", async () => {
  const { order } = await follow('placed');
  const cancel = () => appModule('@/lib/orders/api').moveOrder(order.id, { status: 'cancelled' });
  await cancel();
  expect((await cancel()).status).toBe('cancelled');

  const taken = await shift.orderAt('picked_up');
  await appModule('@/store/session').useAccount.save({ account: await server.signIn('9000000003') });
  await expect(appModule('@/lib/orders/api').moveOrder(taken.id, { status: 'picked_up' })).rejects.toThrow(
    /Another rider/,
  );
});

test("a guest's card survives a restart offline and goes at delivery; the token stays until the order is blanked", async () => {
  const { order } = await follow('preparing', '/home');
  await waitFor(() => expect([...phone.storage.values()].join()).toContain('"status":"preparing"'));
  server.signal.cut();
  await launchApp(server);
  await screen.findByRole('button', { name: /^Track order \d+: Being cooked/ });

  await shift.takeTo(order.id, 'delivered');
  server.signal.restore();
  await waitFor(() => expect(screen.queryAllByText(/^Arriving/).length).toBe(0));
  const tokens = () => appModule('@/store/guest-orders').useGuestOrders.getState().tokens;
  expect(tokens()).toHaveProperty([order.id]);

  await server.advance(31 * DAY_MS);
  await launchApp(server, { at: `/track?id=${order.id}` });
  await screen.findByText(/lost if the app is reinstalled/);
  await waitFor(() => expect(tokens()).toEqual({}));
});
