import { FIX_INTERVAL_MS } from '@chicken-mutton/core';
import {
  Accuracy,
  getCurrentPositionAsync,
  watchPositionAsync,
  type LocationObject,
  type LocationSubscription,
} from 'expo-location';

/** No distance filter: a rider who is waiting at a light must not look lost. */
export const GPS_OPTIONS = { accuracy: Accuracy.High, timeInterval: FIX_INTERVAL_MS, distanceInterval: 0 };

export function followPosition(onFix: (location: LocationObject) => void): Promise<LocationSubscription> {
  return watchPositionAsync(GPS_OPTIONS, onFix);
}

export function freshPosition(): Promise<LocationObject> {
  return getCurrentPositionAsync({ accuracy: Accuracy.High });
}
