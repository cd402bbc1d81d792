import { fireEvent, screen } from '@testing-library/react-native';

import { isScreenKeptAwake } from '../fakes/fakeKeepAwake';
import { enterReading, getButton, pressButton, queryButton, timeDraw } from '../support/actions';
import { renderApp, runTimers } from '../support/renderApp';

function touchButton(name, timestamp) {
  fireEvent(getButton(name), 'startShouldSetResponderCapture', { nativeEvent: { timestamp } });
}

async function holdButton(clock, name, holdMs) {
  touchButton(name, clock.getMonotonicMs());
  clock.advanceTime(holdMs);
  await pressButton(name);
}

test.each([
  [0, 'Tap Start as the nozzle opens'],
  [0.5, 'Tap Start as the pump passes 0.500 gal'],
  [1, 'Tap Start as the pump passes 1.000 gal'],
])('offset %d shows the hint %j', async (offsetGal, expectedHint) => {
  await renderApp({ settings: { offsetGal } });

  expect(screen.getByText(expectedHint)).toBeVisible();
});

test('the display follows the monotonic clock while running', async () => {
  const { clock } = await renderApp();
  await pressButton('Start');

  clock.advanceTime(81_400);
  await runTimers(100);

  expect(screen.getByLabelText('Elapsed 01:21.4')).toBeVisible();
});

test('the display starts at zero after the Meter has been idle', async () => {
  const { clock } = await renderApp();
  clock.advanceTime(60_000);

  fireEvent.press(getButton('Start'), { nativeEvent: {} });

  expect(screen.getByLabelText('Elapsed 00:00.0')).toBeVisible();
});

test('a tick re-renders only the elapsed time', async () => {
  const { clock } = await renderApp();
  await pressButton('Start');
  const displayNodes = new Set(screen.getByLabelText('Elapsed 00:00.0').findAll(() => true));
  const otherViews = screen.root.findAll(
    (node) => typeof node.type === 'string' && !displayNodes.has(node),
  );
  const initialProps = otherViews.map((view) => view.props);

  clock.advanceTime(500);
  await runTimers(100);

  expect(screen.getByLabelText('Elapsed 00:00.5')).toBeVisible();
  expect(otherViews.filter((view, index) => view.props !== initialProps[index])).toHaveLength(0);
});

test('a Manual draw shows no live rate', async () => {
  await renderApp();

  await pressButton('Start');

  expect(screen.getByLabelText('Flow rate — GPM')).toBeVisible();
});

test('the offset and mode are locked while running', async () => {
  await renderApp();

  await pressButton('Start');

  expect(screen.queryAllByRole('radio')).toHaveLength(0);
});

test('Start and Stop each give a haptic tick', async () => {
  const { clock, triggerHapticTick } = await renderApp();

  await timeDraw(clock, 30_000);

  expect(triggerHapticTick).toHaveBeenCalledTimes(2);
});

test('the screen stays awake only while running', async () => {
  const { clock } = await renderApp();
  expect(isScreenKeptAwake()).toBe(false);

  await pressButton('Start');
  expect(isScreenKeptAwake()).toBe(true);

  clock.advanceTime(30_000);
  await pressButton('Stop');
  expect(isScreenKeptAwake()).toBe(false);
});

test.each([
  [400, 'Stopped'],
  [1000, 'Ready'],
])('%d ms after Stop, the Meter under Enter Reading shows %s', async (delayMs, expectedText) => {
  const { clock } = await renderApp();
  await timeDraw(clock, 30_000);

  await runTimers(delayMs);

  expect(screen.getByText(expectedText, { includeHiddenElements: true })).toBeOnTheScreen();
});

test('the draw keeps its time after the covered Meter has reset', async () => {
  const { clock } = await renderApp();
  await timeDraw(clock, 30_000);
  await runTimers(1000);

  await enterReading('4');
  await pressButton('Save');

  expect(getButton(/8\.00 GPM/)).toBeVisible();
});

test('a double tap on Start does not end the draw', async () => {
  const { clock } = await renderApp();

  await timeDraw(clock, 200);

  expect(getButton('Stop')).toBeVisible();
  expect(queryButton('Save')).toBeNull();
});

test('holding Start longer than Stop does not change the rate', async () => {
  const { clock } = await renderApp({ settings: { offsetGal: 1 } });

  await holdButton(clock, 'Start', 400);
  clock.advanceTime(11_600);
  await holdButton(clock, 'Stop', 100);
  await enterReading('3.000');

  expect(screen.getByLabelText('Flow rate 10.00 GPM')).toBeVisible();
});

test('a late delivery of the Stop touch does not lengthen the draw', async () => {
  const { clock } = await renderApp();
  await pressButton('Start');
  clock.advanceTime(30_400);

  touchButton('Stop', clock.getMonotonicMs() - 400);
  await pressButton('Stop');

  expect(screen.getByLabelText('Elapsed 00:30.0')).toBeVisible();
});

test("a screen reader's click does not reuse a canceled touch", async () => {
  const { clock } = await renderApp();
  await pressButton('Start');
  clock.advanceTime(28_000);
  touchButton('Stop', clock.getMonotonicMs());
  clock.advanceTime(2000);

  fireEvent.press(getButton('Stop'), { nativeEvent: {} });
  await runTimers();

  expect(screen.getByLabelText('Elapsed 00:30.0')).toBeVisible();
});

test('a change of the device time does not change the elapsed time', async () => {
  const { clock } = await renderApp();
  await pressButton('Start');

  clock.shiftWallTime(3_600_000);
  clock.advanceTime(30_000);
  await pressButton('Stop');

  expect(screen.getByLabelText('Elapsed 00:30.0')).toBeVisible();
});

test('a failed timer backup is reported while timing continues', async () => {
  const { timerStore } = await renderApp();
  jest.spyOn(timerStore, 'saveTimer').mockRejectedValue(new Error('Disk full'));

  await pressButton('Start');

  expect(screen.getByText("Couldn't back up the timer")).toBeOnTheScreen();
  expect(getButton('Stop')).toBeVisible();
});
