import { type Colour, gradient, hex, mix, shade } from '../relief/colour';
import { around, at, group } from '../relief/layout';
import { distance, dome, ease } from '../relief/maths';
import { cloud, noise } from '../relief/random';
import { type Piece } from '../relief/scene';

/** A vessel's material at a point `inset` units in from its lip. */
export type Ware = (
  u: number,
  v: number,
  inset: number,
) => { colour: Colour; gloss: number; bump: number; metal?: number };

const nearestDent = (a: number, b: number): number => ((a % 22) - 11) ** 2 + ((b % 38) - 19) ** 2;

/** Shallow dents in staggered rows, as a hammer leaves them. */
function dents(x: number, y: number): number {
  const [u, v] = [x + 5 * noise(x, y, 30) + 2200, y + 5 * noise(y, x, 30) + 1900];
  return Math.min(nearestDent(u, v), nearestDent(u + 11, v + 19)) / 150;
}

function hammered(colours: string): Ware {
  const tint = gradient(colours);
  return (u, v, inset) => ({
    colour: tint(0.6 + 0.4 * cloud(u, v, 90)),
    gloss: 0.7,
    metal: 0.85,
    bump: 1.3 * dents(u, v) * ease(10, 18, inset),
  });
}

export const copper = hammered('#8a4122 #e08e5c');
export const brass = hammered('#94601c #e8b050');
export const steel = hammered('#8f8b86 #d2cec8');

export const iron: Ware = (u, v) => ({
  colour: shade(hex('#272220'), 1 + 0.5 * cloud(u, v, 50)),
  gloss: 0.48,
  bump: 0.25 * noise(u, v, 5) + noise(u, v, 40),
});

const terracotta = gradient('#6e3018 #b55f34');
export const clay: Ware = (u, v, inset) => ({
  colour: terracotta(0.65 + 0.4 * cloud(u, v, 80)),
  gloss: 0.3,
  bump: 0.5 * noise(inset, 0, 6) + 0.2 * noise(u, v, 5),
});

const teak = gradient('#6b3d1c #a86c38 #c9935a');
export const wood: Ware = (u, v) => {
  const grain = cloud(u * 0.05, v + 25 * noise(u, v, 240), 18);
  return { colour: teak(0.5 + 0.5 * grain), gloss: 0.3, bump: 0.4 * grain };
};

const driedLeaf = gradient('#8a6532 #c9a868 #e3cd96');
export const arecaLeaf: Ware = (u, v) => {
  const vein = cloud(Math.atan2(v, u) * 400, distance(u, v) * 0.08, 22);
  return { colour: driedLeaf(0.55 + 0.5 * vein), gloss: 0.2, bump: 2.5 * vein };
};

/** Speckled stoneware with a painted lip and a ring of dots. */
export function glazed(body: string, lip: string): Ware {
  const [ground, paint] = [hex(body), hex(lip)];
  return (u, v, inset) => {
    const dot = distance(inset - 29, 5 * Math.sin(Math.atan2(v, u) * 36)) < 3.6;
    const painted = dot ? 0.9 : ease(12, 8, inset + 2 * noise(u, v, 25));
    const colour = mix(ground, paint, painted + 0.5 * ease(0.75, 0.9, noise(u, v, 4)));
    return { colour: shade(colour, 0.95 + 0.1 * cloud(u, v, 90)), gloss: 0.8, bump: 0.5 * noise(u, v, 50) };
  };
}

/** A round vessel with a rolled lip, a flange of `rim` units and a curved wall. */
export function bowl(ware: Ware, radius: number, rim = 20, depth = radius * 0.26): Piece {
  return (scene, spot) => {
    const floor = Math.min(scene.heightAt(spot), 60) + 28;
    scene.paint(spot, radius, radius, (u, v) => {
      const inset = radius - distance(u, v);
      if (inset < 0) return undefined;
      const { bump, ...finish } = ware(u, v, inset);
      const wall = ease(rim + depth * 1.1, rim - 6, inset) * depth - Math.min(inset, rim) * 0.3;
      return { height: floor + wall + 6 * dome(inset / 7 - 1) + bump, ...finish };
    });
  };
}

export const plate = (ware: Ware, radius = 425): Piece => bowl(ware, radius, 40, 26);

/** A rounded rectangular board or, with a `lip`, a tray. */
export function tray(ware: Ware, length: number, width: number, corner: number, lip = 0): Piece {
  const beyond = (position: number, half: number): number => Math.max(0, Math.abs(position) - half + corner);
  return (scene, spot) =>
    scene.paint(spot, length, width, (u, v) => {
      const inset = corner - distance(beyond(u, length), beyond(v, width));
      if (inset < 0) return undefined;
      const { bump, ...finish } = ware(u, v, inset);
      return { height: 26 + 9 * dome(1 - Math.min(1, inset / 9)) + lip * ease(48, 10, inset) + bump, ...finish };
    });
}

function handle(ware: Ware): Piece {
  return (scene, spot) =>
    scene.paint(spot, 110, 110, (u, v) => {
      const rise = dome((distance(u, v * 0.9) - 78) / 12);
      if (!rise || u < -30) return undefined;
      const { bump, ...finish } = ware(u, v, 0);
      return { height: 34 + 12 * rise + bump, ...finish };
    });
}

export const karahi = (ware: Ware, handles: Ware, degrees: number): Piece =>
  group(at(0, 0, degrees, around(2, 405, handle(handles))), bowl(ware, 410, 16));

/** A pot whose belly shows beyond its neck. */
export function handi(ware: Ware): Piece {
  const belly: Piece = (scene, spot) =>
    scene.paint(spot, 440, 440, (u, v) => {
      const rise = dome(Math.max(0, distance(u, v) - 370) / 68);
      if (!rise) return undefined;
      const { bump, ...finish } = ware(u, v, 50);
      return { height: 50 + 42 * rise + bump, ...finish };
    });
  return group(belly, bowl(ware, 402, 24, 70));
}
