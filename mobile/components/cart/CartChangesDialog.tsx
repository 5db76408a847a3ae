import { formatRupees, subtotalOf, type DroppedLine, type MatchedLines } from '@chicken-mutton/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { portionOfDish } from '@/components/orders/labels';
import { Badge } from '@/components/ui/Badge';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/components/ui/tones';

export const DROPPED_LABELS: Record<DroppedLine['reason'], string> = {
  sold_out: 'Sold out',
  not_on_menu: 'Not on the menu',
};

interface ChangeListProps {
  title: string;
  tone: Tone;
  changes: (Pick<DroppedLine, 'name' | 'portion'> & { label: string })[];
}

function ChangeList({ title, tone, changes }: ChangeListProps): ReactElement | null {
  if (changes.length === 0) return null;
  return (
    <View className="gap-2 rounded-control bg-ground p-3">
      <Text variant="label" color="muted" level={3}>
        {title}
      </Text>
      <View role="list" aria-label={title} className="gap-2">
        {changes.map(({ label, ...line }, index) => (
          <View key={index} role="listitem" className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
            <Text weight="semibold" className="shrink">
              {portionOfDish(line)}
            </Text>
            <Badge label={label} tone={tone} />
          </View>
        ))}
      </View>
    </View>
  );
}

interface CartChangesDialogProps {
  title: string;
  message?: string;
  /** From `matchLines`, or the reply to a reorder. */
  changes: MatchedLines;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
  /** Lets the customer go ahead when no line is left, which otherwise disables the button. */
  allowEmpty?: boolean;
}

/** Shows what was dropped or repriced, and asks before the cart changes. Render it only while asking. */
export function CartChangesDialog({ changes, allowEmpty = false, ...dialog }: CartChangesDialogProps): ReactElement {
  const { lines, dropped, repriced } = changes;
  const subtotal = formatRupees(subtotalOf(lines));
  const unchanged = dropped.length + repriced.length === 0;
  return (
    <ConfirmDialog visible confirmDisabled={lines.length === 0 && !allowEmpty} {...dialog}>
      <ChangeList
        title="Left out"
        tone="danger"
        changes={dropped.map((line) => ({ ...line, label: DROPPED_LABELS[line.reason] }))}
      />
      <ChangeList
        title="New prices"
        tone="warning"
        changes={repriced.map((line) => ({
          ...line,
          label: `${formatRupees(line.nowPaise)}, was ${formatRupees(line.wasPaise)}`,
        }))}
      />
      <Text weight="semibold">
        {lines.length === 0
          ? 'None of these dishes can be ordered just now.'
          : unchanged
            ? `Every dish is available at the same price: ${subtotal} before delivery and taxes.`
            : `Your dishes come to ${subtotal} before delivery and taxes.`}
      </Text>
    </ConfirmDialog>
  );
}
