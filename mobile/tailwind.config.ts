import type { Config } from 'tailwindcss';
import { colors, fonts, maxWidths, radii, sizes, typeScale } from './constants/theme';

function mapTokens<In, Out>(tokens: Record<string, In>, convert: (value: In) => Out): Record<string, Out> {
  return Object.fromEntries(Object.entries(tokens).map(([name, value]) => [name, convert(value)]));
}

const px = (points: number): string => `${points}px`;

export default {
  content: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset ships no module typings
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // `font-bold` and its siblings choose a family instead; see `fonts`.
  corePlugins: { fontWeight: false },
  theme: {
    colors,
    fontFamily: mapTokens(fonts, (family) => [family, 'system-ui', 'sans-serif']),
    fontSize: mapTokens(typeScale, ([size, lineHeight]): [string, string] => [px(size), px(lineHeight)]),
    extend: {
      borderRadius: mapTokens(radii, px),
      spacing: mapTokens(sizes, px),
      maxWidth: mapTokens(maxWidths, px),
    },
  },
} satisfies Config;
