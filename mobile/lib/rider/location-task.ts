import { isRunningInExpoGo } from 'expo';
import {
  ActivityType,
  hasStartedLocationUpdatesAsync,
  startLocationUpdatesAsync,
  stopLocationUpdatesAsync,
  type LocationObject,
} from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { colors } from '@/constants/theme';
import { restoreDevice } from '@/lib/start-up';
import { offerFix } from './fixes';
import { GPS_OPTIONS } from './gps';
import { sendOutbox } from './outbox';
import { carriedOrders } from './shift';

const TASK = 'rider-location';

/** False where the build has no background location. Android starts it only while the app is in front. */
export async function startLocationTask(): Promise<boolean> {
  if (isRunningInExpoGo()) return false;
  return startLocationUpdatesAsync(TASK, {
    ...GPS_OPTIONS,
    activityType: ActivityType.AutomotiveNavigation,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: 'Delivery under way',
      notificationBody: 'Your location is shared with the customer until the order is delivered.',
      notificationColor: colors.brand,
    },
  }).then(
    () => true,
    () => false,
  );
}

export async function stopLocationTaskIfIdle(): Promise<void> {
  if (isRunningInExpoGo() || !(await hasStartedLocationUpdatesAsync(TASK))) return;
  if ((await carriedOrders()).length === 0) await stopLocationUpdatesAsync(TASK);
}

defineTask<{ locations?: LocationObject[] } | null>(TASK, async ({ data }) => {
  try {
    await restoreDevice();
    const newest = data?.locations?.at(-1);
    await Promise.all([newest && offerFix(newest), sendOutbox()]);
    await stopLocationTaskIfIdle();
  } catch {
    // The keychain or storage could not be read just now. The next fix tries again.
  }
});
