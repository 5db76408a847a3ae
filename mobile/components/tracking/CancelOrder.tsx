import { formatRupees, wasCalledOff, type Order } from '@chicken-mutton/core';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Dialog } from '@/components/ui/Dialog';
import { errorText, refusalOf } from '@/lib/api/errors';
import { moveOrder } from '@/lib/orders/api';
import { rememberOrder } from '@/lib/orders/hooks';
import { awaitsPayment } from '@/lib/tracking/story';

/** Stays mounted after the order has moved on, so that someone caught in mid-decision is told why. */
export function CancelOrder({ order }: { order: Order }): ReactElement {
  const [asking, setAsking] = useState(false);
  const cancelling = useMutation({
    mutationFn: () => moveOrder(order.id, { status: 'cancelled' }),
    onSuccess: (cancelled) => void rememberOrder(cancelled),
    onError(error) {
      const current = refusalOf(error)?.order;
      if (current) rememberOrder(current);
    },
  });
  const allowed = order.status === 'placed';

  function close(): void {
    setAsking(false);
    cancelling.reset();
  }

  return (
    <>
      {allowed && !awaitsPayment(order) && (
        <Button variant="secondary" compact label="Cancel order" onPress={() => setAsking(true)} />
      )}
      <ConfirmDialog
        visible={asking && allowed}
        title="Cancel this order?"
        message={
          order.paymentStatus === 'paid'
            ? `The full ${formatRupees(order.totalPaise)} goes back the way you paid.`
            : 'The kitchen has not started on it, and there is nothing to pay.'
        }
        variant="danger"
        confirmLabel="Yes, cancel it"
        cancelLabel="Keep order"
        busy={cancelling.isPending}
        error={cancelling.error ? errorText(cancelling.error) : undefined}
        onConfirm={() => cancelling.mutate()}
        onClose={close}
      />
      <Dialog
        visible={asking && !allowed && !wasCalledOff(order.status)}
        title="Too late to cancel"
        message="The kitchen has just accepted your order, so it is going ahead."
        footer={<Button label="OK" onPress={close} />}
        onClose={close}
      />
    </>
  );
}
