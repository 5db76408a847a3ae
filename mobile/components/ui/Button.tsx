import type { ReactElement } from 'react';
import type { ColorName } from '@/constants/theme';
import { classes } from './classes';
import { Icon, type Glyph } from './Icon';
import { Spinner } from './Spinner';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

const variants = {
  primary: { box: 'bg-brand-strong', color: 'white' },
  secondary: { box: 'border border-mist bg-white', color: 'ink' },
  tinted: { box: 'border border-brand bg-brand-tint', color: 'brand-strong' },
  green: { box: 'bg-success', color: 'white' },
  danger: { box: 'bg-danger', color: 'white' },
  link: { box: '', color: 'brand-strong' },
  'danger-link': { box: '', color: 'danger' },
} satisfies Record<string, { box: string; color: ColorName }>;

export type ButtonVariant = keyof typeof variants;

export interface ButtonProps extends Omit<TappableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  icon?: Glyph;
  /** 44 tall instead of 52. */
  compact?: boolean;
  /** Shows a spinner and ignores presses, without losing keyboard focus. */
  busy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  compact = false,
  busy = false,
  disabled,
  onPress,
  className,
  ...props
}: ButtonProps): ReactElement {
  const isLink = variants[variant].box === '';
  const color = disabled ? 'muted' : variants[variant].color;
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={busy ? undefined : onPress}
      className={classes(
        'flex-row items-center justify-center gap-2 rounded-control py-2',
        compact || isLink ? 'min-h-target px-3' : 'min-h-button px-4',
        disabled && !isLink ? 'bg-line' : variants[variant].box,
        className,
      )}
      {...props}
    >
      {busy ? <Spinner color={color} /> : icon && <Icon icon={icon} size={18} color={color} strokeWidth={2.25} />}
      <Text variant={compact ? 'body' : 'strong'} weight="bold" color={color} className="shrink text-center">
        {label}
      </Text>
    </Tappable>
  );
}
