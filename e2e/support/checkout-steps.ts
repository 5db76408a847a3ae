import type { Order, PortionName } from '@chicken-mutton/core';
import { expect, type Page } from '@playwright/test';
import { markMenuChanged } from '../../server/src/menu/kitchens';
import { bodyOf, findDish, signIn, STAFF } from '../../server/src/testing/people';
import type { TestServer } from '../../server/src/testing/test-server';

/** For `openApp`: ₹400 of food, ₹450 in all in Pune. */
export const TWO_KEBABS: [string, PortionName, number][] = [['Chicken Seekh Kebab', 'full', 2]];

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const field = (page: Page, label: string) => page.getByRole('textbox', { name: label });
/** Screens further back in the history stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });
export const checkoutButton = (page: Page) => button(page, /^Checkout/);
export const placeOrderButton = (page: Page) => button(page, /^Place order/);

/** Fills Checkout's inline form. `fields` adds to, or replaces, the answers by their labels. */
export async function fillGuestForm(page: Page, fields: Record<string, string> = {}) {
  const answers = { 'Your name': 'Imran Shaikh', 'Mobile number': '9812345678', 'House or flat': 'Flat 4B', ...fields };
  for (const [label, text] of Object.entries(answers)) await field(page, label).fill(text);
}

export async function choosePayment(page: Page, method: string) {
  await page.getByRole('radio', { name: method }).click();
}

/** Waits for Order tracking, and gives the order's id. */
export async function trackedOrderId(page: Page) {
  await expect(page).toHaveURL(/\/track\?id=/);
  return new URL(page.url()).searchParams.get('id') as string;
}

/** From the Cart to Order tracking, as a guest paying cash. Gives the order's id. */
export async function orderAsGuest(page: Page, fields?: Record<string, string>) {
  await checkoutButton(page).click();
  await fillGuestForm(page, fields);
  await placeOrderButton(page).click();
  return trackedOrderId(page);
}

export async function kitchenQueue(server: TestServer, phone = STAFF.kitchen): Promise<Order[]> {
  return bodyOf(await (await signIn(server, phone)).get('/kitchen/orders')).orders;
}

/** Every order, those that no kitchen has seen included, oldest first. */
export function storedOrders(server: TestServer) {
  return server.running.context.db.selectFrom('orders').selectAll().orderBy('id').execute();
}

export function cartLines(page: Page) {
  return page.evaluate(() => JSON.parse(localStorage.getItem('chicken-mutton.cart') ?? '{}').state?.lines ?? []);
}

/** Changes the price of a full portion, as the owner's import would. */
export async function reprice(server: TestServer, name: string, pricePaise: number, pincode?: string) {
  const { db, announce } = server.running.context;
  const { id, kitchenId, portions } = await findDish(server, name, pincode);
  const changed = portions.map((portion) => (portion.name === 'full' ? { ...portion, pricePaise } : portion));
  await db
    .updateTable('dishes')
    .set({ portions: JSON.stringify(changed) })
    .where('id', '=', id)
    .execute();
  await markMenuChanged(db, kitchenId);
  await announce({ type: 'menu', message: { kitchenId } });
}

/** Makes `change` happen after the next tap on "Place order", just before the server reads the order. */
export async function justBeforeOrdering(page: Page, change: () => Promise<unknown>) {
  await page.route('**/api/orders', (route) => change().then(() => route.continue()), { times: 1 });
}
