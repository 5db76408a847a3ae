import type { ReactElement } from 'react';
import { ErrorState } from '@/components/ui/ErrorState';
import { SkeletonCards } from '@/components/ui/Skeleton';
import { useConfig } from '@/lib/config';
import { usePayment } from '@/lib/payments/hooks';
import { DemoPayment } from './DemoPayment';
import { HostedPayment } from './HostedPayment';
import { SheetFrame, type SheetProps } from './SheetFrame';

export function PaymentSheet(sheet: SheetProps): ReactElement {
  const config = useConfig();
  const payment = usePayment(sheet.order.id);

  if (payment.data && config.data) {
    const Payment = config.data.mode === 'demo' ? DemoPayment : HostedPayment;
    return <Payment {...sheet} payment={payment.data} />;
  }
  const failed = [payment, config].find(({ data, isError }) => !data && isError);
  return (
    <SheetFrame {...sheet}>
      {failed ? (
        <ErrorState title="The payment did not start" error={failed.error} onRetry={failed.refetch} />
      ) : (
        <SkeletonCards label="Starting the payment" count={2} />
      )}
    </SheetFrame>
  );
}
