import type { ErrorReply, PaymentMethod } from '@chicken-mutton/core';
import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { errorText, refusalOf } from '@/lib/api/errors';
import { chooseMethod } from '@/store/checkout';
import { clearSetback, type Setback } from '@/store/placement';

function wayForward(
  refusal: ErrorReply | undefined,
  offered: PaymentMethod[],
): ComponentProps<typeof Banner>['action'] {
  if (refusal?.code === 'too_many_open_orders') {
    if (!offered.includes('upi')) return { label: 'See those orders', onPress: () => router.dismissTo('/home') };
    return {
      label: 'Pay by UPI instead',
      onPress() {
        chooseMethod('upi');
        clearSetback();
      },
    };
  }
  const aboutTheCart = refusal?.field === 'lines' || refusal?.code === 'sold_out' || refusal?.code === 'other_kitchen';
  return aboutTheCart ? { label: 'Back to the cart', onPress: () => router.dismissTo('/cart') } : undefined;
}

export function SetbackNotice({ setback, offered }: { setback: Setback; offered: PaymentMethod[] }): ReactElement {
  if (!('error' in setback)) return <Banner {...setback} />;
  return (
    <Banner
      tone="danger"
      title="Your order was not placed"
      message={errorText(setback.error)}
      action={wayForward(refusalOf(setback.error), offered)}
    />
  );
}
