import { calculateGpm, isImplausiblyFast } from './flowRate';
import { getElapsedMs, type RunningTimer } from './timer';
import { calculateNetGal } from './volume';

/** The number that was recognized in one camera frame. */
export type TotalSample = {
  value: number;
  decimalCount: number;
  /** Such a value is adequate for the live estimate, but not for a confirmed total. */
  isTruncated?: boolean;
  capturedAtMonotonicMs: number;
};

const GALLONS_DECIMAL_COUNT = 3;

/** The sale amount above the gallons row has two decimals. */
export function hasGallonsPrecision({ decimalCount }: TotalSample): boolean {
  return decimalCount === GALLONS_DECIMAL_COUNT;
}

/** A resetting dispenser lights every segment. 8.888 leaves cells blank, so it is a real total. */
export function isSegmentTest({ value, decimalCount }: TotalSample): boolean {
  return /^8{2,}(\.8+)?$/.test(value.toFixed(decimalCount));
}

/** Returns null unless `netGal` in `elapsedMs` is a rate that a dispenser can deliver. */
export function calculatePlausibleGpm(netGal: number, elapsedMs: number): number | null {
  if (netGal < 0 || elapsedMs <= 0) return null;
  const gpm = calculateGpm(netGal, elapsedMs);
  return isImplausiblyFast(gpm) ? null : gpm;
}

/** Applies the Camera formula as if the draw had stopped at `sample`. Null drops the frame. */
export function estimateLiveGpm(timer: RunningTimer, sample: TotalSample): number | null {
  if (timer.startTotal === null || isSegmentTest(sample)) return null;
  return calculatePlausibleGpm(
    calculateNetGal(timer.startTotal, sample.value, timer.offsetGal),
    getElapsedMs(timer, sample.capturedAtMonotonicMs),
  );
}
