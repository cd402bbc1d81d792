import SearchX from 'lucide-react-native/icons/search-x';
import Share from 'lucide-react-native/icons/share';
import Timer from 'lucide-react-native/icons/timer';
import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { EmptyState } from '@/components/EmptyState';
import { HeaderBar } from '@/components/HeaderBar';
import { IconButton } from '@/components/IconButton';
import { ScreenLayout } from '@/components/ScreenLayout';
import { ScrollContent } from '@/components/ScrollContent';
import { SearchField } from '@/components/SearchField';
import { useDrawLog } from '@/contexts/DrawLogContext';
import { MAX_DRAW_COUNT, type Draw } from '@/domain/draw';
import { filterBySiteName } from '@/domain/site';
import { useExport } from '@/hooks/useExport';
import type { ScreenProps } from '@/routes/types';
import { formatCount } from '@/utils/formatNumbers';

import { DrawLimitNotice } from './DrawLimitNotice';
import { DrawList } from './DrawList';

/** Holds the export state, so that an export does not re-render the list. */
function ExportCsvButton({ draws }: { draws: Draw[] }) {
  const { exportCsv } = useExport();
  return <IconButton label="Export CSV" icon={Share} onPress={() => exportCsv(draws)} />;
}

export function SavedDrawsScreen({ navigation }: ScreenProps<'SavedDraws'>) {
  const { draws, getSiteName } = useDrawLog();
  const [query, setQuery] = useState('');
  const listedQuery = useDeferredValue(query);
  const listedDraws = filterBySiteName(draws, listedQuery, (draw) => getSiteName(draw.siteId));

  const header = (
    <HeaderBar title="Saved Draws" onBack={() => navigation.goBack()}>
      {listedDraws.length > 0 && <ExportCsvButton draws={listedDraws} />}
    </HeaderBar>
  );

  if (draws.length === 0) {
    return (
      <ScreenLayout
        header={header}
        footer={<ActionButton label="Go to the Meter" onPress={() => navigation.popToTop()} />}
      >
        <ScrollContent>
          <EmptyState icon={Timer} title="No draws yet — time your first draw on the Meter." />
        </ScrollContent>
      </ScreenLayout>
    );
  }

  return (
    <ScreenLayout header={header}>
      <View className="px-4 pb-2 pt-3">
        <SearchField label="Search by site" query={query} onChangeQuery={setQuery} />
      </View>
      <DrawList
        draws={listedDraws}
        countLabel={
          listedQuery.trim() === ''
            ? `${draws.length} of ${MAX_DRAW_COUNT} draws`
            : `${formatCount(listedDraws.length, 'draw')} found`
        }
        header={<DrawLimitNotice />}
        emptyState={
          <EmptyState
            icon={SearchX}
            title="No draws match that site"
            message="Check the spelling, or try part of the name."
          />
        }
        onOpenDraw={(drawId) => navigation.navigate('DrawDetail', { drawId })}
      />
    </ScreenLayout>
  );
}
