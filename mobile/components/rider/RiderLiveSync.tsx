import { useScreenAwake } from '@/lib/device/keep-awake';
import { useOutboxSender } from '@/lib/rider/outbox';
import { riderFeed } from '@/lib/rider/queue';
import { useLocationSharing } from '@/lib/rider/sharing';
import { useShift } from '@/lib/rider/shift';

/** Runs under both of the rider's screens, so that going back to the list stops nothing. */
export function RiderLiveSync(): null {
  const carrying = Boolean(useShift().shift?.active.length);
  riderFeed.useSync();
  useOutboxSender();
  useLocationSharing(carrying);
  useScreenAwake(carrying);
  return null;
}
