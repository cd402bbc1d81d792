import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/actions';
import {
  renderRecordedStartTotal,
  renderStartCapture,
  renderStopCapture,
  submitTypedTotal,
} from '../support/cameraActions';
import { relaunchApp } from '../support/renderApp';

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
