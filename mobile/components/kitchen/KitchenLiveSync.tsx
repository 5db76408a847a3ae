import { useScreenAwake } from '@/lib/device/keep-awake';
import { useBell } from '@/lib/kitchen/bell';
import { kitchenFeed, useUnansweredCount } from '@/lib/kitchen/queue';

/** Runs under both of the kitchen's tabs. */
export function KitchenLiveSync(): null {
  kitchenFeed.useSync();
  useBell(useUnansweredCount() > 0);
  useScreenAwake();
  return null;
}
