import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { useCameraControls } from '@/contexts/CameraControlsContext';
import { useServices } from '@/contexts/ServicesContext';
import type { TotalSample } from '@/domain/recognition';
import type { CameraFault, CameraStatus, FrameSource, TotalReader } from '@/services/types';
import { waitForTimeout } from '@/utils/waitForTimeout';

import { useCameraPermissionCheck } from './useCameraPermissionCheck';
import { useIsAppActive } from './useIsAppActive';

/** At most two frames a second, which leaves the JS thread free for the timer and for touches. */
const MIN_FRAME_INTERVAL_MS = 500;
const MAX_CONSECUTIVE_ERROR_COUNT = 5;

type FrameResult = { isSideways: boolean; sample: TotalSample | null };

async function recognizeFrame(source: FrameSource, reader: TotalReader): Promise<FrameResult> {
  const capture = await source.captureFrame();
  if (capture.isSideways) return { isSideways: true, sample: null };

  const { frame, capturedAtMonotonicMs } = capture;
  const total = await reader.read(frame);
  return { isSideways: false, sample: total && { ...total, capturedAtMonotonicMs } };
}

type Options = {
  /** Keeps the preview live, but captures no frames. */
  isPaused?: boolean;
  /** Called once per frame, with null when no number was recognized. */
  onFrame: (sample: TotalSample | null) => void;
};

type TotalRecognition = {
  /** The element to render. The camera runs only while it is mounted. */
  preview: ReactNode;
  cameraStatus: CameraStatus;
  retryCamera: () => void;
};

/** Reads one frame at a time while the screen has focus and the app is in the foreground. */
export function useTotalRecognition({ isPaused = false, onFrame }: Options): TotalRecognition {
  const { camera, totalReader } = useServices();
  const { controls } = useCameraControls();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const [cameraState, setCameraState] = useState<'checking' | 'granted' | CameraFault>('checking');
  const [source, setSource] = useState<FrameSource | null>(null);
  const [isSideways, setIsSideways] = useState(false);

  useCameraPermissionCheck((isGranted) => setCameraState(isGranted ? 'granted' : 'denied'));

  const reportFrame = useEffectEvent((result: FrameResult | null) => {
    setIsSideways(result?.isSideways ?? false);
    onFrame(result?.sample ?? null);
  });

  useEffect(() => {
    if (!source || isPaused) return undefined;
    let isCanceled = false;

    async function recognizeFrames(frameSource: FrameSource) {
      let errorCount = 0;
      while (errorCount < MAX_CONSECUTIVE_ERROR_COUNT) {
        const interval = waitForTimeout(MIN_FRAME_INTERVAL_MS);
        const result = await recognizeFrame(frameSource, totalReader).catch(() => null);
        if (isCanceled) return;
        errorCount = result ? 0 : errorCount + 1;
        reportFrame(result);
        await interval;
        if (isCanceled) return;
      }
      setCameraState('failed');
    }

    void recognizeFrames(source);
    return () => {
      isCanceled = true;
    };
  }, [source, isPaused, totalReader]);

  function getCameraStatus(): CameraStatus {
    if (cameraState === 'denied' || cameraState === 'failed') return cameraState;
    if (!source) return 'starting';
    return isSideways && !isPaused ? 'sideways' : 'ready';
  }

  return {
    preview: cameraState === 'granted' && isFocused && isAppActive && (
      <camera.Preview
        {...controls}
        onSourceChange={setSource}
        onError={() => setCameraState('failed')}
      />
    ),
    cameraStatus: getCameraStatus(),
    retryCamera: () => setCameraState((current) => (current === 'failed' ? 'granted' : current)),
  };
}
