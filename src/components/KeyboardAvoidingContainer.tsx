import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const styles = StyleSheet.create({ container: { flex: 1 } });

/**
 * Fills the window above the keyboard. Android needs the padding too, because an edge-to-edge
 * window is not resized. The offset lets the keyboard cover the content's own bottom inset.
 */
export function KeyboardAvoidingContainer({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.container}
    >
      {children}
    </KeyboardAvoidingView>
  );
}
