import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

/** Wraps onto further rows when large text makes the buttons too wide. */
export function ButtonRow({ children }: PropsWithChildren) {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}
