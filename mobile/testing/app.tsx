import type { Cart, Coverage, SignedIn } from '@chicken-mutton/core';
import { cleanupAsync, renderAsync } from '@testing-library/react-native';
import { Agent } from 'node:http';
import path from 'node:path';
import { phone, whileAppRuns } from './phone';
import type { ScriptedSocket } from './scripted-socket';
import type { TestServer } from './server';
import { stopTimers } from './timers';

export interface LaunchOptions {
  /** The route to open, as from a link. */
  at?: string;
  /** These are put on the phone first, as if from an earlier run. */
  account?: SignedIn;
  area?: Coverage;
  cart?: Cart;
  guestTokens?: Record<string, string>;
  /** Takes the real socket's place. */
  socket?: ScriptedSocket;
}

// The renderer and the test's own queries must see one React. Everything else is loaded afresh for each launch.
for (const name of ['react', 'react/jsx-runtime', 'react/jsx-dev-runtime', 'react-native']) {
  const instance = jest.requireActual(name);
  jest.doMock(name, () => instance);
}

/** A module of the running app, such as `@/store/cart`. A test's own imports would give a different copy. */
export function appModule<Module = any>(name: string): Module {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require(name);
}

/** Kills the app at once. What it had stored on the phone stays. */
export async function closeApp() {
  phone.killApp();
  await cleanupAsync();
  stopTimers();
}

/** Starts the app's code with no screens, as the system does for a background task. */
export async function bootApp(server: TestServer, { account, area, cart, guestTokens, socket }: LaunchOptions = {}) {
  await closeApp();
  process.env.EXPO_PUBLIC_API_URL = server.phoneUrl;
  jest.resetModules();
  // On Node's shared agent a launch would inherit the last one's open sockets, and each copy of axios adds listeners.
  const axios = appModule('axios');
  axios.defaults.httpAgent = new Agent({ keepAlive: true, timeout: 5_000 });
  // A killed app hears no reply, or it would go on to retry, even after its test file has ended.
  const ifAlive = whileAppRuns();
  axios.interceptors.response.use(
    ifAlive((reply) => reply),
    ifAlive((error) => Promise.reject(error)),
  );
  if (account) await appModule('@/store/session').useAccount.save({ account });
  if (area) await appModule('@/store/area').useAreaStore.save({ area });
  if (cart) await appModule('@/store/cart').useCart.save(cart);
  if (guestTokens) await appModule('@/store/guest-orders').useGuestOrders.save({ tokens: guestTokens });
  if (socket) appModule('@/lib/live/socket').sockets.open = socket.open;
}

/** Starts the real routes from cold against a real server. Calling it again is a restart of the app. */
export async function launchApp(server: TestServer, options: LaunchOptions = {}) {
  await bootApp(server, options);
  const { ExpoRoot, router } = appModule<typeof import('expo-router')>('expo-router');
  const { requireContext } = appModule('expo-router/build/testing-library/context-stubs');
  const { store } = appModule('expo-router/build/global-state/router-store');

  // Replies and socket events arrive when they will, outside act(); tests wait for what they expect to see.
  (globalThis as any).IS_REACT_ACT_ENVIRONMENT = false;
  await renderAsync(<ExpoRoot context={requireContext(path.join(__dirname, '../app'))} location={options.at ?? '/'} />);
  return { router, path: (): string => store.getRouteInfo().pathname };
}
