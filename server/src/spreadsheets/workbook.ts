import { unzipSync, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/node';
import type { Grid } from './grids';

const MAX_UNPACKED_MB = 60;
/** Rows times columns, blanks included, since the reader fills in every one. */
const MAX_CELLS = 5_000_000;
const FILLED_CELL = /<(?:\w+:)?c [^<>]*?\br="([A-Z]+)(\d+)"[^<>]*(?<!\/)>(?!<\/)/g;

class TooLarge extends Error {}

function areaOf(sheetXml: string): number {
  let [rows, columns] = [0, 0];
  for (const [, letters = '', row] of sheetXml.matchAll(FILLED_CELL)) {
    const column = [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);
    [rows, columns] = [Math.max(rows, Number(row)), Math.max(columns, column)];
  }
  return rows * columns;
}

/** The workbook's text alone, once it is known to fit in memory. */
function vet(path: string, bytes: Buffer): Buffer {
  let unpackedBytes = 0;
  let cells = 0;
  const parts = unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      unpackedBytes += originalSize;
      if (unpackedBytes <= MAX_UNPACKED_MB * 1e6) return true;
      throw new TooLarge(`${path} unpacks to more than the limit of ${MAX_UNPACKED_MB} MB.`);
    },
  });
  for (const [name, part] of Object.entries(parts)) {
    const xml = Buffer.from(part).toString('latin1');
    cells += areaOf(xml);
    if (cells > MAX_CELLS) throw new TooLarge(`${path} spans too many cells. Clear any far below or beside the table.`);
    // The reader would turn #N/A and its kind into blanks, which clear what is stored. As text they are reported.
    parts[name] = Buffer.from(xml.replace(/(<(?:\w+:)?c [^<>]*?\bt=)"e"/g, '$1"str"'), 'latin1');
  }
  return Buffer.from(zipSync(parts, { level: 0 }));
}

function toText(cell: unknown): string {
  // Excel shows 15 digits, and stores a computed 329.5 as 329.49999999999994.
  if (typeof cell === 'number') return String(Number(cell.toPrecision(15)));
  if (cell instanceof Date) return cell.toISOString().slice(0, 10);
  return String(cell ?? '');
}

export async function openSheets(path: string, bytes: Buffer): Promise<Grid[]> {
  try {
    return (await readWorkbook(vet(path, bytes))).map(({ sheet, data }) => ({
      sheet,
      read: (limit) => data.slice(0, limit).map((row) => row.map(toText)),
    }));
  } catch (cause) {
    if (cause instanceof TooLarge) throw cause;
    throw new Error(`${path} is damaged, or is not an Excel workbook. Save it as .xlsx or "CSV UTF-8".`, { cause });
  }
}
