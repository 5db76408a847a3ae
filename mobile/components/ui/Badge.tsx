import type { ReactElement } from 'react';
import { View } from 'react-native';
import { classes } from './classes';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { tones, type Tone } from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: Glyph;
  className?: string;
}

export function Badge({ label, tone = 'neutral', icon, className }: BadgeProps): ReactElement {
  const { ground, color } = tones[tone];
  return (
    <View className={classes('max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-1', ground, className)}>
      {icon && <Icon icon={icon} size={13} color={color} strokeWidth={2.5} />}
      <Text variant="caption" weight="bold" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}
