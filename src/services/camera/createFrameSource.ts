import type { CameraView } from 'expo-camera';

import { isSidewaysPhoto } from '@/domain/framing';

import type { Clock, FrameCapture, FrameSource } from '../types';
import { extractFrame } from './extractFrame';

const CAPTURE_TIMEOUT_MS = 4000;

async function takeFrame(cameraView: CameraView, clock: Clock): Promise<FrameCapture> {
  const requestedAtMs = clock.getMonotonicMs();
  // On Android, `skipProcessing` never settles with `pictureRef`, and `exif` skips the rotation.
  const picture = await cameraView.takePictureAsync({
    pictureRef: true,
    shutterSound: false,
    quality: 0.9,
  });
  // The time of the exposure is not reported. The midpoint has the smallest worst-case error.
  const capturedAtMonotonicMs = (requestedAtMs + clock.getMonotonicMs()) / 2;
  try {
    if (isSidewaysPhoto(picture)) return { isSideways: true };
    return { isSideways: false, frame: await extractFrame(picture), capturedAtMonotonicMs };
  } finally {
    picture.release();
  }
}

/** `cameraView` must be ready: on Android, an earlier capture never settles. */
export function createFrameSource(cameraView: CameraView, clock: Clock): FrameSource {
  let isCapturing = false;

  return {
    captureFrame() {
      if (isCapturing) return Promise.reject(new Error('The previous capture has not settled'));
      isCapturing = true;

      // A capture that outlasts the timeout runs to its end, so it still releases its resources.
      return new Promise((resolve, reject) => {
        const timeoutId = setTimeout(
          () => reject(new Error(`The capture exceeded its timeout of ${CAPTURE_TIMEOUT_MS} ms`)),
          CAPTURE_TIMEOUT_MS,
        );
        takeFrame(cameraView, clock)
          .finally(() => {
            clearTimeout(timeoutId);
            isCapturing = false;
          })
          .then(resolve, reject);
      });
    },
  };
}
