import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

type ExitConfirmation = { isPending: boolean; confirmExit: () => void; cancelExit: () => void };

/** Holds back the header button, Android's back button and iOS's swipe until the user confirms. */
export function useExitConfirmation(hasUnsavedData: boolean): ExitConfirmation {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedData, ({ data }) => {
    Keyboard.dismiss();
    setPendingAction(data.action);
  });

  return {
    isPending: pendingAction !== null,
    confirmExit: () => pendingAction && navigation.dispatch(pendingAction),
    cancelExit: () => setPendingAction(null),
  };
}
