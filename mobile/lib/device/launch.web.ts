/**
 * Starts the app in a browser. A first visit brings the static page to life. A returning device would only be sent
 * on from it, so that one reads its data and fetches its screens first, and draws the right one straight away.
 */
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { App } from 'expo-router/build/qualified-entry';
import { renderRootComponent } from 'expo-router/build/renderRootComponent';
import { fetchLaterScreens } from '@/components/shell/Later';
import { homeFor } from '@/lib/navigation';
import { restoreDevice } from '@/lib/start-up';
import { useAreaStore } from '@/store/area';
import { useAccount } from '@/store/session';
import { isMarkedReturning } from './returning-mark';

async function launchReturning(): Promise<void> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- sets up `import()` ahead of the rest of Expo
  require('expo/src/async-require');
  // A failure of either is shown by the screens.
  const ready = Promise.allSettled([fetchLaterScreens(), restoreDevice()]);
  // A module runs when it is first named, and the router's can run while the screens are on their way.
  const root = App;
  await ready;
  const home = homeFor(useAccount.getState().account?.user, useAreaStore.getState().area);
  if (home && location.pathname === '/') history.replaceState(null, '', home);
  Object.assign(globalThis, { __EXPO_ROUTER_HYDRATE__: false });
  // Not in a transition, as the router would: there is nothing yet on the page that the pauses could serve.
  registerRootComponent(root);
}

if (isMarkedReturning()) void launchReturning();
else renderRootComponent(App);
