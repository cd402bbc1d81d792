import type { Draw } from './draw';
import { getFlowStatus, roundGpm } from './flowRate';
import { GASOLINE_GRADES, isGasoline, type Grade } from './grade';
import { listPumpNumbers } from './resultGrid';

/** A tripped mechanical leak detector restricts its line to about this rate, or less. */
export const LEAK_DETECTOR_GPM = 3;
const MIN_PATTERN_RESULT_COUNT = 2;

type GradeCause = {
  kind: 'leakDetector' | 'gradeSupply' | 'dispenserFilter';
  grade: Grade;
  pumpNumbers: string[];
};

type PumpCause = { kind: 'hangingHardware'; pumpNumber: string };

export type LikelyCause = GradeCause | PumpCause;

function isSlow(draw: Draw): boolean {
  return getFlowStatus(draw) === 'slow';
}

function areAllSlow(draws: Draw[]): boolean {
  return draws.length >= MIN_PATTERN_RESULT_COUNT && draws.every(isSlow);
}

function isAtLeakDetectorRate(draw: Draw): boolean {
  return Math.round(roundGpm(draw.gpm)) <= LEAK_DETECTOR_GPM;
}

/** One grade is slow on every pump tested. */
function findSupplyCauses(draws: Draw[]): GradeCause[] {
  return GASOLINE_GRADES.flatMap((grade) => {
    const gradeDraws = draws.filter((draw) => draw.grade === grade);
    if (!areAllSlow(gradeDraws)) return [];

    const kind = gradeDraws.every(isAtLeakDetectorRate) ? 'leakDetector' : 'gradeSupply';
    return { kind, grade, pumpNumbers: listPumpNumbers(gradeDraws) };
  });
}

/** One pump is slow on every grade tested. */
function findPumpCauses(draws: Draw[]): PumpCause[] {
  return listPumpNumbers(draws)
    .filter((pumpNumber) => areAllSlow(draws.filter((draw) => draw.pumpNumber === pumpNumber)))
    .map((pumpNumber) => ({ kind: 'hangingHardware', pumpNumber }));
}

/** One grade is slow at a pump, while that grade or that pump has a result that is not slow. */
function findFilterCauses(draws: Draw[]): GradeCause[] {
  const controlDraws = draws.filter((draw) => !isSlow(draw));
  const isolatedDraws = draws
    .filter(isSlow)
    .filter(({ grade, pumpNumber }) =>
      controlDraws.some((draw) => draw.grade === grade || draw.pumpNumber === pumpNumber),
    );

  return GASOLINE_GRADES.flatMap((grade) => {
    const pumpNumbers = listPumpNumbers(isolatedDraws.filter((draw) => draw.grade === grade));
    return pumpNumbers.length === 0 ? [] : { kind: 'dispenserFilter', grade, pumpNumbers };
  });
}

/**
 * `latestDraws` holds one draw per pump and grade. Each rule skips the draws that an earlier rule
 * explains. Unassigned draws may mix stations, so they have no cause.
 */
export function findLikelyCauses(latestDraws: Draw[]): LikelyCause[] {
  let draws = latestDraws.filter((draw) => draw.siteId !== null && isGasoline(draw.grade));

  const supplyCauses = findSupplyCauses(draws);
  draws = draws.filter((draw) => !supplyCauses.some(({ grade }) => grade === draw.grade));

  const pumpCauses = findPumpCauses(draws);
  draws = draws.filter((draw) => !pumpCauses.some((cause) => cause.pumpNumber === draw.pumpNumber));

  return [...supplyCauses, ...pumpCauses, ...findFilterCauses(draws)];
}
