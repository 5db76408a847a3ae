import type { PaymentStarted } from '@chicken-mutton/core';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState, type ReactElement } from 'react';
import { Linking } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { errorText } from '@/lib/api/errors';
import { usePaymentVerdict } from '@/lib/payments/hooks';
import { usePlacement } from '@/store/placement';
import { showToast } from '@/store/toast';
import { SheetFrame, type SheetProps } from './SheetFrame';

/** A live gateway takes the money on its own page, in the system browser. */
export function HostedPayment({ payment, ...sheet }: SheetProps & { payment: PaymentStarted }): ReactElement {
  const { providerOrderId, checkoutUrl } = payment;
  const orderId = sheet.order.id;
  const [opened, setOpened] = useState(() => usePlacement.getState().unpaid?.openedPayment === providerOrderId);
  const verdict = usePaymentVerdict(orderId, opened ? providerOrderId : undefined);

  if (!checkoutUrl || !/^https:\/\//i.test(checkoutUrl)) {
    return (
      <SheetFrame {...sheet}>
        <Banner
          tone="danger"
          title="We cannot take this payment"
          message="The payment service gave no secure page. Cancel this order and choose cash on delivery."
        />
      </SheetFrame>
    );
  }

  function openPage(url: string): void {
    setOpened(true);
    // The system may close the app while the browser is in front, and it must then still ask for the outcome.
    if (usePlacement.getState().unpaid?.orderId === orderId) {
      usePlacement.setState({ unpaid: { orderId, openedPayment: providerOrderId } });
    }
    Linking.openURL(url).catch(() => showToast('The browser did not open.', 'danger'));
  }

  return (
    <SheetFrame
      {...sheet}
      footer={
        <>
          {opened && <Button label="I have paid" busy={verdict.isFetching} onPress={() => void verdict.refetch()} />}
          <Button
            icon={ExternalLink}
            label={opened ? 'Open the payment page again' : 'Open the payment page'}
            variant={opened ? 'secondary' : 'primary'}
            onPress={() => openPage(checkoutUrl)}
          />
        </>
      }
    >
      {opened ? (
        <Banner
          tone={verdict.isError ? 'warning' : 'brand'}
          title="Waiting for the payment service"
          message={
            verdict.isError ? errorText(verdict.error) : 'Your order goes to the kitchen as soon as it confirms.'
          }
        />
      ) : (
        <Text color="muted">
          You pay on the payment service’s own page, in your browser. We never see your card or bank details. Come back
          here when you are done.
        </Text>
      )}
    </SheetFrame>
  );
}
