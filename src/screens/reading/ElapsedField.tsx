import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ElapsedDisplay } from '@/components/ElapsedDisplay';

type Props = { elapsedMs: number };

export function ElapsedField({ elapsedMs }: Props) {
  return (
    <View className="gap-1">
      <AppText aria-hidden variant="label" color="muted">
        Elapsed
      </AppText>
      <View className="h-[60px] justify-center rounded-xl border border-border bg-glass px-2.5">
        <ElapsedDisplay elapsedMs={elapsedMs} maxFontSize={25} />
      </View>
    </View>
  );
}
