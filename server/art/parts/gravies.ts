import { gradient, hex, mix, shade } from '../relief/colour';
import { distance, dome, ease, TAU } from '../relief/maths';
import { cloud, lumps, noise, random } from '../relief/random';
import { blur, type Piece, type Surface } from '../relief/scene';

export interface Gravy {
  /** Dark to light. */
  colours: string;
  oil: string;
  /** From 0, when none has separated, to 1. */
  oiliness: number;
  /** From 0 for a broth to 1 for a coarse masala. */
  body: number;
}

const SPICE = hex('#3a1406');

/** The gravy at a point; `pooling` draws more oil there. */
function sampler({ colours, oil, oiliness, body }: Gravy): (u: number, v: number, pooling: number) => Surface {
  const [tint, fat, shift] = [gradient(colours), hex(oil), random(0, 3000)];
  return (x, y, pooling) => {
    const u = x + shift + 12 * noise(x, y, 110);
    const v = y + 12 * noise(y, x, 110);
    const swell = cloud(u, v, 75);
    const pulp = lumps(u, v, 26) + 0.45 * noise(v, u, 12) + 0.22 * noise(u, v, 5);
    const droplet = ease(0.58, 0.68, noise(v, u, 15)) * oiliness;
    const slick = Math.max(droplet, ease(0, 0.3, pooling + oiliness * 0.7 - 0.7 - swell - 0.3 * pulp * body));
    const sauce = mix(
      tint(0.5 + 0.42 * swell + (pulp - 0.3) * (0.08 + 0.55 * body)),
      shade(fat, 0.8 + 0.3 * pulp),
      slick * 0.85,
    );
    return {
      height: (2.5 + 8 * body ** 0.5) * Math.max(swell, -0.4) + pulp * (0.2 + 5 * body) * (1 - slick) + droplet * 0.6,
      colour: mix(sauce, SPICE, ease(0.6, 0.8, noise(u, v, 5)) * (0.4 + 0.5 * body)),
      gloss: 0.8 + 0.2 * slick,
    };
  };
}

/** Fills the vessel below to `depth`, with oil gathering at the wall and a tide mark above it. */
export function pour(gravy: Gravy, radius: number, depth: number): Piece {
  return (scene, spot) => {
    const [sample, level] = [sampler(gravy), scene.heightAt(spot) + depth];
    scene.paint(spot, radius, radius, (u, v, under) => {
      if (distance(u, v) > radius) return undefined;
      const surface = sample(u, v, ease(26, 0, level - under) * (0.4 + gravy.oiliness));
      const dry = under - level - surface.height;
      if (dry < 0) return { ...surface, height: level + surface.height };
      const cover = 0.8 * ease(10 + 9 * noise(u, v, 35), 0, dry);
      return { ...surface, colour: shade(surface.colour, 0.8), height: under, cover };
    });
  };
}

/** Spoons gravy over what is there: it banks up in the hollows and clings in patches on top. */
export function baste(gravy: Gravy, radius: number, cling = 0.5): Piece {
  return (scene, spot) => {
    const [sample, settled] = [sampler(gravy), blur(scene.height, 9)];
    scene.paint(spot, radius, radius, (u, v, under, index) => {
      const reach = ease(radius, radius - 25, distance(u, v));
      if (!reach) return undefined;
      const hollow = settled[index]! - under;
      const surface = sample(u, v, ease(0, 6, hollow) * 0.95);
      const patch = ease(-0.35, 0.35, cloud(u, v, 45) + cling * 2 - 1);
      const cover = reach * Math.max(ease(0, 3, hollow), patch * 0.7);
      return { ...surface, height: under + reach * (Math.max(0, hollow) * 0.45 + surface.height * patch * 0.3), cover };
    });
  };
}

/** A spiral of cream or ghee, thinning as it leaves the spoon. */
export function drizzle(code: string, radius: number, turns: number, width: number): Piece {
  const colour = hex(code);
  return (scene, spot) => {
    const settled = blur(scene.height, 3);
    scene.paint(spot, radius + 40, radius + 40, (x, y, under, index) => {
      const [u, v] = [x + 13 * noise(x, y, 80) + 3 * noise(x, y, 20), y + 13 * noise(y, x, 80)];
      const [pitch, turn] = [radius / turns, Math.atan2(v, u) / TAU];
      const wound = Math.round(distance(u, v) / pitch - turn) + turn;
      const half = width * (1 + 0.6 * noise(u, v, 60)) * ease(turns, turns * 0.4, wound) * ease(0, 0.3, wound);
      const rise = dome((distance(u, v) - wound * pitch) / half);
      if (!(rise > 0)) return undefined;
      const cover = ease(0.2, 1.05, rise + 0.12 * cloud(u, v, 16)) ** 2 * ease(0, 6, half);
      return { height: under + cover * (Math.max(0, settled[index]! - under) + 2), colour, gloss: 0.8, cover };
    });
  };
}

/** Draws the back of a spoon round a thick porridge, and fills the furrow with ghee. */
export function swirl(radius: number, ghee: string): Piece {
  const colour = hex(ghee);
  return (scene, spot) =>
    scene.paint(spot, radius, radius, (u, v, under) => {
      const [outward, turn] = [distance(u, v) + 20 * noise(u, v, 120), Math.atan2(v, u)];
      const reach = ease(radius, radius - 70, distance(u, v));
      const furrow = Math.sin(outward / 17 - turn) * reach;
      const strands = noise(outward * 3 + u * 0.3, v * 0.3, 14) * reach;
      const cover = 0.9 * ease(-0.55, -0.85, furrow + 0.3 * noise(v, u, 70));
      return { height: under + 8 * Math.max(furrow, -0.7) + 0.9 * strands * (1 - cover), colour, gloss: 1, cover };
    });
}
