import { lineFor, PAYMENT_WINDOW_MS } from '@chicken-mutton/core';
import { screen, waitFor } from '@testing-library/react-native';
import { press, type } from '@/testing/actions';
import { appModule, closeApp, launchApp } from '@/testing/app';
import { phone } from '@/testing/phone';
import { serverForTests } from '@/testing/server';

const server = serverForTests();
const PLACEMENT = 'chicken-mutton.placement';

const cartLines = () => appModule('@/store/cart').useCart.getState().lines;

async function line(name: string, qty: number) {
  const { dishes } = await server.menu();
  return lineFor(
    dishes.find((dish) => dish.name === name)!,
    'full',
    qty,
  )!;
}

/** The kitchen's tickets for one guest. Each test orders under a name of its own. */
async function ticketsFor(name: string) {
  const { token } = await server.signIn('9000000001');
  const { orders } = (await server.as(token).get('/kitchen/orders')).data;
  return orders.filter((order) => order.customerName === name);
}

async function readyToOrder(name: string) {
  const area = await server.coverage();
  const cart = { kitchenId: area.kitchenId, lines: [await line('Chicken Seekh Kebab', 2)] };
  const app = await launchApp(server, { area, cart });
  await press(/^View cart/);
  await press(/^Checkout/);
  await type('Your name', name);
  await type('Mobile number', '98123 45678');
  await type('House or flat', 'Flat 4B');
  await screen.findByRole('button', { name: 'Place order · ₹450', disabled: false });
  return app;
}

/** Breaks the connection just as the order is sent, before the app can notice and disable the button. */
async function orderWithoutAnswer(name: string, breakConnection: () => void) {
  await readyToOrder(name);
  const { api } = appModule('@/lib/api/client');
  const { post } = api;
  jest.spyOn(api, 'post').mockImplementationOnce((...request) => {
    expect(JSON.parse(phone.storage.get(PLACEMENT)!).state.unanswered.request).toEqual(request[1]);
    breakConnection();
    return post(...request);
  });
  await press(/^Place order/);
  await screen.findByText('Confirming your order');
}

async function reopenHoursLater() {
  await closeApp();
  const stored = JSON.parse(phone.storage.get(PLACEMENT)!);
  stored.state.unanswered.sentAt -= 3 * 3_600_000;
  phone.storage.set(PLACEMENT, JSON.stringify(stored));
  server.signal.restore();
  return launchApp(server, { at: '/checkout' });
}

test('a card order is paid in the sheet, its token is in the keychain, and back leads Home', async () => {
  const app = await readyToOrder('Card Guest');
  await press(/Credit or debit card/, 'radio');
  await press(/^Place order/);
  await press('Pay ₹450');
  await waitFor(() => expect(app.path()).toBe('/track'));

  const [{ id }] = await ticketsFor('Card Guest');
  expect(phone.keychain.get('guest-orders')).toContain(id);
  expect(cartLines()).toEqual([]);
  app.router.back();
  await waitFor(() => expect(app.path()).toBe('/home'));
  expect(app.router.canGoBack()).toBe(false);
});

test('scenario 2: changing the cart and signing in after a lost reply still gives one order', async () => {
  await orderWithoutAnswer('Lost Reply', server.signal.loseReplies);
  const added = await line('Butter Chicken', 1);
  const { useCart } = appModule('@/store/cart');
  await useCart.save({ lines: [...cartLines(), added] });

  await closeApp();
  server.signal.restore();
  const app = await launchApp(server, { account: await server.signIn('9876543210', 'Lost Reply') });
  await waitFor(() => expect(app.path()).toBe('/track'));
  await screen.findByText('2 × Chicken Seekh Kebab');
  expect(await ticketsFor('Lost Reply')).toMatchObject([{ totalPaise: 45_000 }]);
  expect(cartLines()).toEqual([added]);
});

test('an order that never arrived is sent when the connection returns', async () => {
  await orderWithoutAnswer('Tunnel Guest', server.signal.cut);
  expect(await ticketsFor('Tunnel Guest')).toEqual([]);
  server.signal.restore();
  await screen.findByRole('heading', { name: /^Order #/ });
  expect(await ticketsFor('Tunnel Guest')).toHaveLength(1);
});

test('hours later, an order that never arrived is not placed', async () => {
  await orderWithoutAnswer('Gave Up', server.signal.cut);
  await reopenHoursLater();
  await screen.findByText('Your earlier order never reached us');
  expect(await ticketsFor('Gave Up')).toEqual([]);
  expect(cartLines()).toHaveLength(1);
});

test('hours later, an order that did arrive is still found', async () => {
  await orderWithoutAnswer('Came Back', server.signal.loseReplies);
  const app = await reopenHoursLater();
  await waitFor(() => expect(app.path()).toBe('/track'));
  expect(await ticketsFor('Came Back')).toHaveLength(1);
});

test('an order whose key cannot be stored is not sent', async () => {
  await readyToOrder('Full Phone');
  const { plainStorage } = appModule('@/lib/storage/plain');
  jest.spyOn(plainStorage, 'setItem').mockRejectedValue(new Error('No space left'));
  await press(/^Place order/);
  await screen.findByText('Your order was not placed');
  expect(await ticketsFor('Full Phone')).toEqual([]);
});

describe('terms that changed unseen', () => {
  let pune;
  beforeAll(async () => void (pune = await server.coverage()));
  afterEach(() => server.changeArea('Pune', { kitchenId: pune.kitchenId, minOrderPaise: pune.minOrderPaise }));

  test('a higher minimum, then another kitchen, each refuse the order and show the way forward', async () => {
    await readyToOrder('Stale Terms');
    await server.changeArea('Pune', { minOrderPaise: 50_000 });
    await press(/^Place order/);
    await screen.findByText('₹100 short of the ₹500 minimum');
    await waitFor(() => expect(screen.queryByText('Your order was not placed')).toBeNull());
    expect(screen.getByRole('button', { name: 'Place order', disabled: true })).toBeTruthy();

    await server.changeArea('Pune', { minOrderPaise: pune.minOrderPaise });
    await appModule('@/lib/query-client').queryClient.invalidateQueries();
    const { kitchenId } = await server.coverage('500001');
    await server.changeArea('Pune', { kitchenId });
    await press(/^Place order/);
    await press('Move my cart there');
    await press('Move my cart');
    expect(screen.queryByText('Your order was not placed')).toBeNull();
    await press(/^Place order/);
    await screen.findByRole('heading', { name: /^Order #/ });
    expect(appModule('@/lib/orders/cache').knownOrders()).toMatchObject([{ kitchenId }]);
  });
});

test('a session that ends with an order unanswered says that the order may exist', async () => {
  const account = await server.signIn('9876543211');
  await orderWithoutAnswer('In Doubt', server.signal.cut);
  await server.as(account.token).post('/auth/sign-out', {});
  await closeApp();
  const stored = JSON.parse(phone.storage.get(PLACEMENT)!);
  stored.state.unanswered.byGuest = false;
  phone.storage.set(PLACEMENT, JSON.stringify(stored));
  server.signal.restore();
  await launchApp(server, { account });
  await screen.findByText(/signed out before we heard back about your order/);
  await waitFor(() => expect([...phone.storage.values()].join()).not.toMatch(/In Doubt|Flat 4B/));
});

describe("with a gateway's own page", () => {
  afterAll(() => server.restart());

  const heldOrder = () => Object.entries<string>(JSON.parse(phone.keychain.get('guest-orders')!).state.tokens)[0]!;

  async function leaveForThePage(name: string) {
    await server.useProvider('pending');
    const app = await readyToOrder(name);
    appModule('@/lib/query-client').queryClient.setQueryData(['config'], (config) => ({ ...config, mode: 'live' }));
    await press(/UPI/, 'radio');
    await press(/^Place order/);
    await press('Open the payment page');
    await waitFor(() => expect(phone.openedUrls).toEqual([expect.stringMatching(/^https:\/\/pay\.example\//)]));
    phone.setAppState('background');
    return app;
  }

  test('coming back from the browser finds the payment and opens tracking', async () => {
    const app = await leaveForThePage('Came From Browser');
    await server.useProvider('captured');
    phone.setAppState('active');
    await waitFor(() => expect(app.path()).toBe('/track'));
    expect(await ticketsFor('Came From Browser')).toMatchObject([{ paymentStatus: 'paid' }]);
    await waitFor(() => expect(cartLines()).toEqual([]));
  });

  test('an order that was paid and then rejected while the app was closed is not announced as cooking', async () => {
    await leaveForThePage('Turned Away');
    await closeApp();
    const [id, token] = heldOrder();
    await server.useProvider('captured');
    await server.as(token).post(`/orders/${id}/payments/confirm`, { providerOrderId: id });
    const cook = await server.signIn('9000000001');
    await server.as(cook.token).post(`/orders/${id}/status`, { status: 'rejected', reason: 'Out of gas' });
    phone.setAppState('active');
    await launchApp(server);
    await screen.findByText(/Out of gas/);
    expect(screen.queryByText(/has gone to the kitchen/)).toBeNull();
  });

  test('a payment made after the app was killed and the order expired is refunded, though the provider was down', async () => {
    await leaveForThePage('Paid Late');
    await closeApp();
    const [id, token] = heldOrder();
    await server.advance(PAYMENT_WINDOW_MS);
    await server.useProvider('down');
    phone.setAppState('active');
    await launchApp(server, { at: '/checkout' });
    await screen.findByText(/Anything you paid is refunded/);

    await closeApp();
    await server.useProvider('captured');
    await server.advance(PAYMENT_WINDOW_MS);
    expect((await server.as(token).get(`/orders/${id}`)).data.paymentStatus).toBe('refunded');
  });
});
