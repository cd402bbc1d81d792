import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/actions';
import {
  advanceFrames,
  renderRecordedStartTotal,
  setDisplayText,
  submitTypedTotal,
} from '../support/cameraActions';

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

  test("does not start from the previous draw's value", async () => {
    const services = await renderLiveEstimate();
    setDisplayText(services, null);
    await pressButton('Stop');
    await submitTypedTotal('Stop total', '104.5');
    await pressButton('Save');
    await pressButton('Capture start total');
    await submitTypedTotal('Start total', '0');

    await pressButton('Start');

    expect(screen.getByLabelText('Live estimate — GPM')).toBeVisible();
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
