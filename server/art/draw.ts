// Draws the demo menu's pictures, or only those named: npx tsx server/art/draw.ts [slug…]
import { join } from 'node:path';
import sharp from 'sharp';
import { biryanis } from './recipes/biryanis';
import { curries } from './recipes/curries';
import { grills } from './recipes/grills';
import { slowCooked } from './recipes/slow-cooked';
import { light } from './relief/light';
import { seed } from './relief/random';
import { COLUMNS, PICTURE, ROWS, Scene } from './relief/scene';

const recipes = { ...biryanis, ...curries, ...grills, ...slowCooked };
const named = process.argv.slice(2);

for (const slug of named.length > 0 ? named : Object.keys(recipes)) {
  const recipe = recipes[slug];
  if (!recipe) throw new Error(`No dish is called ${slug}. Choose from: ${Object.keys(recipes).join(', ')}`);
  seed(slug);
  const scene = new Scene();
  for (const piece of recipe) piece(scene, { x: 0, y: 0, angle: 0 });
  const { size } = await sharp(light(scene), { raw: { width: COLUMNS, height: ROWS, channels: 3 } })
    .resize(PICTURE.width, PICTURE.height)
    .webp({ quality: 70, effort: 6, smartSubsample: true })
    .toFile(join(import.meta.dirname, `../demo-data/photos/${slug}.webp`));
  console.log(`${slug}: ${Math.round(size / 1000)} kB`);
}
