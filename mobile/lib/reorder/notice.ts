import type { Reorder } from '@chicken-mutton/core';
import { create } from 'zustand';
import { useCart } from '@/store/cart';

const NO_CHANGES = { dropped: [], repriced: [] };

/** How the reorder that filled the cart differs from the order that it repeats. */
export const useReorderChanges = create<Pick<Reorder, 'dropped' | 'repriced'>>(() => NO_CHANGES);

export function dismissReorderChanges(): void {
  useReorderChanges.setState(NO_CHANGES);
}

// The notice ends with the cart that it describes: ordered, emptied, signed out or moved to another kitchen.
useCart.subscribe((cart, before) => {
  if (cart.kitchenId !== before.kitchenId) dismissReorderChanges();
});
