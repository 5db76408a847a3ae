import { type Colour } from './colour';
import { clamp, lerp } from './maths';

export const PICTURE = { width: 1200, height: 900 };
/** More samples than the picture has pixels, which smooths edges when it is scaled down. */
export const COLUMNS = PICTURE.width * 1.5;
export const ROWS = PICTURE.height * 1.5;
/** Samples per table unit. The picture shows 1080 by 810 units, and a serving dish is a little over 800 across. */
export const DENSITY = COLUMNS / 1080;

/** A position in table units from the centre, with a turn in radians and a depth below the surface. */
export interface Spot {
  x: number;
  y: number;
  angle: number;
  depth: number;
}

/** What one sample becomes. `cover` below 1 lets the old surface show through. */
export interface Surface {
  height: number;
  colour: Colour;
  gloss: number;
  metal?: number;
  cover?: number;
}

/** Gets a point in the spot's own axes, the height already there and the sample's index. */
type Brush = (u: number, v: number, under: number, index: number) => Surface | undefined;

/** Anything that can be laid on the table. */
export type Piece = (scene: Scene, spot: Spot) => void;

const toColumn = (x: number): number => clamp(Math.round(x * DENSITY + COLUMNS / 2), 0, COLUMNS - 1);
const toRow = (y: number): number => clamp(Math.round(y * DENSITY + ROWS / 2), 0, ROWS - 1);

/** The spot at (u, v) in `spot`'s own axes, turned by a further `turn`. */
export function offset({ x, y, angle, depth }: Spot, u: number, v: number, turn = 0): Spot {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return { x: x + u * cos - v * sin, y: y + u * sin + v * cos, angle: angle + turn, depth };
}

/** A table seen from above, as a relief: every sample has a height, a colour and a finish. */
export class Scene {
  readonly height = new Float32Array(COLUMNS * ROWS);
  readonly gloss = new Float32Array(COLUMNS * ROWS);
  readonly metal = new Float32Array(COLUMNS * ROWS);
  readonly colour = new Float32Array(COLUMNS * ROWS * 3);

  heightAt({ x, y }: Spot): number {
    return this.height[toRow(y) * COLUMNS + toColumn(x)]!;
  }

  /** Runs `brush` over the rectangle that reaches `reachU` and `reachV` from the spot. */
  paint(spot: Spot, reachU: number, reachV: number, brush: Brush): void {
    const [cos, sin] = [Math.cos(spot.angle), Math.sin(spot.angle)];
    const reachX = Math.abs(cos) * reachU + Math.abs(sin) * reachV;
    const reachY = Math.abs(sin) * reachU + Math.abs(cos) * reachV;
    const [left, right] = [toColumn(spot.x - reachX), toColumn(spot.x + reachX)];
    for (let row = toRow(spot.y - reachY), last = toRow(spot.y + reachY); row <= last; row++) {
      const y = (row - ROWS / 2) / DENSITY - spot.y;
      for (let column = left; column <= right; column++) {
        const x = (column - COLUMNS / 2) / DENSITY - spot.x;
        const u = x * cos + y * sin;
        const v = y * cos - x * sin;
        if (Math.abs(u) > reachU || Math.abs(v) > reachV) continue;
        const index = row * COLUMNS + column;
        const surface = brush(u, v, this.height[index]!, index);
        if (surface) this.store(index, surface);
      }
    }
  }

  private store(index: number, { height, colour, gloss, metal = 0, cover = 1 }: Surface): void {
    this.height[index] = height;
    this.gloss[index] = lerp(this.gloss[index]!, gloss, cover);
    this.metal[index] = lerp(this.metal[index]!, metal, cover);
    for (let c = 0; c < 3; c++) this.colour[index * 3 + c] = lerp(this.colour[index * 3 + c]!, colour[c]!, cover);
  }
}

/** A softened copy of one of the scene's layers; `radius` is in table units. */
export function blur(layer: Float32Array, radius: number): Float32Array {
  const reach = Math.max(1, Math.round(radius * DENSITY));
  // Each pass averages along rows and transposes, so two passes make a box blur and four a tent.
  const pass = (source: Float32Array, width: number, height: number): Float32Array => {
    const result = new Float32Array(source.length);
    for (let row = 0; row < height; row++) {
      const start = row * width;
      let sum = 0;
      for (let x = -reach; x <= reach; x++) sum += source[start + Math.max(0, x)]!;
      for (let x = 0; x < width; x++) {
        result[x * height + row] = sum / (2 * reach + 1);
        sum += source[start + Math.min(width - 1, x + reach + 1)]! - source[start + Math.max(0, x - reach)]!;
      }
    }
    return result;
  };
  const box = (source: Float32Array): Float32Array => pass(pass(source, COLUMNS, ROWS), ROWS, COLUMNS);
  return box(box(layer));
}
