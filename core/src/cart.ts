import type { Dish } from './contract';
import { MAX_CART_LINES, MAX_LINE_QTY } from './limits';
import type { Category, PortionName } from './vocabulary';

/** Name and category travel with a line, so it can be shown offline and matched in another kitchen. */
export interface CartLine {
  dishId: string;
  name: string;
  category: Category;
  portion: PortionName;
  qty: number;
  unitPricePaise: number;
}

export interface Cart {
  kitchenId: string | null;
  lines: CartLine[];
}

export type LineKey = Pick<CartLine, 'dishId' | 'portion'>;
export type CartLimit = 'line_full' | 'cart_full' | 'other_kitchen';

export const EMPTY_CART: Cart = { kitchenId: null, lines: [] };

export const CART_LIMIT_MESSAGES: Record<CartLimit, string> = {
  line_full: `You can order up to ${MAX_LINE_QTY} of each portion.`,
  cart_full: `A cart holds up to ${MAX_CART_LINES} different items. Remove one to add another.`,
  other_kitchen: 'Your cart has dishes from another kitchen, and an order comes from one kitchen.',
};

export function isSameLine(a: LineKey, b: LineKey): boolean {
  return a.dishId === b.dishId && a.portion === b.portion;
}

export function itemCount(lines: readonly Pick<CartLine, 'qty'>[]): number {
  return lines.reduce((count, line) => count + line.qty, 0);
}

/** The line for a portion at today's price, or nothing if the dish has no such portion. */
export function lineFor(dish: Dish, portion: PortionName, qty: number): CartLine | undefined {
  const offered = dish.portions.find(({ name }) => name === portion);
  if (!offered) return undefined;
  return {
    dishId: dish.id,
    name: dish.name,
    category: dish.category,
    portion,
    qty,
    unitPricePaise: offered.pricePaise,
  };
}

/** Adds as much as fits. `limit` names the rule that held some or all of it back. */
export function addToCart(cart: Cart, kitchenId: string, line: CartLine): { cart: Cart; limit?: CartLimit } {
  if (cart.lines.length > 0 && cart.kitchenId !== kitchenId) return { cart, limit: 'other_kitchen' };
  const held = cart.lines.find((other) => isSameLine(other, line));
  if (!held && cart.lines.length >= MAX_CART_LINES) return { cart, limit: 'cart_full' };

  const wanted = (held?.qty ?? 0) + line.qty;
  const merged = { ...line, qty: Math.min(wanted, MAX_LINE_QTY) };
  const lines = held ? cart.lines.map((other) => (other === held ? merged : other)) : [...cart.lines, merged];
  return { cart: { kitchenId, lines }, limit: wanted > MAX_LINE_QTY ? 'line_full' : undefined };
}

/** A quantity of 0 removes the line. */
export function setLineQty(cart: Cart, key: LineKey, qty: number): Cart {
  const lines = cart.lines
    .map((line) => (isSameLine(line, key) ? { ...line, qty: Math.min(qty, MAX_LINE_QTY) } : line))
    .filter((line) => line.qty > 0);
  return lines.length > 0 ? { ...cart, lines } : EMPTY_CART;
}
