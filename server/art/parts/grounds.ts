import { gradient, hex, mix, shade } from '../relief/colour';
import { distance, ease } from '../relief/maths';
import { cloud, noise } from '../relief/random';
import { type Piece } from '../relief/scene';

const EVERYWHERE = 800;

/** A painted plaster or stone top. */
export function stone(colours: string): Piece {
  const tint = gradient(colours);
  return (scene, spot) =>
    scene.paint(spot, EVERYWHERE, EVERYWHERE, (u, v) => {
      const trowel = cloud(u, v, 70);
      return {
        height: trowel * 2 + 0.2 * noise(u, v, 7),
        colour: tint(0.5 + 0.4 * cloud(u, v, 330) + 0.2 * trowel),
        gloss: 0.15,
      };
    });
}

export function planks(colours: string): Piece {
  const tint = gradient(colours);
  return (scene, spot) =>
    scene.paint(spot, EVERYWHERE, EVERYWHERE, (u, v) => {
      const plank = Math.round(v / 210);
      const gap = ease(100, 104, Math.abs(v - plank * 210));
      const grain = cloud(u * 0.04 + plank * 90, v + 22 * noise(u + plank * 400, v, 260), 20);
      const colour = shade(tint(0.5 + 0.45 * grain + 0.2 * Math.sin(plank * 5)), 1 - 0.75 * gap);
      return { height: grain * 0.6 - gap * 3, colour, gloss: 0.25 };
    });
}

/** A rumpled napkin with a striped border and block-printed flowers. */
export function napkin(cloth: string, print: string): Piece {
  const [ground, ink] = [hex(cloth), hex(print)];
  return (scene, spot) =>
    scene.paint(spot, 400, 400, (x, y) => {
      const fold = noise(x * 0.3, y + 50 * noise(x, y, 230), 140);
      const [u, v] = [x + 9 * noise(x, y, 150), y + 10 * fold];
      const inset = 380 - Math.max(Math.abs(u), Math.abs(v));
      if (inset < 0) return undefined;
      const [a, b] = [((u + v + 1200) % 84) - 42, ((u - v + 1200) % 84) - 42];
      const flower = inset > 66 && distance(a, b) < 13 + 6 * Math.cos(6 * Math.atan2(a, b)) && distance(a, b) > 4;
      const stripe = Math.abs(inset - 26) < 7 || Math.abs(inset - 44) < 2.5;
      const colour = shade(mix(ground, ink, flower || stripe ? 0.8 : 0), 1 + 0.14 * noise(u, v, 3));
      return {
        height: 3 + 15 * (1 - distance(fold, 0.1)) ** 3 * (1.3 + noise(y, x, 260)) * ease(-30, 60, inset),
        colour,
        gloss: 0,
      };
    });
}

/** A square-cut piece of banana leaf that follows the surface below it. */
export function bananaLeaf(length: number, width: number, rounding = 14): Piece {
  const green = gradient('#1a4410 #35701c #6c9a30');
  return (scene, spot) =>
    scene.paint(spot, length, width, (u, v, under) => {
      if (Math.abs(u / length) ** rounding + Math.abs(v / width) ** rounding > 1) return undefined;
      const rib = noise(u + v * 0.2, 0, 8);
      return {
        height: under + 4 + rib * 0.7 + 2.5 * noise(u, v * 0.2, 50),
        colour: green(0.45 + 0.2 * rib + 0.3 * noise(u, v, 220)),
        gloss: 0.5,
      };
    });
}
