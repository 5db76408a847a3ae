import { expect, test } from 'vitest';
import { indianDay, isWithinHours, startOfIndianDay } from './indian-time';

test('the day turns at midnight in India', () => {
  expect(indianDay(Date.parse('2027-03-31T18:29:59Z'))).toBe('2027-03-31');
  expect(indianDay(Date.parse('2027-03-31T18:30:00Z'))).toBe('2027-04-01');
  expect(startOfIndianDay('2027-04-01')).toBe(Date.parse('2027-03-31T18:30:00Z'));
});

test.each([
  ['10:59', false],
  ['11:00', true],
  ['15:00', false],
  ['23:59', true],
  ['00:59', true],
  ['01:00', false],
])('lunch and a dinner that runs past midnight: at %s open is %s', (time, open) => {
  const spells = [
    { opens: 660, closes: 900 },
    { opens: 1140, closes: 60 },
  ];
  expect(isWithinHours(spells, Date.parse(`2027-01-08T${time}:00+05:30`))).toBe(open);
});
