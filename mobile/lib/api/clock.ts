import { useEffect, useState } from 'react';
import { storageUnder } from '@/lib/storage/plain';

// The reply to a slow request may have spent any share of the time on its way back.
const LONGEST_ASSUMED_TRIP_MS = 250;

const WORTH_STORING_MS = 2_000;

// The offset describes the device and not its user, so it is kept apart from what signing out clears.
const storage = storageUnder('chicken-mutton-clock.');

let offsetMs: number | undefined;
let storedOffsetMs = 0;

/** Takes up the last known offset, so that a start without a connection also shows the right time. */
export async function restoreClock(): Promise<void> {
  storedOffsetMs = Number(await storage.getItem('offset').catch(() => null)) || 0;
}

export function noteServerTime(serverTime: number, sentAt: number): void {
  const now = Date.now();
  offsetMs = serverTime + Math.min(Math.max(now - sentAt, 0) / 2, LONGEST_ASSUMED_TRIP_MS) - now;
  if (Math.abs(offsetMs - storedOffsetMs) < WORTH_STORING_MS) return;
  storedOffsetMs = offsetMs;
  storage.setItem('offset', String(offsetMs)).catch(() => undefined);
}

/** Epoch milliseconds on the server's clock, whatever the device's says. */
export function serverNow(): number {
  return Math.round(Date.now() + (offsetMs ?? storedOffsetMs));
}

/** `serverNow()`, redrawing the caller at each interval. */
export function useServerNow(intervalMs: number): number {
  const [, setTicks] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setTicks((ticks) => ticks + 1), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return serverNow();
}
