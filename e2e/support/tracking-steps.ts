import type { LocationFix, Order } from '@chicken-mutton/core';
import { expect, type Page } from '@playwright/test';
import type { ApiClient } from '../../server/src/testing/api-client';
import { bodyOf, placeOrder, PUNE_ADDRESS } from '../../server/src/testing/people';
import type { TestServer } from '../../server/src/testing/test-server';
import { openApp } from './device-state';

export const step = (page: Page, label: string) => page.getByRole('listitem', { name: new RegExp(`^${label},`) });

/** Each of these steps shows its time. */
export async function expectReached(page: Page, ...labels: string[]) {
  for (const label of labels) await expect(step(page, label)).toHaveAccessibleName(/\d:\d\d [ap]m$/);
}

const PINNED = { ...PUNE_ADDRESS, lat: 18.5116, lng: 73.8803 };

/** Places a guest's cash order to a door with a map pin, and opens its tracking screen. */
export async function openTracking(page: Page, server: TestServer, changes: object = {}) {
  const { order, customer } = await placeOrder(server, { address: PINNED, ...changes });
  await openApp(page, server, `/track?id=${order.id}`, { guestOrders: { [order.id]: customer.token } });
  await expectReached(page, 'Placed');
  return { order, customer };
}

export async function shareFix(rider: ApiClient, order: Order, fix: LocationFix) {
  bodyOf(await rider.post(`/orders/${order.id}/location`, fix));
}

/** Relays the page's sockets, to count their subscriptions and to drop their traffic without closing them. */
export async function tapSocket(page: Page) {
  const links = new Set<{ acknowledged: number; silent: boolean }>();
  let silent = false;
  await page.routeWebSocket(/socket\.io/, (app) => {
    const server = app.connectToServer();
    const link = { acknowledged: 0, silent };
    const asked = new Set<string>();
    links.add(link);
    // On the wire, event 7 is `427["subscribe",…]` and its acknowledgement `437[…]`.
    app.onMessage((message) => {
      if (link.silent) return;
      const id = /^42(\d+)\["subscribe"/.exec(`${message}`)?.[1];
      if (id) asked.add(id);
      server.send(message);
    });
    server.onMessage((message) => {
      if (link.silent) return;
      if (asked.has(/^43(\d+)\[\{"ok":true/.exec(`${message}`)?.[1] ?? '')) link.acknowledged++;
      app.send(message);
    });
    app.onClose(() => {
      links.delete(link);
      void server.close();
    });
    server.onClose(() => {
      if (link.silent) return;
      links.delete(link);
      void app.close();
    });
  });

  return {
    liveSubscriptions: () => [...links].reduce((sum, link) => sum + link.acknowledged, 0),
    fallSilent() {
      silent = true;
      for (const link of links) link.silent = true;
    },
    /** New connections work again. Those that fell silent stay dead. */
    recover() {
      silent = false;
    },
  };
}
