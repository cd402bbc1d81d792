import { isSameDay } from 'date-fns/isSameDay';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { memo } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { useDrawLog } from '@/contexts/DrawLogContext';
import type { Draw } from '@/domain/draw';
import type { Site, UNASSIGNED_SITE } from '@/domain/site';
import { useTodayStartMs } from '@/hooks/useTodayStartMs';
import { colors } from '@/theme';
import { formatShortDate } from '@/utils/formatDates';
import { formatCount } from '@/utils/formatNumbers';

function formatActivity(draws: Draw[], todayStartMs: number): string {
  const [latestDraw] = draws;
  if (!latestDraw) return 'No draws yet';

  const { createdAt } = latestDraw;
  const latestDay = isSameDay(createdAt, todayStartMs)
    ? 'today'
    : formatShortDate(createdAt, todayStartMs);
  return `${formatCount(draws.length, 'draw')} · last tested ${latestDay}`;
}

type Props = {
  site: Site | typeof UNASSIGNED_SITE;
  onOpenReport: (siteId: string | null) => void;
  onOpenActions: (site: Site) => void;
};

export const SiteRow = memo(function SiteRow({ site, onOpenReport, onOpenActions }: Props) {
  const { name } = site;
  const draws = useDrawLog().draws.filter((draw) => draw.siteId === site.id);
  const activity = formatActivity(draws, useTodayStartMs());
  const Icon = site.id === null ? MapPinOff : MapPin;

  return (
    <View className="flex-row items-center rounded-xl border border-border bg-card pr-1">
      <Pressable
        role="button"
        aria-label={`${name}, ${activity}`}
        className="min-h-[70px] flex-1 flex-row items-center gap-3 p-2.5 active:opacity-70"
        onPress={() => onOpenReport(site.id)}
      >
        <View className="h-touch w-touch items-center justify-center rounded-lg bg-accentTint">
          <Icon size={22} color={colors.text} />
        </View>
        <View className="flex-1">
          <AppText variant="strong" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="caption" color="muted">
            {activity}
          </AppText>
        </View>
      </Pressable>
      {site.id !== null && (
        <IconButton
          label={`Options for ${name}`}
          icon={EllipsisVertical}
          color="muted"
          onPress={() => onOpenActions(site)}
        />
      )}
    </View>
  );
});
