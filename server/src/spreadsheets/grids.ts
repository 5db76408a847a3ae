import { readFile, stat } from 'node:fs/promises';
import Papa from 'papaparse';

const MAX_FILE_MB = 10;
const SEPARATORS = [',', ';', '\t', '|'];
const ZIP = Buffer.from('PK\x03\x04', 'latin1');
const OLD_OR_LOCKED_EXCEL = Buffer.from('d0cf11e0', 'hex');

/** One way to see a file as rows of text: a sheet of a workbook, or a CSV file split at one separator. */
export interface Grid {
  sheet?: string;
  separator?: string;
  /** The first rows, or all of them. */
  read(limit?: number): string[][];
}

export async function openGrids(path: string): Promise<Grid[]> {
  const file = await stat(path).catch(() => undefined);
  if (!file?.isFile()) throw new Error(`There is no file at ${path}.`);
  if (file.size > MAX_FILE_MB * 1e6) throw new Error(`${path} is larger than the limit of ${MAX_FILE_MB} MB.`);

  const bytes = await readFile(path);
  if (bytes.subarray(0, 4).equals(OLD_OR_LOCKED_EXCEL)) {
    throw new Error(`${path} is an old .xls workbook or has a password. Save it as .xlsx, without one.`);
  }
  if (bytes.subarray(0, 4).equals(ZIP)) return (await import('./workbook')).openSheets(path, bytes);

  const text = decode(path, bytes).replace(/\r\n?/g, '\n');
  return SEPARATORS.map((separator) => ({ separator, read: (limit) => splitCsv(path, text, separator, limit) }));
}

function decode(path: string, bytes: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Error(`${path} is not UTF-8 text. In your spreadsheet, save it as "CSV UTF-8" or as .xlsx.`);
  }
}

function splitCsv(path: string, text: string, delimiter: string, preview?: number): string[][] {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n', preview });
  // A stray quote swallows the rows after it, so nothing further can be trusted.
  if (errors[0] && !preview) {
    const row = (errors[0].row ?? 0) + 1;
    throw new Error(`${path}, row ${row}: a quotation mark is not closed, or has text after it. Nothing was changed.`);
  }
  return data;
}
