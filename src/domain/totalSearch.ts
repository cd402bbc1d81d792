import { calculatePlausibleGpm, isSegmentTest, type TotalSample } from './recognition';
import { calculateNetGal, MAX_TOTAL_GAL } from './volume';

export type TotalKind = 'start' | 'stop';

/** One increase can be a misread frame. */
const MIN_OVERRUN_INCREASE_COUNT = 2;

/** The progress of the search for a steady total in consecutive camera frames. */
type TotalSearch = {
  kind: TotalKind;
  /** The first sample of the latest number. */
  candidate: TotalSample | null;
  isCandidateInLastFrame: boolean;
  /** The number of consecutive increases that led to `candidate`. */
  increaseCount: number;
  /** The total to offer. Once set, it does not change. */
  result: TotalSample | null;
};

export function createTotalSearch(kind: TotalKind): TotalSearch {
  return { kind, candidate: null, isCandidateInLastFrame: false, increaseCount: 0, result: null };
}

function isSameNumber(first: TotalSample, second: TotalSample): boolean {
  return (
    first.value === second.value &&
    first.decimalCount === second.decimalCount &&
    first.isTruncated === second.isTruncated
  );
}

function getIntervalMs(earlier: TotalSample, later: TotalSample): number {
  return later.capturedAtMonotonicMs - earlier.capturedAtMonotonicMs;
}

function isPlausibleIncrease(earlier: TotalSample, later: TotalSample): boolean {
  const netGal = calculateNetGal(earlier.value, later.value, 0);
  return netGal > 0 && calculatePlausibleGpm(netGal, getIntervalMs(earlier, later)) !== null;
}

/** Applies one frame. `sample` is null for a frame in which no number was recognized. */
export function advanceSearch(search: TotalSearch, sample: TotalSample | null): TotalSearch {
  const { candidate, isCandidateInLastFrame, increaseCount, result } = search;
  if (result || hasOverrun(search)) return search;
  if (!sample || isSegmentTest(sample) || sample.value > MAX_TOTAL_GAL) {
    return isCandidateInLastFrame ? { ...search, isCandidateInLastFrame: false } : search;
  }

  if (candidate && isSameNumber(candidate, sample)) {
    const isSteady = isCandidateInLastFrame && !sample.isTruncated;
    return { ...search, isCandidateInLastFrame: true, result: isSteady ? sample : null };
  }

  const hasIncreased = candidate !== null && isPlausibleIncrease(candidate, sample);
  return {
    ...search,
    candidate: sample,
    isCandidateInLastFrame: true,
    increaseCount: hasIncreased ? increaseCount + 1 : 0,
  };
}

/** Whether the dispenser counted up after Stop. Its total is then too high, and is not offered. */
export function hasOverrun({ kind, increaseCount }: TotalSearch): boolean {
  return kind === 'stop' && increaseCount >= MIN_OVERRUN_INCREASE_COUNT;
}
