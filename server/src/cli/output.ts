import Table from 'cli-table3';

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

/** Shows how far long work has come, on standard error: one line in a terminal, and a line every 5 s in a log. */
export function progress(label: string): (done: number, total: number) => void {
  const { isTTY } = process.stderr;
  let shownAt = Date.now();
  return (done, total) => {
    if (isTTY && done >= total) return void process.stderr.write('\r\x1b[K');
    if (Date.now() - shownAt < (isTTY ? 200 : 5_000)) return;
    shownAt = Date.now();
    const line = `${label}: ${done} of ${total}`;
    process.stderr.write(isTTY ? `\r${line}` : `${line}\n`);
  };
}
