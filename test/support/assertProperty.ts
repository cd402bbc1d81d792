import * as fc from 'fast-check';

/** Checks `property` on a fixed seed, so that every run sees the same cases. */
export function assertProperty(property, parameters = {}) {
  return fc.assert(property, { seed: 20270108, numRuns: 300, ...parameters });
}
