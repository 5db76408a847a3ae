import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { classes } from './classes';
import { Icon, type Glyph } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface StepperProps {
  /** What is counted. The buttons read "Add one {name}" and "Remove one {name}". */
  name: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  /** Leave out to be told of a press past the limit, and explain it. */
  max?: number;
  disabled?: boolean;
  /** Solid orange, to stand out over a picture. */
  solid?: boolean;
  className?: string;
}

export function Stepper({
  name,
  value,
  onChange,
  min = 0,
  max = Infinity,
  disabled = false,
  solid = false,
  className,
}: StepperProps): ReactElement {
  const color = disabled ? 'muted' : solid ? 'white' : 'brand-strong';
  const box = solid ? 'border-brand-strong bg-brand-strong' : 'border-brand bg-brand-tint';

  const step = (icon: Glyph, label: string, next: number): ReactElement => {
    const blocked = disabled || next < min || next > max;
    return (
      <Tappable
        aria-label={`${label} ${name}`}
        disabled={blocked}
        onPress={() => onChange(next)}
        className="-m-px min-h-target w-target items-center justify-center rounded-control"
      >
        <View className={blocked ? 'opacity-40' : 'opacity-100'}>
          <Icon icon={icon} size={16} color={color} strokeWidth={3} />
        </View>
      </Tappable>
    );
  };

  return (
    <View
      className={classes(
        'flex-row items-center justify-between rounded-control border',
        disabled ? 'border-line bg-fill' : box,
        className,
      )}
    >
      {step(Minus, 'Remove one', value - 1)}
      <Text variant="strong" color={color} aria-live="polite" className="min-w-5 text-center">
        {value}
      </Text>
      {step(Plus, 'Add one', value + 1)}
    </View>
  );
}
