import { LIVE_REFETCH_MS } from '@chicken-mutton/core';
import { useQuery } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { refusalOf } from '@/lib/api/errors';
import { useOnline } from '@/lib/api/online';
import { backoffMs } from '@/lib/backoff';
import { concludePayment } from '@/lib/checkout/outcome';
import { resendOrder } from '@/lib/checkout/place-order';
import { fetchOrder } from '@/lib/orders/api';
import { useOrder } from '@/lib/orders/hooks';
import { usePaymentVerdict } from '@/lib/payments/hooks';
import { usePlacement, useProgress, type UnpaidOrder } from '@/store/placement';
import { showToast } from '@/store/toast';

/** Sends the unanswered order again whenever the server can be reached, until it answers. */
function Resender(): null {
  const online = useOnline();
  const atCheckout = usePathname() === '/checkout';
  const { sending, silences } = useProgress();

  useEffect(() => {
    if (!online || sending) return;
    const timer = setTimeout(async () => {
      await resendOrder(atCheckout);
      if (!atCheckout && useProgress.getState().setback) {
        showToast('Your last order did not go through. Its dishes are still in your cart.', 'danger');
      }
    }, backoffMs(silences));
    return () => clearTimeout(timer);
  }, [online, sending, silences, atCheckout]);
  return null;
}

/** Waits for the unpaid order to be paid or called off, however that comes about. */
function PaymentWatcher({ orderId, openedPayment }: UnpaidOrder): null {
  const pathname = usePathname();
  const known = useOrder(orderId).data;
  usePaymentVerdict(orderId, known?.paymentStatus === 'pending' ? openedPayment : undefined);

  // A socket event tells that the wait is over, but not why, nor whether the kitchen ever had the order.
  const { data: fetched, error } = useQuery({
    queryKey: ['payment-outcome', orderId, known?.paymentStatus],
    queryFn: () => fetchOrder(orderId),
    enabled: !known?.sentToKitchenAt,
    refetchInterval: LIVE_REFETCH_MS,
  });
  const order = known?.sentToKitchenAt ? known : fetched;
  const gone = refusalOf(error, 'not_found') !== undefined;

  useEffect(() => {
    if (gone) {
      usePlacement.setState({ unpaid: null });
      useProgress.setState({ endedElsewhere: null });
    } else if (order && order.paymentStatus !== 'pending') {
      // The store reports a failed write itself.
      concludePayment(order, pathname).catch(() => undefined);
    }
  }, [order, gone, pathname]);
  return null;
}

/** Sees an order through to the kitchen under every screen, and after a restart. */
export function CheckoutSync(): ReactElement | null {
  const { unanswered, unpaid } = usePlacement();
  const endedElsewhere = useProgress((progress) => progress.endedElsewhere);
  const watched = unpaid ?? endedElsewhere;
  return unanswered ? <Resender /> : watched && <PaymentWatcher key={watched.orderId} {...watched} />;
}
