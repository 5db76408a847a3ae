import type { ReactElement } from 'react';
import { View } from 'react-native';
import { classes } from './classes';
import { Icon, type Glyph } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: Glyph;
  /** `radio` for one choice of several, `checkbox` for a filter, `button` for a shortcut. */
  role?: 'radio' | 'checkbox' | 'button';
  disabled?: boolean;
}

/** The pill is 36 tall inside a 44-point target, so wrapped rows need only `gap-x-2`. */
export function Chip({ label, onPress, selected = false, icon, role = 'button', disabled }: ChipProps): ReactElement {
  const color = selected ? 'brand-strong' : 'muted';
  return (
    <Tappable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      onPress={onPress}
      className="min-h-target min-w-target max-w-full justify-center rounded-full py-1"
    >
      <View
        className={classes(
          'min-h-9 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 py-1',
          selected ? 'border-brand bg-brand-tint' : 'border-fill bg-fill',
          disabled && 'opacity-50',
        )}
      >
        {icon && <Icon icon={icon} size={15} color={color} />}
        <Text variant="label" color={color} className="shrink">
          {label}
        </Text>
      </View>
    </Tappable>
  );
}
