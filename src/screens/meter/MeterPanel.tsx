import { clsx } from 'clsx';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { GpmDisplay } from '@/components/GpmDisplay';
import { InstrumentPanel } from '@/components/InstrumentPanel';
import type { TimerState } from '@/domain/timer';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { colors, MAX_DISPLAY_FONT_SCALE } from '@/theme';

import { TimerDisplay } from './TimerDisplay';

const READY = { label: 'Ready', color: 'green' } as const;
const STOPPED = { label: 'Stopped', color: 'red' } as const;

const INDICATORS = {
  idle: READY,
  capturingStart: READY,
  running: { label: 'Timing', color: 'amber' },
  capturingStop: STOPPED,
  stopped: STOPPED,
} as const;

type Props = { timer: TimerState; gpmLabel: string; gpm: number | null };

export function MeterPanel({ timer, gpmLabel, gpm }: Props) {
  const { label, color } = INDICATORS[timer.status];
  const isShortScreen = useIsShortScreen();
  return (
    <InstrumentPanel
      label="Elapsed"
      indicator={
        <View className="flex-row items-center gap-1.5">
          <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor: colors[color] }} />
          <AppText variant="overline" color={color} maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}>
            {label}
          </AppText>
        </View>
      }
    >
      <TimerDisplay timer={timer} maxFontSize={68} />
      <View
        className={clsx(
          'flex-row items-center gap-2 border-t border-bezel',
          isShortScreen ? 'mt-1 pt-2' : 'mt-2 pb-1 pt-3',
        )}
      >
        <AppText
          aria-hidden
          variant="overline"
          color="muted"
          maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
        >
          {gpmLabel}
        </AppText>
        <View className="flex-1">
          <GpmDisplay
            label={gpmLabel}
            gpm={gpm}
            color="green"
            maxFontSize={isShortScreen ? 24 : 32}
          />
        </View>
      </View>
    </InstrumentPanel>
  );
}
