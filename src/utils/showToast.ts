import { startTransition } from 'react';
import Toast from 'react-native-toast-message';

const VISIBILITY_MS = { success: 2000, error: 5000 };

export function showToast(type: 'success' | 'error', title: string, message?: string): void {
  // The screen's own response to the action renders first.
  startTransition(() => {
    Toast.show({ type, text1: title, text2: message, visibilityTime: VISIBILITY_MS[type] });
  });
}
