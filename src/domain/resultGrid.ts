import type { Draw } from './draw';
import {
  GASOLINE_FUELS,
  GASOLINE_GRADES,
  isGasoline,
  isSameFuel,
  listDistinctFuels,
  type Fuel,
} from './grade';
import { listPumpNumbers } from './pump';
import { splitIntoChunks } from './splitIntoChunks';

/** `draw` is null when the pump was not tested on `fuel`. */
type GridCell = { fuel: Fuel; draw: Draw | null };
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
    const cells = fuels.map((fuel) => ({
      fuel,
      draw: pumpDraws.find((draw) => isSameFuel(draw, fuel)) ?? null,
    }));
    return { pumpNumber, cells };
  });
  return { fuels, rows };
}

/**
 * Builds grids of at most three columns: gasoline first, then the other fuels. For a visit in
 * progress, `siteDraws` adds what is left to test: the site's known pumps and fuels, and every
 * gasoline grade at a gasoline pump.
 */
export function buildNarrowGrids(latestDraws: Draw[], siteDraws?: Draw[]): ResultGrid[] {
  const knownFuels = listDistinctFuels(siteDraws ?? latestDraws);
  const gasolineFuels = siteDraws
    ? GASOLINE_FUELS
    : knownFuels.filter(({ grade }) => isGasoline(grade));
  const otherFuels = knownFuels.filter(({ grade }) => !isGasoline(grade));

  return [gasolineFuels, ...splitIntoChunks(otherFuels, GASOLINE_GRADES.length)]
    .map((fuels) => buildResultGrid(fuels, latestDraws, siteDraws))
    .filter((grid) => grid.rows.length > 0);
}

export function countUntestedCells(grids: ResultGrid[]): number {
  const cells = grids.flatMap((grid) => grid.rows).flatMap((row) => row.cells);
  return cells.filter((cell) => cell.draw === null).length;
}
