import { DAY_MS, indianDay } from '@chicken-mutton/core';

const MONTHS = 'january february march april may june july august september october november december'.split(' ');

function toParts(text: string): (string | number | undefined)[] {
  const [, year, month, day] = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/.exec(text) ?? [];
  if (year) return [year, month, day];

  const [, first = '', second = '', last] =
    /^(\d\d?)(?:st|nd|rd|th)?[-/. ](\d\d?|[a-z]{3,}),?[-/. ](\d{4})$/.exec(text) ?? [];
  if (/[a-z]/.test(second)) return [last, MONTHS.findIndex((name) => name.startsWith(second)) + 1, first];
  if (last && Number(first) <= 12 && Number(second) <= 12 && Number(first) !== Number(second)) {
    throw new Error('Either number could be the month. Write it like 2027-04-01 or "1 April 2027".');
  }
  return [last, second, first];
}

/** Reads "2027-04-01", "1 Apr 2027", "31/03/2027", "today" or "yesterday" as an Indian day. */
export function readDay(typed: string, now: number): string {
  const text = typed.trim().toLowerCase();
  if (text === 'today') return indianDay(now);
  if (text === 'yesterday') return indianDay(now - DAY_MS);

  const day = toParts(text)
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
  // 30 February parses, as a day in March.
  if (!new Date(`${day}T00:00:00Z`).toJSON()?.startsWith(day)) {
    throw new Error('That is not a date. Write it like 2027-04-01, or "today" or "yesterday".');
  }
  return day;
}
