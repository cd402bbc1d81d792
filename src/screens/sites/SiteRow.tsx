import { isSameDay } from 'date-fns/isSameDay';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { useServices } from '@/contexts/ServicesContext';
import type { Draw } from '@/domain/draw';
import { colors } from '@/theme';
import { formatShortDate } from '@/utils/formatDates';
import { formatCount } from '@/utils/formatNumbers';

function formatActivity(draws: Draw[], nowMs: number): string {
  const [latestDraw] = draws;
  if (!latestDraw) return 'No draws yet';

  const { createdAt } = latestDraw;
  const latestDay = isSameDay(createdAt, nowMs) ? 'today' : formatShortDate(createdAt, nowMs);
  return `${formatCount(draws.length, 'draw')} · last ${latestDay}`;
}

type Props = {
  name: string;
  /** The site's draws, ordered newest first. */
  draws: Draw[];
  onPress: () => void;
  /** Omitted for Unassigned, which cannot be renamed or deleted. */
  onOpenActions?: () => void;
};

export function SiteRow({ name, draws, onPress, onOpenActions }: Props) {
  const activity = formatActivity(draws, useServices().clock.getWallTimeMs());
  const Icon = onOpenActions ? MapPin : MapPinOff;

  return (
    <View className="flex-row items-center rounded-xl border border-border bg-card pr-1">
      <Pressable
        role="button"
        aria-label={`${name}, ${activity}`}
        className="min-h-[70px] flex-1 flex-row items-center gap-3 p-2.5 active:opacity-70"
        onPress={onPress}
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
      {onOpenActions && (
        <IconButton
          label={`Options for ${name}`}
          icon={EllipsisVertical}
          color="muted"
          onPress={onOpenActions}
        />
      )}
    </View>
  );
}
