import type { ReactElement } from 'react';
import type { ColorName } from '@/constants/theme';
import { classes } from './classes';
import { Icon, type Glyph } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

const grounds = { plain: '', filled: 'bg-fill', white: 'border border-line bg-white', veil: 'bg-veil' };

interface IconButtonProps extends Omit<TappableProps, 'children'> {
  icon: Glyph;
  /** Read by screen readers. */
  label: string;
  /** `veil` is for orange and dark headers. */
  variant?: keyof typeof grounds;
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color = variant === 'veil' ? 'white' : 'ink',
  className,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Tappable
      aria-label={label}
      className={classes('h-target w-target items-center justify-center rounded-full', grounds[variant], className)}
      {...props}
    >
      <Icon icon={icon} size={22} color={props.disabled ? 'mist' : color} />
    </Tappable>
  );
}
