import { useState } from 'react';

import { showToast } from './showToast';

type Messages = { success: string; failure: string };

type WriteAttempt = {
  /** Runs `write` and returns whether it succeeded. */
  attemptWrite: (write: () => void) => boolean;
  /** Set after a failure, for the caller to show beside the action. */
  errorMessage: string | undefined;
};

/** Confirms a successful write with a toast, and keeps the message of a failed one. */
export function useWriteAttempt(messages: Messages): WriteAttempt {
  const [errorMessage, setErrorMessage] = useState<string>();

  function attemptWrite(write: () => void): boolean {
    try {
      write();
    } catch {
      setErrorMessage(messages.failure);
      return false;
    }
    showToast('success', messages.success);
    return true;
  }

  return { attemptWrite, errorMessage };
}
