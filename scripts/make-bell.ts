// Synthesises the kitchen's bell: two strikes and a rest, which the app loops. Run with `npx tsx scripts/make-bell.ts`.
import { writeFileSync } from 'node:fs';

const RATE = 11_025;
const SECONDS = 2;
const STRIKES = [
  { at: 0, hertz: 1319 },
  { at: 0.28, hertz: 1047 },
];
// A struck bell's overtones are not whole multiples of its note, and the higher ones die sooner.
const PARTIALS = [
  { ratio: 1, level: 1, decay: 3.5 },
  { ratio: 2.01, level: 0.45, decay: 5 },
  { ratio: 2.76, level: 0.3, decay: 8 },
];

function levelAt(time: number): number {
  let sum = 0;
  for (const { at, hertz } of STRIKES.filter((strike) => strike.at <= time)) {
    const age = time - at;
    for (const { ratio, level, decay } of PARTIALS) {
      sum += Math.min(age / 0.003, 1) * level * Math.exp(-decay * age) * Math.sin(2 * Math.PI * hertz * ratio * age);
    }
  }
  return sum;
}

const levels = Array.from({ length: RATE * SECONDS }, (_, index) => levelAt(index / RATE));
const peak = Math.max(...levels.map(Math.abs));

// 16-bit mono PCM.
const wav = Buffer.alloc(44 + levels.length * 2);
wav.write('RIFF', 0);
wav.writeUInt32LE(wav.length - 8, 4);
wav.write('WAVEfmt ', 8);
wav.writeUInt32LE(16, 16);
wav.writeUInt16LE(1, 20);
wav.writeUInt16LE(1, 22);
wav.writeUInt32LE(RATE, 24);
wav.writeUInt32LE(RATE * 2, 28);
wav.writeUInt16LE(2, 32);
wav.writeUInt16LE(16, 34);
wav.write('data', 36);
wav.writeUInt32LE(levels.length * 2, 40);
levels.forEach((level, index) => wav.writeInt16LE(Math.round((level / peak) * 31_000), 44 + index * 2));
writeFileSync(new URL('../mobile/assets/sounds/bell.wav', import.meta.url), wav);
