import Camera from 'lucide-react-native/icons/camera';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ShortcutChip } from '@/components/ShortcutChip';
import { MAX_DISPLAY_FONT_SCALE } from '@/theme';
import { formatGallons } from '@/utils/formatNumbers';

type Props = { startTotal: number; onRetake: () => void };

export function StartTotalRow({ startTotal, onRetake }: Props) {
  return (
    <View className="flex-row flex-wrap gap-2">
      <View
        accessible
        aria-label={`Start total ${formatGallons(startTotal)}`}
        className="grow-[6] justify-center rounded-xl border border-border bg-glass px-3 py-1"
      >
        <AppText variant="label" color="muted" maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}>
          Start total
        </AppText>
        <AppText variant="title" color="amber" maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}>
          {formatGallons(startTotal)}
        </AppText>
      </View>
      <ShortcutChip label="Retake" icon={Camera} onPress={onRetake} />
    </View>
  );
}
