import { toByteArray } from 'base64-js';
import { useEffect, useEffectEvent, useRef } from 'react';

import { calculateCropRegion, FRAME_WIDTH } from '@/domain/framing';
import { decodeJpegFrame } from '@/reader/decodeJpegFrame';
import type {
  Camera,
  CameraPreviewProps,
  Clock,
  FrameCapture,
  GrayscaleFrame,
} from '@/services/types';
import { waitForTimeout } from '@/utils/waitForTimeout';

import { drawDispenser, PHOTO_SIZE } from './drawDispenser';

const STARTUP_DELAY_MS = 300;
const SHUTTER_DELAY_MS = 200;
const REDRAW_INTERVAL_MS = 100;
const MAGNIFICATIONS = { wide: 1, close: 1.2 };
/** Hand shake, without which one rejected frame of a steady display would repeat indefinitely. */
const SHAKE_RADIUS_PX = 10;

export type CameraCondition = 'denied' | 'failing' | 'fogged' | 'sideways' | 'aimedAtSale';

type Options = {
  clock: Clock;
  condition: CameraCondition | undefined;
  getTotalGal: (monotonicMs: number) => number;
};

/** Applies the crop, the resize and the JPEG round trip that a phone applies. */
function extractCanvasFrame(photo: HTMLCanvasElement, monotonicMs: number): GrayscaleFrame {
  const { originX, originY, width, height } = calculateCropRegion(photo);
  const left = originX + SHAKE_RADIUS_PX * Math.cos(monotonicMs);
  const top = originY + SHAKE_RADIUS_PX * Math.sin(monotonicMs);
  const crop = document.createElement('canvas');
  crop.width = FRAME_WIDTH;
  crop.height = Math.round((FRAME_WIDTH * height) / width);
  crop
    .getContext('2d', { willReadFrequently: true })!
    .drawImage(photo, left, top, width, height, 0, 0, crop.width, crop.height);
  const [, jpegBase64 = ''] = crop.toDataURL('image/jpeg', 0.8).split(',');
  return decodeJpegFrame(toByteArray(jpegBase64));
}

/** A browser camera that is aimed at a drawn dispenser. */
export function createSimulatedCamera({ clock, condition, getTotalGal }: Options): Camera {
  function SimulatedPreview({ isTorchOn, zoomStep, onSourceChange, onError }: CameraPreviewProps) {
    const canvasRef = useRef<HTMLCanvasElement>(null);
    const drawnSceneKeyRef = useRef('');
    const reportError = useEffectEvent(onError);

    const drawPhoto = useEffectEvent((canvas: HTMLCanvasElement, monotonicMs: number) => {
      const totalGal = getTotalGal(monotonicMs);
      const sceneKey = [totalGal, zoomStep, isTorchOn].join();
      if (sceneKey === drawnSceneKeyRef.current) return;
      drawnSceneKeyRef.current = sceneKey;
      drawDispenser(canvas.getContext('2d', { willReadFrequently: true })!, {
        totalGal,
        framedRow: condition === 'aimedAtSale' ? 'sale' : 'gallons',
        magnification: MAGNIFICATIONS[zoomStep],
        isTorchOn,
        isFogged: condition === 'fogged',
      });
    });

    useEffect(() => {
      const canvas = canvasRef.current!;
      let redrawIntervalId: ReturnType<typeof setInterval> | undefined;

      async function captureFrame(): Promise<FrameCapture> {
        await waitForTimeout(SHUTTER_DELAY_MS);
        if (condition === 'sideways') return { isSideways: true };
        const capturedAtMonotonicMs = clock.getMonotonicMs();
        drawPhoto(canvas, capturedAtMonotonicMs);
        const frame = extractCanvasFrame(canvas, capturedAtMonotonicMs);
        return { isSideways: false, frame, capturedAtMonotonicMs };
      }

      function startCamera() {
        redrawIntervalId = setInterval(
          () => drawPhoto(canvas, clock.getMonotonicMs()),
          REDRAW_INTERVAL_MS,
        );
        onSourceChange({ captureFrame });
      }

      const startupTimeoutId = setTimeout(
        () => (condition === 'failing' ? reportError() : startCamera()),
        STARTUP_DELAY_MS,
      );
      return () => {
        clearTimeout(startupTimeoutId);
        clearInterval(redrawIntervalId);
        onSourceChange(null);
      };
    }, [onSourceChange]);

    return <canvas ref={canvasRef} {...PHOTO_SIZE} style={{ width: '100%' }} />;
  }

  const checkPermission = () => Promise.resolve(condition !== 'denied');
  return {
    checkPermission,
    requestPermission: checkPermission,
    openSettings: () => Promise.resolve(alert('On a phone, this opens the system settings.')),
    Preview: SimulatedPreview,
  };
}
