import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { colors } from '@/constants/theme';

/** India's mark for non-vegetarian food: a brown triangle in a brown square. */
export function NonVegMark({ size = 16 }: { size?: number }): ReactElement {
  return (
    <View accessible role="img" aria-label="Non-vegetarian">
      <Svg width={size} height={size} viewBox="0 0 16 16">
        <Rect
          x={0.75}
          y={0.75}
          width={14.5}
          height={14.5}
          rx={2.5}
          fill={colors.white}
          stroke={colors['non-veg']}
          strokeWidth={1.5}
        />
        <Path d="M8 3.9 12.2 11.5H3.8Z" fill={colors['non-veg']} />
      </Svg>
    </View>
  );
}
