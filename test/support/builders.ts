import { createSampleDraw } from '../../dev/createSampleDraw';
import { START_WALL_TIME_MS } from '../fakes/fakeClock';

let drawCount = 0;

/** Builds a draw made `minutesAgo` before the fake clock starts. See `createSampleDraw`. */
export function buildDraw({ minutesAgo = 1, ...options } = {}) {
  return createSampleDraw({
    id: `draw-${++drawCount}`,
    wallTimeMs: START_WALL_TIME_MS - minutesAgo * 60_000,
    gpm: 8,
    ...options,
  });
}

/** Builds `count` draws one minute apart, ordered newest first. */
export function buildDraws(count, options = {}) {
  return Array.from({ length: count }, (_, index) =>
    buildDraw({ minutesAgo: index + 1, ...options }),
  );
}

export function buildSite(name) {
  return { id: `site-${name}`, name, createdAt: '2027-01-01T12:00:00.000Z' };
}

export function buildSample(text, capturedAtMonotonicMs = 0) {
  const decimalCount = text.split('.')[1]?.length ?? 0;
  return { value: Number(text), decimalCount, capturedAtMonotonicMs };
}
