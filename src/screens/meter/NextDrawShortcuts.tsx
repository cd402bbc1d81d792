import { isSameDay } from 'date-fns/isSameDay';

import { ButtonRow } from '@/components/ButtonRow';
import { ShortcutChip } from '@/components/ShortcutChip';
import { useDrawLog } from '@/contexts/DrawLogContext';
import { getFuelName } from '@/domain/grade';
import { suggestNextDraws } from '@/domain/suggestions';
import { useTodayStartMs } from '@/hooks/useTodayStartMs';
import { listOtherVisitDraws } from '@/utils/listOtherVisitDraws';

import { useTagSelection } from './useTagSelection';

export function NextDrawShortcuts() {
  const todayStartMs = useTodayStartMs();
  const { selectedTags, selectTags } = useTagSelection();
  const { draws } = useDrawLog();
  const otherVisitDraws = listOtherVisitDraws(draws, selectedTags.siteId, todayStartMs);
  const todayDraws = draws.filter((draw) => isSameDay(draw.createdAt, todayStartMs));
  const { nextGrade, nextPump } = suggestNextDraws(todayDraws, selectedTags, otherVisitDraws);
  if (!nextGrade && !nextPump) return null;

  return (
    <ButtonRow>
      {nextGrade && (
        <ShortcutChip
          label={`Next: ${getFuelName(nextGrade)}`}
          onPress={() => selectTags(nextGrade)}
        />
      )}
      {nextPump && (
        <ShortcutChip
          label={`Next: Pump ${nextPump.pumpNumber}`}
          onPress={() => selectTags(nextPump)}
        />
      )}
    </ButtonRow>
  );
}
