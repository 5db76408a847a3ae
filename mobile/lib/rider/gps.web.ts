import { FIX_INTERVAL_MS } from '@chicken-mutton/core';
import { Accuracy, getCurrentPositionAsync, type LocationObject, type LocationSubscription } from 'expo-location';

// Passed on to the browser. Without `maximumAge`, expo-location accepts a cached position of any age.
const OPTIONS = { accuracy: Accuracy.High, maximumAge: 0, timeout: 2 * FIX_INTERVAL_MS };

/** A browser's watch is silent while the rider stands still, so here every fix is asked for. */
export async function followPosition(): Promise<LocationSubscription> {
  return { remove: () => undefined };
}

/** The browser vouches that this is where the device is now, though it may keep the stamp from when it got there. */
export async function freshPosition(): Promise<LocationObject> {
  const { coords } = await getCurrentPositionAsync(OPTIONS);
  return { coords, timestamp: Date.now() };
}
