const MINUTE = 60_000;

/** Straight-line metres that a rider gains in a minute of city traffic, with detours and stops counted in. */
const USUAL_PACE = 210;
/** The usual pace weighs as much as this many minutes of the rider's own. */
const USUAL_PACE_WEIGHT_MINUTES = 4;
/** Keeps a long stop or a detour from pushing the estimate out without end. */
const SLOWEST_PACE = 90;
const PICK_UP_MS = 3 * MINUTE;
const DOORSTEP_MS = MINUTE;

export interface Ride {
  pickedUpAt: number;
  /** Straight-line distance from the kitchen to the door. */
  tripMetres: number;
  metresLeft: number;
}

/** Arrival for a ride under way, from the usual pace blended with the rider's own so far. */
export function arrivalOnTheRoad({ pickedUpAt, tripMetres, metresLeft }: Ride, now: number): number {
  const minutesRidden = Math.max(0, now - pickedUpAt) / MINUTE;
  const metresGained = Math.max(0, tripMetres - metresLeft);
  const pace = (metresGained + USUAL_PACE * USUAL_PACE_WEIGHT_MINUTES) / (minutesRidden + USUAL_PACE_WEIGHT_MINUTES);
  return Math.round(now + (metresLeft / Math.max(pace, SLOWEST_PACE)) * MINUTE + DOORSTEP_MS);
}

/** Arrival for food that is, or will be, ready at `readyAt`. */
export function arrivalFromKitchen(tripMetres: number, readyAt: number): number {
  const pickedUpAt = readyAt + PICK_UP_MS;
  return arrivalOnTheRoad({ pickedUpAt, tripMetres, metresLeft: tripMetres }, pickedUpAt);
}

/** An estimate that has run out shows as a minute from now, never as a time in the past. */
export function shownArrival(etaAt: number, now: number): number {
  return Math.max(etaAt, now + MINUTE);
}
