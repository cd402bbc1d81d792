import { Pressable, useWindowDimensions, View, type PressableProps } from 'react-native';

import type { Draw } from '@/domain/draw';
import { getFlowStatus, type FlowStatus } from '@/domain/flowRate';
import { getFuelName } from '@/domain/grade';
import { colors, MAX_DISPLAY_FONT_SCALE, MAX_FONT_SCALE } from '@/theme';
import { FLOW_STATUS_LABELS } from '@/utils/drawLabels';
import { formatGpm } from '@/utils/formatNumbers';

import { AppText } from './AppText';
import { FLOW_STATUS_APPEARANCE, getFlowStatusColor } from './flowStatusAppearance';
import { getPumpNumberVariant } from './getPumpNumberVariant';

/** With less width than this for the site name, the rate moves to a second line. */
const MIN_TEXT_WIDTH_DP = 92;

function PumpBadge({ pumpNumber }: { pumpNumber: string }) {
  return (
    <View className="min-h-touch min-w-touch max-w-16 items-center justify-center rounded-lg border border-border bg-screen px-1 py-0.5">
      <AppText variant="unit" color="muted" maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}>
        PUMP
      </AppText>
      <AppText
        variant={getPumpNumberVariant(pumpNumber)}
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
        className="text-center"
      >
        {pumpNumber}
      </AppText>
    </View>
  );
}

function StatusLabel({ status }: { status: FlowStatus }) {
  const { icon: Icon, color } = FLOW_STATUS_APPEARANCE[status];
  return (
    <View className="flex-row items-center gap-1">
      <Icon size={13} strokeWidth={2.75} color={colors[color]} />
      <AppText variant="unit" color={color} maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}>
        {FLOW_STATUS_LABELS[status]}
      </AppText>
    </View>
  );
}

type Props = Pick<PressableProps, 'accessibilityActions' | 'onAccessibilityAction'> & {
  draw: Draw;
  siteName: string;
  timeLabel: string;
  onPress: () => void;
};

export function DrawRow({ draw, siteName, timeLabel, ...pressableProps }: Props) {
  const { fontScale } = useWindowDimensions();
  const status = getFlowStatus(draw);
  const gpmText = formatGpm(draw.gpm);
  const labelParts = [siteName, `Pump ${draw.pumpNumber}`, getFuelName(draw), `${gpmText} GPM`];
  if (status) labelParts.push(FLOW_STATUS_LABELS[status]);

  return (
    <Pressable
      role="button"
      aria-label={[...labelParts, timeLabel].join(', ')}
      className="min-h-16 flex-row flex-wrap items-center gap-x-2.5 rounded-xl border border-border bg-card py-[7px] pl-2 pr-3 active:bg-accentTint"
      {...pressableProps}
    >
      <PumpBadge pumpNumber={draw.pumpNumber} />
      <View
        className="shrink grow"
        style={{
          flexBasis: MIN_TEXT_WIDTH_DP * Math.min(fontScale, MAX_FONT_SCALE),
        }}
      >
        <AppText variant="strong" numberOfLines={1}>
          {siteName}
        </AppText>
        <AppText variant="caption" color="muted">
          {getFuelName(draw)} · {timeLabel}
        </AppText>
      </View>
      <View className="ml-auto items-end">
        <AppText
          variant="title"
          color={getFlowStatusColor(status)}
          maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
        >
          {gpmText}
          <AppText variant="unit" color="muted" maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}>
            {' GPM'}
          </AppText>
        </AppText>
        {status && status !== 'inRange' && <StatusLabel status={status} />}
      </View>
    </Pressable>
  );
}
