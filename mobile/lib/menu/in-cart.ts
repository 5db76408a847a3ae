import type { CartLine } from '@chicken-mutton/core';
import { useShallow } from 'zustand/react/shallow';
import { useCart } from '@/store/cart';

/** The cart's lines for one dish, oldest first. A change to any other dish causes no redraw. */
export function useCartLinesOf(dishId: string): CartLine[] {
  return useCart(useShallow(({ lines }) => lines.filter((line) => line.dishId === dishId)));
}
