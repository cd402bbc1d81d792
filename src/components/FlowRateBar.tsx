import { View } from 'react-native';

import { MAX_IN_RANGE_GPM, MIN_IN_RANGE_GPM, roundGpm } from '@/domain/flowRate';
import { colors, MAX_DISPLAY_FONT_SCALE } from '@/theme';

import { AppText } from './AppText';

const GPM_PER_SEGMENT = 0.5;
const FULL_SCALE_GPM = 12;

const ZONES = [
  { label: '0', fromGpm: 0, toGpm: MIN_IN_RANGE_GPM, color: colors.amber },
  {
    label: `${MIN_IN_RANGE_GPM}`,
    fromGpm: MIN_IN_RANGE_GPM,
    toGpm: MAX_IN_RANGE_GPM,
    color: colors.green,
  },
  {
    label: `${MAX_IN_RANGE_GPM} MAX`,
    fromGpm: MAX_IN_RANGE_GPM,
    toGpm: FULL_SCALE_GPM,
    color: colors.red,
  },
];

const SEGMENTS = ZONES.flatMap(({ fromGpm, toGpm, color }) =>
  Array.from({ length: (toGpm - fromGpm) / GPM_PER_SEGMENT }, (_, segmentIndex) => ({
    fromGpm: fromGpm + segmentIndex * GPM_PER_SEGMENT,
    color,
  })),
);

type Props = { gpm: number };

/** A bar graph of `gpm` against the gasoline thresholds. */
export function FlowRateBar({ gpm }: Props) {
  const displayedGpm = roundGpm(gpm);
  return (
    <View aria-hidden className="mt-1.5 gap-0.5">
      <View className="h-3.5 flex-row gap-[3px]">
        {SEGMENTS.map(({ fromGpm, color }) => (
          <View
            key={fromGpm}
            className="flex-1 rounded-sm"
            style={{ backgroundColor: color, opacity: displayedGpm > fromGpm ? 1 : 0.16 }}
          />
        ))}
      </View>
      <View className="h-4">
        {ZONES.map(({ label, fromGpm }) => (
          <AppText
            key={label}
            variant="unit"
            color="muted"
            maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
            className={fromGpm === 0 ? 'absolute' : 'absolute -ml-8 w-16 text-center'}
            style={{ left: `${(100 * fromGpm) / FULL_SCALE_GPM}%` }}
          >
            {label}
          </AppText>
        ))}
      </View>
    </View>
  );
}
