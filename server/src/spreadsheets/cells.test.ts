import { formatRupees } from '@chicken-mutton/core';
import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { openingHours } from './hours';
import { amount, price } from './rupees';
import { csvLines, csvRupees, withoutFormulaGuard } from './write-csv';

const PLAIN = { decimalComma: false };

test.each([
  ['1,200', 120000],
  ['Rs. 329.50', 32950],
  ['250/-', 25000],
  ['₹1,200.00', 120000],
  ['INR 329.5', 32950],
  ['Rs.250/- only', 25000],
  ['199.99 rs', 19999],
  ['२५०', 25000],
  ['1 200', 120000],
])('the price %s is %i paise', (typed, paise) => {
  expect(price(typed, PLAIN)).toBe(paise);
});

test.each([
  ['1.200', 'ambiguous'],
  ['1,20', 'ambiguous'],
  ['329.505', 'ambiguous'],
  ['220/380', 'not one amount'],
  ['200-250', 'not one amount'],
  ['-250', 'not one amount'],
  ['$12', 'not one amount'],
  ['1.2k', 'not one amount'],
  ['12,34,5678', 'not one amount'],
  ['0', 'at least ₹1'],
  ['220 380', 'above the limit'],
])('the price %s is refused', (typed, cause) => {
  expect(() => price(typed, PLAIN)).toThrow(cause);
});

test('a comma marks the paise only in a file with semicolons', () => {
  const read = (typed) => price(typed, { decimalComma: true });
  expect(['329,50', '1.200,00', '1,200', '1,200.00'].map(read)).toEqual([32950, 120000, 120000, 120000]);
  expect(() => read('1.200')).toThrow('ambiguous');
});

test('every amount that we write is read back exactly', () => {
  const roundTrip = fc.property(fc.nat(5_000_000), (paise) => {
    expect([amount(formatRupees(paise), PLAIN), amount(csvRupees(paise), PLAIN)]).toEqual([paise, paise]);
  });
  fc.assert(roundTrip, { seed: 1, numRuns: 500 });
});

test.each([
  ['11:00-23:00', '660-1380'],
  ['11 am to 11 pm', '660-1380'],
  ['Daily 11.30 A.M. – 10:45 P.M.', '690-1365'],
  ['1100-2300 hrs', '660-1380'],
  ['7pm-1am, 12 noon - 3pm', '720-900 1140-60'],
  ['11:00 - 15:00 & 19:00 - 02:00', '660-900 1140-120'],
  ['11am-3pm 7pm-midnight', '660-900 1140-0'],
  ['Mon-Sun: 18:00 to 24:00', '1080-0'],
  ['24x7', ''],
  ['00:00-24:00', ''],
])('the hours %s', (typed, spells) => {
  expect(
    openingHours(typed)
      .map(({ opens, closes }) => `${opens}-${closes}`)
      .join(' '),
  ).toBe(spells);
});

test.each([
  ['11-11', 'ambiguous'],
  ['11:00-3:00', 'ambiguous'],
  ['7-11 pm', 'ambiguous'],
  ['12:00-3:00, 19:00-23:00', 'overlap'],
  ['11am-11am', 'same time'],
  ['Mon-Fri 11am-11pm', 'same every day'],
  ['25:00-26:00', 'not opening hours'],
  ['closed', 'not opening hours'],
])('the hours %s are refused', (typed, cause) => {
  expect(() => openingHours(typed)).toThrow(cause);
});

test('exported text never starts a formula, and comes back as it was', () => {
  const text = fc.string({ unit: fc.constantFrom(...`=+-@'", a1\t`), minLength: 1, maxLength: 5 });
  const guarded = fc.property(text, (original) => {
    const [[cell]] = Papa.parse(csvLines([[original, 'x']]), { delimiter: ',' }).data;
    expect(cell).not.toMatch(/^[=+\-@\t]/);
    expect(withoutFormulaGuard(cell)).toBe(original);
  });
  fc.assert(guarded, { seed: 1, numRuns: 500 });
});
