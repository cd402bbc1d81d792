import { screen } from '@testing-library/react-native';

import {
  getButton,
  pressButton,
  queryButton,
  saveManualDraw,
  selectOption,
} from '../support/actions';
import {
  renderRecordedStartTotal,
  renderStartCapture,
  renderStopCapture,
  submitTypedTotal,
} from '../support/cameraActions';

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
