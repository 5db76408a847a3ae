import type { ReactElement } from 'react';
import { View } from 'react-native';
import { classes } from './classes';
import { Tappable } from './Tappable';

interface SwitchProps {
  /** Read by screen readers. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** Drawn here because the platform's switch is only 20 points tall in a browser. */
export function Switch({ label, value, onChange, disabled }: SwitchProps): ReactElement {
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className="min-h-target justify-center rounded-full"
    >
      <View
        className={classes(
          'h-[30px] w-[50px] justify-center rounded-full px-[3px]',
          value ? 'items-end bg-success' : 'items-start bg-hint',
          disabled && 'opacity-40',
        )}
      >
        <View className="h-6 w-6 rounded-full bg-white" />
      </View>
    </Tappable>
  );
}
