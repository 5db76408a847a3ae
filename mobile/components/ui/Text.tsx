import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { colors, type ColorName } from '@/constants/theme';
import { classes } from './classes';

const weights = { medium: 'font-medium', semibold: 'font-semibold', bold: 'font-bold', extrabold: 'font-extrabold' };

const variants = {
  display: { size: 'text-display', weight: 'extrabold' },
  title: { size: 'text-title', weight: 'extrabold' },
  heading: { size: 'text-heading', weight: 'bold' },
  strong: { size: 'text-strong', weight: 'bold' },
  body: { size: 'text-body', weight: 'medium' },
  label: { size: 'text-label', weight: 'semibold' },
  caption: { size: 'text-caption', weight: 'medium' },
} as const;

/** Text follows the device's size up to double. The largest stops sooner, or one word would not fit a phone's line. */
const mostGrowth: Partial<Record<keyof typeof variants, number>> = { display: 1.5, title: 1.75 };

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  weight?: keyof typeof weights;
  color?: ColorName;
  /** Makes the text a heading for screen readers. */
  level?: 1 | 2 | 3;
}

/** Size, weight and colour come from props; `className` is for layout. */
export function Text({
  variant = 'body',
  weight,
  color = 'ink',
  level,
  className,
  style,
  ...props
}: TextProps): ReactElement {
  const preset = variants[variant];
  // A browser keeps text in a row as wide as its longest word, such as an e-mail address, unless told otherwise.
  const yields = /\b(flex-1|shrink)\b/.test(className ?? '');
  return (
    <NativeText
      maxFontSizeMultiplier={mostGrowth[variant] ?? 2}
      className={classes(preset.size, weights[weight ?? preset.weight], yields && 'web:min-w-0', className)}
      style={[{ color: colors[color] }, style]}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...props}
    />
  );
}
