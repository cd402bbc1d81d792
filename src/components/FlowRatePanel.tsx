import { View } from 'react-native';

import { getFlowStatus, isImplausiblyFast } from '@/domain/flowRate';
import { isGasoline, type Grade } from '@/domain/grade';
import { FLOW_STATUS_LABELS } from '@/utils/drawLabels';

import { AppText } from './AppText';
import { FlowRateBar } from './FlowRateBar';
import { FLOW_STATUS_APPEARANCE } from './flowStatusAppearance';
import { GpmDisplay } from './GpmDisplay';
import { InstrumentBezel, InstrumentPanel } from './InstrumentPanel';
import { StatusPill } from './StatusPill';

type Props = {
  gpm: number | null;
  grade: Grade;
  /** Uses one row and no bar, to fit above the keyboard on a short screen. */
  isCompact?: boolean;
};

export function FlowRatePanel({ gpm, grade, isCompact }: Props) {
  const status = gpm === null ? null : getFlowStatus({ gpm, grade });
  const color = status ? FLOW_STATUS_APPEARANCE[status].color : 'green';
  const statusPill = status && (
    <StatusPill label={FLOW_STATUS_LABELS[status]} {...FLOW_STATUS_APPEARANCE[status]} />
  );
  const decimalWarning = gpm !== null && isImplausiblyFast(gpm) && (
    <AppText role="alert" variant="captionStrong" color="amber" className="w-full text-right">
      Check the decimal point.
    </AppText>
  );

  if (isCompact) {
    return (
      <InstrumentBezel>
        <View className="flex-row flex-wrap items-center gap-1.5 rounded-xl bg-glass px-2.5 py-2">
          {statusPill ?? (
            <AppText aria-hidden variant="overline" color="muted">
              Flow rate
            </AppText>
          )}
          <View className="grow basis-28">
            <GpmDisplay label="Flow rate" gpm={gpm} color={color} maxFontSize={30} />
          </View>
          {decimalWarning}
        </View>
      </InstrumentBezel>
    );
  }
  return (
    <InstrumentPanel label="Flow rate" indicator={statusPill}>
      <GpmDisplay label="Flow rate" gpm={gpm} color={color} maxFontSize={56} />
      {isGasoline(grade) && <FlowRateBar gpm={gpm ?? 0} />}
      {decimalWarning}
    </InstrumentPanel>
  );
}
