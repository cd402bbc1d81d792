import type { Draw } from './draw';
import { GASOLINE_FUELS, type Fuel } from './grade';
import { listPumpNumbers } from './pump';

export function listTestedGasolineFuels(draws: Draw[]): Fuel[] {
  return GASOLINE_FUELS.filter(({ grade }) => draws.some((draw) => draw.grade === grade));
}

function hasMultipleGrades(draws: Draw[]): boolean {
  return listTestedGasolineFuels(draws).length > 1;
}

/**
 * Returns the gasoline grades that a site is assumed to sell: all three, until its draws show that
 * the technician skips one. A single earlier visit to one grade, such as a repair, does not.
 */
export function listExpectedGasolineFuels(visitDraws: Draw[], otherVisits: Draw[][]): Fuel[] {
  const siteDraws = [...visitDraws, ...otherVisits.flat()];
  const gasolineVisits = otherVisits.filter((draws) => listTestedGasolineFuels(draws).length > 0);
  const multiGradePumpNumbers = listPumpNumbers(visitDraws).filter((pumpNumber) =>
    hasMultipleGrades(visitDraws.filter((draw) => draw.pumpNumber === pumpNumber)),
  );

  const areGradesKnown =
    hasMultipleGrades(gasolineVisits.flat()) ||
    gasolineVisits.length > 1 ||
    multiGradePumpNumbers.length > 1;
  return areGradesKnown ? listTestedGasolineFuels(siteDraws) : GASOLINE_FUELS;
}
