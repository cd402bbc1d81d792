import type { Draw } from './draw';
import { listExpectedGasolineFuels, listTestedGasolineFuels } from './expectedFuels';
import { GASOLINE_GRADES, isGasoline, isSameFuel, listDistinctFuels, type Fuel } from './grade';
import { listPumpNumbers } from './pump';
import { splitIntoChunks } from './splitIntoChunks';

type GridCell = {
  fuel: Fuel;
  /** Null when the pump was not tested on `fuel`. */
  draw: Draw | null;
  /** A site's gasoline grades are at every gasoline pump. Other fuels are only where once tested. */
  isAvailable: boolean;
};
export type GridRow = { pumpNumber: string; cells: GridCell[] };
export type ResultGrid = { fuels: Fuel[]; rows: GridRow[] };

/**
 * Arranges `latestDraws` by pump and fuel. A pump has a row when `knownDraws` shows that it
 * dispenses one of `fuels`.
 */
export function buildResultGrid(
  fuels: Fuel[],
  latestDraws: Draw[],
  knownDraws = latestDraws,
): ResultGrid {
  const fuelDraws = knownDraws.filter((draw) => fuels.some((fuel) => isSameFuel(fuel, draw)));
  const rows = listPumpNumbers(fuelDraws).map((pumpNumber) => {
    const pumpDraws = latestDraws.filter((draw) => draw.pumpNumber === pumpNumber);
    const knownPumpDraws = fuelDraws.filter((draw) => draw.pumpNumber === pumpNumber);
    const cells = fuels.map((fuel) => ({
      fuel,
      draw: pumpDraws.find((draw) => isSameFuel(draw, fuel)) ?? null,
      isAvailable: isGasoline(fuel.grade) || knownPumpDraws.some((draw) => isSameFuel(draw, fuel)),
    }));
    return { pumpNumber, cells };
  });
  return { fuels, rows };
}

/**
 * Builds grids of at most three columns: gasoline first, then the other fuels. For a visit in
 * progress, the site's `otherVisitDraws` (possibly none) add what is left to test: its known pumps and
 * fuels, and its expected gasoline grades.
 */
export function buildNarrowGrids(latestDraws: Draw[], otherVisitDraws?: Draw[]): ResultGrid[] {
  const knownDraws = [...latestDraws, ...(otherVisitDraws ?? [])];
  const gasolineFuels = otherVisitDraws
    ? listExpectedGasolineFuels(latestDraws, otherVisitDraws)
    : listTestedGasolineFuels(latestDraws);
  const otherFuels = listDistinctFuels(knownDraws).filter(({ grade }) => !isGasoline(grade));

  return [gasolineFuels, ...splitIntoChunks(otherFuels, GASOLINE_GRADES.length)]
    .map((fuels) => buildResultGrid(fuels, latestDraws, knownDraws))
    .filter((grid) => grid.rows.length > 0);
}

export function countUntestedCells(grids: ResultGrid[]): number {
  const cells = grids.flatMap((grid) => grid.rows).flatMap((row) => row.cells);
  return cells.filter((cell) => cell.isAvailable && cell.draw === null).length;
}

export function isMidgradeOmitted(grids: ResultGrid[]): boolean {
  const grades = grids.flatMap((grid) => grid.fuels).map((fuel) => fuel.grade);
  return grades.some(isGasoline) && !grades.includes('Midgrade');
}
