import { distanceMetres, headingDegrees, pointBetween, type Point } from '@chicken-mutton/core';
import { frameAround, steadyFrame, type Frame } from './frame';

export interface RiderFix extends Point {
  heading?: number | null;
}

export interface Pose extends Point {
  /** Null until the rider has reported one or moved. */
  heading: number | null;
}

/** What a map has seen of one ride. */
export interface Ride {
  /** Oldest first; the last is where the rider is. */
  fixes: Pose[];
  frame: Frame;
}

/** Over an hour of fixes. */
export const LONGEST_TRAIL = 1_000;
/** A smaller step is GPS noise, and says nothing about direction. */
const TELLING_STEP_METRES = 8;

export function newRide(kitchen: Point, door: Point, earlier: RiderFix[] = []): Ride {
  const start: Ride = { fixes: [], frame: frameAround([kitchen, door]) };
  return earlier.reduce((ride, fix) => extendRide(ride, fix, door), start);
}

/** Gives the same ride back when the fix is where the rider already is. */
export function extendRide(ride: Ride, { lat, lng, heading: reported }: RiderFix, door: Point): Ride {
  const last = ride.fixes.at(-1);
  if (last?.lat === lat && last.lng === lng) return ride;

  const here = { lat, lng };
  const seen = last && distanceMetres(last, here) >= TELLING_STEP_METRES ? headingDegrees(last, here) : last?.heading;
  // Phones report an unknown heading as -1.
  const heading = typeof reported === 'number' && reported >= 0 ? reported : (seen ?? null);
  return {
    fixes: [...ride.fixes.slice(1 - LONGEST_TRAIL), { ...here, heading }],
    // The marker sets out from the last fix, so that stays in view too.
    frame: steadyFrame(ride.frame, [last ?? here, here, door]),
  };
}

/** Part of the way from one pose to the next. The turn takes the shorter side, and is made in the first quarter. */
export function poseBetween(from: Pose, to: Pose, fraction: number): Pose {
  const point = pointBetween(from, to, fraction);
  if (from.heading === null || to.heading === null) return { ...point, heading: to.heading };
  const turn = ((to.heading - from.heading + 540) % 360) - 180;
  return { ...point, heading: (from.heading + turn * Math.min(fraction * 4, 1) + 360) % 360 };
}
