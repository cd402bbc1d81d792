import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { Measurement } from '@/domain/measurement';
import { formatGallons } from '@/utils/formatNumbers';

function formatSubtraction(measurement: Measurement | null): string {
  if (measurement?.mode !== 'camera') return 'stop − start − offset';
  const { stopTotal, startTotal, offsetGal } = measurement;
  const operands = offsetGal === 0 ? [stopTotal, startTotal] : [stopTotal, startTotal, offsetGal];
  return operands.map(formatGallons).join(' − ');
}

type Props = { measurement: Measurement | null };

export function NetVolumeField({ measurement }: Props) {
  return (
    <View accessible className="gap-1">
      <AppText variant="label" color="muted">
        Gallons timed
      </AppText>
      <View className="min-h-[60px] justify-center rounded-xl border border-border bg-card px-3 py-1">
        <AppText variant="heading">{measurement ? formatGallons(measurement.netGal) : '—'}</AppText>
        <AppText variant="label" color="muted">
          {formatSubtraction(measurement)}
        </AppText>
      </View>
    </View>
  );
}
