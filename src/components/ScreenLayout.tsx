import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DeferredContent } from './DeferredContent';
import { KeyboardAvoidingContainer } from './KeyboardAvoidingContainer';

type Props = PropsWithChildren<{
  header: ReactNode;
  /** Stays above the keyboard and the home indicator. */
  footer?: ReactNode;
}>;

/** A push transition cannot begin until the first render ends, so only `header` is part of it. */
export function ScreenLayout({ header, footer, children }: Props) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingContainer>
      <View className="flex-1 bg-screen" style={{ paddingBottom: insets.bottom }}>
        {header}
        <DeferredContent>
          <View className="flex-1">{children}</View>
          {footer && <View className="gap-2 border-t border-border px-4 py-2.5">{footer}</View>}
        </DeferredContent>
      </View>
    </KeyboardAvoidingContainer>
  );
}
