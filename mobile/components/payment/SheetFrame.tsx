import { formatRupees, type Order } from '@chicken-mutton/core';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { PAYMENT_METHOD_LABELS } from '@/components/orders/labels';
import { Badge } from '@/components/ui/Badge';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';

export interface SheetProps {
  order: Order;
  timeLeft: string;
  onClose: () => void;
}

/** The method, the amount and the time left, which every state of the payment sheet shows. */
export function SheetFrame({
  order,
  timeLeft,
  onClose,
  footer,
  children,
}: SheetProps & { footer?: ReactNode; children: ReactNode }): ReactElement {
  return (
    <Dialog
      visible
      position="bottom"
      title={PAYMENT_METHOD_LABELS[order.paymentMethod]}
      onClose={onClose}
      footer={footer}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="display">{formatRupees(order.totalPaise)}</Text>
        <Badge icon={Timer} label={timeLeft} />
      </View>
      {children}
    </Dialog>
  );
}
