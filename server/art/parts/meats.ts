import { gradient, hex, mix, shade } from '../relief/colour';
import { at, group, row, varied } from '../relief/layout';
import { distance, ease } from '../relief/maths';
import { cloud, lumps, noise, random } from '../relief/random';
import { type Piece } from '../relief/scene';
import { block, disc, hoop, type Material, spindle } from '../relief/solid';
import { mottled } from './garnishes';

const [CHAR, HERB, CHILLI] = [hex('#1c0d08'), hex('#3d5a16'), hex('#9c1e0a')];

/** Cooked muscle in `colours` from dark to light, blackened on its high points by `char` (0 to 1). */
export function flesh(colours: string, char = 0, crust = 0.5): Material {
  const tint = gradient(colours);
  return ({ u, v, rise, tone }) => {
    const fibre = noise(u * 0.16, v + 9 * noise(u, v, 45), 6);
    const fold = lumps(u * 0.7, v, 52);
    const crumb = lumps(u, v, 15) + 0.4 * noise(u, v, 5.5);
    const heat = cloud(v, u, 42) + 0.35 * crumb + 0.4 * fold + 0.3 * ease(0.9, 0.55, rise) + char - 1.15;
    const browning = char && ease(-0.45, 0.2, heat);
    const burnt = char && ease(0, 0.35, heat) * Math.min(1, char * 1.7);
    const cooked = tint(0.4 + 0.2 * tone + 0.3 * cloud(u, v, 36) + 0.13 * fibre + 0.35 * fold - 0.45 * browning);
    const spiced = shade(cooked, 1 - 0.6 * ease(0.6, 0.8, noise(v, u, 4.5)));
    return {
      colour: mix(spiced, CHAR, burnt * 0.96),
      gloss: 0.78 - 0.35 * burnt,
      bump: 9 * fold + 1.3 * fibre * (1 - crust) + 3.2 * crumb * crust,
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
    const herbed = mix(colour, HERB, ease(0.56, 0.68, noise(u + 90, v, 12)));
    const flecked = mix(herbed, CHILLI, ease(0.64, 0.74, noise(v, u + 40, 10)));
    return {
      colour: shade(flecked, 1 - 0.3 * ridge * point.rise),
      gloss: gloss * 0.9,
      bump: bump * 0.65 + 3.5 * ridge,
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
    const open = ease(0.5, 0.85, rise) * ease(0.22, 0.12, along);
    const cut = ease(0.14, 0.03, gap) * open;
    const seared = shade(colour, 1 - 0.7 * ease(0.3, 0.14, gap) * open * ease(-0.5, 0.4, noise(u, v, 30)));
    return { colour: mix(seared, shade(pale, 0.85 + 0.3 * noise(u, v * 0.3, 4)), cut), gloss, bump: bump - 11 * cut };
  };
}

const ivory = gradient('#5c3016 #c29a62 #eedcb4');
const boneMaterial: Material = ({ u, v, along, rise }) => ({
  colour: ivory(0.35 + 0.4 * rise + 0.35 * cloud(u * 0.4, v, 24) - 0.25 * ease(0.6, 1, along)),
  gloss: 0.6,
  bump: cloud(u * 0.3, v, 14),
});

export const bone = (length: number, width: number, bend = 0): Piece =>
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
    return block({ size: [half * 1.15, half * 0.95], thickness: half * 0.62, material, ragged, perch }, sides);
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
export const wholeLeg = (material: Material): Piece =>
  group(
    at(
      -105,
      25,
      -42,
      spindle({ size: [150, 104], thickness: 62, material, ragged: [13, 70], perch: 0 }, [0.9, 1, 0.75], 3),
    ),
    at(115, 0, 24, leg(material, 180)),
  );

export const chop = (material: Material): Piece =>
  group(
    at(150, -26, -4, bone(135, 19, -10)),
    spindle(
      { size: [150, 90], thickness: 36, material, ragged: [9, 50], bend: -32, perch: 0 },
      [0.9, 1, 0.9, 0.45, 0.3],
      4,
    ),
  );

const marrow = gradient('#3d1a0c #8a5630');
/** A sawn marrow bone, seen end on. */
export const marrowBone = (radius: number): Piece => {
  const filling: Material = ({ u, v }) => ({ colour: marrow(0.5 + cloud(u, v, 14)), gloss: 0.9, bump: noise(u, v, 9) });
  const material: Material = (point) => {
    const hollow = ease(0.62, 0.5, distance(point.along, point.across));
    return hollow > 0.5 ? { ...filling(point), bump: noise(point.u, point.v, 9) - 7 * hollow } : boneMaterial(point);
  };
  return disc({ size: [radius * 1.1, radius], thickness: 16, material, ragged: [4, 35], perch: 0.7 });
};

/** A knuckled trotter with its cleft end forwards. */
export const trotter = (material: Material): Piece =>
  group(
    at(-125, 0, 180, bone(55, 36)),
    spindle(
      { size: [135, 60], thickness: 46, material, ragged: [7, 45], perch: 0 },
      [0.7, 0.85, 0.75, 1, 0.8, 0.95],
      6,
    ),
    row(
      0,
      48,
      [-6, 6].map((turn) =>
        at(140, 0, turn, spindle({ size: [54, 30], thickness: 26, material, perch: 0 }, [1, 1, 0.6])),
      ),
    ),
  );

export const seekh = (material: Material, length: number): Piece =>
  varied(() =>
    spindle(
      { size: [length, 52], thickness: 44, material, ragged: [6, 42], bend: random(-8, 8), perch: 0 },
      [0.85, 1, 0.94, 1, 0.85],
      16,
    ),
  );

export const patty = (material: Material): Piece =>
  disc({ size: [100, 96], thickness: 30, material, ragged: [7, 42], perch: 0.9 });

const polished: Material = () => ({ colour: hex('#c4c0ba'), gloss: 0.9, metal: 0.8 });
export const skewer = (length: number): Piece =>
  group(
    spindle({ size: [length, 6], thickness: 6, material: polished, perch: 1 }, [1, 1, 1, 1, 1, 1, 1, 1, 0.3], 40),
    at(-length - 20, 0, 0, hoop({ size: [28, 28], thickness: 6, material: polished, perch: 1 }, 0.36)),
  );

/** A strand of meat pounded into a porridge. */
export const shred = (colours: string): Piece =>
  varied(() =>
    spindle({
      size: [random(22, 48), random(3, 6)],
      thickness: 4,
      material: mottled(colours, 0.7),
      bend: random(-10, 10),
      ragged: [3, 16],
      perch: 0.1,
    }),
  );
