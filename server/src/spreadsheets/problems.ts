interface Problem {
  row: number;
  column: string | null;
  message: string;
}

/** Gathers everything that is wrong with a file, so that its owner can mend it in one sitting. */
export class Problems {
  private readonly found: Problem[] = [];

  constructor(private readonly path: string) {}

  /** Rows count from 1, as the spreadsheet shows them. */
  add(row: number, column: string | null, message: string): void {
    this.found.push({ row, column, message });
  }

  throwIfAny(): void {
    if (this.found.length === 0) return;
    // A mistake that was filled down a column is one line, however many rows have it.
    const alike = new Map<string, Problem & { rows: number[] }>();
    for (const problem of this.found.toSorted((a, b) => a.row - b.row)) {
      const key = `${problem.column}:${problem.message}`;
      if (!alike.has(key)) alike.set(key, { ...problem, rows: [] });
      alike.get(key)?.rows.push(problem.row);
    }
    const lines = [...alike.values()].map(({ rows, column, message }) =>
      [`  ${describeRows(rows)}`, column && `, column "${column}"`, `: ${message}`].join(''),
    );
    const count = this.found.length === 1 ? '1 problem' : `${this.found.length} problems`;
    throw new Error([`${this.path} has ${count}. Nothing was changed.`, ...lines].join('\n'));
  }
}

/** "Row 4", or "Rows 2-9, 12". */
function describeRows(rows: number[]): string {
  const runs: [first: number, last: number][] = [];
  for (const row of rows) {
    const run = runs.at(-1);
    if (run?.[1] === row - 1) run[1] = row;
    else runs.push([row, row]);
  }
  const listed = runs.map(([first, last]) => (first === last ? first : `${first}-${last}`)).join(', ');
  return `${rows.length === 1 ? 'Row' : 'Rows'} ${listed}`;
}
