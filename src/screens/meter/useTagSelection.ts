import { useSettings } from '@/contexts/SettingsContext';
import { useTimer } from '@/contexts/TimerContext';
import { hasSameTags, type DrawTags } from '@/domain/draw';

/** Changing the tags drops a nonzero start total, which was read from another display. */
export function useTagSelection() {
  const { selectedTags, selectTags } = useSettings();
  const { timer, resetTimer } = useTimer();
  const hasStartTotal = timer.status === 'capturingStart' && timer.startTotal !== 0;

  return {
    selectedTags,
    selectTags: (tags: DrawTags) => {
      if (hasStartTotal && !hasSameTags(tags, selectedTags)) resetTimer();
      selectTags(tags);
    },
  };
}
