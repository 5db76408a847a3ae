import { lerp, TAU } from './maths';

let state = 1;

/** Restarts the sequence, so that a dish comes out the same on every run. */
export function seed(text: string): void {
  state = [...text].reduce((hash, letter) => Math.imul(hash, 31) + letter.charCodeAt(0), 7);
}

export function random(low = 0, high = 1): number {
  state = (Math.imul(state, 1664525) + 1013904223) | 0;
  return lerp(low, high, (Math.imul(state ^ (state >>> 15), 0x2c1b3c6d) >>> 0) / 2 ** 32);
}

const angles = Float32Array.from({ length: 256 * 256 }, () => random(0, TAU));
const slopeX = angles.map(Math.cos);
const slopeY = angles.map(Math.sin);

function corner(column: number, row: number, x: number, y: number): number {
  const index = ((row & 255) << 8) | (column & 255);
  return slopeX[index]! * (x - column) + slopeY[index]! * (y - row);
}

/** Gradient noise from about -1 to 1, with features about `size` wide. */
export function noise(u: number, v: number, size: number): number {
  const x = (u * 0.96 + v * 0.28) / size + size;
  const y = (v * 0.96 - u * 0.28) / size;
  const column = Math.floor(x);
  const row = Math.floor(y);
  const across = (x - column) ** 2 * (3 - 2 * (x - column));
  const down = (y - row) ** 2 * (3 - 2 * (y - row));
  const upper = lerp(corner(column, row, x, y), corner(column + 1, row, x, y), across);
  const lower = lerp(corner(column, row + 1, x, y), corner(column + 1, row + 1, x, y), across);
  return 1.6 * lerp(upper, lower, down);
}

/** Noise with finer detail on top. */
export const cloud = (u: number, v: number, size: number): number =>
  0.7 * noise(u, v, size) + 0.4 * noise(v, u, size * 0.43) + 0.22 * noise(u, v, size * 0.19);

/** Rounded lumps parted by creases, from 0 to about 1. */
export const lumps = (u: number, v: number, size: number): number => Math.sqrt(noise(u, v, size) ** 2 + 0.004);
