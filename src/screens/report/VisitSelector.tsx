import { startTransition, useState } from 'react';
import { View } from 'react-native';

import { BottomSheet } from '@/components/BottomSheet';
import { OptionRow } from '@/components/OptionRow';
import { ScrollContent } from '@/components/ScrollContent';
import { SelectField } from '@/components/SelectField';
import { useTodayStartMs } from '@/hooks/useTodayStartMs';
import { formatDayWithDate } from '@/utils/formatDates';
import { formatCount } from '@/utils/formatNumbers';
import type { DrawDay } from '@/utils/groupDrawsByDay';

type Props = { visits: DrawDay[]; selectedVisit: DrawDay; onSelect: (dayStartMs: number) => void };

export function VisitSelector({ visits, selectedVisit, onSelect }: Props) {
  const todayStartMs = useTodayStartMs();
  const [isOpen, setIsOpen] = useState(false);

  function formatVisit({ dayStartMs, draws }: DrawDay): string {
    return `${formatDayWithDate(dayStartMs, todayStartMs)} · ${formatCount(draws.length, 'draw')}`;
  }

  function selectVisit({ dayStartMs }: DrawDay) {
    setIsOpen(false);
    startTransition(() => onSelect(dayStartMs));
  }

  return (
    <View>
      <SelectField
        label="Visit"
        value={formatVisit(selectedVisit)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title="Choose a visit" onClose={() => setIsOpen(false)}>
          <ScrollContent>
            <View className="gap-2">
              {visits.map((visit) => (
                <OptionRow
                  key={visit.dayStartMs}
                  label={formatVisit(visit)}
                  isSelected={visit === selectedVisit}
                  onPress={() => selectVisit(visit)}
                />
              ))}
            </View>
          </ScrollContent>
        </BottomSheet>
      )}
    </View>
  );
}
