import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { LIST_PROPS } from '@/components/listProps';
import { Notice } from '@/components/Notice';
import type { FlowChange } from '@/domain/flowChange';
import type { LikelyCause } from '@/domain/likelyCause';
import type { ResultGrid } from '@/domain/resultGrid';
import type { VisitReport } from '@/domain/visitReport';
import { describeLikelyCause } from '@/utils/describeLikelyCause';

import { DispensedVolumesCard } from './DispensedVolumesCard';
import { FlowChangeRow } from './FlowChangeRow';
import { ResultGridHeader, ResultGridRow, type GridActions } from './ResultGridRow';

// NativeWind does not map `contentContainerClassName` on a SectionList.
const styles = StyleSheet.create({ content: { paddingHorizontal: 16, paddingVertical: 12 } });

/** The list identifies each element of `data` by its React key. */
type Section = { key: string; header: ReactElement; data: ReactElement[] };

function createTitledSection(title: string, data: ReactElement[]): Section {
  const header = (
    <AppText role="heading" variant="overline" color="muted" className="flex-1">
      {title}
    </AppText>
  );
  return { key: title, header, data };
}

function renderCause(cause: LikelyCause, causeIndex: number) {
  const description = describeLikelyCause(cause);
  return (
    <View key={causeIndex} className="pb-2">
      {cause.kind === 'leakDetector' ? (
        <Notice variant="warning" {...description} />
      ) : (
        <Notice icon={Wrench} iconColor="amber" {...description} />
      )}
    </View>
  );
}

type Props = GridActions & { report: VisitReport; grids: ResultGrid[]; header: ReactElement };

/** A virtualized list, in which each grid's grade names stay visible above its rows. */
export function ReportList({ report, grids, header, ...actions }: Props) {
  function renderChange(change: FlowChange) {
    return <FlowChangeRow key={change.draw.id} change={change} onOpenDraw={actions.onOpenDraw} />;
  }

  const sections: Section[] = [
    ...grids.map(({ fuels, rows }, gridIndex) => ({
      key: `grid-${gridIndex}`,
      header: <ResultGridHeader fuels={fuels} />,
      data: rows.map((row) => <ResultGridRow key={row.pumpNumber} row={row} {...actions} />),
    })),
    createTitledSection('What to check', report.likelyCauses.map(renderCause)),
    createTitledSection('Retests', report.retests.map(renderChange)),
    createTitledSection('Fuel dispensed', [
      <DispensedVolumesCard
        key="volumes"
        volumes={report.dispensedVolumes}
        isPossiblyIncomplete={report.isPossiblyIncomplete}
      />,
    ]),
    createTitledSection('Since earlier visits', report.earlierVisitChanges.map(renderChange)),
  ];

  return (
    <SectionList
      {...LIST_PROPS}
      stickySectionHeadersEnabled
      sections={sections.filter(({ data }) => data.length > 0)}
      renderItem={({ item }) => item}
      renderSectionHeader={({ section }) => (
        <View className="min-h-10 flex-row items-end gap-1 bg-screen py-1.5">{section.header}</View>
      )}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
    />
  );
}
