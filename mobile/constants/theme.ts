/** Every design token. Tailwind's classes are generated from this file. */

export const colors = {
  /** For heroes, icons and large type. White on it is too faint for small text: use `brand-strong` there. */
  brand: '#EA4B14',
  'brand-strong': '#C23D0F',
  'brand-tint': '#FFF7ED',
  'brand-soft': '#FFE4D1',
  ink: '#0F172A',
  'ink-raised': '#1E293B',
  muted: '#475569',
  hint: '#64748B',
  mist: '#CBD5E1',
  white: '#FFFFFF',
  ground: '#F6F6F7',
  fill: '#EFF0F2',
  line: '#EBEBEB',
  success: '#15803D',
  'success-tint': '#DCFCE7',
  warning: '#B45309',
  'warning-tint': '#FEF3C7',
  danger: '#B91C1C',
  'danger-tint': '#FEE2E2',
  'non-veg': '#8A3B12',
  /** Maps. */
  land: '#F3EFE8',
  'land-line': '#DED7CB',
  'main-road': '#FFF1CC',
  'main-road-edge': '#E8CF94',
  scrim: 'rgba(15, 23, 42, 0.55)',
  veil: 'rgba(255, 255, 255, 0.18)',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

/** One family per weight, because Android cannot pick a weight within a family loaded at run time. */
export const fonts = {
  medium: 'PlusJakartaSans_500Medium',
  semibold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
  extrabold: 'PlusJakartaSans_800ExtraBold',
} as const;

/** Font size and line height, in points. */
export const typeScale = {
  display: [28, 34],
  title: [20, 26],
  heading: [17, 23],
  // Safari zooms the page when a field with smaller text takes focus.
  input: [16, 22],
  strong: [15, 21],
  body: [14, 20],
  label: [13, 18],
  caption: [12, 16],
} as const;

export const radii = { control: 12, card: 16, sheet: 24, panel: 32 } as const;

export const sizes = { target: 44, field: 48, button: 52, gutter: 16 } as const;

export const maxWidths = { dialog: 440, page: 640, wide: 1280 } as const;

/** Passed as `style`: toggling a shadow class makes NativeWind remount the view on phones. */
export const shadows = {
  floating: { boxShadow: '0 8px 24px rgba(15, 23, 42, 0.16)' },
  raised: { boxShadow: '0 1px 3px rgba(15, 23, 42, 0.14)' },
} as const;
