import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FLOW_STATUS_APPEARANCE } from '@/components/flowStatusAppearance';
import { StatusPill } from '@/components/StatusPill';
import type { VisitReport } from '@/domain/visitReport';
import { FLOW_STATUS_LABELS } from '@/utils/drawLabels';

function NeutralPill({ label }: { label: string }) {
  return (
    <View className="rounded-full bg-bezel px-2.5 py-[3px]">
      <AppText variant="captionStrong" color="muted">
        {label}
      </AppText>
    </View>
  );
}

type Props = { report: VisitReport; remainingCount: number };

export function StatusCounts({ report: { statusCounts, unratedCount }, remainingCount }: Props) {
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {statusCounts
        .filter(({ count }) => count > 0)
        .map(({ status, count }) => (
          <StatusPill
            key={status}
            label={`${count} ${FLOW_STATUS_LABELS[status].toLowerCase()}`}
            {...FLOW_STATUS_APPEARANCE[status]}
          />
        ))}
      {unratedCount > 0 && <NeutralPill label={`${unratedCount} not rated`} />}
      {remainingCount > 0 && <NeutralPill label={`${remainingCount} left to test`} />}
    </View>
  );
}
