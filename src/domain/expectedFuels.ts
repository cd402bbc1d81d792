import type { Draw } from './draw';
import { GASOLINE_FUELS, type Fuel } from './grade';
import { listPumpNumbers } from './pump';

export function listTestedGasolineFuels(draws: Draw[]): Fuel[] {
  return GASOLINE_FUELS.filter(({ grade }) => draws.some((draw) => draw.grade === grade));
}

/** One pump with Regular and Premium may be a repair. Two suggest a test of every grade. */
const MIN_SURVEYED_PUMP_COUNT = 2;

/**
 * Returns the gasoline grades that a site is assumed to sell. Midgrade is omitted only on the
 * evidence of `otherVisitDraws`, because the visit in progress may not have reached it yet.
 */
export function listExpectedGasolineFuels(visitDraws: Draw[], otherVisitDraws: Draw[]): Fuel[] {
  const surveyedPumpNumbers = listPumpNumbers(otherVisitDraws).filter((pumpNumber) =>
    ['Regular', 'Premium'].every((grade) =>
      otherVisitDraws.some((draw) => draw.pumpNumber === pumpNumber && draw.grade === grade),
    ),
  );
  return surveyedPumpNumbers.length >= MIN_SURVEYED_PUMP_COUNT
    ? listTestedGasolineFuels([...visitDraws, ...otherVisitDraws])
    : GASOLINE_FUELS;
}
