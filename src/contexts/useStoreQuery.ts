import isEqual from 'fast-deep-equal';
import { startTransition, useReducer } from 'react';

/** An unchanged row keeps its identity, so that a list re-renders only the rows that changed. */
function reuseUnchangedRows<Row extends { id: string }>(previousRows: Row[], rows: Row[]): Row[] {
  const previousRowsById = new Map(previousRows.map((row) => [row.id, row]));
  return rows.map((row) => {
    const previousRow = previousRowsById.get(row.id);
    return previousRow && isEqual(previousRow, row) ? previousRow : row;
  });
}

/**
 * Returns the rows of `readRows`, and a function that reads them again in a transition, after the
 * tap's own response. A reducer runs during render, so a failed read reaches the error boundary
 * instead of leaving stale rows on screen.
 */
export function useStoreQuery<Row extends { id: string }>(
  readRows: () => Row[],
): [Row[], () => void] {
  const [rows, reloadRows] = useReducer(
    (previousRows: Row[]) => reuseUnchangedRows(previousRows, readRows()),
    undefined,
    readRows,
  );
  return [rows, () => startTransition(reloadRows)];
}
