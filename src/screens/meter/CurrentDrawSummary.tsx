import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useDrawLog } from '@/contexts/DrawLogContext';
import { useSettings } from '@/contexts/SettingsContext';
import { getTimingStartGal, isRunningCameraDraw, type StartedTimer } from '@/domain/timer';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { formatDrawTags } from '@/utils/drawLabels';
import { formatGallons } from '@/utils/formatNumbers';

type Props = { timer: StartedTimer };

export function CurrentDrawSummary({ timer }: Props) {
  const { selectedTags } = useSettings();
  const { getSiteName } = useDrawLog();
  const isShortScreen = useIsShortScreen();
  const tagsLabel = formatDrawTags(selectedTags, getSiteName(selectedTags.siteId));

  if (isRunningCameraDraw(timer)) {
    // On a short screen, the viewfinder and Stop need the height.
    return isShortScreen ? null : (
      <AppText variant="captionStrong" numberOfLines={2} className="text-center">
        {tagsLabel}
      </AppText>
    );
  }
  return (
    <View accessible className="gap-0.5 rounded-xl border border-border bg-card p-3">
      <AppText variant="heading" numberOfLines={2} className="text-center">
        {tagsLabel}
      </AppText>
      <AppText variant="caption" color="muted" className="text-center">
        Started at {formatGallons(getTimingStartGal(timer))} gal
      </AppText>
    </View>
  );
}
