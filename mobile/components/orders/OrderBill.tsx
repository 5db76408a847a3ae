import type { Order } from '@chicken-mutton/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Divider } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { BillSummary } from './BillSummary';
import { paymentLine } from './labels';
import { OrderLines } from './OrderLines';

/** A placed order's whole bill: lines, amounts, payment and the kitchen's licence numbers. Goes inside a Card. */
export function OrderBill({ order }: { order: Order }): ReactElement {
  const { name, fssai, gstin } = order.kitchen;
  const seller = [name, fssai && `FSSAI ${fssai}`, gstin && `GSTIN ${gstin}`].filter(Boolean).join(' · ');
  return (
    <View className="gap-3">
      <OrderLines lines={order.lines} />
      <Divider />
      <BillSummary bill={order} />
      <View className="gap-1">
        <Text variant="label">{paymentLine(order)}</Text>
        <Text variant="caption" color="muted">
          {seller}
        </Text>
      </View>
    </View>
  );
}
