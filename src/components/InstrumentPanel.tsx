import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { MAX_DISPLAY_FONT_SCALE } from '@/theme';

import { AppText } from './AppText';

export function InstrumentBezel({ children }: PropsWithChildren) {
  return (
    <View className="rounded-2xl border border-controlBorder bg-bezel p-[5px]">{children}</View>
  );
}

type Props = PropsWithChildren<{ label: string; indicator?: ReactNode }>;

/** A dispenser's glass display in its bezel. */
export function InstrumentPanel({ label, indicator, children }: Props) {
  return (
    <InstrumentBezel>
      <View className="gap-1.5 rounded-xl bg-glass px-3.5 py-2.5">
        <View className="min-h-[26px] flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText
            aria-hidden
            variant="overline"
            maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
            color="muted"
          >
            {label}
          </AppText>
          {indicator}
        </View>
        {children}
      </View>
    </InstrumentBezel>
  );
}
