import type { ReactElement } from 'react';
import { View } from 'react-native';
import { classes } from './classes';
import { IconTile, type Glyph } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface ChoiceProps {
  icon: Glyph;
  title: string;
  detail?: string;
  selected: boolean;
  onPress: () => void;
}

/** One row of a `radiogroup`. */
export function Choice({ icon, title, detail, selected, onPress }: ChoiceProps): ReactElement {
  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-3 rounded-control py-2"
    >
      <IconTile icon={icon} tone={selected ? 'brand' : 'neutral'} />
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        {detail ? (
          <Text variant="label" weight="medium" color="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      <View
        className={classes(
          'h-[22px] w-[22px] rounded-full',
          selected ? 'border-[7px] border-brand' : 'border-2 border-hint',
        )}
      />
    </Tappable>
  );
}
