import { formatRupees } from '@chicken-mutton/core';
import type { ReactElement } from 'react';
import { DROPPED_LABELS } from '@/components/cart/CartChangesDialog';
import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { dismissReorderChanges, useReorderChanges } from '@/lib/reorder/notice';
import { portionOfDish } from './labels';

/** Names what a reorder skipped or repriced. It stays over the cart until it is dismissed. */
export function ReorderNotice(): ReactElement | null {
  const { dropped, repriced } = useReorderChanges();
  if (dropped.length + repriced.length === 0) return null;

  const changes = [
    ...dropped.map((line) => `Skipped ${portionOfDish(line)}: ${DROPPED_LABELS[line.reason].toLowerCase()}.`),
    ...repriced.map(
      (line) => `${portionOfDish(line)} is now ${formatRupees(line.nowPaise)}, was ${formatRupees(line.wasPaise)}.`,
    ),
  ];
  return (
    <Banner
      tone="warning"
      title="Not quite the same as last time"
      action={{ label: 'Got it', onPress: dismissReorderChanges }}
    >
      {changes.map((change, index) => (
        <Text key={index}>{change}</Text>
      ))}
    </Banner>
  );
}
