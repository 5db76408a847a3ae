// Renders the app's icons from logo.svg: npx tsx server/art/brand.ts
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';

const folder = join(import.meta.dirname, '../../mobile/assets/brand');
const logo = await readFile(join(folder, 'logo.svg'), 'utf8');
const mark = logo.replace(/<rect[^>]*>/, '');

/** Widens the logo's 96-unit canvas by `margin` units on every side. */
function inset(svg: string, margin: number): string {
  return svg.replace('0 0 96 96', `${-margin} ${-margin} ${96 + 2 * margin} ${96 + 2 * margin}`);
}

const icons = [
  // iOS rounds the corners itself and refuses transparency.
  { name: 'icon', size: 1024, svg: logo.replace(/ rx="\d+"/, ''), opaque: true },
  // Android may mask everything outside a central circle 61% as wide as the image.
  { name: 'adaptive-icon', size: 1024, svg: inset(mark, 20) },
  { name: 'splash', size: 512, svg: mark },
  { name: 'favicon', size: 48, svg: logo },
  { name: 'notification-icon', size: 96, svg: inset(mark, -8).replaceAll(/#\w{6}/g, '#FFFFFF') },
];

for (const { name, size, svg, opaque } of icons) {
  const image = sharp(Buffer.from(svg)).resize(size, size);
  await (opaque ? image.removeAlpha() : image)
    .png({ palette: !opaque, compressionLevel: 9 })
    .toFile(join(folder, `${name}.png`));
}
