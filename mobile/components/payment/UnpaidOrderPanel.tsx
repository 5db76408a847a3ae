import { formatRupees, type Order } from '@chicken-mutton/core';
import { useMutation } from '@tanstack/react-query';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconTile } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useServerNow } from '@/lib/api/clock';
import { errorText } from '@/lib/api/errors';
import { useOnline } from '@/lib/api/online';
import { moveOrder } from '@/lib/orders/api';
import { rememberOrder } from '@/lib/orders/cache';
import { showPaymentSheet, useProgress } from '@/store/placement';
import { PaymentSheet } from './PaymentSheet';

function timeLeftText(ms: number): string {
  if (ms <= 0) return 'The time to pay has run out';
  const seconds = Math.ceil(ms / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')} left to pay`;
}

function CancelDialog({ orderId, onClose }: { orderId: string; onClose: () => void }): ReactElement {
  const cancel = useMutation({
    mutationFn: () => moveOrder(orderId, { status: 'cancelled' }),
    onSuccess: rememberOrder,
  });
  return (
    <ConfirmDialog
      visible
      title="Cancel this order?"
      message="The kitchen has not seen it. If a payment still goes through, it is refunded."
      confirmLabel="Yes, cancel it"
      cancelLabel="Keep it"
      variant="danger"
      busy={cancel.isPending}
      error={cancel.isError ? errorText(cancel.error) : undefined}
      onConfirm={() => cancel.mutate()}
      onClose={onClose}
    />
  );
}

function Unpaid({ order, payBy }: { order: Order; payBy: string }): ReactElement {
  const online = useOnline();
  const msLeft = Date.parse(payBy) - useServerNow(1000);
  const paying = useProgress(({ payingFor }) => payingFor === order.id);
  const [cancelling, setCancelling] = useState(false);
  const total = formatRupees(order.totalPaise);
  const timeLeft = timeLeftText(msLeft);

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconTile icon={Timer} tone="warning" />
        <View className="flex-1">
          <Text variant="heading" level={2}>
            Finish your payment
          </Text>
          <Text role="timer" variant="label" color="warning">
            {timeLeft}
          </Text>
        </View>
      </View>
      <Text color="muted">
        The kitchen gets your order once it is paid. To pay another way, cancel and order again.
      </Text>
      <Button
        label={`Continue to pay ${total}`}
        disabled={!online || msLeft <= 0}
        onPress={() => showPaymentSheet(order.id)}
      />
      <Button label="Cancel order" variant="secondary" disabled={!online} onPress={() => setCancelling(true)} />
      {cancelling && <CancelDialog orderId={order.id} onClose={() => setCancelling(false)} />}
      {paying && <PaymentSheet order={order} timeLeft={timeLeft} onClose={() => showPaymentSheet(null)} />}
    </Card>
  );
}

/** Lets the customer finish or cancel a pending payment. Shows nothing for any other order. */
export function UnpaidOrderPanel({ order }: { order: Order }): ReactElement | null {
  return order.paymentStatus === 'pending' && order.payBy ? <Unpaid order={order} payBy={order.payBy} /> : null;
}
