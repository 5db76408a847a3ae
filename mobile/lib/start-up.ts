import { useAreaStore } from '@/store/area';
import { useCart } from '@/store/cart';
import { useGuestOrders } from '@/store/guest-orders';
import { usePreferences } from '@/store/preferences';
import { useAccount, useStartUp } from '@/store/session';
import { restoreClock } from './api/clock';
import { restoreQueries } from './query-client';

let restoring: Promise<void> | undefined;

async function restore(): Promise<void> {
  try {
    await Promise.all([useAccount, useAreaStore, useCart, useGuestOrders, usePreferences].map((store) => store.load()));
    await Promise.all([restoreClock(), restoreQueries()]);
    useStartUp.setState({ done: true, error: undefined });
  } catch (error) {
    restoring = undefined;
    useStartUp.setState({ error });
    throw error;
  }
}

/**
 * Reads what the device remembers, once. Code that can run without the screens, such as a background task, awaits
 * this before calling the API. If it fails nobody is signed out, and the next call tries again.
 */
export function restoreDevice(): Promise<void> {
  return (restoring ??= restore());
}
