import { gradient, mix, shade } from '../relief/colour';
import { group, spread } from '../relief/layout';
import { distance, ease } from '../relief/maths';
import { cloud, noise, random } from '../relief/random';
import { type Piece } from '../relief/scene';
import { spindle } from '../relief/solid';

export interface Rice {
  /** From the grains that took up most masala to the palest. */
  colours: string;
  /** Colours of the streaks poured over the top. */
  streaks: string;
  /** Half a grain's length. */
  grain: number;
}

/** Loose grains, tinted in drifts across the dish. */
function grains({ colours, streaks, grain }: Rice, count: number, radius: number): Piece {
  const [tint, streak] = [gradient(colours), gradient(streaks)];
  return spread(count, radius, (scene, spot) => {
    const { x, y } = spot;
    const plain = tint(0.62 + 0.65 * noise(x, y, 130) + random(-0.22, 0.22));
    const colour = mix(plain, streak(random()), ease(0.15, 0.4, noise(y + 700, x * 0.6, 75) + random(-0.25, 0.25)));
    const size: [number, number] = [grain * random(0.8, 1.15), random(4.2, 5)];
    spindle(
      { size, thickness: 4.2, material: () => ({ colour, gloss: 0.55 }), bend: random(-4, 4), perch: 0.5 },
      [1, 1],
      3,
    )(scene, spot);
  });
}

/** A heap of rice filling a vessel to `depth`. */
export function riceHeap(rice: Rice, radius: number, depth: number): Piece {
  const colour = shade(gradient(rice.colours)(0.3), 0.7);
  const heap: Piece = (scene, spot) => {
    const level = scene.heightAt(spot) + depth;
    scene.paint(spot, radius, radius, (u, v, under) => {
      const outward = distance(u, v) / radius;
      const height = level + 58 * (1 - outward * outward) + 17 * cloud(u, v, 95);
      return outward < 1 && height > under ? { height, colour, gloss: 0.3 } : undefined;
    });
  };
  const layer = grains(rice, Math.round(radius ** 2 / (rice.grain * 3.2)), radius - 8);
  return group(heap, layer, layer);
}
