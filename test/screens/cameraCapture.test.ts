import { fireEvent, screen } from '@testing-library/react-native';

import { enterText, getButton, pressButton, selectOption } from '../support/actions';
import {
  advanceFrames,
  renderStartCapture,
  renderStopCapture,
  setDisplayText,
} from '../support/cameraActions';
import { runTimers, setAppState } from '../support/renderApp';

const UNREADABLE_MESSAGE = "Couldn't read the display — type the total.";

describe('recognition', () => {
  test('one frame is not enough to offer a total', async () => {
    const { totalReader } = await renderStartCapture({ displayText: '4.356' });

    expect(totalReader.read).toHaveBeenCalledTimes(1);
    expect(getButton('Use')).toBeDisabled();
  });

  test('an offered total holds when the display changes', async () => {
    const services = await renderStartCapture({ displayText: '4.356' });
    await advanceFrames(services, 1);

    setDisplayText(services, '0.000');
    await advanceFrames(services, 12);

    expect(getButton('Start total 4.356, edit')).toBeVisible();
    expect(services.camera.captureFrame).toHaveBeenCalledTimes(2);
  });

  test('Retake reads the display again', async () => {
    const services = await renderStartCapture({ displayText: '4.356' });
    await advanceFrames(services, 1);
    setDisplayText(services, '0.000');

    await pressButton('Retake');
    await advanceFrames(services, 1);

    expect(getButton('Start total 0.000, edit')).toBeVisible();
  });

  test('a total with two decimals is offered with a warning about the price row', async () => {
    const services = await renderStartCapture({ displayText: '14.37' });

    await advanceFrames(services, 1);

    expect(screen.getByText('Check that this is the gallons row, not the price.')).toBeVisible();
    expect(getButton('Use')).toBeEnabled();
  });

  test('a dispenser that runs on after Stop is reported, and its total is not offered', async () => {
    const services = await renderStopCapture('0');

    for (const text of ['4.103', '4.173', '4.243', '4.263', '4.263']) {
      setDisplayText(services, text);
      await advanceFrames(services, 1);
    }

    expect(screen.getByLabelText('Stop total')).toHaveDisplayValue('');
    expect(screen.getByText('The pump ran on after Stop')).toBeVisible();
  });

  test('a sideways phone gets an instruction, and its frame is not read', async () => {
    const { totalReader } = await renderStartCapture({ cameraState: { isSideways: true } });

    expect(screen.getByText('Hold the phone upright')).toBeVisible();
    expect(totalReader.read).not.toHaveBeenCalled();
  });
});

describe('unreadable display', () => {
  test.each([
    [9, 0],
    [10, 1],
  ])('after %i half-second frames, the message count is %i', async (frameCount, expectedCount) => {
    const services = await renderStartCapture({ displayText: null });

    await advanceFrames(services, frameCount);

    expect(screen.queryAllByText(UNREADABLE_MESSAGE)).toHaveLength(expectedCount);
  });

  test('a total that is read after the message replaces it', async () => {
    const services = await renderStartCapture({ displayText: null });
    await advanceFrames(services, 10);

    setDisplayText(services, '0.000');
    await advanceFrames(services, 2);

    expect(getButton('Start total 0.000, edit')).toBeVisible();
    expect(screen.queryByText(UNREADABLE_MESSAGE)).toBeNull();
  });

  test('a focused field is not replaced by a recognized total', async () => {
    const services = await renderStartCapture({ displayText: null });
    await advanceFrames(services, 10);

    fireEvent(screen.getByLabelText('Start total'), 'focus');
    setDisplayText(services, '4.356');
    await advanceFrames(services, 3);

    expect(screen.getByLabelText('Start total')).toHaveDisplayValue('');
  });
});

describe('typing', () => {
  test('tapping the offered total opens it for correction', async () => {
    const services = await renderStartCapture({ displayText: '4.356' });
    await advanceFrames(services, 1);

    await pressButton('Start total 4.356, edit');

    expect(screen.getByLabelText('Start total')).toHaveDisplayValue('4.356');
  });

  test('a frame that was being read does not overwrite typed text', async () => {
    const services = await renderStartCapture({ displayText: '4.356' });
    let resolveRead;
    services.totalReader.read.mockReturnValue(new Promise((resolve) => (resolveRead = resolve)));
    await advanceFrames(services, 1);
    await pressButton('Type the total');
    await enterText('Start total', '12');

    resolveRead({ value: 4.356, decimalCount: 3, confidence: 1 });
    await runTimers();

    expect(screen.getByLabelText('Start total')).toHaveDisplayValue('12');
  });

  test('an invalid total disables Use and names the cause', async () => {
    await renderStartCapture();
    await pressButton('Type the total');

    await enterText('Start total', '1.2345');

    expect(screen.getByText('Use at most 3 decimals.')).toBeVisible();
    expect(getButton('Use')).toBeDisabled();
  });
});

describe('camera', () => {
  test('the total can be typed when the camera fails to start', async () => {
    await renderStartCapture({ cameraState: { canStart: false } });

    await enterText('Start total', '0');

    expect(screen.getByText("Couldn't start the camera — type the total.")).toBeVisible();
    expect(getButton('Use')).toBeEnabled();
  });

  test('Retake restarts a camera that failed', async () => {
    const services = await renderStartCapture({ cameraState: { canStart: false } });
    services.camera.state.canStart = true;

    await pressButton('Retake');
    await advanceFrames(services, 1);

    expect(getButton('Start total 1234.100, edit')).toBeVisible();
  });

  test('recognition continues after two failed captures', async () => {
    const services = await renderStartCapture();
    const error = new Error('Capture failed');
    services.camera.captureFrame.mockRejectedValueOnce(error).mockRejectedValueOnce(error);

    await advanceFrames(services, 4);

    expect(getButton('Start total 1234.100, edit')).toBeVisible();
  });

  test('the camera stops in the background', async () => {
    const services = await renderStartCapture({ displayText: null });

    await setAppState('background');
    await advanceFrames(services, 4);

    expect(services.camera.getPreviewCount()).toBe(0);
    expect(services.camera.captureFrame).toHaveBeenCalledTimes(1);
  });

  test('recognition resumes in the foreground', async () => {
    const services = await renderStartCapture();
    await setAppState('background');

    await setAppState('active');
    await advanceFrames(services, 1);

    expect(getButton('Start total 1234.100, edit')).toBeVisible();
  });

  test('the torch and the zoom step carry over to the live preview', async () => {
    const services = await renderStartCapture();
    await pressButton('Turn flashlight on');
    await selectOption('Close');
    await advanceFrames(services, 1);
    await pressButton('Use');
    services.camera.Preview.mockClear();

    await pressButton('Start');

    expect(services.camera.Preview.mock.lastCall[0]).toMatchObject({
      isTorchOn: true,
      zoomStep: 'close',
    });
  });
});
