export const TAU = Math.PI * 2;

export const clamp = (value: number, low = 0, high = 1): number => Math.min(high, Math.max(low, value));
export const lerp = (from: number, to: number, amount: number): number => from + (to - from) * amount;
export const distance = (x: number, y: number): number => Math.sqrt(x * x + y * y);

/** Eases from 0 at `from` to 1 at `to`; the ends may be in either order. */
export function ease(from: number, to: number, value: number): number {
  const t = clamp((value - from) / (to - from));
  return t * t * (3 - 2 * t);
}

/** Height of a unit circle at `offset` from its centre, and 0 outside it. */
export const dome = (offset: number): number => Math.sqrt(Math.max(0, 1 - offset * offset));

/** Reads a smooth curve through evenly spaced `points`, with `t` from 0 to 1. */
export function curve(points: number[], t: number): number {
  const position = clamp(t) * (points.length - 1);
  const index = Math.floor(position);
  const b = points[index]!;
  const a = points[index - 1] ?? b;
  const c = points[index + 1] ?? b;
  const d = points[index + 2] ?? c;
  const f = position - index;
  return b + 0.5 * f * (c - a + f * (2 * a - 5 * b + 4 * c - d + f * (3 * (b - c) + d - a)));
}
