import { calculateGpm } from './flowRate';
import { acceptValue, rejectValue, type Validation } from './validation';
import { calculateNetGal, type OffsetGal } from './volume';

export const MODES = ['manual', 'camera'] as const;
export type Mode = (typeof MODES)[number];

const MIN_ELAPSED_MS = 1000;

/** The values read from the dispenser. */
export type MeterValues =
  | { mode: 'manual'; readingGal: number; startTotal: null; stopTotal: null }
  | { mode: 'camera'; readingGal: null; startTotal: number; stopTotal: number };

export type Measurement = MeterValues & {
  offsetGal: OffsetGal;
  netGal: number;
  elapsedMs: number;
  gpm: number;
};

export function validateElapsedMs(elapsedMs: number): Validation<number> {
  return elapsedMs < MIN_ELAPSED_MS ? rejectValue('Draw too short.') : acceptValue(elapsedMs);
}

export function calculateMeasurement(
  meterValues: MeterValues,
  offsetGal: OffsetGal,
  elapsedMs: number,
): Validation<Measurement> {
  const duration = validateElapsedMs(elapsedMs);
  if (!duration.isValid) return duration;

  const { mode, readingGal, startTotal, stopTotal } = meterValues;
  if (mode === 'camera' && stopTotal <= startTotal) {
    return rejectValue('Stop total must be greater than start total.');
  }

  const netGal =
    mode === 'camera'
      ? calculateNetGal(startTotal, stopTotal, offsetGal)
      : calculateNetGal(0, readingGal, offsetGal);
  if (netGal <= 0) return rejectValue('Reading must exceed the start offset.');

  const gpm = calculateGpm(netGal, elapsedMs);
  return acceptValue({ ...meterValues, offsetGal, netGal, elapsedMs, gpm });
}
