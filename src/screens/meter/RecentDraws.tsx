import Timer from 'lucide-react-native/icons/timer';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { DrawRow } from '@/components/DrawRow';
import { useDrawLog } from '@/contexts/DrawLogContext';
import { useTodayStartMs } from '@/hooks/useTodayStartMs';
import { colors } from '@/theme';
import { formatTimeOrDate } from '@/utils/formatDates';

const RECENT_DRAW_COUNT = 5;

type Props = { onOpenDraw: (drawId: string) => void; onSeeAll: () => void };

export function RecentDraws({ onOpenDraw, onSeeAll }: Props) {
  const todayStartMs = useTodayStartMs();
  const { draws, getSiteName } = useDrawLog();

  return (
    <View className="-mt-2.5">
      <View className="flex-row items-center justify-between">
        <AppText role="heading" variant="strong" className="shrink">
          Recent draws
        </AppText>
        <Pressable
          role="button"
          className="min-h-touch justify-center pl-4 active:opacity-70"
          onPress={onSeeAll}
        >
          <AppText variant="strong" color="accent">
            See all
          </AppText>
        </Pressable>
      </View>
      <View className="gap-2">
        {draws.slice(0, RECENT_DRAW_COUNT).map((draw) => (
          <DrawRow
            key={draw.id}
            draw={draw}
            siteName={getSiteName(draw.siteId)}
            timeLabel={formatTimeOrDate(draw.createdAt, todayStartMs)}
            onPress={() => onOpenDraw(draw.id)}
          />
        ))}
      </View>
      {draws.length === 0 && (
        <View className="flex-row items-center gap-3 rounded-xl border border-dashed border-controlBorder px-3 py-4">
          <Timer size={26} color={colors.muted} />
          <AppText variant="caption" color="muted" className="flex-1">
            Nothing timed yet. Tap Start, then Stop, and enter the gallons on the pump.
          </AppText>
        </View>
      )}
    </View>
  );
}
