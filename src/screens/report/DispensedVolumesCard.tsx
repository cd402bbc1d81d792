import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ValueRow } from '@/components/ValueRow';
import { getFuelName } from '@/domain/grade';
import type { FuelVolume } from '@/domain/visitReport';
import { sumGallons } from '@/domain/volume';
import { formatGallons } from '@/utils/formatNumbers';
import { INCOMPLETE_VOLUME_WARNING } from '@/utils/incompleteVisitLabels';

type Props = { volumes: FuelVolume[]; isPossiblyIncomplete: boolean };

export function DispensedVolumesCard({ volumes, isPossiblyIncomplete }: Props) {
  const totalGal = sumGallons(volumes.map(({ volumeGal }) => volumeGal));
  return (
    <View className="gap-1.5 rounded-xl border border-border bg-card p-3">
      {volumes.map(({ fuel, volumeGal }) => (
        <ValueRow
          key={getFuelName(fuel)}
          label={getFuelName(fuel)}
          value={`${formatGallons(volumeGal)} gal`}
        />
      ))}
      {volumes.length > 1 && (
        <ValueRow hasDivider label="Total" value={`${formatGallons(totalGal)} gal`} />
      )}
      <AppText variant="caption" color="muted">
        The fuel to return from this visit’s saved draws, start offsets included.
      </AppText>
      {isPossiblyIncomplete && (
        <AppText variant="captionStrong" color="amber">
          {INCOMPLETE_VOLUME_WARNING}
        </AppText>
      )}
    </View>
  );
}
