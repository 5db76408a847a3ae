import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

/** The customer's note, always in full. */
export function OrderNote({ note }: { note: string | null }): ReactElement | null {
  if (!note) return null;
  return (
    <View className="rounded-control bg-warning-tint px-3 py-2">
      <Text variant="caption" weight="bold" color="warning">
        Note
      </Text>
      <Text weight="semibold">{note}</Text>
    </View>
  );
}
