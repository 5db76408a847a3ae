import type { Kitchen } from '@chicken-mutton/core';
import { nextOpening } from './hours';

const at = (indianTime: string) => Date.parse(`${indianTime}+05:30`);
const hours = [
  { opens: 11 * 60, closes: 15 * 60 },
  { opens: 19 * 60, closes: 23 * 60 },
];
const shut = { open: true, takingOrders: false, hours } as Kitchen;

test.each([
  ['2027-04-01T00:15', '2027-04-01T11:00'],
  ['2027-04-01T16:00', '2027-04-01T19:00'],
  ['2027-04-01T23:30', '2027-04-02T11:00'],
])('at %s in India the kitchen next opens at %s', (now, opening) => {
  expect(nextOpening(shut, at(now))).toBe(at(opening));
});

test('a kitchen that was switched off promises no time', () => {
  expect(nextOpening({ ...shut, open: false }, at('2027-04-01T16:00'))).toBeUndefined();
});
