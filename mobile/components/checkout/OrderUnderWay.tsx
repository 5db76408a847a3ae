import type { ReactElement } from 'react';
import { BillSummary } from '@/components/orders/BillSummary';
import { OrderLines } from '@/components/orders/OrderLines';
import { UnpaidOrderPanel } from '@/components/payment/UnpaidOrderPanel';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { ErrorState } from '@/components/ui/ErrorState';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { SkeletonCards } from '@/components/ui/Skeleton';
import { resendOrder } from '@/lib/checkout/place-order';
import { useOrder } from '@/lib/orders/hooks';
import { useProgress, type UnansweredOrder } from '@/store/placement';

/** Takes the form's place, so that nothing typed now can turn into a second order. */
export function UnansweredCheckout({ unanswered }: { unanswered: UnansweredOrder }): ReactElement {
  const sending = useProgress((progress) => progress.sending !== null);
  return (
    <Screen
      title="Checkout"
      back="/cart"
      footer={<Button label="Check now" busy={sending} onPress={() => void resendOrder(true)} />}
    >
      <Banner
        tone="warning"
        title="Confirming your order"
        message="We have had no clear answer, so the kitchen may already have it. We keep checking, even if you restart the app, and it will never be placed twice."
      />
      <Card title="Your order">
        <OrderLines lines={unanswered.lines} />
      </Card>
    </Screen>
  );
}

export function UnpaidCheckout({ orderId }: { orderId: string }): ReactElement {
  const { data: order, error, refetch } = useOrder(orderId);
  return (
    <Screen title="Checkout" back="/cart" banner={<OfflineBanner message="You can pay once you are back online." />}>
      {order ? (
        <>
          <UnpaidOrderPanel order={order} />
          <Card title="Your order">
            <OrderLines lines={order.lines} />
            <Divider />
            <BillSummary bill={order} />
          </Card>
        </>
      ) : error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <SkeletonCards label="Loading your order" count={2} />
      )}
    </Screen>
  );
}
