import sharp from 'sharp';
import { light } from './light';
import { distance, ease, lerp } from './maths';
import { COLUMNS, PICTURE, ROWS, type Scene } from './scene';

const MAX_BYTES = 110_000;
const raw = { width: COLUMNS, height: ROWS, channels: 3 } as const;

/** Keeps the middle of the dish sharp and lets its surroundings go soft, as a wide-open lens does. */
async function focus(pixels: Uint8ClampedArray): Promise<Uint8ClampedArray> {
  const soft = await sharp(pixels, { raw }).blur(2.4).raw().toBuffer();
  return pixels.map((value, i) => {
    const outward = distance(((i / 3) % COLUMNS) - COLUMNS / 2, i / 3 / COLUMNS - ROWS / 2) / ROWS;
    return lerp(value, soft[i]!, ease(0.3, 0.58, outward));
  });
}

/** The lit scene as a WebP file, at the best quality that fits the size limit. */
export async function photograph(scene: Scene): Promise<Buffer> {
  const image = sharp(await focus(light(scene)), { raw }).resize(PICTURE.width, PICTURE.height);
  for (let quality = 80; ; quality -= 5) {
    const file = await image.webp({ quality, effort: 6, smartSubsample: true }).toBuffer();
    if (file.length <= MAX_BYTES) return file;
  }
}
