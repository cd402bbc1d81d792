import { getFlowStatus, isImplausiblyFast } from '@/domain/flowRate';
import { isGasoline, type Grade } from '@/domain/grade';
import { FLOW_STATUS_LABELS } from '@/utils/drawLabels';

import { AppText } from './AppText';
import { FlowRateBar } from './FlowRateBar';
import { FLOW_STATUS_APPEARANCE } from './flowStatusAppearance';
import { GpmDisplay } from './GpmDisplay';
import { InstrumentPanel } from './InstrumentPanel';
import { StatusPill } from './StatusPill';

type Props = {
  gpm: number | null;
  grade: Grade;
  /** Omits the bar and shrinks the digits, to fit above the keyboard on a short screen. */
  isCompact?: boolean;
};

export function FlowRatePanel({ gpm, grade, isCompact = false }: Props) {
  const status = gpm === null ? null : getFlowStatus({ gpm, grade });
  return (
    <InstrumentPanel
      label="Flow rate"
      indicator={
        status && (
          <StatusPill label={FLOW_STATUS_LABELS[status]} {...FLOW_STATUS_APPEARANCE[status]} />
        )
      }
    >
      <GpmDisplay
        label="Flow rate"
        gpm={gpm}
        color={status ? FLOW_STATUS_APPEARANCE[status].color : 'green'}
        maxFontSize={isCompact ? 36 : 56}
      />
      {isGasoline(grade) && !isCompact && <FlowRateBar gpm={gpm ?? 0} />}
      {gpm !== null && isImplausiblyFast(gpm) && (
        <AppText role="alert" variant="captionStrong" color="amber" className="text-right">
          Check the decimal point.
        </AppText>
      )}
    </InstrumentPanel>
  );
}
