import fc from 'fast-check';
import { expect, test } from 'vitest';
import { billFor, formatRupees, shortfallPaise } from './money';

test('two ₹200 portions with a ₹30 fee come to ₹450', () => {
  expect(billFor([{ qty: 2, unitPricePaise: 20000 }], 3000)).toEqual({
    subtotalPaise: 40000,
    deliveryFeePaise: 3000,
    taxPaise: 2000,
    totalPaise: 45000,
  });
});

test('tax is 5% to the nearest paisa, halves going up', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 1e9 }), (price) => {
      const { taxPaise, totalPaise } = billFor([{ qty: 1, unitPricePaise: price }], 700);
      expect(BigInt(taxPaise)).toBe((BigInt(price) + 10n) / 20n);
      expect(totalPaise).toBe(price + 700 + taxPaise);
    }),
    { seed: 1, examples: [[10], [30], [32950]] },
  );
});

test('there is no shortfall at or above the minimum', () => {
  expect([20000, 25000, 30000].map((subtotal) => shortfallPaise(subtotal, 25000))).toEqual([5000, 0, 0]);
});

test.each([
  [0, '₹0'],
  [5, '₹0.05'],
  [32950, '₹329.50'],
  [120000, '₹1,200'],
  [12345600, '₹1,23,456'],
  [1234567800, '₹1,23,45,678'],
  [-4200, '-₹42'],
])('%i paise reads %s', (paise, text) => {
  expect(formatRupees(paise)).toBe(text);
});
