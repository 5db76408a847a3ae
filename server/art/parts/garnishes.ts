import { gradient, hex, mix } from '../relief/colour';
import { around, at, group, varied } from '../relief/layout';
import { distance, dome, ease } from '../relief/maths';
import { cloud, noise, random } from '../relief/random';
import { type Piece } from '../relief/scene';
import { block, disc, hoop, type Material, solid, spindle } from '../relief/solid';

/** A plain, slightly mottled material in `colours` from dark to light. */
export function mottled(colours: string, gloss: number, roughness = 0.5): Material {
  const tint = gradient(colours);
  return ({ u, v, tone }) => {
    const mottle = cloud(u, v, 20);
    return { colour: tint(0.15 + 0.7 * tone + 0.3 * mottle), gloss, bump: roughness * mottle };
  };
}

function foliage(colours: string, gloss: number, veins: number): Material {
  const [tint, pale] = [gradient(colours), hex('#9cc45a')];
  return ({ u, v, along, across, tone }) => {
    const side = Math.cos((along - Math.abs(across) * 0.5) * veins);
    const vein = Math.max(ease(0.09, 0.02, Math.abs(across)), 0.4 * ease(0.85, 1, side));
    const colour = mix(tint(0.15 + 0.7 * tone + 0.25 * noise(u, v, 16)), pale, vein * 0.35);
    return { colour, gloss, bump: 3.5 * noise(u, v, 18) - 1.2 * vein + 3 * Math.abs(across) };
  };
}

const [fresh, waxy] = [foliage('#265414 #5c9226', 0.45, 9), foliage('#16300c #3c5e16', 0.8, 16)];

export const coriander = varied(() => {
  const size = random(28, 42);
  return solid({ size: [size, size], thickness: 3, material: fresh, ragged: [2, 9], perch: 0.95 }, (along, across) => {
    const turn = Math.atan2(across, along + 0.25);
    const lobes = 0.45 + 0.55 * Math.abs(Math.cos(turn * 2.4)) ** 0.6;
    const reach = (0.96 + 0.17 * Math.abs(Math.cos(turn * 9.6))) * lobes * ease(2.7, 1.1, Math.abs(turn));
    return dome((distance(along + 0.25, across) / reach) ** 3);
  });
});

const leaf = (material: Material, length: number, width: number): Piece =>
  varied(() => {
    const scale = random(0.8, 1.15);
    const body = { thickness: 3, material, bend: random(-6, 6), perch: 0.95 };
    return spindle({ ...body, size: [length * scale, width * scale], ragged: [2, 7] }, [0.7, 1, 0.8, 0.2]);
  });

export const mint = leaf(fresh, 33, 21);
export const mintSprig = group(around(3, 30, mint), at(0, 0, 60, around(2, 17, leaf(fresh, 22, 14))));
export const curryLeaf = leaf(waxy, 46, 18);
export const bayLeaf = leaf(foliage('#5c4e1e #857434', 0.45, 12), 88, 28);

const sliver = (material: Material, length: number, width: number, curl: number, wander = 0): Piece =>
  varied(() => {
    const size: [number, number] = [length * random(0.65, 1.2), width * random(0.8, 1.2)];
    const bend = random(-curl, curl);
    return spindle({ size, thickness: width, material, bend, ragged: [wander, 13], perch: 0.85 }, [1, 1], 10);
  });

const bit = (material: Material, size: number): Piece =>
  varied(() => {
    const half = size * random(0.55, 1.3);
    return block(
      {
        size: [half * 1.3, half],
        thickness: Math.min(half * 0.6, 12),
        material,
        ragged: [half * 0.3, half],
        perch: 0.8,
      },
      4,
    );
  });

const oval = (material: Material, length: number, width: number, outline?: number[]): Piece =>
  spindle({ size: [length, width], thickness: width * 0.85, material, perch: 0.5 }, outline);

export const ginger = sliver(mottled('#d09c40 #eccb7c', 0.55), 42, 4.2, 4);
export const friedOnion = varied(() => {
  const size: [number, number] = [random(12, 32), random(3.5, 7.5)];
  const material = mottled('#3a1406 #8a3e0e #cc8028', 0.55, 2.5);
  return disc({ size, thickness: 2.5, material, bend: random(-9, 9), ragged: [3, 6], perch: 0.85 });
});
export const saffron = sliver(mottled('#a81604 #dc4208', 0.4), 15, 1.3, 4, 0.8);
export const cinnamon = sliver(mottled('#5a2a12 #83431e', 0.3, 2), 80, 12, 2, 1);
export const herbs = varied(() => {
  const size: [number, number] = [random(4, 14), random(2.5, 6)];
  return disc({ size, thickness: 1.5, material: mottled('#1c3c0e #548424', 0.4, 3), ragged: [4.5, 8], perch: 0.9 });
});
export const chilliFlake = bit(mottled('#7a1206 #c8320e', 0.4), 3.2);
export const pepper = bit(mottled('#17100c #3b281a', 0.3), 3);
export const garlic = bit(mottled('#c98a2e #f0cf84', 0.7), 9);
export const pistachio = bit(mottled('#7d9a2c #c1c960', 0.4), 6);
export const tomato = bit(mottled('#8e1806 #c83c12', 0.9, 5), 32);
export const butter = disc({
  size: [44, 38],
  thickness: 20,
  material: mottled('#f6dc88 #fdeeb8', 0.75, 2),
  ragged: [7, 35],
});
export const pea = oval(mottled('#4c7414 #86a42c', 0.8), 13, 12.5);
export const raisin = oval(mottled('#54200e #a05a18', 0.8, 3), 15, 10);
export const sesame = oval(mottled('#dcb878 #f8ebc8', 0.4), 4.8, 2.6);
export const cardamom = oval(mottled('#76843a #a5ad5e', 0.35, 1), 20, 10, [0.5, 1, 0.4]);
export const rosePetal = leaf(mottled('#8f1238 #d0386a', 0.3, 4), 15, 13);
export const almond = leaf(mottled('#c88c44 #f4dca8', 0.45), 24, 11);
export const cashew = spindle(
  { size: [27, 13], thickness: 12, material: mottled('#b86c20 #eabc6c', 0.6), bend: 19, perch: 0.8 },
  [1, 0.9, 1],
  4,
);

const anisePod = spindle(
  { size: [20, 9], thickness: 10, material: mottled('#47200e #7d401c', 0.55, 2), perch: 1 },
  [0.6, 1, 0.3],
);
export const starAnise = around(8, 22, anisePod);

function chilli(skin: Material, length: number, width: number): Piece {
  const stalk = spindle(
    { size: [20, 4], thickness: 4, material: mottled('#4c6420 #6f8430', 0.3), bend: 5, perch: 0.8 },
    [0.7, 0.7, 1.6],
    8,
  );
  return varied(() => {
    const bend = random(-20, 20);
    const pod = spindle(
      { size: [length, width], thickness: width, material: skin, bend, ragged: [2, 30], perch: 0.9 },
      [0.9, 1, 0.9, 0.7, 0.25],
      8,
    );
    return group(at(-length - 12, bend, 0, stalk), pod);
  });
}

const greenSkin = mottled('#2a5c10 #5c8e1c', 0.95, 0.8);
export const greenChilli = chilli(greenSkin, 78, 13);
export const redChilli = chilli(mottled('#5e0a06 #a3160a', 0.9, 4), 66, 16);
export const chilliRing = group(
  disc({ size: [11, 10], thickness: 3, material: mottled('#7c9030 #cfc878', 0.6, 2), perch: 1 }),
  hoop({ size: [16, 14], thickness: 7, material: greenSkin, ragged: [1.5, 12], perch: 0.9 }, 0.45),
);
