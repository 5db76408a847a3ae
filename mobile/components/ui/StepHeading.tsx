import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

export function StepHeading({ title, detail }: { title: string; detail: string }): ReactElement {
  return (
    <View className="gap-1">
      <Text variant="title" level={2}>
        {title}
      </Text>
      <Text color="muted">{detail}</Text>
    </View>
  );
}
