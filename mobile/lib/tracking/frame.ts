import { distanceMetres, METRES_PER_DEGREE, type Point } from '@chicken-mutton/core';

/** A box on the map, as its south-west and north-east corners. */
export type Frame = [southWest: Point, northEast: Point];

/** Keeps a map from zooming in without end on points that are close together. */
const MARGIN_METRES = 60;
/** The view closes in once the rest of the way has shrunk to this share of it. */
const CLOSE_IN_AT = 0.5;

export function frameAround(points: Point[], marginMetres = MARGIN_METRES): Frame {
  const margin = marginMetres / METRES_PER_DEGREE;
  const lats = points.map(({ lat }) => lat);
  const lngs = points.map(({ lng }) => lng);
  return [
    { lat: Math.min(...lats) - margin, lng: Math.min(...lngs) - margin },
    { lat: Math.max(...lats) + margin, lng: Math.max(...lngs) + margin },
  ];
}

export function frameHolds([southWest, northEast]: Frame, { lat, lng }: Point): boolean {
  return lat >= southWest.lat && lat <= northEast.lat && lng >= southWest.lng && lng <= northEast.lng;
}

/** The same frame for as long as it shows the points well, so that the map does not shift at every fix. */
export function steadyFrame(frame: Frame, points: Point[]): Frame {
  const snug = frameAround(points);
  const suits =
    points.every((point) => frameHolds(frame, point)) &&
    distanceMetres(...snug) > distanceMetres(...frame) * CLOSE_IN_AT;
  return suits ? frame : snug;
}
