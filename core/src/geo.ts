export interface Point {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_METRES = 6_371_000;
const RADIANS = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_METRES * RADIANS;

/** Metres east and north. Treating the ground as flat is exact enough across a city. */
function offset(from: Point, to: Point): [east: number, north: number] {
  const east = (to.lng - from.lng) * Math.cos(((from.lat + to.lat) / 2) * RADIANS);
  return [east * METRES_PER_DEGREE, (to.lat - from.lat) * METRES_PER_DEGREE];
}

export function distanceMetres(from: Point, to: Point): number {
  return Math.hypot(...offset(from, to));
}

/** Degrees clockwise from north. */
export function headingDegrees(from: Point, to: Point): number {
  return (Math.atan2(...offset(from, to)) / RADIANS + 360) % 360;
}

export function pointBetween(from: Point, to: Point, fraction: number): Point {
  return { lat: from.lat + (to.lat - from.lat) * fraction, lng: from.lng + (to.lng - from.lng) * fraction };
}

/** "350 m" or "2.1 km". */
export function formatDistance(metres: number): string {
  const rounded = Math.round(metres / 10) * 10;
  return rounded < 1000 ? `${rounded} m` : `${(metres / 1000).toFixed(1)} km`;
}
