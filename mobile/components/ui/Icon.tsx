import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors, type ColorName } from '@/constants/theme';
import { classes } from './classes';
import { tones, type Tone } from './tones';

/** An icon imported by itself, as in `import Bike from 'lucide-react-native/icons/bike'`. */
export type Glyph = LucideIcon;

interface IconProps {
  icon: Glyph;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
}

/** Decorative: whatever holds it carries the name. */
export function Icon({ icon: Shape, size = 20, color = 'ink', strokeWidth = 2 }: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <Shape size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
}

interface IconTileProps {
  icon: Glyph;
  tone?: Tone;
  large?: boolean;
}

export function IconTile({ icon, tone = 'neutral', large = false }: IconTileProps): ReactElement {
  const shape = large ? 'h-[72px] w-[72px] rounded-sheet' : 'h-10 w-10 rounded-control';
  return (
    <View className={classes('items-center justify-center', shape, tones[tone].ground)}>
      <Icon icon={icon} size={large ? 32 : 20} color={tones[tone].color} />
    </View>
  );
}
