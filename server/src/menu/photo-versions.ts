import { encode } from 'blurhash';
import sharp, { type Sharp } from 'sharp';
import { BadCell } from '../spreadsheets/cells';

const MAX_THUMBNAIL_BYTES = 25_000;
const MAX_MEGAPIXELS = 120;
const THUMBNAIL = { width: 400, height: 300 };
const LARGE = { width: 1200, height: 1200 };
const FORMATS = ['jpeg', 'png', 'webp', 'gif', 'tiff', 'heif'];

export interface PhotoVersions {
  large: Buffer;
  thumbnail: Buffer;
  blurhash: string;
}

/** Lowers the quality until it fits, and for a picture as busy as noise the size too. */
async function makeThumbnail(picture: Sharp): Promise<Buffer> {
  for (let step = 0; ; step += 1) {
    const scale = 0.8 ** Math.max(0, step - 3);
    const bytes = await picture
      .clone()
      .resize(Math.round(THUMBNAIL.width * scale), Math.round(THUMBNAIL.height * scale))
      .webp({ quality: Math.max(33, 72 - 13 * step) })
      .toBuffer();
    if (bytes.length <= MAX_THUMBNAIL_BYTES) return bytes;
  }
}

async function makeBlurhash(picture: Sharp): Promise<string> {
  const pixels = await picture.clone().resize(32, 24).ensureAlpha().raw().toBuffer();
  return encode(new Uint8ClampedArray(pixels), 32, 24, 4, 3);
}

/** Decodes the original once: upright, in sRGB, on white, and as bare pixels, so that no metadata can follow. */
async function decode(original: Buffer): Promise<Sharp> {
  const unreadable = (): never => {
    throw new BadCell('This photo is damaged, or is not a JPEG, PNG or WebP picture.');
  };
  // Phones write JPEGs with harmless warnings, on which sharp would stop by default.
  const source = sharp(original, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { format, compression, width, height } = await source.metadata().catch(unreadable);
  if (!FORMATS.includes(format)) unreadable();
  if (compression === 'hevc') throw new BadCell("This photo is in the iPhone's HEIC format. Export it as a JPEG.");
  if (width * height > MAX_MEGAPIXELS * 1e6) throw new BadCell(`This photo is above ${MAX_MEGAPIXELS} megapixels.`);

  const { data, info } = await source
    .resize({ ...LARGE, fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(unreadable);
  return sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } });
}

export async function makePhotoVersions(original: Buffer): Promise<PhotoVersions> {
  const picture = await decode(original);
  const [large, thumbnail, blurhash] = await Promise.all([
    picture.clone().webp({ quality: 80, effort: 2 }).toBuffer(),
    makeThumbnail(picture),
    makeBlurhash(picture),
  ]);
  return { large, thumbnail, blurhash };
}
