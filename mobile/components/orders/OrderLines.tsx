import { formatRupees, type CartLine } from '@chicken-mutton/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { NonVegMark } from '@/components/ui/NonVegMark';
import { Text } from '@/components/ui/Text';
import { PORTION_LABELS } from './labels';

/** The lines of a cart or an order, read-only, each with its amount. */
export function OrderLines({ lines }: { lines: readonly CartLine[] }): ReactElement {
  return (
    <View role="list" className="gap-3">
      {lines.map(({ dishId, name, portion, qty, unitPricePaise }) => (
        <View key={`${dishId} ${portion}`} role="listitem" className="flex-row gap-2.5">
          <View className="pt-0.5">
            <NonVegMark />
          </View>
          <View className="flex-1">
            <Text weight="semibold">{`${qty} × ${name}`}</Text>
            <Text variant="caption" color="muted">
              {`${PORTION_LABELS[portion]} · ${formatRupees(unitPricePaise)} each`}
            </Text>
          </View>
          <Text weight="semibold">{formatRupees(qty * unitPricePaise)}</Text>
        </View>
      ))}
    </View>
  );
}
