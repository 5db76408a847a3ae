import { formatRupees, withLatinDigits } from '@chicken-mutton/core';
import { BadCell, type CellParser, quoted } from './cells';

/** A full cart at this price still fits the database's 32-bit amounts. */
const MAX_PAISE = 50_000_00;

const CURRENCY = String.raw`(?:₹|₨|rs\.?|re\.?|inr|rupees?|रु\.?|रू\.?|रुपये)`;
const AMOUNT = new RegExp(String.raw`^${CURRENCY}? ?(\d(?:[\d.,' ]*\d)?) ?(?:/ ?[-–=])? ?${CURRENCY}?(?: only)?$`, 'i');
const WITH_POINT = /^(\d+|[1-9]\d{0,2}(?:[,' ]\d{2,3})*[,' ]\d{3})(?:\.(\d{1,2})0*)?$/;
const WITH_COMMA = /^(\d+|[1-9]\d{0,2}(?:[. ]\d{3})+),(\d{1,2})$/;
// 1.200 is twelve hundred to some and one rupee twenty to others; 1,20 may be a slip for either.
const UNCLEAR = /^([1-9]\d{0,2}\.\d{3}|[\d.]+,\d{1,2})$/;

/** Reads rupees into exact paise, from the digits and never through a fraction. */
export const amount: CellParser<number> = (cell, { decimalComma }) => {
  if (/^(free|nil)$/i.test(cell)) return 0;
  const digits = AMOUNT.exec(withLatinDigits(cell))?.[1] ?? '';
  const asComma = decimalComma ? WITH_COMMA.exec(digits) : null;
  if (!asComma && UNCLEAR.test(digits)) {
    throw new BadCell(`${quoted(cell)} is ambiguous. Write it like 1200 or 329.50, with a point before the paise.`);
  }
  const [, whole, fraction = ''] = asComma ?? WITH_POINT.exec(digits) ?? [];
  if (!whole) throw new BadCell(`${quoted(cell)} is not one amount in rupees. Write it like 1200 or 329.50.`);

  const paise = Number(whole.replace(/\D/g, '') + fraction.padEnd(2, '0'));
  if (paise > MAX_PAISE) throw new BadCell(`${quoted(cell)} is above the limit of ${formatRupees(MAX_PAISE)}.`);
  return paise;
};

export const price: CellParser<number> = (cell, style) => {
  const paise = amount(cell, style);
  if (paise < 100) throw new BadCell(`${quoted(cell)} is too little. A price is at least ₹1.`);
  return paise;
};
