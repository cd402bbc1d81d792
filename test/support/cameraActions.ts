import { enterText, pressButton, timeDraw } from './actions';
import { renderApp, runTimers } from './renderApp';
import { createFakeServices } from '../fakes/createFakeServices';

const FRAME_INTERVAL_MS = 500;

/** Makes every later frame read as `text`, such as "4.356". Null makes them unreadable. */
export function setDisplayText({ totalReader }, text) {
  const decimalCount = text?.split('.')[1]?.length ?? 0;
  totalReader.read.mockResolvedValue(text && { value: Number(text), decimalCount, confidence: 1 });
}

/** Advances the fake clock together with Jest's timers. */
export async function advanceFrames({ clock }, frameCount) {
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    clock.advanceTime(FRAME_INTERVAL_MS);
    await runTimers(FRAME_INTERVAL_MS);
  }
}

/** Returns after the first frame. Without `displayText`, the scripted reader reads it. */
export async function renderStartCapture({ displayText, cameraState, offsetGal = 0 } = {}) {
  const services = createFakeServices();
  Object.assign(services.camera.state, cameraState);
  if (displayText !== undefined) setDisplayText(services, displayText);
  await renderApp({ ...services, settings: { mode: 'camera', offsetGal } });
  await pressButton('Capture start total');
  return services;
}

export async function submitTypedTotal(label, text) {
  await pressButton(/^Type the total$|, edit$/);
  await enterText(label, text);
  await pressButton('Use');
}

export async function renderRecordedStartTotal(startTotalText, offsetGal = 0) {
  const services = await renderStartCapture({ displayText: null, offsetGal });
  await submitTypedTotal('Start total', startTotalText);
  return services;
}

/** Opens the stop capture of a 30 s draw. */
export async function renderStopCapture(startTotalText, offsetGal = 0) {
  const services = await renderRecordedStartTotal(startTotalText, offsetGal);
  await timeDraw(services.clock, 30_000);
  return services;
}
