import type { Role } from '@chicken-mutton/core';
import { router, type Href } from 'expo-router';

export const HOME_OF: Record<Role, Href> = { customer: '/home', kitchen: '/kitchen', rider: '/rider' };

/** Goes back, or to `fallback` when the screen was opened from a link. */
export function goBack(fallback: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

/** Makes `href` the only screen in the history, so that back leaves the app. */
export function resetTo(href: Href): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace(href);
}
