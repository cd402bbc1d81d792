import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createTotalReader } from '@/reader/createTotalReader';
import { createDeviceCamera } from '@/services/camera/createDeviceCamera';
import { createFrameSource } from '@/services/camera/createFrameSource';

import { renderDisplay } from '../../tools/display-renderer/renderDisplay';
import { device, resetDevice } from '../fakes/fakeCameraModules';
import { createFakeClock } from '../fakes/fakeClock';
import { getButton, pressButton, timeDraw } from '../support/actions';
import { renderApp, runTimers } from '../support/renderApp';

jest.mock('expo-camera', () => jest.requireActual('../fakes/fakeCameraModules').expoCamera);
jest.mock(
  'expo-file-system',
  () => jest.requireActual('../fakes/fakeCameraModules').expoFileSystem,
);
jest.mock(
  'expo-image-manipulator',
  () => jest.requireActual('../fakes/fakeCameraModules').expoImageManipulator,
);

/** iOS crops the photo to the preview. Android does not, and may pick another size. */
const PHOTO_SIZE = Platform.select({
  ios: { width: 1080, height: 1920 },
  android: { width: 1440, height: 1920 },
});
const ROW_SIZE = { width: 920, height: 260 };

/** Renders the sale, the gallons and the price, with the gallons inside the framing box. */
function renderPhoto() {
  const { width, height } = PHOTO_SIZE;
  const pixels = new Uint8Array(width * height).fill(50);
  ['15.54', '4.712', '3.299'].forEach((text, rowIndex) => {
    const row = renderDisplay(text, ROW_SIZE);
    const top = (height - row.height) / 2 + (rowIndex - 1) * 320;
    for (let y = 0; y < row.height; y++) {
      const line = row.pixels.subarray(y * row.width, (y + 1) * row.width);
      pixels.set(line, (top + y) * width + (width - row.width) / 2);
    }
  });
  return { width, height, pixels };
}

/** Advances in steps, because React applies state updates only between them. */
async function runCamera(durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 100) await runTimers(100);
}

async function openDeviceCapture(serviceOverrides = {}) {
  const services = await renderApp({
    camera: createDeviceCamera(),
    settings: { mode: 'camera' },
    ...serviceOverrides,
  });
  await pressButton('Capture start total');
  return services;
}

function listResources() {
  return [...device.files.keys(), ...device.liveReferences];
}

const PHOTO = renderPhoto();

beforeEach(() => resetDevice(PHOTO));

test('the real reader reads the framed row of a full photo', async () => {
  await openDeviceCapture({ totalReader: createTotalReader() });

  await runCamera(2000);

  expect(getButton('Start total 4.712, edit')).toBeVisible();
});

test('a whole draw uses the camera correctly and leaves no file or native reference', async () => {
  const { clock } = await openDeviceCapture();
  await runCamera(1500);

  await pressButton('Use');
  await timeDraw(clock, 30_000);
  await runCamera(1100);

  expect(device.captureCount).toBe(4);
  expect(device.violations).toEqual([]);
  expect(listResources()).toHaveLength(0);
});

test.each(['mount', 'render', 'save', 'read', 'decode'])(
  'a failure of the %s step is reported and leaves no resources',
  async (failingStep) => {
    device.failingStep = failingStep;
    await openDeviceCapture();

    await runCamera(3000);

    expect(screen.getByText('Camera unavailable')).toBeVisible();
    expect(listResources()).toHaveLength(0);
  },
);

test('a capture that never settles times out, and no other overlaps it', async () => {
  device.captureDelayMs = 600_000;
  await openDeviceCapture();

  await runCamera(7000);

  expect(screen.getByText('Camera unavailable')).toBeVisible();
  expect(device.captureCount).toBe(1);
});

test('a picture that arrives after the timeout is released and not read', async () => {
  device.captureDelayMs = 4200;
  const { totalReader } = await openDeviceCapture();

  await runCamera(4600);

  expect(totalReader.read).not.toHaveBeenCalled();
  expect(listResources()).toHaveLength(0);
});

test('closing the screen during a capture stops the camera and leaves no resources', async () => {
  device.captureDelayMs = 1000;
  await openDeviceCapture();
  await runCamera(400);

  await pressButton('Close');
  await runCamera(5000);

  expect(device.captureCount).toBe(1);
  expect(device.mountedViews.size).toBe(0);
  expect(listResources()).toHaveLength(0);
});

test('a landscape photo asks for an upright phone and is released', async () => {
  device.photo = { width: 1920, height: 1080 };
  await openDeviceCapture();

  await runCamera(600);

  expect(screen.getByText('Hold the phone upright')).toBeVisible();
  expect(listResources()).toHaveLength(0);
});

test('the torch button switches the steady light on', async () => {
  await openDeviceCapture();

  await pressButton('Turn flashlight on');

  expect([...device.mountedViews].map((view) => view.props.enableTorch)).toEqual([true]);
});

test('a frame is timed at the midpoint of its capture', async () => {
  const clock = createFakeClock();
  const requestedAtMs = clock.getMonotonicMs();
  const cameraView = {
    async takePictureAsync() {
      clock.advanceTime(600);
      return { ...PHOTO, release() {} };
    },
  };

  const { capturedAtMonotonicMs } = await createFrameSource(cameraView, clock).captureFrame();

  expect(capturedAtMonotonicMs - requestedAtMs).toBe(300);
});

test('the launch deletes the frames that a kill left in the cache', () => {
  device.files.set('cache/ImageManipulator/1.jpeg', []).set('cache/exports/draws.csv', []);

  createDeviceCamera();

  expect(listResources()).toEqual(['cache/exports/draws.csv']);
});
