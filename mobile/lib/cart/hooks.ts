import type { Coverage, Dish } from '@chicken-mutton/core';
import { useOpeningRefresh } from '@/lib/coverage/hooks';
import { useMenu } from '@/lib/menu/hooks';
import { useCart } from '@/store/cart';
import { reviewCart, type CartReview } from './review';

/** The cart judged for delivery to an area, kept current as dishes sell out, prices move and the kitchen closes. */
export function useCartReview(area: Coverage | null): CartReview & { dishes: Dish[] } {
  const cart = useCart();
  const menu = useMenu(area?.kitchenId ?? cart.kitchenId).data;
  useOpeningRefresh(area, menu);
  return { ...reviewCart(cart, area, menu), dishes: menu?.dishes ?? [] };
}
