import { hasSameTags, type Draw } from './draw';
import { findFlowChange, type FlowChange } from './flowChange';
import { getFlowStatus, type FlowStatus } from './flowRate';
import { isSameFuel, listDistinctFuels, type Fuel } from './grade';
import { findLikelyCauses, type LikelyCause } from './likelyCause';
import { sumGallons } from './volume';

const STATUS_ORDER: FlowStatus[] = ['inRange', 'slow', 'overLimit'];

export type StatusCount = { status: FlowStatus; count: number };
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
  /** Changes from a draw of an earlier visit, oldest first. */
  earlierVisitChanges: FlowChange[];
  dispensedVolumes: FuelVolume[];
};

/** Includes the offsets: that fuel is not timed, but it leaves the nozzle. */
export function calculateDispensedGal(draws: Draw[]): number {
  return sumGallons(draws.flatMap((draw) => [draw.netGal, draw.offsetGal]));
}

/** `draws` is one site's day within `allDraws`. Both are ordered newest first. */
export function buildVisitReport(draws: Draw[], allDraws: Draw[]): VisitReport {
  const latestDraws = draws.filter(
    (draw) => draws.find((candidate) => hasSameTags(candidate, draw)) === draw,
  );
  const statuses = latestDraws.map(getFlowStatus);
  const changes = draws.flatMap((draw) => findFlowChange(draw, allDraws) ?? []).reverse();
  const drawIds = new Set(draws.map((draw) => draw.id));

  return {
    draws,
    latestDraws,
    statusCounts: STATUS_ORDER.map((status) => ({
      status,
      count: statuses.filter((drawStatus) => drawStatus === status).length,
    })),
    unratedCount: statuses.filter((status) => status === null).length,
    likelyCauses: findLikelyCauses(latestDraws),
    retests: changes.filter((change) => drawIds.has(change.previousDraw.id)),
    earlierVisitChanges: changes.filter((change) => !drawIds.has(change.previousDraw.id)),
    dispensedVolumes: listDistinctFuels(draws).map((fuel) => ({
      fuel,
      volumeGal: calculateDispensedGal(draws.filter((draw) => isSameFuel(draw, fuel))),
    })),
  };
}
