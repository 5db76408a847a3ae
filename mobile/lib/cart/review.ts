import {
  billFor,
  matchLines,
  shortfallPaise,
  type Bill,
  type Cart,
  type Coverage,
  type MatchedLines,
  type Menu,
} from '@chicken-mutton/core';

/** What stands between a cart and an order. */
export type Obstacle =
  | { kind: 'no_area' | 'not_served' | 'kitchen_closed' }
  | { kind: 'other_kitchen' | 'sold_out' | 'price_changed'; kitchenId: string; changes: MatchedLines }
  | { kind: 'below_minimum'; shortfallPaise: number; minOrderPaise: number };

export interface CartReview {
  /** At the prices that the customer last agreed to. */
  bill: Bill;
  obstacle?: Obstacle;
}

function obstacleTo(cart: Cart, bill: Bill, area: Coverage | null, menu: Menu | undefined): Obstacle | undefined {
  if (!area) return { kind: 'no_area' };
  const { kitchenId } = area;
  if (!kitchenId) return { kind: 'not_served' };
  if (area.kitchenClosed) return { kind: 'kitchen_closed' };

  if (menu) {
    const changes = matchLines(cart.lines, menu.dishes);
    if (kitchenId !== cart.kitchenId) return { kind: 'other_kitchen', kitchenId, changes };
    if (changes.dropped.length > 0) return { kind: 'sold_out', kitchenId, changes };
    if (changes.repriced.length > 0) return { kind: 'price_changed', kitchenId, changes };
  }
  const minOrderPaise = area.minOrderPaise ?? 0;
  const shortfall = shortfallPaise(bill.subtotalPaise, minOrderPaise);
  return shortfall > 0 ? { kind: 'below_minimum', shortfallPaise: shortfall, minOrderPaise } : undefined;
}

/** Judges a cart for an area, against the menu of that area's kitchen if it has loaded. The server has the last word. */
export function reviewCart(cart: Cart, area: Coverage | null, menu: Menu | undefined): CartReview {
  const bill = billFor(cart.lines, area?.deliveryFeePaise ?? 0);
  return { bill, obstacle: obstacleTo(cart, bill, area, menu) };
}
