import { useEffect, useState } from 'react';

// The reply to a slow request may have spent any share of the time on its way back.
const LONGEST_ASSUMED_TRIP_MS = 250;

let offsetMs = 0;

export function noteServerTime(serverTime: number, sentAt: number): void {
  const now = Date.now();
  offsetMs = serverTime + Math.min(Math.max(now - sentAt, 0) / 2, LONGEST_ASSUMED_TRIP_MS) - now;
}

/** Epoch milliseconds on the server's clock, whatever the device's says. */
export function serverNow(): number {
  return Math.round(Date.now() + offsetMs);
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
