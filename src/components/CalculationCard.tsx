import { getFlowStatus } from '@/domain/flowRate';
import type { Grade } from '@/domain/grade';
import type { Measurement } from '@/domain/measurement';
import { FLOW_STATUS_DESCRIPTIONS } from '@/utils/drawLabels';
import { formatGallons, formatGpm, formatSeconds } from '@/utils/formatNumbers';

import { AppText } from './AppText';
import { FieldGroup } from './FieldGroup';
import { getFlowStatusColor } from './flowStatusAppearance';
import { ValueRow } from './ValueRow';

type Props = { measurement: Measurement; grade: Grade };

export function CalculationCard({ measurement, grade }: Props) {
  const { mode, readingGal, startTotal, stopTotal, offsetGal, netGal, elapsedMs, gpm } =
    measurement;
  const status = getFlowStatus({ gpm, grade });
  return (
    <FieldGroup title="Calculation">
      {mode === 'manual' ? (
        <ValueRow label="Pump reading" value={`${formatGallons(readingGal)} gal`} />
      ) : (
        <>
          <ValueRow label="Stop total" value={`${formatGallons(stopTotal)} gal`} />
          <ValueRow label="Start total" value={`− ${formatGallons(startTotal)} gal`} />
        </>
      )}
      <ValueRow label="Start offset" value={`− ${formatGallons(offsetGal)} gal`} />
      <ValueRow hasDivider label="Net volume" value={`${formatGallons(netGal)} gal`} />
      <ValueRow label="Elapsed" value={`${formatSeconds(elapsedMs)} s`} />
      <ValueRow
        hasDivider
        label={`${formatGallons(netGal)} ÷ ${formatSeconds(elapsedMs)} × 60`}
        value={`${formatGpm(gpm)} GPM`}
        valueColor={getFlowStatusColor(status)}
      />
      {status && (
        <AppText variant="caption" color="muted">
          {FLOW_STATUS_DESCRIPTIONS[status]}
        </AppText>
      )}
    </FieldGroup>
  );
}
