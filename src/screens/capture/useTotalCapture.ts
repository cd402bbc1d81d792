import { useEffect, useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { advanceSearch, createTotalSearch, hasOverrun, type TotalKind } from '@/domain/totalSearch';
import { getErrorMessage } from '@/domain/validation';
import { parseTotal } from '@/domain/volume';
import { useTotalRecognition } from '@/hooks/useTotalRecognition';
import { formatGallons } from '@/utils/formatNumbers';

const RECOGNITION_TIMEOUT_MS = 5000;

/** Holds the total on the Camera Capture screen, whether recognized or typed. */
export function useTotalCapture(kind: TotalKind) {
  const [search, setSearch] = useState(() => createTotalSearch(kind));
  // Null until the user edits the total. From then on, only Retake resumes the recognition.
  const [typedText, setTypedText] = useState<string | null>(null);
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const [retakeCount, setRetakeCount] = useState(0);

  const recognizedText = search.result && formatGallons(search.result.value);
  const isSearching = recognizedText === null && typedText === null && !hasOverrun(search);
  const { preview, cameraStatus, retryCamera } = useTotalRecognition({
    isPaused: !isSearching,
    onFrame: (sample) => setSearch((current) => advanceSearch(current, sample)),
  });

  useEffect(() => {
    if (!isSearching) return undefined;
    const timeoutId = setTimeout(() => setHasTimedOut(true), RECOGNITION_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [isSearching, retakeCount]);

  useEffect(() => {
    if (recognizedText) AccessibilityInfo.announceForAccessibility(`Read ${recognizedText}`);
  }, [recognizedText]);

  function retakeTotal() {
    Keyboard.dismiss();
    setSearch(createTotalSearch(kind));
    setTypedText(null);
    setHasTimedOut(false);
    setRetakeCount((count) => count + 1);
    retryCamera();
  }

  const text = typedText ?? recognizedText ?? '';
  const parsedTotal = parseTotal(text);
  return {
    preview,
    cameraStatus,
    hasCameraFault: cameraStatus === 'denied' || cameraStatus === 'failed',
    search,
    isUnreadable: hasTimedOut && recognizedText === null,
    isEdited: typedText !== null,
    text,
    total: parsedTotal.isValid ? parsedTotal.value : null,
    errorMessage: text === '' ? undefined : getErrorMessage(parsedTotal),
    editText: (editedText: string) => setTypedText(editedText),
    retakeTotal,
  };
}

export type TotalCapture = ReturnType<typeof useTotalCapture>;
