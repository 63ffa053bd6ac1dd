/** Small, so that a page's objects die in the young generation of the heap. */
export const ROWS_PER_PAGE = 200;

/** Returns `rows` as JSON without the enclosing brackets. */
export function stringifyRows(rows: unknown[][]): string {
  return JSON.stringify(rows).slice(1, -1);
}

/** Reverses `stringifyRows`. */
export function parseRows(rowsText: string): unknown[][] {
  return JSON.parse(`[${rowsText}]`);
}
