import { hasSameTags, type Draw } from './draw';
import { roundGpm } from './flowRate';

export type FlowChange = {
  draw: Draw;
  previousDraw: Draw;
  /** The difference between the two displayed rates. */
  deltaGpm: number;
};

/**
 * Compares `draw` with the previous draw at the same site, pump and grade. `draws` contains `draw`
 * and is ordered newest first. Unassigned draws may mix stations, so they are never compared.
 */
export function findFlowChange(draw: Draw, draws: Draw[]): FlowChange | null {
  if (draw.siteId === null) return null;

  const olderDraws = draws.slice(draws.findIndex(({ id }) => id === draw.id) + 1);
  const previousDraw = olderDraws.find((olderDraw) => hasSameTags(olderDraw, draw));
  if (!previousDraw) return null;

  const deltaGpm = roundGpm(roundGpm(draw.gpm) - roundGpm(previousDraw.gpm));
  return { draw, previousDraw, deltaGpm };
}
