import Papa from 'papaparse';

export type CsvRow = (string | number | null)[];

// Text that already starts with the guard gets a second one, so that taking one off restores any text.
const RUNS_AS_FORMULA = /^'*[=+\-@\t\r]/;

/** Takes off the apostrophe that `csvLines` puts before text that a spreadsheet would run as a formula. */
export function withoutFormulaGuard(text: string): string {
  return text.startsWith("'") && RUNS_AS_FORMULA.test(text) ? text.slice(1) : text;
}

export function csvLines(rows: CsvRow[]): string {
  return rows.length === 0 ? '' : `${Papa.unparse(rows, { escapeFormulae: RUNS_AS_FORMULA })}\r\n`;
}

/** The start of a file. Excel garbles ₹ and Indian scripts without a byte-order mark; plain ASCII goes without one. */
export function csvOpening(header: readonly string[], rows: CsvRow[]): string {
  const text = csvLines([[...header], ...rows]);
  return /\P{ASCII}/u.test(text) ? `\ufeff${text}` : text;
}

/** "329.50", which a spreadsheet can add up. */
export function csvRupees(paise: number): string {
  return (paise / 100).toFixed(2);
}
