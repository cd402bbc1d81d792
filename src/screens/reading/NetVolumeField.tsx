import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { MAX_DISPLAY_FONT_SCALE } from '@/theme';
import { formatGallons } from '@/utils/formatNumbers';

type Props = { netGal: number | undefined };

export function NetVolumeField({ netGal }: Props) {
  return (
    <View accessible className="gap-1">
      <AppText variant="label" maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE} color="muted">
        Gallons timed
      </AppText>
      <View className="min-h-[60px] items-end justify-center rounded-xl border border-border bg-card px-3">
        <AppText variant="title" maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}>
          {netGal === undefined ? '—' : formatGallons(netGal)}
        </AppText>
      </View>
    </View>
  );
}
