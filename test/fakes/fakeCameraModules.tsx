import { encode } from 'jpeg-js';
import { Component } from 'react';
import { Platform } from 'react-native';

const STARTUP_DELAY_MS = 200;
const FRAME_DIRECTORY_URI = 'cache/ImageManipulator';

/** The native state behind the fakes of expo-camera, expo-image-manipulator and expo-file-system. */
export const device = {};

export function resetDevice(photo) {
  Object.assign(device, {
    photo,
    captureDelayMs: 300,
    failingStep: null,
    captureCount: 0,
    /** Calls that would hang, be rejected, flash the screen or play a sound on a phone. */
    violations: [],
    mountedViews: new Set(),
    liveReferences: new Set(),
    files: new Map(),
  });
}

function createReference(properties) {
  const reference = { ...properties, release: () => device.liveReferences.delete(reference) };
  device.liveReferences.add(reference);
  return reference;
}

function throwIfFailing(step) {
  if (device.failingStep === step) throw new Error(`Step "${step}" failed`);
}

class CameraView extends Component {
  componentDidMount() {
    if (device.mountedViews.size > 0) device.violations.push('second camera view');
    device.mountedViews.add(this);
    this.startupTimeoutId = setTimeout(() => {
      this.isReady = device.failingStep !== 'mount';
      if (this.isReady) this.props.onCameraReady();
      else this.props.onMountError({ message: 'Camera is in use' });
    }, STARTUP_DELAY_MS);
  }

  componentWillUnmount() {
    clearTimeout(this.startupTimeoutId);
    device.mountedViews.delete(this);
  }

  async takePictureAsync({ pictureRef, shutterSound = true, skipProcessing, exif }) {
    const checks = {
      'capture before onCameraReady': !this.isReady,
      'overlapping capture': this.isCapturing,
      'photo written to a file': !pictureRef,
      'shutter sound': shutterSound,
      'shutter animation': this.props.animateShutter !== false,
      'skipProcessing or exif': skipProcessing || exif,
    };
    device.violations.push(...Object.keys(checks).filter((name) => checks[name]));
    if (Platform.OS === 'ios' && this.isCapturing) throw new Error('A capture is in progress');

    const isBound = this.isReady;
    device.captureCount++;
    this.isCapturing = true;
    await new Promise((resolve) => setTimeout(resolve, device.captureDelayMs));
    this.isCapturing = false;
    const canSettle = isBound && !skipProcessing && device.mountedViews.has(this);
    return Platform.OS === 'android' && !canSettle
      ? new Promise(() => {})
      : createReference(device.photo);
  }

  render() {
    return null;
  }
}

function encodeCrop(photo, region, width, quality) {
  const scale = region.width / width;
  const height = Math.round(region.height / scale);
  const data = new Uint8Array(width * height * 4);
  for (let index = 0; index < width * height; index++) {
    const photoX = region.originX + Math.floor((index % width) * scale);
    const photoY = region.originY + Math.floor(Math.floor(index / width) * scale);
    data.fill(photo.pixels[photoY * photo.width + photoX], index * 4, index * 4 + 4);
  }
  return encode({ width, height, data }, quality * 100).data;
}

function manipulate(photo) {
  const edits = {};
  const context = createReference({
    crop: (region) => Object.assign(edits, { region }) && context,
    resize: ({ width }) => Object.assign(edits, { width }) && context,
    async renderAsync() {
      throwIfFailing('render');
      return createReference({
        async saveAsync({ format, compress }) {
          throwIfFailing('save');
          const uri = `${FRAME_DIRECTORY_URI}/${device.captureCount}.${format}`;
          device.files.set(uri, encodeCrop(photo, edits.region, edits.width, compress));
          return { uri };
        },
      });
    },
  });
  return context;
}

function File(uri) {
  return {
    async bytes() {
      throwIfFailing('read');
      return device.failingStep === 'decode' ? new Uint8Array(4) : device.files.get(uri);
    },
    delete: () => device.files.delete(uri),
  };
}

function Directory(...segments) {
  const uris = [...device.files.keys()].filter((uri) => uri.startsWith(`${segments.join('/')}/`));
  return { exists: uris.length > 0, delete: () => uris.forEach((uri) => device.files.delete(uri)) };
}

const grantPermission = async () => ({ granted: true });

export const expoCamera = {
  CameraView,
  Camera: {
    getCameraPermissionsAsync: grantPermission,
    requestCameraPermissionsAsync: grantPermission,
  },
};
export const expoImageManipulator = {
  ImageManipulator: { manipulate },
  SaveFormat: { JPEG: 'jpeg' },
};
export const expoFileSystem = { File, Directory, Paths: { cache: 'cache' } };
