import type { PaymentMethod } from '@chicken-mutton/core';
import type { CheckoutValues } from '@/lib/checkout/form';
import { createDeviceStore } from './device-store';

interface CheckoutChoices {
  addressId: string | null;
  method: PaymentMethod | null;
  /** What was typed at Checkout, as it was typed. */
  typed: Partial<CheckoutValues>;
}

/** What Checkout starts from the next time it opens. */
export const useCheckoutChoices = createDeviceStore<CheckoutChoices>('checkout', {
  addressId: null,
  method: null,
  typed: {},
});

export function chooseAddress(addressId: string): void {
  useCheckoutChoices.setState({ addressId });
}

export function chooseMethod(method: PaymentMethod): void {
  useCheckoutChoices.setState({ method });
}
