import readWorkbook from 'read-excel-file/node';
import type { Grid } from './grids';

function toText(cell: unknown): string {
  // Excel shows 15 digits, and stores a computed 329.5 as 329.49999999999994.
  if (typeof cell === 'number') return String(Number(cell.toPrecision(15)));
  if (cell instanceof Date) return cell.toISOString().slice(0, 10);
  return String(cell ?? '');
}

export async function openSheets(path: string, bytes: Buffer): Promise<Grid[]> {
  const sheets = await readWorkbook(bytes).catch((cause: unknown) => {
    throw new Error(`${path} is damaged, or is not an Excel workbook. Save it as .xlsx or "CSV UTF-8".`, { cause });
  });
  return sheets.map(({ sheet, data }) => ({
    sheet,
    read: (limit) => data.slice(0, limit).map((row) => row.map(toText)),
  }));
}
