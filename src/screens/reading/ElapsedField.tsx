import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ElapsedDisplay } from '@/components/ElapsedDisplay';
import { MAX_DISPLAY_FONT_SCALE } from '@/theme';

type Props = { elapsedMs: number };

export function ElapsedField({ elapsedMs }: Props) {
  return (
    <View className="gap-1">
      <AppText
        aria-hidden
        variant="label"
        maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
        color="muted"
      >
        Elapsed
      </AppText>
      <View className="h-[60px] justify-center rounded-xl border border-border bg-glass px-2.5">
        <ElapsedDisplay elapsedMs={elapsedMs} maxFontSize={25} />
      </View>
    </View>
  );
}
