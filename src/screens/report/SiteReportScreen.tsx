import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useState } from 'react';

import { ActionButton } from '@/components/ActionButton';
import { DeletedRecordLayout } from '@/components/DeletedRecordLayout';
import { EmptyState } from '@/components/EmptyState';
import { HeaderBar } from '@/components/HeaderBar';
import { ScreenLayout } from '@/components/ScreenLayout';
import { ScrollContent } from '@/components/ScrollContent';
import { useDrawLog } from '@/contexts/DrawLogContext';
import { useSettings } from '@/contexts/SettingsContext';
import { useTimer } from '@/contexts/TimerContext';
import type { DrawTags } from '@/domain/draw';
import { DEFAULT_SETTINGS, getSelectedTags } from '@/domain/settings';
import type { ScreenProps } from '@/routes/types';
import { groupDrawsByDay } from '@/utils/groupDrawsByDay';
import { showToast } from '@/utils/showToast';

import { ExportButtons } from './ExportButtons';
import { VisitResults } from './VisitResults';
import { VisitSelector } from './VisitSelector';

export function SiteReportScreen({ navigation, route }: ScreenProps<'SiteReport'>) {
  const { siteId } = route.params;
  const { draws, sites, getSiteName } = useDrawLog();
  const { selectTags } = useSettings();
  const { timer } = useTimer();
  const [selectedDayStartMs, setSelectedDayStartMs] = useState<number>();
  const siteName = getSiteName(siteId);
  const visits = groupDrawsByDay(draws.filter((draw) => draw.siteId === siteId));
  const visit = visits.find(({ dayStartMs }) => dayStartMs === selectedDayStartMs) ?? visits[0];

  function openMeter(tags: DrawTags) {
    // The selected tags also label the draw in progress.
    if (timer.status !== 'idle') {
      showToast('error', 'A draw is in progress', 'Finish it on the Meter first.');
      return;
    }
    selectTags(tags);
    navigation.popToTop();
  }

  if (siteId !== null && !sites.some(({ id }) => id === siteId)) {
    return (
      <DeletedRecordLayout
        title="Site Report"
        message="This site was deleted"
        onBack={() => navigation.goBack()}
      />
    );
  }

  const header = <HeaderBar title={siteName} onBack={() => navigation.goBack()} />;

  if (!visit) {
    const firstTags = { ...getSelectedTags(DEFAULT_SETTINGS), siteId };
    return (
      <ScreenLayout
        header={header}
        footer={<ActionButton label="Time the first draw" onPress={() => openMeter(firstTags)} />}
      >
        <ScrollContent>
          <EmptyState
            icon={ClipboardList}
            title="No draws here yet"
            message="Each pump and grade you test appears here, ready to share as a report."
          />
        </ScrollContent>
      </ScreenLayout>
    );
  }

  return (
    <ScreenLayout header={header} footer={<ExportButtons visit={visit} siteName={siteName} />}>
      <VisitResults
        key={visit.dayStartMs}
        visit={visit}
        siteId={siteId}
        visitSelector={
          <VisitSelector visits={visits} selectedVisit={visit} onSelect={setSelectedDayStartMs} />
        }
        onOpenDraw={(drawId) => navigation.navigate('DrawDetail', { drawId })}
        onTest={(pumpNumber, fuel) => openMeter({ siteId, pumpNumber, ...fuel })}
      />
    </ScreenLayout>
  );
}
