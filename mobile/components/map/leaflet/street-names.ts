import type { Point } from 'leaflet';
import type { Street } from './streets';

export interface StreetName {
  text: string;
  /** In pixels at the zoom that it was placed for. */
  at: Point;
  angle: number;
}

const LETTER_WIDTH = 6;
/** A name claims the cells of this size that it lies on. */
const CELL = 36;
/** A street is named once in each square of this size. */
const REPEAT_AFTER = 400;
const MOST_BEND = 1.03;

/** Names for the streets that are long and straight enough at this zoom, widest streets first, none overlapping. */
export function placeStreetNames(streets: Street[], zoom: number): StreetName[] {
  const scale = 2 ** zoom;
  const claimed = new Set<string>();
  const names: StreetName[] = [];

  for (const { name: text, kind, points } of [...streets].sort((a, b) => b.kind.width - a.kind.width)) {
    if (!text || zoom < kind.fromZoom + 2) continue;
    const [start, end] = [points[0] as Point, points.at(-1) as Point];
    const chord = end.subtract(start).multiplyBy(scale);
    const chordLength = Math.hypot(chord.x, chord.y);
    const length = points.reduce((sum, point, index) => sum + point.distanceTo(points[index - 1] ?? point), 0) * scale;
    const width = text.length * LETTER_WIDTH;
    if (chordLength < width * 0.5 || length > chordLength * MOST_BEND) continue;

    const at = start.add(end).multiplyBy(scale / 2);
    const cells = [`${text} ${at.divideBy(REPEAT_AFTER).floor().toString()}`];
    for (let along = -width / 2; along < width / 2 + CELL / 2; along += CELL / 2) {
      cells.push(
        at
          .add(chord.multiplyBy(along / chordLength))
          .divideBy(CELL)
          .floor()
          .toString(),
      );
    }
    if (cells.some((cell) => claimed.has(cell))) continue;
    for (const cell of cells) claimed.add(cell);
    // atan, unlike atan2, never turns the text upside down.
    names.push({ text, at, angle: Math.atan(chord.y / chord.x) });
  }
  return names;
}
