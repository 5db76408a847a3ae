import Table from 'cli-table3';
import type { Progress } from '../progress';

type Cell = string | number;

/** Columns from `numbersFrom` on are aligned to the right. */
export function table(head: string[], rows: Cell[][], numbersFrom = head.length): string {
  const drawn = new Table({
    head,
    colAligns: head.map((_, column) => (column < numbersFrom ? 'left' : 'right')),
    style: { head: [], border: [], compact: true },
  });
  drawn.push(...rows);
  return drawn.toString();
}

const CLEAR_LINE = '\r\x1b[K';

/** Shows how far long work has come, on standard error: one line in a terminal, and a line every 5 s in a log. */
export function progress(label: string): Progress {
  const { isTTY } = process.stderr;
  let shownAt = Date.now();
  return (done, total) => {
    if (Date.now() - shownAt < (isTTY ? 250 : 5_000)) return;
    shownAt = Date.now();
    const line = `${label}: ${total ? `${Math.floor((100 * done) / total)}%` : done}`;
    process.stderr.write(isTTY ? `${CLEAR_LINE}${line}` : `${line}\n`);
  };
}

export function clearProgress(): void {
  if (process.stderr.isTTY) process.stderr.write(CLEAR_LINE);
}

export function print(...lines: string[]): void {
  clearProgress();
  console.log(lines.join('\n'));
}
