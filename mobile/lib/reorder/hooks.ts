import type { Order, Reorder } from '@chicken-mutton/core';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { errorText } from '@/lib/api/errors';
import { useArea } from '@/store/area';
import { replaceCart, useCart } from '@/store/cart';
import { showToast } from '@/store/toast';
import { fetchReorder } from './api';
import { useReorderChanges } from './notice';

/** A reorder that cannot go into the cart unasked, and why. */
export interface ReorderQuestion {
  offer: Reorder;
  replacesCart: boolean;
  otherKitchen: boolean;
}

export interface Reordering {
  start: (order: Order) => void;
  /** The order whose dishes are being looked up. */
  busyWith: string | undefined;
  question: ReorderQuestion | null;
  agree: () => void;
  decline: () => void;
}

function openInCart({ kitchenId, lines, dropped, repriced }: Reorder): void {
  replaceCart(kitchenId, lines);
  useReorderChanges.setState({ dropped, repriced });
  router.navigate('/cart');
}

/** Fills the cart from a past order, at today's prices in the chosen area, and opens it. */
export function useReorder(): Reordering {
  const area = useArea();
  const [question, setQuestion] = useState<ReorderQuestion | null>(null);
  const lookUp = useMutation({ mutationFn: ({ id }: Order) => fetchReorder(id, area?.pincode) });

  function onSuccess(offer: Reorder, order: Order): void {
    const replacesCart = useCart.getState().lines.length > 0;
    const otherKitchen = offer.kitchenId !== order.kitchenId;
    if (replacesCart || otherKitchen || offer.lines.length === 0) setQuestion({ offer, replacesCart, otherKitchen });
    else openInCart(offer);
  }

  return {
    // Callbacks given here run for the latest tap only.
    start: (order) => lookUp.mutate(order, { onSuccess, onError: (error) => showToast(errorText(error), 'danger') }),
    busyWith: lookUp.isPending ? lookUp.variables.id : undefined,
    question,
    agree() {
      setQuestion(null);
      if (question) openInCart(question.offer);
    },
    decline: () => setQuestion(null),
  };
}
