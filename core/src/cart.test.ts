import { expect, test } from 'vitest';
import { addToCart, type CartLine, EMPTY_CART, setLineQty } from './cart';

const line = (dishId: string, qty = 1): CartLine => ({
  dishId,
  name: dishId,
  category: 'chicken',
  portion: 'full',
  qty,
  unitPricePaise: 20000,
});

test('merged lines stop at 10, and say so', () => {
  const { cart, limit } = addToCart({ kitchenId: 'pune', lines: [line('tikka', 7)] }, 'pune', line('tikka', 6));
  expect([cart.lines, limit]).toEqual([[line('tikka', 10)], 'line_full']);
});

test('a cart of 20 lines takes more of what it holds, and nothing new', () => {
  const full = { kitchenId: 'pune', lines: Array.from({ length: 20 }, (_, at) => line(`dish${at}`)) };
  expect(addToCart(full, 'pune', line('tikka'))).toEqual({ cart: full, limit: 'cart_full' });
  expect(addToCart(full, 'pune', line('dish3')).cart.lines[3]?.qty).toBe(2);
});

test('a cart belongs to one kitchen until it is emptied', () => {
  const { cart } = addToCart(EMPTY_CART, 'pune', line('tikka'));
  expect(addToCart(cart, 'lucknow', line('nihari'))).toEqual({ cart, limit: 'other_kitchen' });
  expect(setLineQty(cart, line('tikka'), 0)).toEqual(EMPTY_CART);
});
