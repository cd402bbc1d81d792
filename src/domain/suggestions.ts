import { hasSameTags, type Draw, type DrawTags } from './draw';
import { listExpectedGasolineFuels } from './expectedFuels';
import { isSameFuel, listDistinctFuels } from './grade';
import { getNextPumpNumber } from './pump';

type NextDrawSuggestions = { nextGrade: DrawTags | null; nextPump: DrawTags | null };

/**
 * Suggests what to test after `selectedTags`, provided that they belong to the latest draw.
 * `todayDraws` is ordered newest first.
 */
export function suggestNextDraws(
  todayDraws: Draw[],
  selectedTags: DrawTags,
  otherVisitDraws: Draw[],
): NextDrawSuggestions {
  const [latestDraw] = todayDraws;
  if (!latestDraw || !hasSameTags(latestDraw, selectedTags)) {
    return { nextGrade: null, nextPump: null };
  }

  const siteDraws = todayDraws.filter((draw) => draw.siteId === selectedTags.siteId);
  const pumpDraws = siteDraws.filter((draw) => draw.pumpNumber === selectedTags.pumpNumber);

  // Fuels other than gasoline count once tested at this site.
  const siteFuels = listDistinctFuels([
    ...listExpectedGasolineFuels(siteDraws, otherVisitDraws),
    ...siteDraws,
  ]);
  const nextFuel = siteFuels
    .slice(siteFuels.findIndex((fuel) => isSameFuel(fuel, selectedTags)))
    .find((fuel) => !pumpDraws.some((draw) => isSameFuel(draw, fuel)));

  const pumpNumber = getNextPumpNumber(selectedTags.pumpNumber);
  const [firstFuel] = listDistinctFuels(pumpDraws);
  return {
    nextGrade: nextFuel ? { ...selectedTags, ...nextFuel } : null,
    nextPump: pumpNumber === null ? null : { ...selectedTags, ...firstFuel, pumpNumber },
  };
}

/**
 * A technician who stopped at a whole number of gallons is likely to stop there again.
 * `draws` is ordered newest first.
 */
export function suggestReadingGal(draws: Draw[]): number | null {
  const previousReadingGal = draws[0]?.readingGal ?? null;
  return Number.isInteger(previousReadingGal) ? previousReadingGal : null;
}
