import type { Page } from '@playwright/test';
import { sql } from 'kysely';
import { bodyOf, pay, placeOrder, puneCrew, signIn } from '../server/src/testing/people';
import type { TestServer } from '../server/src/testing/test-server';
import {
  button,
  field,
  orderAsGuest,
  placeOrderButton,
  shown,
  storedOrders,
  fillGuestForm,
  trackedOrderId,
  TWO_KEBABS,
} from './support/checkout-steps';
import { openApp } from './support/device-state';
import { deviceContents, dialogButton, expectSplash, openTab } from './support/profile-steps';
import { expect, test } from './support/test';

// With the service worker running, so that its caches are searched too.
test.use({ serviceWorkers: 'allow' });

const PERSON = { name: 'Zubeida Qwertywala', phone: '9753108642', email: 'zubeida.q@example.org' };
const LINES = { line1: 'Flat 77Z Xanadu Towers', line2: 'Jabberwock Galli', landmark: 'Opposite Quokka Bakery' };
const PIN = { lat: 18.519731, lng: 73.870913 };
const ADDRESS = { ...LINES, ...PIN, label: 'Nanijaan', pincode: '411001' };
const NOTE = 'Knock like a woodpecker';
const GUEST_VALUES = [PERSON.name, PERSON.phone, ...Object.values({ ...LINES, ...PIN }), NOTE].map(String);
const ACCOUNT_VALUES = [...GUEST_VALUES, PERSON.email, ADDRESS.label];

async function everyTable(server: TestServer) {
  const { db } = server.running.context;
  const dumps: string[] = [];
  for (const { name } of await db.introspection.getTables()) {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(db);
    dumps.push(JSON.stringify(rows, (_, value) => (value?.type === 'Buffer' ? Buffer.from(value).toString() : value)));
  }
  return dumps.join('\n');
}

/** Which of these values each place holds. */
async function traces(page: Page, server: TestServer, values: string[]) {
  const within = (text: string) => values.filter((value) => text.includes(value));
  return {
    tables: within(await everyTable(server)),
    logs: within(server.logLines.join('\n')),
    device: within(await deviceContents(page)),
  };
}

const NOWHERE = { tables: [], logs: [], device: [] };

async function askToDelete(page: Page) {
  await openTab(page, 'Profile');
  await button(page, 'Delete my data').click();
}

async function confirmDeletion(page: Page) {
  await dialogButton(page, 'Delete my data').click();
  await expectSplash(page);
  await expect(shown(page, 'Your data has been deleted.')).toBeVisible();
}

async function registerByEmail(server: TestServer) {
  const { email, name, phone } = PERSON;
  const account = await signIn(server, email, name);
  bodyOf(await account.patch('/me', { phone }));
  return account;
}

test('acceptance check 12: deleting an account signs out, blanks its orders and leaves no trace', async ({
  page,
  server,
}) => {
  const [account, crew] = [await registerByEmail(server), await puneCrew(server)];
  bodyOf(await account.post('/addresses', ADDRESS));
  const asGuest = await placeOrder(server, { address: ADDRESS, guestName: PERSON.name, guestPhone: PERSON.phone });
  await crew.takeTo(asGuest.order.id, 'delivered');
  const guestOrders = { [asGuest.order.id]: asGuest.customer.token };
  await openApp(page, server, '/checkout', { account, cart: TWO_KEBABS, guestOrders });
  await field(page, 'Note for the kitchen').fill(NOTE);
  await placeOrderButton(page).click();
  await crew.takeTo(await trackedOrderId(page), 'delivered');
  const prepaid = await placeOrder(server, { address: ADDRESS, paymentMethod: 'upi', note: NOTE }, account);
  await pay(account, prepaid.order.id);

  await page.goto('/orders');
  const planted = { tables: ACCOUNT_VALUES, logs: [], device: ACCOUNT_VALUES };
  await expect.poll(() => traces(page, server, ACCOUNT_VALUES)).toEqual(planted);
  await expect.poll(() => page.evaluate(() => caches.keys())).not.toEqual([]);
  await askToDelete(page);
  await expect(page.getByRole('dialog')).toContainText('Order #3 will be cancelled');
  await confirmDeletion(page);

  expect((await account.get('/me')).status).toBe(401);
  const blank = { userId: null, customerName: null, contactPhone: null, address: null, note: null, totalPaise: 45_000 };
  expect(await storedOrders(server)).toMatchObject([
    { ...blank, status: 'delivered' },
    { ...blank, status: 'delivered' },
    { ...blank, status: 'cancelled', paymentStatus: 'refunded' },
  ]);
  expect(await traces(page, server, ACCOUNT_VALUES)).toEqual(NOWHERE);
  await page.reload();
  await expectSplash(page);
  expect(await traces(page, server, ACCOUNT_VALUES)).toEqual(NOWHERE);
});

test("a guest's deletion reaches every order, and one that is cooking is blanked as it ends", async ({
  page,
  server,
}) => {
  const crew = await puneCrew(server);
  const details = { address: ADDRESS, guestName: PERSON.name, guestPhone: PERSON.phone, note: NOTE };
  const earlier = await placeOrder(server, details);
  await crew.takeTo(earlier.order.id, 'delivered');
  await openApp(page, server, '/cart', {
    cart: TWO_KEBABS,
    guestOrders: { [earlier.order.id]: earlier.customer.token },
  });
  const cooking = await orderAsGuest(page, {
    'Your name': PERSON.name,
    'Mobile number': PERSON.phone,
    'House or flat': LINES.line1,
    Street: LINES.line2,
    Landmark: LINES.landmark,
    'Note for the kitchen': NOTE,
  });
  await crew.takeTo(cooking, 'preparing');
  const planted = { tables: GUEST_VALUES, logs: [], device: GUEST_VALUES };
  await expect.poll(() => traces(page, server, GUEST_VALUES)).toEqual(planted);

  await button(page, 'Back').click();
  await askToDelete(page);
  await expect(page.getByRole('dialog')).toContainText('Order #2 will still come');
  await confirmDeletion(page);
  expect(await storedOrders(server)).toMatchObject([
    { customerName: null },
    { status: 'preparing', customerName: PERSON.name },
  ]);

  await crew.takeTo(cooking, 'delivered');
  expect(await traces(page, server, GUEST_VALUES)).toEqual(NOWHERE);
});

test('a deletion that fails is shown and loses nothing, and a second try finishes it', async ({ page, server }) => {
  const account = await signIn(server, PERSON.phone, PERSON.name);
  const { order, customer } = await placeOrder(server);
  await openApp(page, server, '/profile', { account, cart: TWO_KEBABS, guestOrders: { [order.id]: customer.token } });
  await askToDelete(page);
  await dialogButton(page, 'Keep it').click();
  expect(await storedOrders(server)).toMatchObject([{ status: 'placed' }]);

  // The guest order's data goes but the reply is lost, so the second try meets a 404.
  await page.context().route('**/personal-data', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await askToDelete(page);
  await dialogButton(page, 'Delete my data').click();
  await expect(page.getByRole('dialog')).toContainText('We could not reach the server');
  expect((await account.get('/me')).status).toBe(200);
  expect(await deviceContents(page)).toContain(account.token);

  await confirmDeletion(page);
  expect((await account.get('/me')).status).toBe(401);
});

test('deletion waits for an order that got no answer, which it could not reach afterwards', async ({
  page,
  server,
}) => {
  await openApp(page, server, '/checkout', { cart: TWO_KEBABS });
  await page.context().route('**/api/orders', (route) => route.fetch().then(() => route.abort()));
  await fillGuestForm(page);
  await placeOrderButton(page).click();
  await expect.poll(() => storedOrders(server)).toHaveLength(1);

  await page.goto('/profile');
  await askToDelete(page);
  await dialogButton(page, 'Delete my data').click();
  await expect(page.getByRole('dialog')).toContainText('still checking whether your last order reached us');

  await page.context().unrouteAll({ behavior: 'ignoreErrors' });
  await trackedOrderId(page);
  await button(page, 'Back').click();
  await askToDelete(page);
  await confirmDeletion(page);
  expect(await storedOrders(server)).toMatchObject([{ status: 'cancelled', customerName: null }]);
});
