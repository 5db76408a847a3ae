const MINUTE = 60_000;
export const DAY_MS = 24 * 60 * MINUTE;
// India has one zone and no daylight saving.
const IST_OFFSET_MS = 330 * MINUTE;

/** Minutes after midnight. A spell that closes at or before it opens runs past midnight. */
export interface OpeningSpell {
  opens: number;
  closes: number;
}

/** The date and time on a clock in India, as "2027-04-01T00:15:00". */
export function indianDateTime(epochMs: number): string {
  return new Date(epochMs + IST_OFFSET_MS).toISOString().slice(0, 19);
}

/** The business day of a moment, as "2027-04-01". */
export function indianDay(epochMs: number): string {
  return indianDateTime(epochMs).slice(0, 10);
}

export function startOfIndianDay(day: string): number {
  return Date.parse(`${day}T00:00:00Z`) - IST_OFFSET_MS;
}

/** No spells means open at every hour. */
export function isWithinHours(spells: readonly OpeningSpell[], epochMs: number): boolean {
  const minute = ((epochMs + IST_OFFSET_MS) % DAY_MS) / MINUTE;
  const covers = ({ opens, closes }: OpeningSpell): boolean =>
    opens < closes ? minute >= opens && minute < closes : minute >= opens || minute < closes;
  return spells.length === 0 || spells.some(covers);
}
