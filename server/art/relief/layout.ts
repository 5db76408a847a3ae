import { distance, TAU } from './maths';
import { random } from './random';
import { offset, type Piece } from './scene';

export const group =
  (...pieces: Piece[]): Piece =>
  (scene, spot) =>
    pieces.forEach((piece) => piece(scene, spot));

export const at =
  (u: number, v: number, degrees: number, ...pieces: Piece[]): Piece =>
  (scene, spot) =>
    group(...pieces)(scene, offset(spot, u, v, (degrees / 360) * TAU));

/** Pushes pieces down into the gravy or rice below. */
export const sunk =
  (depth: number, ...pieces: Piece[]): Piece =>
  (scene, spot) =>
    group(...pieces)(scene, { ...spot, depth });

/** Builds a piece afresh each time it is laid, so that no two copies are alike. */
export const varied =
  (make: () => Piece): Piece =>
  (scene, spot) =>
    make()(scene, spot);

/** Drops copies anywhere within `radius`, thickest in the middle. */
export const sprinkle =
  (count: number, radius: number, piece: Piece): Piece =>
  (scene, spot) => {
    for (let i = 0; i < count; i++) {
      const [reach, turn] = [radius * random() ** 0.6, random(0, TAU)];
      piece(scene, offset(spot, reach * Math.cos(turn), reach * Math.sin(turn), random(0, TAU)));
    }
  };

/** Spreads copies evenly within `radius`, from the outside in, so that they heap towards the middle. */
export const spread =
  (count: number, radius: number, piece: Piece): Piece =>
  (scene, spot) => {
    const start = random(0, TAU);
    const slack = (0.3 * radius) / Math.sqrt(count);
    for (let i = count - 1; i >= 0; i--) {
      const [reach, turn] = [radius * Math.sqrt((i + 0.3) / (count - 0.7)), start + i * 2.39996];
      const [u, v] = [reach * Math.cos(turn) + random(-slack, slack), reach * Math.sin(turn) + random(-slack, slack)];
      piece(scene, offset(spot, u, v, random(0, TAU)));
    }
  };

/** Sets copies on a circle, each pointing outwards. */
export const around = (count: number, radius: number, piece: Piece): Piece =>
  group(...Array.from({ length: count }, (_, i) => at(0, 0, (360 * i) / count, at(radius, 0, 0, piece))));

/** Lines pieces up, each a step of (`stepU`, `stepV`) from the last and slightly askew. */
export const row = (stepU: number, stepV: number, pieces: Piece[]): Piece =>
  varied(() => {
    const slack = distance(stepU, stepV) * 0.05;
    const place = (piece: Piece, step: number): Piece =>
      at(step * stepU + random(-slack, slack), step * stepV + random(-slack, slack), random(-2, 2), piece);
    return group(...pieces.map((piece, i) => place(piece, i - (pieces.length - 1) / 2)));
  });

export const times = (count: number, piece: Piece): Piece[] => Array<Piece>(count).fill(piece);
