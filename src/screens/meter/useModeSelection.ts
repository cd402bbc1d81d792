import { useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useSettings } from '@/contexts/SettingsContext';
import { useTimer } from '@/contexts/TimerContext';
import type { Mode } from '@/domain/measurement';
import { useCameraPermissionCheck } from '@/hooks/useCameraPermissionCheck';

/** Why Camera mode reverted to Manual: a denied request, or a permission that was later revoked. */
type FallbackReason = 'denied' | 'revoked';

/** Allows Camera mode only while the camera permission is granted. */
export function useModeSelection() {
  const { camera } = useServices();
  const { settings, updateSettings } = useSettings();
  const { timer, resetTimer } = useTimer();
  const [fallbackReason, setFallbackReason] = useState<FallbackReason | null>(null);
  const isCapturingStart = timer.status === 'capturingStart';

  function applyCameraMode() {
    setFallbackReason(null);
    updateSettings({ mode: 'camera' });
  }

  function applyManualMode(reason: FallbackReason | null) {
    setFallbackReason(reason);
    updateSettings({ mode: 'manual' });
    // A held start total would make the next draw a Camera draw.
    if (isCapturingStart) resetTimer();
  }

  useCameraPermissionCheck((isGranted) => {
    if (isGranted && fallbackReason) applyCameraMode();
    if (!isGranted && settings.mode === 'camera') applyManualMode('revoked');
  });

  async function requestCameraMode() {
    const isGranted = await camera.requestPermission().catch(() => false);
    if (isGranted) applyCameraMode();
    else setFallbackReason('denied');
  }

  function selectMode(mode: Mode) {
    if (mode === 'manual') applyManualMode(null);
    else if (settings.mode === 'manual') void requestCameraMode();
  }

  return { fallbackReason, selectMode };
}
