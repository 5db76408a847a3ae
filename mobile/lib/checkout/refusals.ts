import type { ErrorReply } from '@chicken-mutton/core';
import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { formFieldOf } from '@/lib/addresses/form';
import { refusalOf } from '@/lib/api/errors';
import type { Obstacle } from '@/lib/cart/review';
import { queryClient } from '@/lib/query-client';
import { clearSetback, useProgress } from '@/store/placement';
import type { CheckoutValues } from './form';

/** Follows up the server's refusal of an order, and gives it for as long as nothing else on screen explains it. */
export function useRefusal(
  form: UseFormReturn<CheckoutValues>,
  obstacle: Obstacle | undefined,
): ErrorReply | undefined {
  const refusal = useProgress(({ setback }) => (setback && 'error' in setback ? refusalOf(setback.error) : undefined));

  useEffect(() => {
    if (!refusal) return;
    // The menu, the area, the addresses or the payment methods on screen were out of date.
    void queryClient.invalidateQueries();
    const field = formFieldOf(refusal.field ?? '');
    if (refusal.code === 'invalid_input' && field in form.getValues()) {
      form.setError(field as keyof CheckoutValues, { message: refusal.message }, { shouldFocus: true });
    }
  }, [refusal, form]);

  // Once the cart shows the same thing with its way forward, the refusal has nothing to add.
  const explained = refusal !== undefined && refusal.code === obstacle?.kind && refusal.code !== 'price_changed';
  useEffect(() => {
    if (explained) clearSetback();
  }, [explained]);

  return refusal;
}
