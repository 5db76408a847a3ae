import { gradient, hex, mix, shade } from '../relief/colour';
import { at, group, varied } from '../relief/layout';
import { distance, ease } from '../relief/maths';
import { cloud, lumps, noise, random } from '../relief/random';
import { type Piece } from '../relief/scene';
import { block, type Body, disc, hoop, type Material, spindle } from '../relief/solid';

const [CHAR, HERB, CHILLI] = [hex('#1c0d08'), hex('#3d5a16'), hex('#9c1e0a')];

/** Cooked muscle in `colours` from dark to light, blackened on its high points by `char` (0 to 1). */
export function flesh(colours: string, char = 0, crust = 0.5): Material {
  const tint = gradient(colours);
  return ({ u, v, rise, tone }) => {
    const fibre = noise(u * 0.2, v + 7 * noise(u, v, 45), 8);
    const fold = lumps(u * 0.6, v + 6 * noise(u, v, 20), 50);
    const crumb = lumps(u, v, 17) + 0.4 * noise(u, v, 6);
    const heat = cloud(v, u, 54) + 0.35 * crumb + 0.4 * fold + 0.3 * ease(0.9, 0.55, rise) + char - 1.1;
    const browning = char && ease(-0.65, 0.2, heat);
    const burnt = char && ease(-0.05, 0.4, heat) * Math.min(1, char * 1.7);
    const cooked = tint(0.36 + 0.2 * tone + 0.35 * cloud(u, v, 36) + 0.2 * fibre + 0.55 * fold - 0.5 * browning);
    const spiced = shade(cooked, 1 - 0.7 * ease(0.5, 0.75, noise(v, u, 5)));
    return {
      colour: mix(spiced, CHAR, burnt * 0.96),
      gloss: 0.82 - 0.3 * burnt,
      bump: 12 * fold + 2 * fibre * (1 - crust) + (1 + 3.4 * crust) * crumb,
    };
  };
}

/** Grilled mince flecked with herbs and chilli, with `ridges` left by the cook's fingers. */
export function mince(colours: string, char: number, ridges = 0): Material {
  const meat = flesh(colours, char, 1);
  return (point) => {
    const { u, v, along } = point;
    const { colour, gloss, bump = 0 } = meat(point);
    const ridge = ridges && Math.cos(along * ridges * Math.PI + 1.6 * noise(u, v, 70));
    const herbed = mix(colour, HERB, ease(0.52, 0.62, noise(u + 90, v, 14)));
    const flecked = mix(herbed, CHILLI, ease(0.64, 0.74, noise(v, u + 40, 10)));
    return {
      colour: shade(flecked, 1 - 0.3 * ridge * point.rise),
      gloss: gloss * 0.9,
      bump: bump * 0.6 + 3 * lumps(v, u, 13) + 3 * ridge,
    };
  };
}

/** Cuts `count` slanting gashes, showing the paler meat inside. */
export function slashed(meat: Material, inside: string, count: number): Material {
  const pale = hex(inside);
  return (point) => {
    const { u, v, along, across, rise } = point;
    const { colour, gloss, bump = 0 } = meat(point);
    const phase = (along + 0.22 * across + 0.08 * across * across + 0.02 * noise(u, v, 25)) * count;
    const gap = Math.abs(phase - Math.round(phase));
    const open = ease(0.45, 0.95, rise) * ease(0.22, 0.12, along);
    const cut = ease(0.2 * open + 0.001, 0, gap + 0.04 * noise(v, u, 12)) * open;
    const seared = shade(colour, 1 - 0.7 * ease(0.36, 0.16, gap) * open * ease(-0.5, 0.4, noise(u, v, 30)));
    return { colour: mix(seared, shade(pale, 0.85 + 0.3 * noise(u, v * 0.3, 4)), cut), gloss, bump: bump - 9 * cut };
  };
}

const ivory = gradient('#4a220e #ac7a42 #e2c898');
const boneMaterial: Material = ({ u, v, along, rise }) => ({
  colour: ivory(0.35 + 0.4 * rise + 0.5 * cloud(u * 0.4, v, 24) - 0.6 * ease(0.2, -0.9, along)),
  gloss: 0.6,
  bump: cloud(u * 0.3, v, 14),
});

const bone = (length: number, width: number, bend = 0): Piece =>
  spindle(
    { size: [length, width], thickness: width, material: boneMaterial, ragged: [3, 22], bend, perch: 0.8 },
    [0.8, 0.66, 0.6, 0.56, 0.58, 0.7, 1, 0.9],
    12,
  );

export const chunk = (material: Material, size: number, perch = 0.1): Piece =>
  varied(() => {
    const half = size * random(0.88, 1.12);
    const ragged: [number, number] = [half * 0.13, half * 0.6];
    const sides = random() < 0.6 ? 4 : 5;
    return block({ size: [half * 1.15, half * 0.95], thickness: half * 0.68, material, ragged, perch }, sides);
  });

/** A drumstick or shank, `length` from its middle to either end, with the bone pointing forwards. */
export function leg(material: Material, length: number, girth = 0.42): Piece {
  const width = length * girth;
  const meat = spindle(
    { size: [length * 0.8, width], thickness: width * 0.8, material, ragged: [width * 0.1, width * 0.7], perch: 0 },
    [0.85, 1, 1, 0.78, 0.46, 0.33],
    4,
  );
  return group(at(length * 0.68, 0, 0, bone(length * 0.36, length * 0.135)), at(-length * 0.2, 0, 0, meat));
}

/** A thigh and drumstick, still joined at the knee. */
export function wholeLeg(material: Material): Piece {
  const thigh = spindle({ size: [185, 128], thickness: 70, material, ragged: [15, 80], perch: 0 }, [0.9, 1, 0.7], 3);
  return group(at(140, -5, 22, leg(material, 225, 0.4)), at(-135, 20, -32, thigh));
}

export function chop(material: Material): Piece {
  const body: Body = { size: [178, 104], thickness: 34, material, ragged: [10, 55], bend: -40, perch: 0.05 };
  return group(at(205, -36, -2, bone(125, 21, -10)), spindle(body, [0.9, 1, 0.9, 0.45, 0.3], 4));
}

const marrow = gradient('#2e1208 #7c4424');
const sawnBone: Material = (point) => {
  const hollow = ease(1, 0.75, distance((point.along - 0.74) / 0.19, point.across / 0.62));
  const { colour, gloss, bump = 0 } = boneMaterial(point);
  return { colour: mix(colour, marrow(0.5 + cloud(point.u, point.v, 12)), hollow), gloss, bump: bump - 8 * hollow };
};

/** A piece of meat around a sawn bone that shows its marrow. */
export function nalli(material: Material, size: number): Piece {
  const shaft = spindle(
    { size: [size * 0.9, size * 0.36], thickness: size * 0.3, material: sawnBone, ragged: [2, 25], perch: 0.45 },
    [0.85, 0.85, 1],
    10,
  );
  return group(at(size * 0.6, 0, 0, shaft), at(-size * 0.35, 0, 0, chunk(material, size, 0)));
}

export const seekh = (material: Material, length: number): Piece =>
  varied(() =>
    spindle(
      { size: [length, 58], thickness: 44, material, ragged: [6, 42], bend: random(-8, 8), perch: 0 },
      [0.92, 1, 0.94, 1, 0.92],
      44,
    ),
  );

export const patty = (material: Material): Piece =>
  disc({ size: [118, 114], thickness: 30, material, ragged: [5, 50], perch: 0.9 });

const polished: Material = () => ({ colour: hex('#c4c0ba'), gloss: 0.9, metal: 0.8 });
export const skewer = (length: number): Piece =>
  group(
    spindle({ size: [length, 6], thickness: 6, material: polished, perch: 1 }, [1, 1, 1, 1, 1, 1, 1, 1, 0.3], 40),
    at(-length - 20, 0, 0, hoop({ size: [28, 28], thickness: 6, material: polished, perch: 1 }, 0.36)),
  );
