import type { ReactElement } from 'react';
import { View } from 'react-native';
import { shadows } from '@/constants/theme';
import { classes } from './classes';
import { Icon, type Glyph } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface SegmentsProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; icon?: Glyph }[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
}

export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
  className,
}: SegmentsProps<Value>): ReactElement {
  return (
    <View role="tablist" aria-label={label} className={classes('flex-row rounded-[15px] bg-fill p-[3px]', className)}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={selected ? shadows.raised : undefined}
            className={classes(
              'min-h-target flex-1 flex-row items-center justify-center gap-2 rounded-control px-2 py-1',
              selected && 'bg-white',
            )}
          >
            {option.icon && <Icon icon={option.icon} size={18} color={selected ? 'brand' : 'muted'} />}
            <Text weight="bold" color={selected ? 'ink' : 'muted'} className="shrink text-center">
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}
