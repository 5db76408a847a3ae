import { type Colour } from './colour';
import { clamp, curve, distance, dome, lerp, TAU } from './maths';
import { noise, random } from './random';
import { offset, type Piece } from './scene';

/** A point on a solid. `u` and `v` are for textures; `along` and `across` run from -1 to 1; `tone` is fixed per solid. */
export interface Point {
  u: number;
  v: number;
  along: number;
  across: number;
  /** 0 at the outline and 1 on top. */
  rise: number;
  tone: number;
}

export type Material = (point: Point) => { colour: Colour; gloss: number; bump?: number; metal?: number };

export interface Body {
  /** Half the length and half the width. */
  size: [number, number];
  thickness: number;
  material: Material;
  /** How far the outline wanders, and the size of those wanderings. */
  ragged?: [number, number];
  /** How far the tips curl sideways. */
  bend?: number;
  /** 0 beds it into what lies below; 1 perches it on top. */
  perch?: number;
}

/** Lays a body whose `form` gives its rise at each point, resting on whatever is already there. */
export function solid(body: Body, form: (along: number, across: number) => number): Piece {
  const { size, thickness, material, ragged: [wander, wavelength] = [0, 1], bend = 0, perch = 0.5 } = body;
  const [length, width] = size;
  return (scene, spot) => {
    const [shift, tone] = [random(0, 5000), random()];
    const probe = (a: number, b: number): number => scene.heightAt(offset(spot, a * length, b * width + bend * a * a));
    const tiltU = clamp((probe(0.6, 0) - probe(-0.6, 0)) / (1.2 * length), -0.3, 0.3);
    const tiltV = clamp((probe(0, 0.6) - probe(0, -0.6)) / (1.2 * width), -0.25, 0.25);
    const supports = [-0.8, -0.4, 0, 0.4, 0.8].flatMap((a) =>
      [-0.5, 0, 0.5].map((b) => probe(a, b) - a * length * tiltU - b * width * tiltV),
    );
    const base = lerp(supports.reduce((a, b) => a + b) / supports.length, Math.max(...supports), perch) - spot.depth;

    scene.paint(spot, length + wander, width + wander + Math.abs(bend), (x, y, under) => {
      const [u, v] = [x + shift, y - shift];
      const along = (x + (wander && wander * noise(u, v, wavelength))) / length;
      const across = (y + (wander && wander * noise(v, u, wavelength)) - bend * along * along) / width;
      const rise = form(along, across);
      if (!(rise > 0)) return undefined;
      const { colour, gloss, metal, bump = 0 } = material({ u, v, along, across, rise, tone });
      const height = base + x * tiltU + y * tiltV + rise * thickness + bump;
      return height > under ? { height, colour, gloss, metal } : undefined;
    });
  };
}

/** A long round body whose width follows `outline` from tip to tip. Higher `blunt` squares off the tips. */
export const spindle = (body: Body, outline = [1, 1], blunt = 2): Piece =>
  solid(body, (along, across) => {
    const width = curve(outline, (along + 1) / 2) * Math.sqrt(1 - Math.abs(along) ** blunt);
    return width * dome(across / width);
  });

/** A flat-topped round or oval body. */
export const disc = (body: Body): Piece => solid(body, (along, across) => dome(distance(along, across) ** 4));

/** A hoop whose band takes up `band` of its radius. */
export const hoop = (body: Body, band: number): Piece =>
  solid(body, (along, across) => dome((distance(along, across) - 1 + band / 2) / (band / 2)));

/** A knife-cut lump: a rounded polygon under a few sloping faces. */
export function block(body: Body, sides: number): Piece {
  const edges = Array.from({ length: sides }, (_, i) => {
    const turn = ((i + random(-0.16, 0.16)) / sides) * TAU;
    const reach = random(0.74, 0.9);
    return { x: Math.cos(turn) / reach, y: Math.sin(turn) / reach };
  });
  const [ridge, lean] = [random(-0.4, 0.4), random(-1, 1)];
  return solid(body, (along, across) => {
    const outward = edges.reduce((sum, { x, y }) => sum + Math.max(0, along * x + across * y) ** 6, 0);
    return dome(outward ** 0.3) * (1.05 - 0.3 * distance(across + lean * along - ridge, 0.12));
  });
}
