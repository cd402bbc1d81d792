import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FlowChangeSummary } from '@/components/FlowChangeSummary';
import type { FlowChange } from '@/domain/flowChange';
import { getFuelName } from '@/domain/grade';
import { formatGpm } from '@/utils/formatNumbers';

type Props = { change: FlowChange; onOpenDraw: (drawId: string) => void };

export function FlowChangeRow({ change, onOpenDraw }: Props) {
  const { draw } = change;
  return (
    <Pressable
      role="button"
      className="mb-2 gap-1.5 rounded-xl border border-border bg-card p-3 active:bg-accentTint"
      onPress={() => onOpenDraw(draw.id)}
    >
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <AppText variant="strong" className="max-w-full">
          Pump {draw.pumpNumber} · {getFuelName(draw)}
        </AppText>
        <AppText variant="strong">{formatGpm(draw.gpm)} GPM</AppText>
      </View>
      <FlowChangeSummary change={change} />
    </Pressable>
  );
}
