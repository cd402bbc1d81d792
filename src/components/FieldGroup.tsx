import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

type Props = PropsWithChildren<{ title: string }>;

export function FieldGroup({ title, children }: Props) {
  return (
    <View className="gap-1.5 rounded-xl border border-border bg-card px-3.5 py-3">
      <AppText role="heading" variant="overline" color="muted">
        {title}
      </AppText>
      {children}
    </View>
  );
}
