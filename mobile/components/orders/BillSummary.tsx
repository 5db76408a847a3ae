import { formatRupees, TAX_PERCENT, type Bill } from '@chicken-mutton/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Divider } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

function BillRow({ label, paise, total = false }: { label: string; paise: number; total?: boolean }): ReactElement {
  const amount = formatRupees(paise);
  return (
    <View accessible role="group" aria-label={`${label} ${amount}`} className="flex-row justify-between gap-3">
      <Text variant={total ? 'heading' : 'body'} color={total ? 'ink' : 'muted'} className="shrink">
        {label}
      </Text>
      <Text variant={total ? 'heading' : 'body'} weight={total ? 'extrabold' : 'semibold'}>
        {amount}
      </Text>
    </View>
  );
}

/** Takes an order, or the result of `billFor`. */
export function BillSummary({ bill }: { bill: Bill }): ReactElement {
  return (
    <View className="gap-2">
      <BillRow label="Subtotal" paise={bill.subtotalPaise} />
      <BillRow label="Delivery fee" paise={bill.deliveryFeePaise} />
      <BillRow label={`Taxes (${TAX_PERCENT}%)`} paise={bill.taxPaise} />
      <Divider className="my-1" />
      <BillRow label="Total" paise={bill.totalPaise} total />
    </View>
  );
}
