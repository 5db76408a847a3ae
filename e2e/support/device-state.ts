import { type CartLine, lineFor, type PortionName } from '@chicken-mutton/core';
import type { Page } from '@playwright/test';
import type { ApiClient } from '../../server/src/testing/api-client';
import { bodyOf, findDish } from '../../server/src/testing/people';
import type { TestServer } from '../../server/src/testing/test-server';

// The benchmarks import this file, and are checked without the browser's types.
declare const localStorage: { setItem(key: string, value: string): void };

interface DeviceState {
  pincode?: string;
  account?: ApiClient;
  cart?: [dish: string, portion: PortionName, qty: number][];
  /** Guest tokens by order id. */
  guestOrders?: Record<string, string | undefined>;
}

/** Opens `path` on a device that has already been through the screens which lead to this state. */
export async function openApp(page: Page, server: Pick<TestServer, 'as'>, path: string, state: DeviceState = {}) {
  const { pincode = '411001', account, cart = [], guestOrders } = state;
  const area = bodyOf(await server.as().get(`/coverage?pincode=${pincode}`));
  const lines: (CartLine | undefined)[] = [];
  for (const [dish, portion, qty] of cart) lines.push(lineFor(await findDish(server, dish, pincode), portion, qty));

  const stores = {
    'chicken-mutton.area': { area },
    ...(lines.length > 0 && { 'chicken-mutton.cart': { kitchenId: area.kitchenId, lines } }),
    ...(guestOrders && { 'chicken-mutton-secure.guest-orders': { tokens: guestOrders } }),
    ...(account && {
      'chicken-mutton-secure.account': { account: { token: account.token, user: bodyOf(await account.get('/me')) } },
    }),
  };
  await page.goto('/api/health');
  await page.evaluate((entries) => {
    for (const [key, stored] of entries) localStorage.setItem(key, JSON.stringify({ version: 1, state: stored }));
  }, Object.entries(stores));
  await page.goto(path);
}
