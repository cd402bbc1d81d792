import { useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { LIST_PROPS } from '@/components/listProps';
import { useDrawLog } from '@/contexts/DrawLogContext';
import type { Draw } from '@/domain/draw';
import { useTodayStartMs } from '@/hooks/useTodayStartMs';
import { formatDay } from '@/utils/formatDates';
import { groupDrawsByDay, type DrawDay } from '@/utils/groupDrawsByDay';

import { DeleteDrawSheet } from './DeleteDrawSheet';
import { SwipeableDrawRow } from './SwipeableDrawRow';

type Props = {
  draws: Draw[];
  /** Shown beside the heading of the first day. */
  countLabel: string;
  header?: ReactElement;
  emptyState: ReactElement;
  onOpenDraw: (drawId: string) => void;
};

/** A virtualized list of draws under day headings, with swipe to delete. */
export function DrawList({ draws, countLabel, header, emptyState, onOpenDraw }: Props) {
  const todayStartMs = useTodayStartMs();
  const { getSiteName } = useDrawLog();
  const [drawToDelete, setDrawToDelete] = useState<Draw | null>(null);
  const items = groupDrawsByDay(draws).flatMap((day) => [day, ...day.draws]);

  function closeDeleteSheet() {
    setDrawToDelete(null);
  }

  function renderItem({ item, index }: { item: Draw | DrawDay; index: number }) {
    if ('id' in item) {
      return (
        <SwipeableDrawRow
          draw={item}
          siteName={getSiteName(item.siteId)}
          isDeletePending={item.id === drawToDelete?.id}
          onOpen={onOpenDraw}
          onRequestDelete={setDrawToDelete}
        />
      );
    }
    return (
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 py-2">
        <AppText role="heading" variant="overline" color="muted">
          {formatDay(item.dayStartMs, todayStartMs)}
        </AppText>
        {index === 0 && (
          <AppText variant="caption" color="muted">
            {countLabel}
          </AppText>
        )}
      </View>
    );
  }

  return (
    <>
      <FlatList
        {...LIST_PROPS}
        data={items}
        keyExtractor={(item) => ('id' in item ? item.id : String(item.dayStartMs))}
        renderItem={renderItem}
        contentContainerClassName="grow px-4 pb-2"
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
      />
      {drawToDelete && (
        <DeleteDrawSheet
          draw={drawToDelete}
          onCancel={closeDeleteSheet}
          onDeleted={closeDeleteSheet}
        />
      )}
    </>
  );
}
