import { DAY_MS, indianDay, startOfIndianDay, type Kitchen } from '@chicken-mutton/core';

/** When a kitchen that is shut by its hours opens next. Nothing if it was switched off, since nobody knows. */
export function nextOpening({ open, takingOrders, hours }: Kitchen, now: number): number | undefined {
  if (!open || takingOrders || hours.length === 0) return undefined;
  const midnight = startOfIndianDay(indianDay(now));
  const today = hours.map(({ opens }) => midnight + opens * 60_000);
  return Math.min(...today.map((moment) => (moment > now ? moment : moment + DAY_MS)));
}
