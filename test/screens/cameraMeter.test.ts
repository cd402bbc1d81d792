import { screen } from '@testing-library/react-native';

import {
  getButton,
  pressButton,
  queryButton,
  saveManualDraw,
  selectOption,
} from '../support/actions';
import {
  advanceFrames,
  renderRecordedStartTotal,
  renderStartCapture,
  renderStopCapture,
  setDisplayText,
  submitTypedTotal,
} from '../support/cameraActions';
import { relaunchApp } from '../support/renderApp';

describe('start total', () => {
  test('the start hint names the start total plus the offset', async () => {
    await renderRecordedStartTotal('1023.9', 0.5);

    expect(screen.getByText('Tap Start as the pump passes 1024.400 gal')).toBeVisible();
  });

  test('a canceled capture can be opened again', async () => {
    await renderStartCapture();
    await pressButton('Close');

    await pressButton('Capture start total');

    expect(screen.getByText('Start Total')).toBeVisible();
  });

  test('canceling a retake keeps the start total', async () => {
    await renderRecordedStartTotal('0');
    await pressButton('Retake');

    await pressButton('Close');

    expect(screen.getByLabelText('Start total 0.000')).toBeVisible();
  });

  test('a retake replaces the start total', async () => {
    await renderRecordedStartTotal('4.356');
    await pressButton('Retake');

    await submitTypedTotal('Start total', '7');

    expect(screen.getByLabelText('Start total 7.000')).toBeVisible();
  });

  test('switching to Manual drops the start total', async () => {
    const { clock, drawStore } = await renderRecordedStartTotal('4.356');

    await selectOption('Manual');
    await saveManualDraw(clock);

    expect(drawStore.listDraws()).toMatchObject([{ mode: 'manual', startTotal: null }]);
  });
});

describe('previous sale', () => {
  test('one tap on the Meter zeroes the start total', async () => {
    await renderRecordedStartTotal('4.356');

    await pressButton('Pump reset to 0.000');

    expect(screen.getByLabelText('Start total 0.000')).toBeVisible();
  });

  test('one tap on Enter Reading zeroes the start total', async () => {
    await renderStopCapture('4.356');
    await submitTypedTotal('Stop total', '4.5');

    await pressButton('Pump reset to 0.000');

    expect(screen.getByLabelText('Flow rate 9.00 GPM')).toBeVisible();
  });

  test.each(['0', '1000'])('a start total of %s offers no reset', async (startTotalText) => {
    await renderRecordedStartTotal(startTotalText);

    expect(queryButton('Pump reset to 0.000')).toBeNull();
  });
});

describe('live estimate', () => {
  /** Starts a draw from 100.000 with offset 0.500, and reads 104.500 at 30 s. */
  async function renderLiveEstimate() {
    const services = await renderRecordedStartTotal('100', 0.5);
    await pressButton('Start');
    services.clock.advanceTime(29_500);
    setDisplayText(services, '104.500');
    await advanceFrames(services, 1);
    return services;
  }

  test('shows a dash until a frame is usable', async () => {
    const services = await renderRecordedStartTotal('0');

    await pressButton('Start');
    await advanceFrames(services, 2);

    expect(screen.getByLabelText('Live estimate — GPM')).toBeVisible();
  });

  test('applies the Camera formula to the last frame', async () => {
    await renderLiveEstimate();

    expect(screen.getByLabelText('Live estimate 8.00 GPM')).toBeVisible();
  });

  test.each([null, '184.500', '14.500'])('ignores a frame that reads %s', async (text) => {
    const services = await renderLiveEstimate();

    setDisplayText(services, text);
    await advanceFrames(services, 1);

    expect(screen.getByLabelText('Live estimate 8.00 GPM')).toBeVisible();
  });

  test('changes without re-rendering the camera view', async () => {
    const services = await renderLiveEstimate();
    services.camera.Preview.mockClear();

    await advanceFrames(services, 4);

    expect(screen.getByLabelText('Live estimate 7.50 GPM')).toBeVisible();
    expect(services.camera.Preview).not.toHaveBeenCalled();
  });

  test('stops the camera while another screen has focus', async () => {
    const { camera } = await renderLiveEstimate();

    await pressButton('Sites');

    expect(camera.getPreviewCount()).toBe(0);
  });

  test('hands the camera to the stop capture', async () => {
    const { camera } = await renderLiveEstimate();

    await pressButton('Stop');

    expect(camera.getPreviewCount()).toBe(1);
  });

  test('does not affect the saved rate', async () => {
    const { drawStore } = await renderLiveEstimate();
    await pressButton('Stop');

    await submitTypedTotal('Stop total', '105');
    await pressButton('Save');

    expect(drawStore.listDraws()).toMatchObject([{ gpm: 9 }]);
  });
});

describe('closing the stop capture', () => {
  test.each([
    ['Keep draw', 'Use'],
    ['Discard draw', 'Capture start total'],
  ])('"%s" leads to "%s"', async (choice, expectedButtonName) => {
    await renderStopCapture('0');
    await pressButton('Close');

    await pressButton(choice);

    expect(getButton(expectedButtonName)).toBeVisible();
  });
});

describe('after a kill', () => {
  test('the start capture reopens', async () => {
    await relaunchApp(await renderStartCapture());

    expect(screen.getByText('Start Total')).toBeVisible();
  });

  test('the Meter holds the start total', async () => {
    await relaunchApp(await renderRecordedStartTotal('4.356'));

    expect(screen.getByLabelText('Start total 4.356')).toBeVisible();
  });

  test('a retake can still be canceled', async () => {
    const services = await renderRecordedStartTotal('4.356');
    await pressButton('Retake');

    await relaunchApp(services);
    await pressButton('Close');

    expect(screen.getByLabelText('Start total 4.356')).toBeVisible();
  });

  test('a running draw resumes with its start total', async () => {
    const services = await renderRecordedStartTotal('4.356');
    await pressButton('Start');
    services.clock.advanceTime(30_000);

    await relaunchApp(services);
    await pressButton('Resume');
    await pressButton('Stop');
    await submitTypedTotal('Stop total', '8.356');

    expect(screen.getByLabelText('Flow rate 8.00 GPM')).toBeVisible();
  });

  test('the stop capture reopens with the time', async () => {
    const services = await renderStopCapture('0');
    services.clock.simulateReboot(5000);

    await relaunchApp(services);
    await submitTypedTotal('Stop total', '4');

    expect(screen.getByLabelText('Flow rate 8.00 GPM')).toBeVisible();
  });

  test('Enter Reading reopens with both totals', async () => {
    const services = await renderStopCapture('4.356');
    await submitTypedTotal('Stop total', '8.356');

    await relaunchApp(services);

    expect(screen.getByText('8.356 − 4.356 = 4.000 gal')).toBeVisible();
  });
});

test.each([
  ['1.2', 'Capture start total'],
  ['0', 'Start'],
])(
  'changing the pump after a start total of %s leaves the %j button',
  async (startTotalText, expectedButtonName) => {
    await renderRecordedStartTotal(startTotalText);

    await pressButton('Pump, 1');
    await selectOption('7');

    expect(getButton(expectedButtonName)).toBeVisible();
  },
);
