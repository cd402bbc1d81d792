import { screen } from '@testing-library/react-native';

import {
  enterReading,
  getButton,
  getDrawRowLabels,
  pressButton,
  queryButton,
  timeDraw,
} from '../support/actions';
import { relaunchApp, renderApp, setAppState } from '../support/renderApp';

async function renderRunningDraw() {
  const services = await renderApp({ settings: { offsetGal: 1 } });
  await pressButton('Start');
  services.clock.advanceTime(10_000);
  return services;
}

async function runInBackground(action) {
  await setAppState('background');
  action();
  await setAppState('active');
}

test('the timer keeps counting in the background', async () => {
  const { clock } = await renderRunningDraw();

  await runInBackground(() => clock.advanceTime(20_000));
  await pressButton('Stop');

  expect(screen.getByLabelText('Elapsed 00:30.0')).toBeVisible();
});

test('20 s of sleep opens the interruption sheet, which names them', async () => {
  const { clock } = await renderRunningDraw();

  await runInBackground(() => clock.shiftWallTime(20_000));

  expect(screen.getByText('20 s may be missing')).toBeVisible();
});

test('setting the clock back does not mask a later sleep', async () => {
  const { clock } = await renderRunningDraw();
  await runInBackground(() => clock.shiftWallTime(-3_600_000));

  await runInBackground(() => clock.shiftWallTime(20_000));

  expect(screen.getByText('20 s may be missing')).toBeVisible();
});

test('sleep while the app was killed is detected at launch', async () => {
  const services = await renderRunningDraw();
  services.clock.shiftWallTime(20_000);

  await relaunchApp(services);

  expect(screen.getByText('20 s may be missing')).toBeVisible();
});

test('sleep on another screen is reported on return to the Meter', async () => {
  const { clock } = await renderRunningDraw();
  await pressButton('Sites');
  await runInBackground(() => clock.shiftWallTime(20_000));

  await pressButton('Go back');

  expect(screen.getByText('20 s may be missing')).toBeVisible();
});

test('"Discard and retime" returns to an idle Meter', async () => {
  const { clock } = await renderRunningDraw();
  await runInBackground(() => clock.shiftWallTime(20_000));

  await pressButton('Discard and retime');

  expect(getButton('Start')).toBeVisible();
});

test('"keep timing" continues on the monotonic time and does not ask again', async () => {
  const { clock } = await renderRunningDraw();
  await runInBackground(() => clock.shiftWallTime(20_000));

  await pressButton("It didn't sleep, keep timing");
  await runInBackground(() => clock.advanceTime(5000));
  await pressButton('Stop');

  expect(screen.getByLabelText('Elapsed 00:15.0')).toBeVisible();
  expect(getButton('Save')).toBeVisible();
});

test('a reboot offers Discard only', async () => {
  const services = await renderRunningDraw();
  services.clock.simulateReboot(40_000);

  await relaunchApp(services);

  expect(getButton('Discard')).toBeVisible();
  expect(queryButton(/Resume|keep timing/)).toBeNull();
});

test('a discarded draw does not return at the next launch', async () => {
  const services = await renderRunningDraw();
  await relaunchApp(services);

  await pressButton('Discard');
  await relaunchApp(services);

  expect(getButton('Start')).toBeVisible();
  expect(queryButton('Resume')).toBeNull();
});

test('a stopped draw reopens with its time, even after a reboot', async () => {
  const services = await renderApp();
  await timeDraw(services.clock, 30_000);
  services.clock.simulateReboot(40_000);

  await relaunchApp(services);
  await enterReading('4');
  await pressButton('Save');

  expect(getDrawRowLabels()).toEqual([expect.stringContaining('8.00 GPM')]);
});

test('a typed reading survives a kill in the background', async () => {
  const services = await renderApp();
  await timeDraw(services.clock, 30_000);
  await enterReading('4,71');

  await setAppState('background');
  await relaunchApp(services);

  expect(screen.getByLabelText('Gallons on the pump')).toHaveDisplayValue('4,71');
});

test('a kill just after Save does not reopen the saved draw', async () => {
  const services = await renderApp();
  await timeDraw(services.clock, 30_000);
  await enterReading('4');
  jest.spyOn(services.timerStore, 'saveTimer').mockResolvedValue();
  await pressButton('Save');

  await relaunchApp(services);

  expect(getButton('Start')).toBeVisible();
  expect(getDrawRowLabels()).toHaveLength(1);
});
