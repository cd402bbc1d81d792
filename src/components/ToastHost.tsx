import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { Notice } from './Notice';

function renderToast({ type, text1, text2, isVisible }: ToastConfigParams<unknown>) {
  // The library keeps the last toast mounted off screen, and passes '' for an omitted text.
  if (!isVisible || !text1) return null;
  return (
    <View className="w-full px-4">
      <Notice
        variant={type === 'error' ? 'error' : 'success'}
        title={text1}
        message={text2 || undefined}
      />
    </View>
  );
}

const TOAST_RENDERERS = { success: renderToast, error: renderToast };

/** Toasts pass touches through, so that they never delay a tap on the header. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <View className="pointer-events-none absolute inset-0">
      <Toast config={TOAST_RENDERERS} topOffset={insets.top + 2} />
    </View>
  );
}
