import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { classes } from './classes';

export interface TappableProps extends Omit<PressableProps, 'onPress'> {
  onPress?: () => void;
}

const TOGGLED_BY_SPACE = new Set(['radio', 'switch', 'tab', 'checkbox']);

/** The base of everything that can be pressed: a role, a pressed look and the keyboard. */
export function Tappable({ role = 'button', onPress, className, ...props }: TappableProps): ReactElement {
  // react-native-web answers Space on buttons only.
  const spaceKey = TOGGLED_BY_SPACE.has(role) && {
    onKeyDown(event: { key?: string; preventDefault(): void }): void {
      if (event.key !== ' ' || props.disabled) return;
      event.preventDefault();
      onPress?.();
    },
  };
  return (
    <Pressable
      role={role}
      onPress={() => onPress?.()}
      className={classes('active:opacity-70', className)}
      {...spaceKey}
      {...props}
    />
  );
}
