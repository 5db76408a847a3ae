const FIRST_DELAY_MS = 500;
const LONGEST_DELAY_MS = 8_000;

/** Doubles with each attempt, with jitter so that phones do not all return to a restarted server at once. */
export function backoffMs(attempt: number): number {
  return Math.min(FIRST_DELAY_MS * 2 ** attempt, LONGEST_DELAY_MS) * (0.5 + Math.random() / 2);
}
