import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { countDishes } from './labels';

export function GroupHeading({ title, count }: { title: string; count: number }): ReactElement {
  return (
    <View className="flex-row items-baseline gap-2 px-gutter pb-2 pt-3">
      <Text variant="title" level={2} className="shrink">
        {title}
      </Text>
      <Text variant="label" weight="medium" color="muted">
        {countDishes(count)}
      </Text>
    </View>
  );
}
