import { clamp, lerp } from './maths';

/** Red, green and blue in linear light. */
export type Colour = [number, number, number];

export function hex(code: string): Colour {
  const channel = (start: number): number => (parseInt(code.slice(start, start + 2), 16) / 255) ** 2.2;
  return [channel(1), channel(3), channel(5)];
}

export function mix(from: Colour, to: Colour, amount: number): Colour {
  const t = clamp(amount);
  return [lerp(from[0], to[0], t), lerp(from[1], to[1], t), lerp(from[2], to[2], t)];
}

export const shade = (colour: Colour, by: number): Colour => [colour[0] * by, colour[1] * by, colour[2] * by];

/** Turns colours such as '#000000 #ff0000 #ffffff' into a gradient read from 0 to 1. */
export function gradient(codes: string): (t: number) => Colour {
  const stops = codes.split(' ').map(hex);
  return (t) => {
    const position = clamp(t) * (stops.length - 1);
    return mix(stops[Math.floor(position)]!, stops[Math.ceil(position)]!, position % 1);
  };
}
