import type { PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { DeferredContent } from './DeferredContent';

/** Gives a sheet all the available height, so that a long list can mount while it slides in. */
export function FullHeightSheetContent({ children }: PropsWithChildren) {
  const { height } = useWindowDimensions();
  return (
    <View className="mt-2 shrink" style={{ height }}>
      <DeferredContent>{children}</DeferredContent>
    </View>
  );
}
