import { Camera as ExpoCamera } from 'expo-camera';
import { Linking } from 'react-native';

import type { Camera } from '../types';
import { DeviceCameraPreview } from './DeviceCameraPreview';
import { deleteCachedFrames } from './extractFrame';

export function createDeviceCamera(): Camera {
  deleteCachedFrames();
  return {
    checkPermission: async () => (await ExpoCamera.getCameraPermissionsAsync()).granted,
    requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).granted,
    openSettings: () => Linking.openSettings(),
    Preview: DeviceCameraPreview,
  };
}
