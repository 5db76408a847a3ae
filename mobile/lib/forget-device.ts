import { create } from 'zustand';
import { clearDeviceStores, createDeviceStore } from '@/store/device-store';
import { NO_PROGRESS, usePlacement, useProgress } from '@/store/placement';
import { setOutboxAside, useOutbox } from '@/store/rider-outbox';
import { useAccount } from '@/store/session';
import { showToast } from '@/store/toast';
import { queryClient } from './query-client';

export const DATA_DELETED = 'Your data has been deleted.';
export const SIGNED_OUT = 'You were signed out. Please sign in again.';
const WITH_OUTBOX = 'You were signed out. Sign in again to send what you confirmed at the door.';
const WITH_ORDER_IN_DOUBT =
  'You were signed out before we heard back about your order. Sign in and look in Orders before you order again.';

/** Rises each time the device is forgotten, which is the screens' cue to return to Splash. */
export const useForgetting = create(() => ({ count: 0 }));

function forgetScreens(): void {
  queryClient.clear();
  useProgress.setState(NO_PROGRESS);
  useForgetting.setState(({ count }) => ({ count: count + 1 }));
}

/** Tells the other browser tabs. Their stores empty by themselves, but not their screens or their query cache. */
const useLastForgotten = createDeviceStore('forgotten', { at: 0 }, { lasting: true });
useLastForgotten.onOtherTab(({ at }, previous) => at !== previous.at && forgetScreens());

/**
 * Removes everything personal from this device and returns to Splash: the one way out for signing out, a dead
 * token and deleted data. Whatever is kept through `createDeviceStore` or the query cache goes with it, except that a
 * rider's unsent confirmations are set aside.
 */
export async function forgetDevice(notice?: string): Promise<void> {
  const user = useAccount.getState().account?.user;
  const cleared = clearDeviceStores(user?.role === 'rider' ? setOutboxAside(user.id) : undefined);
  forgetScreens();
  if (notice) showToast(notice);
  await cleared;
  // The store itself reports a failed write.
  await useLastForgotten.save({ at: Date.now() }).catch(() => undefined);
}

async function whatADeadTokenMeans(): Promise<string> {
  if (useAccount.getState().deletionSentAt) return DATA_DELETED;
  const [{ actions }, { unanswered }] = await Promise.all([useOutbox.snapshot(), usePlacement.snapshot()]);
  return actions.length > 0 ? WITH_OUTBOX : unanswered ? WITH_ORDER_IN_DOUBT : SIGNED_OUT;
}

/** For when the server no longer knows the account's token. Says what became of anything under way. */
export async function forgetDeadSession(): Promise<void> {
  const notice = whatADeadTokenMeans().catch(() => SIGNED_OUT);
  await Promise.all([forgetDevice(), notice.then(showToast)]);
}
