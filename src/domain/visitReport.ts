import { hasSameTags, WARNING_DRAW_COUNT, type Draw } from './draw';
import { findFlowChange, type FlowChange } from './flowChange';
import { getFlowStatus, type FlowStatus } from './flowRate';
import { isSameFuel, listDistinctFuels, type Fuel } from './grade';
import { findLikelyCauses, type LikelyCause } from './likelyCause';
import { sumGallons } from './volume';

const STATUS_ORDER: FlowStatus[] = ['inRange', 'slow', 'overLimit'];

type StatusCount = { status: FlowStatus; count: number };
export type FuelVolume = { fuel: Fuel; volumeGal: number };

export type VisitReport = {
  /** Ordered newest first. */
  draws: Draw[];
  /** The newest draw of each pump and grade. */
  latestDraws: Draw[];
  /** Counts `latestDraws`, so a retest replaces the result before it. */
  statusCounts: StatusCount[];
  /** The number of `latestDraws` whose fuel has no status. */
  unratedCount: number;
  likelyCauses: LikelyCause[];
  /** Changes from a draw of the same visit, oldest first. */
  retests: FlowChange[];
  /** Changes of `latestDraws` from the last result of an earlier visit, oldest first. */
  earlierVisitChanges: FlowChange[];
  dispensedVolumes: FuelVolume[];
  /** Whether the draw limit may have deleted the first draws of the visit. */
  isPossiblyIncomplete: boolean;
};

/** Includes the offsets: that fuel is not timed, but it leaves the nozzle. */
export function calculateDispensedGal(draws: Draw[]): number {
  return sumGallons(draws.flatMap((draw) => [draw.netGal, draw.offsetGal]));
}

/**
 * Eviction records nothing about a draw, but it proceeds oldest first. A log below
 * `WARNING_DRAW_COUNT` was cleared manually, so its oldest draw does not mark the last eviction.
 */
function isAtEvictionBoundary(draws: Draw[], allDraws: Draw[]): boolean {
  const oldestDrawId = allDraws.at(-1)?.id;
  return allDraws.length >= WARNING_DRAW_COUNT && draws.some(({ id }) => id === oldestDrawId);
}

/** `draws` is one site's day within `allDraws`. Both are ordered newest first. */
export function buildVisitReport(
  draws: Draw[],
  allDraws: Draw[],
  hasEverEvictedDraw: boolean,
): VisitReport {
  const latestDraws = draws.filter(
    (draw) => draws.find((candidate) => hasSameTags(candidate, draw)) === draw,
  );
  const statuses = latestDraws.map(getFlowStatus);
  const earlierDraws = allDraws.filter((draw) =>
    draws.every(({ createdAt }) => draw.createdAt < createdAt),
  );

  return {
    draws,
    latestDraws,
    statusCounts: STATUS_ORDER.map((status) => ({
      status,
      count: statuses.filter((drawStatus) => drawStatus === status).length,
    })),
    unratedCount: statuses.filter((status) => status === null).length,
    likelyCauses: findLikelyCauses(latestDraws),
    retests: draws.flatMap((draw) => findFlowChange(draw, draws) ?? []).reverse(),
    earlierVisitChanges: latestDraws
      .flatMap((draw) => findFlowChange(draw, [draw, ...earlierDraws]) ?? [])
      .reverse(),
    dispensedVolumes: listDistinctFuels(draws).map((fuel) => ({
      fuel,
      volumeGal: calculateDispensedGal(draws.filter((draw) => isSameFuel(draw, fuel))),
    })),
    isPossiblyIncomplete: hasEverEvictedDraw && isAtEvictionBoundary(draws, allDraws),
  };
}
