import type { Point } from '@chicken-mutton/core';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { Platform } from 'react-native';
import { DeviceProblem } from '@/lib/api/errors';

const FIX_TIMEOUT_MS = 15_000;

export class LocationRefused extends DeviceProblem {
  constructor() {
    super('Location is not allowed for this app.');
  }
}

/** Asks for permission if it has not been settled yet. */
export async function mayUseLocation(): Promise<boolean> {
  return (await requestForegroundPermissionsAsync()).granted;
}

/** True if it is allowed, or a phone has yet to ask. Browsers hold it against a page that asks before a tap. */
export async function mayLocateWithoutTap(): Promise<boolean> {
  const { granted, status } = await getForegroundPermissionsAsync();
  return granted || (status === 'undetermined' && Platform.OS !== 'web');
}

/** One fix. Throws `LocationRefused`, or `DeviceProblem` when there is no fix. `precise` is for a door, not an area. */
export async function currentPosition({ precise = false }: { precise?: boolean } = {}): Promise<Point> {
  if (!(await mayUseLocation())) throw new LocationRefused();
  return new Promise((resolve, reject) => {
    const giveUp = (): void => reject(new DeviceProblem('We could not find your location.'));
    const timer = setTimeout(giveUp, FIX_TIMEOUT_MS);
    void getCurrentPositionAsync({ accuracy: precise ? Accuracy.High : Accuracy.Balanced })
      .then(({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }), giveUp)
      .finally(() => clearTimeout(timer));
  });
}
