import type { Page, Route, WebSocketRoute } from '@playwright/test';

/** `failing` is a server whose database is down: sockets stay open, and every request is refused. */
export type Condition = 'fine' | 'slow' | 'failing' | 'offline';

export const OUTAGE = {
  code: 'unavailable',
  message: 'Our server cannot save or read just now. Please try again in a moment.',
};

/** Stands between the page and the API. Call it before opening the app; it gives a way to change the condition. */
export async function controlNetwork(page: Page, condition: Condition = 'fine') {
  const waiting: Route[] = [];
  const sockets: WebSocketRoute[] = [];

  function answer(route: Route) {
    if (condition === 'fine' || route.request().resourceType() !== 'xhr') return route.continue();
    if (condition === 'slow') return void waiting.push(route);
    return condition === 'failing' ? route.fulfill({ status: 503, json: OUTAGE }) : route.abort();
  }

  await page.route('**/api/**', answer);
  await page.routeWebSocket(/socket\.io/, (socket) => {
    if (condition === 'offline') return socket.close();
    socket.connectToServer();
    sockets.push(socket);
  });

  return async (next: Condition) => {
    condition = next;
    await Promise.all(waiting.splice(0).map(answer));
    if (next === 'offline') await Promise.all(sockets.splice(0).map((socket) => socket.close()));
  };
}
