// Draws the demo menu's pictures, or only those named: npx tsx server/art/draw.ts [slug…]
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { biryanis } from './recipes/biryanis';
import { curries } from './recipes/curries';
import { grills } from './recipes/grills';
import { slowCooked } from './recipes/slow-cooked';
import { photograph } from './relief/camera';
import { seed } from './relief/random';
import { Scene } from './relief/scene';

const recipes = { ...biryanis, ...curries, ...grills, ...slowCooked };
const named = process.argv.slice(2);

for (const slug of named.length > 0 ? named : Object.keys(recipes)) {
  const recipe = recipes[slug];
  if (!recipe) throw new Error(`No dish is called ${slug}. Choose from: ${Object.keys(recipes).join(', ')}`);
  seed(slug);
  const scene = new Scene();
  for (const piece of recipe) piece(scene, { x: 0, y: 0, angle: 0, depth: 0 });
  const picture = await photograph(scene);
  await writeFile(join(import.meta.dirname, `../demo-data/photos/${slug}.webp`), picture);
  console.log(`${slug}: ${Math.round(picture.length / 1000)} kB`);
}
