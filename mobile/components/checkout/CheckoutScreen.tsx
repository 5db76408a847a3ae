import { useEffect, type ReactElement } from 'react';
import { EmptyCart } from '@/components/cart/EmptyCart';
import { Screen } from '@/components/ui/Screen';
import { SkeletonCards } from '@/components/ui/Skeleton';
import { useCart } from '@/store/cart';
import { useCheckoutChoices } from '@/store/checkout';
import { clearSetback, usePlacement, useProgress } from '@/store/placement';
import { CheckoutForm } from './CheckoutForm';
import { UnansweredCheckout, UnpaidCheckout } from './OrderUnderWay';

export function CheckoutScreen(): ReactElement {
  const choicesLoaded = useCheckoutChoices.useLoaded();
  const placementLoaded = usePlacement.useLoaded();
  const { unanswered, unpaid } = usePlacement();
  const sending = useProgress((progress) => progress.sending);
  const empty = useCart((cart) => cart.lines.length === 0);
  const loaded = choicesLoaded && placementLoaded;
  useEffect(() => clearSetback, []);

  if (unpaid) return <UnpaidCheckout orderId={unpaid.orderId} />;
  if (unanswered && sending !== 'first') return <UnansweredCheckout unanswered={unanswered} />;
  if (loaded && !empty) return <CheckoutForm />;
  return (
    <Screen title="Checkout" back="/cart">
      {loaded && !sending ? <EmptyCart /> : <SkeletonCards label="Loading Checkout" />}
    </Screen>
  );
}
