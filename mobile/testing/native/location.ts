import { phone, toLocation } from '../phone';

export const Accuracy = { Lowest: 1, Low: 2, Balanced: 3, High: 4, Highest: 5, BestForNavigation: 6 };
export const ActivityType = { Other: 1, AutomotiveNavigation: 2, Fitness: 3, OtherNavigation: 4 };

function demandPermission() {
  if (!phone.locationAllowed) throw new Error('Not authorized to use location services.');
}

export async function getForegroundPermissionsAsync() {
  if (!phone.locationAsked) return { granted: false, status: 'undetermined', canAskAgain: true };
  return { granted: phone.locationAllowed, status: phone.locationAllowed ? 'granted' : 'denied', canAskAgain: true };
}

export async function requestForegroundPermissionsAsync() {
  phone.locationAsked = true;
  return getForegroundPermissionsAsync();
}

export async function getCurrentPositionAsync() {
  demandPermission();
  if (!phone.position) throw new Error('Current location is unavailable.');
  return toLocation(phone.position);
}

export async function watchPositionAsync(_options: object, listener: (location: object) => void) {
  demandPermission();
  if (phone.position) listener(toLocation(phone.position));
  return phone.listen('position', listener);
}

export async function startLocationUpdatesAsync(task: string) {
  demandPermission();
  if (!phone.backgroundLocationWorks) throw new Error('Background location is not available in this build.');
  if (phone.appState !== 'active') throw new Error('A foreground service cannot be started from the background.');
  phone.process.runningTasks.add(task);
}

export async function stopLocationUpdatesAsync(task: string) {
  if (!phone.process.runningTasks.delete(task)) throw new Error(`Task '${task}' not found.`);
}

export async function hasStartedLocationUpdatesAsync(task: string) {
  return phone.process.runningTasks.has(task);
}
