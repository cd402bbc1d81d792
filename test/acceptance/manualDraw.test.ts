import { screen } from '@testing-library/react-native';

import {
  enterReading,
  getButton,
  getDrawRowLabels,
  pressButton,
  saveManualDraw,
  selectOption,
  timeDraw,
} from '../support/actions';
import { buildDraws } from '../support/builders';
import { relaunchApp, renderApp } from '../support/renderApp';

test('5.500 gallons in 30 s from offset 0.500 is listed as 10.00 GPM', async () => {
  const { clock } = await renderApp();
  await selectOption('0.500');

  await saveManualDraw(clock, { elapsedMs: 30_000, readingText: '5.500' });

  expect(getDrawRowLabels()).toEqual(['Unassigned, Pump 1, Regular, 10.00 GPM, In range, 9:41 AM']);
});

test('8.000 gallons in 60 s from offset 0.000 shows 8.00 GPM', async () => {
  const { clock } = await renderApp();
  await timeDraw(clock, 60_000);

  await enterReading('8.000');

  expect(screen.getByLabelText('Flow rate 8.00 GPM')).toBeVisible();
});

test('a reading below the offset disables Save and names the cause', async () => {
  const { clock } = await renderApp({ settings: { offsetGal: 1 } });
  await timeDraw(clock, 30_000);

  await enterReading('0.800');

  expect(getButton('Save')).toBeDisabled();
  expect(screen.getByText('Reading must exceed the start offset.')).toBeVisible();
});

test('saving at 100 draws deletes the oldest draw', async () => {
  const draws = buildDraws(100);
  const { clock, drawStore } = await renderApp({ draws });

  await saveManualDraw(clock, { readingText: '4.2' });

  expect(drawStore.listDraws()).toEqual([
    expect.objectContaining({ readingGal: 4.2 }),
    ...draws.slice(0, 99),
  ]);
});

test('Resume after a force-quit shows the time since Start', async () => {
  const services = await renderApp();
  await pressButton('Start');
  services.clock.advanceTime(47_200);

  await relaunchApp(services);
  expect(getButton('Discard')).toBeVisible();
  await pressButton('Resume');

  expect(screen.getByLabelText('Elapsed 00:47.2')).toBeVisible();
});
