import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FLOW_STATUS_APPEARANCE } from '@/components/flowStatusAppearance';
import type { Draw } from '@/domain/draw';
import { getFlowStatus } from '@/domain/flowRate';
import { colors, MAX_DISPLAY_FONT_SCALE } from '@/theme';
import { FLOW_STATUS_LABELS } from '@/utils/drawLabels';
import { formatGpm } from '@/utils/formatNumbers';

const CELL_CLASSES =
  'min-h-touch flex-1 flex-row items-center justify-center gap-0.5 rounded-lg border';

const TINT_CLASSES = { amber: 'border-amber/40 bg-amberTint', red: 'border-red/40 bg-redTint' };

type ResultCellProps = { label: string; draw: Draw; onPress: () => void };

/** Only Slow and Over limit are tinted, so that they stand out in a full grid. */
export function ResultCell({ label, draw, onPress }: ResultCellProps) {
  const status = getFlowStatus(draw);
  const appearance = status && status !== 'inRange' ? FLOW_STATUS_APPEARANCE[status] : null;
  const gpmText = formatGpm(draw.gpm);
  const statusSuffix = status ? `, ${FLOW_STATUS_LABELS[status]}` : '';

  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${gpmText} GPM${statusSuffix}`}
      className={clsx(
        CELL_CLASSES,
        'active:opacity-70',
        appearance ? TINT_CLASSES[appearance.color] : 'border-border bg-input',
      )}
      onPress={onPress}
    >
      {appearance && (
        <appearance.icon size={14} strokeWidth={2.75} color={colors[appearance.color]} />
      )}
      <AppText
        variant="heading"
        color={appearance?.color}
        adjustsFontSizeToFit
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
        className="shrink"
      >
        {gpmText}
      </AppText>
    </Pressable>
  );
}

type UntestedCellProps = {
  label: string;
  /** Omitted for a past visit. */
  onPress?: () => void;
};

export function UntestedCell({ label, onPress }: UntestedCellProps) {
  if (!onPress) {
    return (
      <View
        accessible
        role="img"
        aria-label={`${label}, not tested`}
        className={clsx(CELL_CLASSES, 'border-card')}
      >
        <AppText color="muted" maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}>
          –
        </AppText>
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={`Test ${label}`}
      className={clsx(CELL_CLASSES, 'border-dashed border-controlBorder active:bg-accentTint')}
      onPress={onPress}
    >
      <AppText
        variant="captionStrong"
        color="accent"
        maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
      >
        Test
      </AppText>
    </Pressable>
  );
}
