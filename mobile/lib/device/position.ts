import type { Point } from '@chicken-mutton/core';
import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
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
