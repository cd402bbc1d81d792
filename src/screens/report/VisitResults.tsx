import { isSameDay } from 'date-fns/isSameDay';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useServices } from '@/contexts/ServicesContext';
import type { Draw } from '@/domain/draw';
import { buildNarrowGrids, countUntestedCells } from '@/domain/resultGrid';
import { buildVisitReport } from '@/domain/visitReport';
import type { DrawDay } from '@/utils/groupDrawsByDay';

import { ReportList } from './ReportList';
import type { GridActions } from './ResultGridRow';
import { StatusCounts } from './StatusCounts';

type Props = Required<GridActions> & {
  visit: DrawDay;
  /** The draws of every visit, ordered newest first. */
  siteDraws: Draw[];
  isUnassigned: boolean;
  visitSelector: ReactNode;
};

export function VisitResults({
  visit,
  siteDraws,
  isUnassigned,
  visitSelector,
  onOpenDraw,
  onTest,
}: Props) {
  const isToday = isSameDay(visit.dayStartMs, useServices().clock.getWallTimeMs());
  const report = buildVisitReport(visit.draws, siteDraws);
  // Unassigned draws of other days say nothing about the pumps of today's station.
  const knownDraws = isUnassigned ? visit.draws : siteDraws;
  const grids = buildNarrowGrids(report.latestDraws, isToday ? knownDraws : undefined);

  return (
    <ReportList
      report={report}
      grids={grids}
      header={
        <View className="gap-3">
          {visitSelector}
          <StatusCounts report={report} remainingCount={isToday ? countUntestedCells(grids) : 0} />
          {isUnassigned && (
            <AppText variant="caption" color="muted">
              These draws may come from different stations. Give them a site to see likely causes
              and retests.
            </AppText>
          )}
        </View>
      }
      onOpenDraw={onOpenDraw}
      onTest={isToday ? onTest : undefined}
    />
  );
}
