import { screen } from '@testing-library/react-native';

import { enterText, getButton, pressButton, selectOption, timeDraw } from '../support/actions';
import {
  advanceFrames,
  renderStartCapture,
  renderStopCapture,
  submitTypedTotal,
} from '../support/cameraActions';
import { renderApp } from '../support/renderApp';

test('totals of 1234.100 and 1240.100 in 45 s save 6.000 gallons at 8.00 GPM', async () => {
  const services = await renderStartCapture();

  await advanceFrames(services, 1);
  await pressButton('Use');
  await timeDraw(services.clock, 45_000);
  await advanceFrames(services, 4);
  await pressButton('Use');
  await pressButton('Save');

  expect(services.drawStore.listDraws()).toMatchObject([
    { mode: 'camera', startTotal: 1234.1, stopTotal: 1240.1, netGal: 6, elapsedMs: 45_000, gpm: 8 },
  ]);
});

test('choosing Camera without the permission explains why and stays in Manual', async () => {
  const { camera } = await renderApp();
  camera.state.isGranted = false;

  await selectOption('Camera');

  expect(screen.getByText(/Camera mode needs the camera/)).toBeVisible();
  expect(screen.getByRole('radio', { name: 'Manual' })).toBeChecked();
});

test('totals that differ by exactly the offset are rejected', async () => {
  await renderStopCapture('1023.900', 0.5);

  await submitTypedTotal('Stop total', '1024.400');

  expect(screen.getByText('Reading must exceed the start offset.')).toBeVisible();
  expect(getButton('Save')).toBeDisabled();
});

test('a stop total below the start total disables Save and keeps the time', async () => {
  await renderStopCapture('4.356');

  await submitTypedTotal('Stop total', '3.356');

  expect(screen.getByText('Stop total must be greater than start total.')).toBeVisible();
  expect(getButton('Save')).toBeDisabled();
  expect(screen.getByLabelText('Elapsed 00:30.0')).toBeVisible();
});

test('correcting the stop total from 3.356 to 8.356 gives 8.00 GPM', async () => {
  await renderStopCapture('4.356');
  await submitTypedTotal('Stop total', '3.356');

  await enterText('Stop total', '8.356');

  expect(screen.getByLabelText('Flow rate 8.00 GPM')).toBeVisible();
  expect(screen.getByText('8.356 − 4.356 = 4.000 gal')).toBeVisible();
});
