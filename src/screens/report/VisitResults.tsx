import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Notice } from '@/components/Notice';
import { useDrawLog } from '@/contexts/DrawLogContext';
import { buildNarrowGrids, countUntestedCells, isMidgradeOmitted } from '@/domain/resultGrid';
import { buildVisitReport } from '@/domain/visitReport';
import { useHasEverEvictedDraw } from '@/hooks/useHasEverEvictedDraw';
import { useTodayStartMs } from '@/hooks/useTodayStartMs';
import type { DrawDay } from '@/utils/groupDrawsByDay';
import { INCOMPLETE_VISIT_WARNING } from '@/utils/incompleteVisitLabels';
import { listOtherVisitDraws } from '@/utils/listOtherVisitDraws';

import { ReportList } from './ReportList';
import type { GridActions } from './ResultGridRow';
import { StatusCounts } from './StatusCounts';

type Props = Required<GridActions> & {
  visit: DrawDay;
  siteId: string | null;
  visitSelector: ReactNode;
};

export function VisitResults({ visit, siteId, visitSelector, onOpenDraw, onTest }: Props) {
  const isToday = visit.dayStartMs === useTodayStartMs();
  const { draws: allDraws } = useDrawLog();
  const hasEverEvictedDraw = useHasEverEvictedDraw();
  const report = buildVisitReport(visit.draws, allDraws, hasEverEvictedDraw);
  const otherVisitDraws = listOtherVisitDraws(allDraws, siteId, visit.dayStartMs);
  const grids = buildNarrowGrids(report.latestDraws, isToday ? otherVisitDraws : undefined);

  return (
    <ReportList
      report={report}
      grids={grids}
      header={
        <View className="gap-3">
          {visitSelector}
          {report.isPossiblyIncomplete && (
            <Notice variant="warning" {...INCOMPLETE_VISIT_WARNING} />
          )}
          <StatusCounts report={report} remainingCount={isToday ? countUntestedCells(grids) : 0} />
          {isToday && isMidgradeOmitted(grids) && (
            <AppText variant="caption" color="muted">
              No Midgrade draws here. Save one to add its column.
            </AppText>
          )}
          {siteId === null && (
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
