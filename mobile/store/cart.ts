import {
  addToCart,
  EMPTY_CART,
  setLineQty,
  type Cart,
  type CartLimit,
  type CartLine,
  type LineKey,
} from '@chicken-mutton/core';
import { createDeviceStore } from './device-store';

export const useCart = createDeviceStore<Cart>('cart', EMPTY_CART);

/** Adds as much as fits, and names the limit that held anything back. */
export function addCartLine(kitchenId: string, line: CartLine): CartLimit | undefined {
  const { cart, limit } = addToCart(useCart.getState(), kitchenId, line);
  useCart.setState(cart);
  return limit;
}

/** A quantity of 0 removes the line. */
export function setCartQty(key: LineKey, qty: number): void {
  useCart.setState((cart) => setLineQty(cart, key, qty));
}

export function replaceCart(kitchenId: string, lines: CartLine[]): void {
  useCart.setState(lines.length > 0 ? { kitchenId, lines } : EMPTY_CART);
}

export function clearCart(): void {
  useCart.setState(EMPTY_CART);
}
