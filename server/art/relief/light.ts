import { clamp, distance, ease, lerp } from './maths';
import { blur, COLUMNS, DENSITY, ROWS, type Scene } from './scene';

/** Unit vector towards the window, which is above the top left of the picture. */
const WINDOW = { x: -0.48, y: -0.6, z: 0.64 };
const WINDOW_TINT = [1.04, 1, 0.94];
const ROOM_LIGHT = [0.42, 0.36, 0.29];
/** Food scatters red light furthest, which keeps its shadows warm. */
const SCATTER = [0.45, 0.33, 0.2];

/** How much of the window each sample sees, from shadows swept down the picture at several angles. */
function daylight(height: Float32Array): Float32Array {
  const rays = Array.from({ length: 9 }, (_, i) => ({ drift: 0.3 + i * 0.14, rise: 0.55 + ((i * 4) % 9) * 0.09 }));
  const lit = new Float32Array(height.length);
  for (const { drift, rise } of rays) {
    const drop = (rise * distance(1, drift)) / DENSITY;
    const [whole, part] = [Math.floor(drift), drift % 1];
    let above = new Float32Array(COLUMNS);
    for (let row = 0; row < ROWS; row++) {
      const ceiling = new Float32Array(COLUMNS);
      for (let x = 0; x < COLUMNS; x++) {
        const index = row * COLUMNS + x;
        const shadow = lerp(above[Math.max(0, x - whole)]!, above[Math.max(0, x - whole - 1)]!, part) - drop;
        ceiling[x] = Math.max(shadow, height[index]!);
        lit[index]! += clamp(1 - (shadow - height[index]!) / 6) / rays.length;
      }
      above = ceiling;
    }
  }
  return blur(lit, 1);
}

/** How open each sample is to the room: crevices and the feet of tall things get less light. */
function openness(height: Float32Array): Float32Array {
  const open = new Float32Array(height.length).fill(1);
  for (const radius of [3, 11, 36]) {
    const around = blur(height, radius);
    for (let i = 0; i < open.length; i++) open[i]! *= 1 - 0.5 * clamp((around[i]! - height[i]!) / radius);
  }
  return open;
}

/** The slope at a sample, ignoring the side on which one object drops to another. */
function slope(height: Float32Array, index: number, step: number): number {
  const here = height[index]!;
  const before = here - (height[index - step] ?? here);
  const after = (height[index + step] ?? here) - here;
  if (Math.abs(before - after) < 1.5) return ((before + after) / 2) * DENSITY;
  return (Math.abs(before) < Math.abs(after) ? before : after) * DENSITY;
}

/** Lights the scene as a photographer would, and returns its 8-bit RGB samples. */
export function light({ height, colour, gloss, metal }: Scene): Uint8ClampedArray {
  const lit = daylight(height);
  const open = openness(height);
  const direct = new Float32Array(height.length);
  const glint = new Float32Array(height.length);
  const mirror = new Float32Array(height.length);
  for (let i = 0; i < height.length; i++) {
    const dx = slope(height, i, 1);
    const dy = slope(height, i, COLUMNS);
    const up = 1 / Math.sqrt(dx * dx + dy * dy + 1);
    const facing = (WINDOW.z - dx * WINDOW.x - dy * WINDOW.y) * up;
    const reflected = 2 * up * facing - WINDOW.z;
    const opposite = 2 * up * up * (0.6 - dx * 0.6 - dy * 0.53) - 0.6;
    direct[i] = clamp(facing * 0.96 + 0.04) * lit[i]!;
    const sharp = ease(0.91, 0.985, reflected) * gloss[i]! ** 3 * 0.8;
    const sheen = ease(0.6, 1, reflected) ** 2 * gloss[i]! * 0.045;
    glint[i] = (sharp + sheen) * lit[i]! + ease(0.9, 1, opposite) * gloss[i]! ** 2 * 0.045 * open[i]!;
    const room = 0.1 + 0.75 * ease(0, 1, Math.sin(up * 9 + (dx - dy) * up * 3.2)) + 0.9 * ease(0.55, 1, opposite);
    mirror[i] = room + 2 * ease(0.5, 1, reflected) ** 2 * (0.15 + lit[i]!);
  }

  const glow = blur(direct, 4);
  const pixels = new Uint8ClampedArray(colour.length);
  for (let i = 0; i < height.length; i++) {
    const x = (i % COLUMNS) / COLUMNS - 0.44;
    const y = i / COLUMNS / ROWS - 0.42;
    const exposure = 1.12 - 0.8 * (x * x + 0.7 * y * y);
    for (let c = 0; c < 3; c++) {
      const key = lerp(direct[i]!, glow[i]!, SCATTER[c]!) * WINDOW_TINT[c]!;
      const matte = key * 1.17 + ROOM_LIGHT[c]! * open[i]! ** (1.7 - 1.6 * SCATTER[c]!);
      const value = (colour[i * 3 + c]! * lerp(matte, mirror[i]! * open[i]!, metal[i]!) + glint[i]!) * exposure;
      const rolledOff = value < 0.7 ? value : 0.7 + 0.3 * Math.tanh((value - 0.7) / 0.4);
      pixels[i * 3 + c] = 255 * rolledOff ** (1 / 2.2);
    }
  }
  return pixels;
}
