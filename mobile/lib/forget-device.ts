import { create } from 'zustand';
import { clearDeviceStores } from '@/store/device-store';
import { showToast } from '@/store/toast';
import { queryClient } from './query-client';

/** Rises each time the device is forgotten, which is the screens' cue to return to Splash. */
export const useForgetting = create(() => ({ count: 0 }));

/**
 * Removes everything personal from this device and returns to Splash: the one way out for signing out, a dead
 * token and deleted data. Whatever is kept through `createDeviceStore` or the query cache goes with it.
 */
export async function forgetDevice(notice?: string): Promise<void> {
  const cleared = clearDeviceStores();
  queryClient.clear();
  useForgetting.setState(({ count }) => ({ count: count + 1 }));
  if (notice) showToast(notice);
  await cleared;
}
