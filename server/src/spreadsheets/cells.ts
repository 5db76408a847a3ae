import { type FieldRule, tidyText, withLatinDigits } from '@chicken-mutton/core';

/** What is wrong with one cell, in words that follow its row and column. */
export class BadCell extends Error {}

export interface FileStyle {
  /** Spreadsheets that separate cells with semicolons write 329.50 as 329,50. */
  decimalComma: boolean;
}

/** Reads a cell that is tidied and not blank, or throws `BadCell`. */
export type CellParser<Value> = (text: string, style: FileStyle) => Value;

export function quoted(text: string): string {
  const tidy = tidyText(text);
  return `"${tidy.length > 60 ? `${tidy.slice(0, 59)}…` : tidy}"`;
}

/** What is left of a heading or a choice when case, spaces and punctuation do not count. */
export function wordKey(text: string): string {
  return text.toLowerCase().replace(/[^\p{L}\p{M}\p{N}/✓✔✗✘]/gu, '');
}

/** Undoes what a spreadsheet does to digits that it takes for a number: '411001, 4,11,001 and 411001.00. */
export function asTyped(cell: string): string {
  return cell.replace(/^'|(?<=\d{3})[.,]00?$|(?<=\d),(?=\d)/g, '');
}

export function text(maxLength: number): CellParser<string> {
  return (cell) => {
    if (cell.length > maxLength) throw new BadCell(`Keep this within ${maxLength} characters.`);
    return cell;
  };
}

export function field(rule: FieldRule): CellParser<string> {
  return (cell) => {
    const parsed = rule(cell);
    if (!parsed.ok) throw new BadCell(`${quoted(cell)} will not do. ${parsed.message}`);
    return parsed.value;
  };
}

/** One of the keys, or another word for it. */
export function choice<Value extends string>(words: Record<Value, string[]>): CellParser<Value> {
  const values = Object.keys(words) as Value[];
  const byWord = new Map(values.flatMap((value) => [value, ...words[value]].map((word) => [wordKey(word), value])));
  const allowed = new Intl.ListFormat('en-IN', { type: 'disjunction' }).format(values);
  return (cell) => {
    const value = byWord.get(wordKey(cell));
    if (!value) throw new BadCell(`${quoted(cell)} is not ${allowed}.`);
    return value;
  };
}

const yesOrNo = choice({
  yes: ['y', 'true', '1', 'on', 'active', 'available', 'in stock', 'haan', 'हाँ', 'हां', '✓', '✔'],
  no: ['n', 'false', '0', 'off', 'inactive', 'unavailable', 'sold out', 'out of stock', 'nahi', 'नहीं', '✗', '✘'],
});
export const flag: CellParser<boolean> = (cell, style) => yesOrNo(cell, style) === 'yes';

function degrees(name: string, side: 'N' | 'E', least: number, most: number): CellParser<number> {
  const pattern = new RegExp(`^\\+?(\\d+(?:[.,]\\d+)?) ?°? ?${side}?$`, 'i');
  return (cell) => {
    const value = Number(pattern.exec(withLatinDigits(cell))?.[1]?.replace(',', '.'));
    if (value >= least && value <= most) return value;
    const hint = Number.isNaN(value) ? `Write decimal degrees, like ${least + 10}.5153.` : 'Are lat and lng swapped?';
    throw new BadCell(`${quoted(cell)} is not a ${name} in India (${least} to ${most}). ${hint}`);
  };
}
export const latitude = degrees('latitude', 'N', 6, 38);
export const longitude = degrees('longitude', 'E', 68, 98);
