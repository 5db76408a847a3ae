import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { colors, type ColorName } from '@/constants/theme';

export function Spinner({ color = 'brand' }: { color?: ColorName }): ReactElement {
  return (
    <View aria-hidden>
      <ActivityIndicator color={colors[color]} />
    </View>
  );
}
