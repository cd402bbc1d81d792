import { useReducer } from 'react';

/**
 * Returns the result of `readStore` and a function that reads it again. A reducer runs during
 * render, so a failed read reaches the error boundary instead of leaving a stale result on screen.
 */
export function useStoreQuery<Result>(readStore: () => Result): [Result, () => void] {
  return useReducer(readStore, undefined, readStore);
}
