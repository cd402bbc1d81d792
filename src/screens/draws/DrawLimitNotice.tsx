import Share from 'lucide-react-native/icons/share';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useDrawLog } from '@/contexts/DrawLogContext';
import { MAX_DRAW_COUNT, WARNING_DRAW_COUNT } from '@/domain/draw';
import { useExport } from '@/hooks/useExport';
import { colors, MAX_DISPLAY_FONT_SCALE } from '@/theme';
import { formatCount } from '@/utils/formatNumbers';

/** Near the draw limit, says how many draws remain and offers the whole log as CSV. */
export function DrawLimitNotice() {
  const { draws } = useDrawLog();
  const { exportCsv } = useExport();
  if (draws.length < WARNING_DRAW_COUNT) return null;

  const remainingCount = MAX_DRAW_COUNT - draws.length;
  return (
    <View className="flex-row rounded-xl border border-amber bg-amberTint">
      <AppText variant="caption" className="flex-1 self-center py-1.5 pl-3">
        {remainingCount > 0
          ? `${formatCount(remainingCount, 'draw')} left before the oldest is deleted.`
          : 'Log full. The next draw deletes the oldest.'}
      </AppText>
      <Pressable
        role="button"
        className="min-h-touch flex-row items-center gap-1.5 px-3 active:opacity-70"
        onPress={() => exportCsv(draws)}
      >
        <Share size={18} color={colors.amber} />
        <AppText variant="strong" color="amber" maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}>
          Export all
        </AppText>
      </Pressable>
    </View>
  );
}
