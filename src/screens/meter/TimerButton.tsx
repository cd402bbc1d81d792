import { clsx } from 'clsx';
import Camera from 'lucide-react-native/icons/camera';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useRef } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

import { AppText } from '@/components/AppText';
import { ScalingPressable } from '@/components/ScalingPressable';
import { useServices } from '@/contexts/ServicesContext';
import { colors, MAX_DISPLAY_FONT_SCALE } from '@/theme';

const APPEARANCE = {
  'Capture start total': {
    icon: Camera,
    iconSize: 28,
    textVariant: 'title',
    className: 'min-h-[76px] bg-accent px-3',
  },
  Start: { icon: Play, iconSize: 30, textVariant: 'headline', className: 'min-h-[76px] bg-green' },
  Stop: { icon: Square, iconSize: 46, textVariant: 'display', className: 'min-h-24 bg-red' },
} as const;

type Props = {
  label: keyof typeof APPEARANCE;
  onPress: (touchDownMonotonicMs: number) => void;
};

/** Reports, on release, the time at which the finger touched the screen. */
export function TimerButton({ label, onPress }: Props) {
  const { clock } = useServices();
  const touchDownMsRef = useRef<number | null>(null);
  const { icon: Icon, iconSize, textVariant, className } = APPEARANCE[label];

  // The capture phase runs once per touch. `onPressIn` runs again whenever the finger re-enters.
  function recordTouchDown(event: GestureResponderEvent) {
    touchDownMsRef.current = clock.getTouchMonotonicMs(event.nativeEvent.timestamp);
    return false;
  }

  function handlePress(event: GestureResponderEvent) {
    // A screen reader's click has no coordinates, and must not reuse a canceled touch.
    const touchDownMs = 'pageX' in event.nativeEvent ? touchDownMsRef.current : null;
    touchDownMsRef.current = null;
    onPress(touchDownMs ?? clock.getMonotonicMs());
  }

  return (
    <View className="grow" onStartShouldSetResponderCapture={recordTouchDown}>
      <ScalingPressable label={label} className="grow" onPress={handlePress}>
        <View
          className={clsx(
            'grow flex-row items-center justify-center gap-2.5 rounded-2xl',
            className,
          )}
        >
          <Icon size={iconSize} strokeWidth={2.5} color={colors.onAccent} />
          <AppText
            variant={textVariant}
            color="onAccent"
            maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
            className="shrink"
          >
            {label}
          </AppText>
        </View>
      </ScalingPressable>
    </View>
  );
}
