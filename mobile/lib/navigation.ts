import type { Coverage, Role, User } from '@chicken-mutton/core';
import { router, type Href } from 'expo-router';
import { inHistorySteps, rewindBrowserHistory } from './device/browser-history';

export const HOME_OF = { customer: '/home', kitchen: '/kitchen', rider: '/rider' } as const satisfies Record<
  Role,
  Href
>;

/** Where the app opens for someone who is signed in or has chosen an area. Anyone else starts at Splash. */
export function homeFor(user: User | null | undefined, area: Coverage | null): (typeof HOME_OF)[Role] | undefined {
  return user || area ? HOME_OF[user?.role ?? 'customer'] : undefined;
}

/** Goes back, or to `fallback` when the screen was opened from a link. */
export function goBack(fallback: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

/** Makes `href` the only screen in the stack. */
export function resetTo(href: Href): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace(href);
}

/** Leaves only Home in the stack, and then runs `open`. */
export function fromHome(open: () => void): void {
  inHistorySteps(() => resetTo('/home'), open);
}

let lastStart = Promise.resolve();

/** As `resetTo`, and from any tab back then leaves the app. For when the person using it changes. */
export function startAfreshAt(href: Href): Promise<void> {
  // A browser tab that wakes can hear of a sign-out and a sign-in at once, and two rewinds must not overlap.
  const start = lastStart.then(async () => {
    // Opening it a second time would undo a tap made since it appeared.
    if (!(await rewindBrowserHistory(href))) resetTo(href);
  });
  lastStart = start.catch(() => undefined);
  return start;
}
