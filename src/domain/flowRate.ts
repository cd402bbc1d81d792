import { isGasoline, type Grade } from './grade';
import { toMilligallons } from './volume';

/** An advisory threshold, not a legal minimum. */
export const MIN_IN_RANGE_GPM = 6;
/** The federal limit for gasoline nozzles. */
export const MAX_IN_RANGE_GPM = 10;
/** The rating of the fastest truck dispensers. A higher result suggests an input error. */
const MAX_PLAUSIBLE_GPM = 60;

export type FlowStatus = 'inRange' | 'slow' | 'overLimit';

export function calculateGpm(netGal: number, elapsedMs: number): number {
  return (toMilligallons(netGal) * 60) / elapsedMs;
}

/** Rounds half up to 2 decimals. `toPrecision` restores ties: 8.055 is stored as 8.05499…. */
export function roundGpm(gpm: number): number {
  return Math.round(Number((gpm * 100).toPrecision(14))) / 100;
}

/** Classifies the displayed value. Only gasoline grades have a status. */
export function getFlowStatus({ gpm, grade }: { gpm: number; grade: Grade }): FlowStatus | null {
  if (!isGasoline(grade)) return null;

  const displayedGpm = roundGpm(gpm);
  if (displayedGpm > MAX_IN_RANGE_GPM) return 'overLimit';
  return displayedGpm < MIN_IN_RANGE_GPM ? 'slow' : 'inRange';
}

export function isImplausiblyFast(gpm: number): boolean {
  return roundGpm(gpm) > MAX_PLAUSIBLE_GPM;
}
