import { View } from 'react-native';

import { MAX_DISPLAY_FONT_SCALE } from '@/theme';
import { formatGpm } from '@/utils/formatNumbers';

import { AppText, type TextColor } from './AppText';
import { LedDisplay } from './LedDisplay';

type Props = { label: string; gpm: number | null; color: TextColor; maxFontSize: number };

/** An LED flow rate with its unit. A null `gpm` shows "— GPM". */
export function GpmDisplay({ label, gpm, color, maxFontSize }: Props) {
  return (
    <View className="flex-row items-end gap-2">
      <View className="flex-1">
        <LedDisplay
          label={`${label} ${gpm === null ? '—' : formatGpm(gpm)} GPM`}
          text={gpm === null ? '-' : formatGpm(gpm)}
          template={gpm === null ? '8888' : '88.88'}
          color={color}
          maxFontSize={maxFontSize}
        />
      </View>
      <AppText
        aria-hidden
        variant="strong"
        color="muted"
        maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
      >
        GPM
      </AppText>
    </View>
  );
}
