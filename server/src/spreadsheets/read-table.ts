import { tidyText } from '@chicken-mutton/core';
import { BadCell, type CellParser, quoted, wordKey } from './cells';
import { type Grid, openGrids } from './grids';
import { Problems } from './problems';
import { withoutFormulaGuard } from './write-csv';

/** How far down the headings may be, under titles and notes. */
const HEADING_ROWS = 30;
const MAX_CELL_LENGTH = 2_000;
const NOTHING = /^([-–—]+|n\/a|n\.a\.|na|null)$/i;
const SHORTENED_NUMBER = /^\d([.,]\d+)?E[+-]\d+$/i;
const FORMULA_ERROR = /^#(REF!|N\/A|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!|ERROR!|##+)$/;

interface Column<Value> {
  required: boolean;
  parse: CellParser<Value>;
  otherNames: string[];
}
type Columns = Record<string, Column<unknown>>;

export function required<Value>(parse: CellParser<Value>, ...otherNames: string[]): Column<Value> {
  return { required: true, parse, otherNames };
}

/** Gives null for a blank cell, and undefined when the file has no such column. */
export function optional<Value>(parse: CellParser<Value>, ...otherNames: string[]): Column<Value | null | undefined> {
  return { required: false, parse, otherNames };
}

export type Row<Of extends Columns> = { [Name in keyof Of]: ReturnType<Of[Name]['parse']> } & { row: number };

export interface Table<Of extends Columns> {
  /** The rows that could be read. The others are in `problems`. */
  rows: Row<Of>[];
  problems: Problems;
  /** Worth telling the owner, but no reason to stop. */
  notes: string[];
}

export interface TableSource {
  path: string;
  /** Needed only when several sheets of a workbook have the headings. */
  sheet?: string;
}

interface Headings {
  grid: Grid;
  rowIndex: number;
  /** Our name for each cell of the row, where we have one. */
  names: (string | undefined)[];
  missing: string[];
}

/** "Price (₹)", "price_in_rs" and "PRICE *" are one heading. */
const headingKey = (heading: string): string =>
  wordKey(
    heading.replace(
      /[([] ?(in )?(₹|rs\.?|inr|rupees|optional|required) ?[)\]]|[ _](in[ _])?(rs\.?|inr|rupees)\s*$/gi,
      '',
    ),
  );

function nameHeadings(cells: string[], columns: Columns): Headings['names'] {
  const keys = cells.map(headingKey);
  const names: Headings['names'] = cells.map(() => undefined);
  for (const [name, { otherNames }] of Object.entries(columns)) {
    // Our own name wins, so "District" is the city only in a file that has no "City".
    const found = [name, ...otherNames].map(wordKey).find((key) => keys.includes(key));
    keys.forEach((key, at) => key === found && (names[at] = name));
  }
  return names;
}

function findHeadings({ path, sheet }: TableSource, grids: Grid[], columns: Columns): Headings {
  const needed = Object.keys(columns).filter((name) => columns[name]?.required);
  const chosen = grids.filter((grid) => !sheet || wordKey(grid.sheet ?? '') === wordKey(sheet));
  if (chosen.length === 0) throw new Error(`${path} has no sheet named ${quoted(sheet ?? '')}.`);

  const candidates = chosen
    .flatMap((grid) =>
      grid.read(HEADING_ROWS).map((cells, rowIndex): Headings => {
        const names = nameHeadings(cells, columns);
        return { grid, rowIndex, names, missing: needed.filter((name) => !names.includes(name)) };
      }),
    )
    .sort((a, b) => a.missing.length - b.missing.length);
  const [best] = candidates;
  if (!best || best.missing.length === needed.length) {
    throw new Error(`${path} has no row of headings. It needs these columns: ${needed.join(', ')}.`);
  }
  if (best.missing.length > 0) {
    throw new Error(`${path}, row ${best.rowIndex + 1}: no column is headed ${best.missing.map(quoted).join(' or ')}.`);
  }
  const sheets = new Set(candidates.filter(({ missing }) => missing.length === 0).map(({ grid }) => grid.sheet));
  if (sheets.size > 1) {
    throw new Error(`Several sheets of ${path} have these columns: ${[...sheets].join(', ')}. Pick one with --sheet.`);
  }
  const twice = best.names.find((name, at) => name && best.names.indexOf(name) !== at);
  if (twice) throw new Error(`${path}, row ${best.rowIndex + 1}: two columns are headed "${twice}". Remove one.`);
  return best;
}

function readCell(cell: string, column: Column<unknown>, grid: Grid): unknown {
  if (cell.length > MAX_CELL_LENGTH) throw new BadCell('This is far too long.');
  if (FORMULA_ERROR.test(cell)) throw new BadCell(`The spreadsheet shows the error ${cell} here.`);
  if (SHORTENED_NUMBER.test(cell)) {
    throw new BadCell(`The spreadsheet shortened this to ${cell}, which can lose digits: format the column as text.`);
  }
  if (cell && !NOTHING.test(cell)) return column.parse(cell, { decimalComma: grid.separator === ';' });
  if (column.required) throw new BadCell('This cannot be blank.');
  return null;
}

/** What is wrong with a row as a whole. `columns` has an entry for each heading. */
function checkShape(
  cells: string[],
  columns: (Column<unknown> | undefined)[],
  { separator }: Grid,
): string | undefined {
  const [only = '', another] = cells.filter((cell) => cell);
  if (!another) return `This row holds only ${quoted(only)}. Fill it in, or delete it if it is a title or a note.`;

  // An unquoted 1,200 splits in two, and would be read as 1.
  const splitAt = cells.findIndex(
    (cell, at) =>
      columns[at]?.required && /^(₹|rs\.?)? ?[1-9]$/i.test(cell) && /^\d{3}([./]|$)/.test(cells[at + 1] ?? ''),
  );
  if (separator === ',' && splitAt >= 0) {
    return `${cells[splitAt]},${cells[splitAt + 1]} looks like one amount that its comma split. Write it without the comma.`;
  }
  if (separator && cells.slice(columns.length).some((cell) => cell)) {
    return `There are more cells than headings. Put quotes around any cell that holds "${separator}".`;
  }
  return undefined;
}

/** Reads a CSV file or an Excel workbook. A file that cannot be read at all throws; bad cells become `problems`. */
export async function readTable<Of extends Columns>(
  source: TableSource,
  columns: Of,
  maxRows: number,
): Promise<Table<Of>> {
  const { grid, rowIndex, names } = findHeadings(source, await openGrids(source.path), columns);
  const [headings = [], ...lines] = grid
    .read()
    .slice(rowIndex)
    .map((cells) => cells.map((cell) => withoutFormulaGuard(tidyText(cell))));
  const filled = lines
    .map((cells, at) => ({ cells, row: rowIndex + at + 2 }))
    .filter(({ cells }) => cells.some((cell, at) => cell && cell !== headings[at]));
  if (filled.length === 0) throw new Error(`${source.path} has headings but no rows. Nothing was changed.`);
  if (filled.length > maxRows) throw new Error(`${source.path} has more than the limit of ${maxRows} rows.`);

  const layout = names.map((name) => (name ? columns[name] : undefined));
  const problems = new Problems(source.path);
  const rows = filled.flatMap(({ cells, row }) => {
    const misshapen = checkShape(cells, layout, grid);
    if (misshapen) {
      problems.add(row, null, misshapen);
      return [];
    }
    const values: Record<string, unknown> = { row };
    let isSound = true;
    for (const [at, name] of names.entries()) {
      const column = layout[at];
      try {
        if (name && column) values[name] = readCell(cells[at] ?? '', column, grid);
      } catch (error) {
        if (!(error instanceof BadCell)) throw error;
        problems.add(row, name ?? null, error.message);
        isSound = false;
      }
    }
    return isSound ? [values as Row<Of>] : [];
  });

  const unused = headings.filter((heading, at) => heading && !names[at]);
  return { rows, problems, notes: unused.length > 0 ? [`Columns not used: ${unused.map(quoted).join(', ')}.`] : [] };
}
