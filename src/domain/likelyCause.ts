import type { Draw } from './draw';
import { getFlowStatus, roundGpm } from './flowRate';
import { GASOLINE_GRADES, isGasoline, STANDARD_FUELS, type Grade } from './grade';
import { listPumpNumbers } from './pump';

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

function areAllAffected(draws: Draw[], isAffected: (draw: Draw) => boolean): boolean {
  return draws.length >= MIN_PATTERN_RESULT_COUNT && draws.every(isAffected);
}

function isAtLeakDetectorRate(draw: Draw): boolean {
  return Math.round(roundGpm(draw.gpm)) <= LEAK_DETECTOR_GPM;
}

/** One grade is affected on every pump tested. */
function findSiteWideCauses(
  kind: GradeCause['kind'],
  draws: Draw[],
  isAffected: (draw: Draw) => boolean,
): GradeCause[] {
  return STANDARD_FUELS.flatMap(({ grade }) => {
    const gradeDraws = draws.filter((draw) => draw.grade === grade);
    return areAllAffected(gradeDraws, isAffected)
      ? { kind, grade, pumpNumbers: listPumpNumbers(gradeDraws) }
      : [];
  });
}

function omitExplainedGrades(draws: Draw[], causes: GradeCause[]): Draw[] {
  return draws.filter((draw) => !causes.some(({ grade }) => grade === draw.grade));
}

/** One pump is slow on every grade tested. */
function findPumpCauses(draws: Draw[]): PumpCause[] {
  return listPumpNumbers(draws)
    .filter((pumpNumber) =>
      areAllAffected(
        draws.filter((draw) => draw.pumpNumber === pumpNumber),
        isSlow,
      ),
    )
    .map((pumpNumber) => ({ kind: 'hangingHardware', pumpNumber }));
}

/** One grade is slow at a pump, while that grade or that pump has a result that is not slow. */
function findFilterCauses(draws: Draw[]): GradeCause[] {
  const nonSlowDraws = draws.filter((draw) => !isSlow(draw));
  const isolatedDraws = draws
    .filter(isSlow)
    .filter(({ grade, pumpNumber }) =>
      nonSlowDraws.some((draw) => draw.grade === grade || draw.pumpNumber === pumpNumber),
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
  let draws = latestDraws.filter((draw) => draw.siteId !== null);

  // Diesel and E85 have no Slow status, but their lines have leak detectors too.
  const leakCauses = findSiteWideCauses('leakDetector', draws, isAtLeakDetectorRate);
  draws = omitExplainedGrades(draws, leakCauses).filter((draw) => isGasoline(draw.grade));

  const supplyCauses = findSiteWideCauses('gradeSupply', draws, isSlow);
  draws = omitExplainedGrades(draws, supplyCauses);

  const pumpCauses = findPumpCauses(draws);
  draws = draws.filter((draw) => !pumpCauses.some((cause) => cause.pumpNumber === draw.pumpNumber));

  return [...leakCauses, ...supplyCauses, ...pumpCauses, ...findFilterCauses(draws)];
}
