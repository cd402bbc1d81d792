import { CameraView } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { deviceClock } from '../deviceClock';
import type { CameraPreviewProps } from '../types';
import { createFrameSource } from './createFrameSource';

/** About 2x. `zoom` is an exponent of the lens's maximum on iOS, and a share of it on Android. */
const CLOSE_ZOOM = Platform.select({ ios: 0.17, default: 0.3 });

export function DeviceCameraPreview({
  isTorchOn,
  zoomStep,
  onSourceChange,
  onError,
}: CameraPreviewProps) {
  const cameraViewRef = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady || !cameraViewRef.current) return undefined;
    onSourceChange(createFrameSource(cameraViewRef.current, deviceClock));
    return () => onSourceChange(null);
  }, [isReady, onSourceChange]);

  // `ratio` would letterbox the Android preview, and `autofocus="on"` would lock the focus.
  return (
    <CameraView
      ref={cameraViewRef}
      style={StyleSheet.absoluteFill}
      pictureSize="1920x1080"
      animateShutter={false}
      enableTorch={isTorchOn}
      zoom={zoomStep === 'close' ? CLOSE_ZOOM : 0}
      onCameraReady={() => setIsReady(true)}
      onMountError={onError}
    />
  );
}
