import { CART_LIMIT_MESSAGES, lineFor, type Dish, type PortionName } from '@chicken-mutton/core';
import { useCallback, useState, type ReactElement } from 'react';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { addCartLine, replaceCart } from '@/store/cart';
import { showToast } from '@/store/toast';

export type AddDish = (dish: Dish, portion: PortionName, qty: number) => void;

/** What a dish in the list can ask of the screen around it. */
export interface DishActions {
  open: (dish: Dish) => void;
  add: AddDish;
}

/** Adds to the cart, or says which limit stopped it. `question` is the dialog that asks before clearing a cart. */
export function useAddDish(onAdded?: () => void): { add: AddDish; question: ReactElement | null } {
  const [waiting, setWaiting] = useState<Parameters<typeof addCartLine>>();

  const add = useCallback<AddDish>(
    (dish, portion, qty) => {
      const line = lineFor(dish, portion, qty);
      if (!line) return;
      const limit = addCartLine(dish.kitchenId, line);
      if (limit === 'other_kitchen') setWaiting([dish.kitchenId, line]);
      else if (limit) showToast(CART_LIMIT_MESSAGES[limit]);
      else onAdded?.();
    },
    [onAdded],
  );

  if (!waiting) return { add, question: null };
  const [kitchenId, line] = waiting;
  const question = (
    <ConfirmDialog
      visible
      title="Start a new cart?"
      message={`${CART_LIMIT_MESSAGES.other_kitchen} Clear it to add ${line.name}.`}
      confirmLabel="Clear cart and add"
      cancelLabel="Keep my cart"
      onClose={() => setWaiting(undefined)}
      onConfirm={() => {
        replaceCart(kitchenId, [line]);
        setWaiting(undefined);
        onAdded?.();
      }}
    />
  );
  return { add, question };
}
