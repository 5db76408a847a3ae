import { gradient, hex, mix } from '../relief/colour';
import { at, group, sprinkle, spread, varied } from '../relief/layout';
import { distance, dome, ease } from '../relief/maths';
import { cloud, noise, random } from '../relief/random';
import { type Piece } from '../relief/scene';
import { block, disc, hoop, type Material, solid, spindle } from '../relief/solid';
import { chilliFlake, herbs, mottled } from './garnishes';
import { type Gravy, pour } from './gravies';
import { bowl, type Ware } from './vessels';

function bread(colours: string, blisterSize: number): Material {
  const tint = gradient(colours);
  return ({ u, v, rise }) => {
    const blister = ease(0, 0.95, noise(u, v, blisterSize) + 0.25 * cloud(u, v, 15));
    const baked = 0.16 + 0.2 * cloud(v, u, 90) + 0.9 * blister ** 1.3 + 0.1 * (1 - rise);
    return { colour: tint(baked), gloss: 0.5, bump: 8 * blister + 8 * noise(v, u, 70) + 0.3 * noise(u, v, 6) };
  };
}

export const naan = group(
  solid(
    {
      size: [250, 165],
      thickness: 18,
      material: bread('#f3e0b4 #e8c283 #c98a3e #8a4618 #351a0c', 44),
      ragged: [12, 100],
      perch: 1,
    },
    (along, across) => dome(distance(along, across / (0.85 - 0.25 * along)) ** 6),
  ),
  sprinkle(26, 120, herbs),
);

const flatbread = (material: Material): Piece =>
  disc({ size: [175, 175], thickness: 10, material, ragged: [6, 80], perch: 1 });
export const rotis = spread(2, 34, flatbread(bread('#e2c494 #d2a96c #a86e34 #4a2610', 30)));
export const sheermal = flatbread(bread('#f2c060 #e89a30 #c8641a #7a3410', 36));
export const pav = varied(() => {
  const crust = gradient('#f2dfb2 #e5b566 #b5621e');
  const material: Material = ({ u, v, rise }) => ({ colour: crust(rise ** 2 + 0.12 * cloud(u, v, 40)), gloss: 0.5 });
  return block({ size: [108, 100], thickness: 60, material, perch: 0 }, 4);
});

const [ONION_SKIN, ONION_FLESH] = [hex('#8c3058'), hex('#e8ccc8')];
export const onionRing = varied(() => {
  const radius = random(36, 62);
  const band = random(11, 17) / radius;
  const material: Material = ({ u, v, along, across }) => {
    const skin = ease(1 - band * 0.75, 1 - band * 0.05, distance(along, across));
    return { colour: mix(ONION_FLESH, ONION_SKIN, skin + 0.15 + 0.3 * noise(u, v, 40)), gloss: 0.65 };
  };
  return hoop(
    { size: [radius * random(1, 1.25), radius], thickness: 7, material, ragged: [2.5, 50], perch: 0.95 },
    band,
  );
});
export const onions = sprinkle(6, 55, onionRing);

const [RIND, PITH, pulp] = [hex('#5f9a18'), hex('#f1f0c4'), gradient('#98a42c #d8d066')];
const citrus: Material = ({ u, v, along, across }) => {
  const [outward, turn] = [distance(along, across), Math.atan2(across, along)];
  const sacs = noise(turn * 45 + 300, outward * 16, 4);
  const wall = ease(0.1, 0.04, Math.abs(Math.sin(turn * 4.5)) * outward * 0.7) * 0.8;
  const inside = mix(pulp(0.5 + 0.5 * sacs + 0.3 * noise(u, v, 30)), PITH, wall + ease(0.77, 0.82, outward));
  return { colour: mix(inside, RIND, ease(0.87, 0.92, outward)), gloss: 0.85, bump: 0.7 * sacs - wall };
};
export const limeHalf = disc({ size: [54, 54], thickness: 20, material: citrus, perch: 1 });
export const limeWedge = solid({ size: [66, 58], thickness: 24, material: citrus, perch: 1 }, (along, across) =>
  across < 0 ? 0 : dome(distance(along, across) ** 8) * (1 - 0.5 * across) * dome(Math.max(0, 1 - across * 12)),
);

const [WHITE, yolk] = [hex('#f7f1e2'), gradient('#eda018 #f8cb48')];
export const eggHalf = solid(
  {
    size: [70, 54],
    thickness: 20,
    perch: 0.9,
    material: ({ u, v, along, across }) => {
      const centre = ease(0.6, 0.54, distance((along + 0.12) * 1.25, across));
      return {
        colour: mix(WHITE, yolk(0.5 + cloud(u, v, 16)), centre),
        gloss: 0.6 - 0.4 * centre,
        bump: centre * noise(u, v, 6),
      };
    },
  },
  (along, across) => dome(distance(along, across / (0.97 - 0.12 * along)) ** 8),
);

/** A slice of vegetable threaded between pieces of meat. */
const slab = (colours: string): Piece =>
  varied(() =>
    at(
      0,
      0,
      90 + random(-9, 9),
      spindle(
        { size: [70, 18], thickness: 52, material: mottled(colours, 0.85, 3), bend: 10, ragged: [3, 25], perch: 0 },
        [1, 1],
        8,
      ),
    ),
  );
export const capsicum = slab('#12200a #2a5812 #54801e');
export const onionPetal = slab('#40141e #8c3c50 #d09c88');

const dip = (gravy: Gravy, topping: Piece) => (ware: Ware) =>
  group(bowl(ware, 108, 11, 40), pour(gravy, 96, 26), topping);
export const chutney = dip(
  { colours: '#365814 #5f8428 #8ca648', oil: '#4a7a18', oiliness: 0, body: 0.4 },
  sprinkle(12, 50, herbs),
);
export const raita = dip(
  { colours: '#e4dcc4 #faf5e6', oil: '#eee4c4', oiliness: 0, body: 0.2 },
  group(sprinkle(16, 58, herbs), sprinkle(22, 40, chilliFlake)),
);
export const salan = dip(
  { colours: '#8a4a14 #c88434', oil: '#b03a08', oiliness: 0.6, body: 0.4 },
  sprinkle(6, 45, herbs),
);
