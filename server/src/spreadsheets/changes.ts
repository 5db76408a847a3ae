export interface Change {
  kind: 'added' | 'changed' | 'retired';
  name: string;
  detail: string;
}

/** What an import did, or in a dry run would do. */
export interface ImportResult {
  changes: Change[];
  unchanged: number;
  notes: string[];
}

export interface ImportOptions {
  dryRun?: boolean;
}

/** A column that the file lacks leaves the stored value alone. A blank cell clears it. */
export function givenOr<Value>(given: Value | null | undefined, stored: Value | null | undefined): Value | null {
  return given === undefined ? (stored ?? null) : given;
}

/** The labels of the fields that differ. */
export function differences<Fields>(
  before: Fields,
  after: Fields,
  labels: Partial<Record<keyof Fields, string>>,
): string[] {
  const fields = Object.keys(labels) as (keyof Fields)[];
  return [...new Set(fields.filter((key) => before[key] !== after[key]).map((key) => labels[key] as string))];
}
