import { STATUS_LABELS, type Point } from '@chicken-mutton/core';
import { screen, waitFor } from '@testing-library/react-native';
import { press, type } from './actions';
import { closeApp, launchApp } from './app';
import { phone } from './phone';
import { serverForTests } from './server';
import { shiftForTests } from './shift';

// Android draws the map only in a build with the owner's key.
jest.mock('expo-constants', () => {
  const constants = jest.requireActual('expo-constants');
  const expoConfig = { extra: { hasAndroidMapsKey: true } };
  return { ...constants, __esModule: true, default: { ...constants.default, expoConfig } };
});

const server = serverForTests();
const { staff, takeTo } = shiftForTests(server);

const KITCHEN = { lat: 18.5153, lng: 73.8568 };
const HALFWAY = { lat: 18.521, lng: 73.864 };
const NEAR_THE_DOOR = { lat: 18.526, lng: 73.871 };
const [COOK, RIDER] = ['9000000001', '9000000002'];

/** Someone's own phone. The result takes it in hand, in place of the last one, and opens the app. */
function phoneAt(position?: Point) {
  const own = { storage: new Map(), keychain: new Map(), position, locationAllowed: position !== undefined };
  return async () => {
    await closeApp();
    Object.assign(phone, own);
    await launchApp(server);
  };
}

async function orderKebabsAsGuest() {
  await screen.findByText('We deliver here');
  await press('See the menu');
  await type('Search dishes', 'chicken seekh');
  await press('Add Chicken Seekh Kebab');
  await press(/^Full/, 'radio');
  await press(/^Add to cart/);
  await press(/^Add one/);
  await press(/^View cart/);
  await press('Checkout · ₹450');
  await type('Your name', 'Imran Shaikh');
  await type('Mobile number', '98123 45678');
  await type('House or flat', 'Flat 4B');
  await type('PIN code', '411001');
  await press('Place order · ₹450');
  await expectStep('Placed');
}

async function signInAs(number: string) {
  await press('Sign in');
  await type('Mobile number', number);
  await press('Send code');
  await press('Use this code');
}

const expectStep = (label: string) => screen.findByRole('listitem', { name: new RegExp(`^${label}, \\d`) });

function expectRiderOnMap({ lat, lng }: Point) {
  return waitFor(() => {
    const marker = screen.getAllByTestId('map-marker').find(({ props }) => props.identifier === 'rider');
    expect(marker?.props.coordinate).toEqual({ latitude: lat, longitude: lng });
  });
}

// Only one app can run at a time here, so this test passes the order from phone to phone, and the next follows it live.
test('a cash order goes from menu to delivered on the phones of a guest, the kitchen and a rider', async () => {
  const [guest, kitchen, rider] = [phoneAt(NEAR_THE_DOOR), phoneAt(), phoneAt(KITCHEN)];
  await guest();
  await orderKebabsAsGuest();
  await waitFor(() => expect(phone.storage.get('chicken-mutton.placement')).toContain('"unanswered":null'));

  await kitchen();
  await signInAs(COOK);
  await screen.findByText(/Chicken Seekh Kebab/);
  await waitFor(() => expect(phone.isRinging).toBe(true));
  for (const action of ['Accept', 'Accept · 20 min', 'Mark preparing', 'Mark ready']) await press(action);
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Mark ready' })).toBeNull());
  expect(phone.isRinging).toBe(false);

  await rider();
  await signInAs(RIDER);
  await press('Pick up');
  await screen.findByText(/Flat 4B/);
  await waitFor(() => expect(phone.isSharingInBackground).toBe(true));
  await phone.moveTo(HALFWAY);
  const asRider = server.as(staff.rider.token);
  const carried = async () => (await asRider.get('/rider/orders')).data.active;
  await waitFor(async () => expect(await carried()).toMatchObject([{ riderLocation: HALFWAY }]), { interval: 250 });

  await guest();
  await press(/^Track order 1/);
  for (const label of ['Accepted', 'Preparing', 'Ready', 'Picked up']) await expectStep(label);
  await expectRiderOnMap(HALFWAY);
  const { id } = (await carried())[0];
  expect([...phone.keychain.values()].join()).toContain(id);

  await rider();
  await press('Open trip');
  await press('Cash collected ₹450');
  await press('Delivered');
  await waitFor(async () => expect(await carried()).toEqual([]), { interval: 250 });
  expect((await asRider.get('/rider/orders')).data.today).toEqual({ deliveries: 1, cashPaise: 45_000 });
});

test("the guest's phone follows its order live, with a notification for each step and the rider on the map", async () => {
  await phoneAt(NEAR_THE_DOOR)();
  await orderKebabsAsGuest();
  const { id, number } = (await server.as(staff.cook.token).get('/kitchen/orders')).data.orders[0];

  async function expectNews(status: Parameters<typeof takeTo>[1], title: string) {
    await takeTo(id, status);
    await expectStep(STATUS_LABELS[status]);
    await waitFor(() => expect(phone.notifications.at(-1)?.title).toBe(`${title} · #${number}`));
  }

  await expectNews('accepted', 'Order accepted');
  await expectNews('preparing', 'Being cooked');
  await expectNews('ready', 'Packed and ready');
  await expectNews('picked_up', 'On its way');
  for (const point of [KITCHEN, HALFWAY]) {
    await server.as(staff.rider.token).post(`/orders/${id}/location`, point);
    await expectRiderOnMap(point);
  }
  await expectNews('delivered', 'Delivered');
  await screen.findByText('Cash on delivery · Paid');
  expect(phone.notifications).toHaveLength(5);
});
