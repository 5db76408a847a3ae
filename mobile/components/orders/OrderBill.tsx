import type { Order } from '@chicken-mutton/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Divider } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { BillSummary } from './BillSummary';
import { PAYMENT_METHOD_LABELS } from './labels';
import { OrderLines } from './OrderLines';

function paymentLine({ paymentMethod, paymentStatus, refundedAt }: Order): string {
  const state = {
    pending: 'Not paid yet',
    paid: 'Paid',
    failed: 'Not charged',
    refunded: refundedAt ? 'Refunded' : 'Refund on its way',
    cod_due: 'Pay at the door',
    cod_collected: 'Paid',
  }[paymentStatus];
  return `${PAYMENT_METHOD_LABELS[paymentMethod]} · ${state}`;
}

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
