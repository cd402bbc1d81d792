import Equal from 'lucide-react-native/icons/equal';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { View } from 'react-native';

import type { FlowChange } from '@/domain/flowChange';
import { getFlowStatus } from '@/domain/flowRate';
import { colors } from '@/theme';
import { formatFlowBaseline, formatFlowDelta } from '@/utils/flowChangeLabels';

import { AppText } from './AppText';
import { getFlowStatusColor } from './flowStatusAppearance';

type Props = { change: FlowChange };

/** The icon takes the color of the new status, because a rise past the limit is no improvement. */
export function FlowChangeSummary({ change }: Props) {
  const TrendIcon = change.deltaGpm > 0 ? TrendingUp : TrendingDown;
  const Icon = change.deltaGpm === 0 ? Equal : TrendIcon;
  return (
    <View className="flex-row items-center gap-2.5">
      <Icon size={22} color={colors[getFlowStatusColor(getFlowStatus(change.draw))]} />
      <View className="flex-1 flex-row flex-wrap gap-x-1">
        <AppText variant="strong">{formatFlowDelta(change)}</AppText>
        <AppText className="max-w-full">{formatFlowBaseline(change)}</AppText>
      </View>
    </View>
  );
}
