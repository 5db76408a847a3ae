/**
 * Starts the app in a browser. A first visit brings the static page to life. A returning device would only be sent
 * on from it, so that one reads its data and fetches its screens first, and draws the right one straight away.
 */
/* eslint-disable @typescript-eslint/no-require-imports -- these modules act when loaded, so the moment matters */
// This also sets up `import()`.
import 'expo';
import { fetchLaterScreens } from '@/components/shell/Later';
import { homeFor } from '@/lib/navigation';
import { restoreDevice } from '@/lib/start-up';
import { useAreaStore } from '@/store/area';
import { useAccount } from '@/store/session';
import { isMarkedReturning } from './returning-mark';

async function prepareReturn(): Promise<void> {
  // A failure of either is shown by the screens.
  const ready = Promise.allSettled([fetchLaterScreens(), restoreDevice()]);
  // The router's own modules can run while the screens are on their way.
  require('expo-router');
  await ready;
  const home = homeFor(useAccount.getState().account?.user, useAreaStore.getState().area);
  if (home && location.pathname === '/') history.replaceState(null, '', home);
  Object.assign(globalThis, { __EXPO_ROUTER_HYDRATE__: false });
}

function startRouter(): void {
  require('expo-router/entry');
}

if (isMarkedReturning()) void prepareReturn().then(startRouter);
else startRouter();
