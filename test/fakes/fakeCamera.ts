import { useEffect } from 'react';

const BLANK_FRAME = { width: 1, height: 1, pixels: new Uint8Array(1) };

/** A camera that starts at once and returns blank frames. A test changes it through `state`. */
export function createFakeCamera(clock) {
  const state = { isGranted: true, canStart: true, isSideways: false };
  const mountedPreviews = new Set();

  const captureFrame = jest.fn(async () =>
    state.isSideways
      ? { isSideways: true }
      : { isSideways: false, frame: BLANK_FRAME, capturedAtMonotonicMs: clock.getMonotonicMs() },
  );

  function FakePreview({ onSourceChange, onError }) {
    useEffect(() => {
      if (!state.canStart) onError();
    }, [onError]);

    useEffect(() => {
      mountedPreviews.add(onSourceChange);
      if (state.canStart) onSourceChange({ captureFrame });
      return () => {
        mountedPreviews.delete(onSourceChange);
        onSourceChange(null);
      };
    }, [onSourceChange]);

    return null;
  }

  return {
    checkPermission: async () => state.isGranted,
    requestPermission: jest.fn(async () => state.isGranted),
    openSettings: jest.fn(async () => {}),
    Preview: jest.fn(FakePreview),
    state,
    captureFrame,
    getPreviewCount: () => mountedPreviews.size,
  };
}
