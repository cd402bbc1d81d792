import { screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { enterText, getButton, pressButton, selectOption } from '../support/actions';
import {
  renderRecordedStartTotal,
  renderStartCapture,
  renderStopCapture,
} from '../support/cameraActions';
import { relaunchApp, renderApp, setAppState } from '../support/renderApp';

const EXPLANATION_TITLE = 'Camera access is off';

async function changePermissionInSettings({ camera }, isGranted) {
  await setAppState('background');
  camera.state.isGranted = isGranted;
  await setAppState('active');
}

async function renderDeniedRequest() {
  const services = await renderApp();
  services.camera.state.isGranted = false;
  await selectOption('Camera');
  return services;
}

test('the permission is not requested at launch', async () => {
  const { camera } = await renderApp();

  expect(camera.requestPermission).not.toHaveBeenCalled();
});

test('a granted request selects Camera mode', async () => {
  const { camera } = await renderApp();

  await selectOption('Camera');

  expect(camera.requestPermission).toHaveBeenCalledTimes(1);
  expect(getButton('Capture start total')).toBeVisible();
});

describe('denied', () => {
  test('the explanation links to the system settings', async () => {
    const { camera } = await renderDeniedRequest();

    await pressButton('Open Settings');

    expect(camera.openSettings).toHaveBeenCalledTimes(1);
  });

  test('granting it in Settings closes the explanation and selects Camera mode', async () => {
    await changePermissionInSettings(await renderDeniedRequest(), true);

    expect(screen.queryByText(EXPLANATION_TITLE)).toBeNull();
    expect(screen.getByRole('radio', { name: 'Camera' })).toBeChecked();
  });

  test('"Stay in Manual" holds after the permission is granted', async () => {
    const services = await renderDeniedRequest();
    await pressButton('Stay in Manual');

    await changePermissionInSettings(services, true);

    expect(screen.getByRole('radio', { name: 'Manual' })).toBeChecked();
  });
});

describe('revoked', () => {
  test('the start capture closes, and the Meter explains the return to Manual', async () => {
    await changePermissionInSettings(await renderStartCapture(), false);

    expect(screen.getByText(EXPLANATION_TITLE)).toBeVisible();
    expect(getButton('Open Settings')).toBeVisible();
    expect(screen.getByRole('radio', { name: 'Manual' })).toBeChecked();
  });

  test('no second sheet opens over a picker', async () => {
    const services = await renderApp({ settings: { mode: 'camera' } });
    await pressButton('Grade, Regular');

    await changePermissionInSettings(services, false);

    expect(screen.getByText(EXPLANATION_TITLE)).toBeOnTheScreen();
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });

  test('a running draw keeps its time, and its stop total can be typed', async () => {
    const services = await renderRecordedStartTotal('0');
    await pressButton('Start');
    services.clock.advanceTime(30_000);

    await changePermissionInSettings(services, false);
    await pressButton('Stop');
    await enterText('Stop total', '4');
    await pressButton('Use');

    expect(screen.getByLabelText('Flow rate 8.00 GPM')).toBeVisible();
  });

  test('a draw that awaits its stop total is saved before the return to Manual', async () => {
    const services = await renderStopCapture('0');
    services.camera.state.isGranted = false;

    await relaunchApp(services);
    await enterText('Stop total', '4');
    await pressButton('Use');
    await pressButton('Save');

    expect(services.drawStore.listDraws()).toMatchObject([{ mode: 'camera', gpm: 8 }]);
    expect(screen.getByText(EXPLANATION_TITLE)).toBeVisible();
  });
});
