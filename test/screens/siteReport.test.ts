import { screen } from '@testing-library/react-native';

import { getButton, pressButton, queryButton, selectOption } from '../support/actions';
import { buildDraw, buildSite } from '../support/builders';
import { openSiteReport } from '../support/openSiteReport';
import { renderApp } from '../support/renderApp';

const DAY_MINUTES = 24 * 60;

const RETESTED_VISIT = [
  { gpm: 8.42 },
  { gpm: 4.62, minutesAgo: 39 },
  { gpm: 10.62, grade: 'Premium' },
  { gpm: 2, grade: 'Midgrade', siteId: null },
];

test('shows the latest result of each pump and grade', async () => {
  await openSiteReport(RETESTED_VISIT);

  expect(getButton('Pump 1, Regular, 8.42 GPM, In range')).toBeVisible();
  expect(getButton('Pump 1, Premium, 10.62 GPM, Over limit')).toBeVisible();
});

test('counts the latest results by status', async () => {
  await openSiteReport(RETESTED_VISIT);

  const counts = screen.getAllByText(/^\d+ (in range|slow|over limit|left to test)$/);
  expect(counts.map((count) => count.props.children)).toEqual([
    '1 in range',
    '1 over limit',
    '1 left to test',
  ]);
});

test('shows what to check', async () => {
  await openSiteReport([{ gpm: 4 }, { gpm: 5, pumpNumber: '2' }]);

  expect(screen.getByText('Regular is slow on both pumps tested')).toBeVisible();
});

test('shows the gallons dispensed, offset included', async () => {
  await openSiteReport([{ gpm: 8, offsetGal: 1 }]);

  expect(screen.getByText('5.000 gal')).toBeVisible();
});

test('lists a retest with its change', async () => {
  await openSiteReport([{ gpm: 8.42 }, { gpm: 4.62, minutesAgo: 39 }]);

  expect(getButton(/Pump 1 · Regular/)).toHaveTextContent(
    /8.42 GPM.*Up 3.80 GPM.*from 4.62 at 9:02 AM/,
  );
});

test.each([
  [{ gpm: 4.62, minutesAgo: 39 }, 'Up 3.80 GPM', 'from 4.62 at 9:02 AM'],
  [{ gpm: 9, minutesAgo: 6 * DAY_MINUTES }, 'Down 0.58 GPM', 'from 9.00 on Jan 2'],
  [{ gpm: 8.42, minutesAgo: 8 * DAY_MINUTES }, 'No change', 'from 8.42 on Dec 31, 2026'],
])(
  'a cell opens Draw Detail, which compares it with %j',
  async (previousOptions, expectedDelta, expectedBaseline) => {
    await openSiteReport([{ gpm: 8.42 }, previousOptions]);

    await pressButton('Pump 1, Regular, 8.42 GPM, In range');

    expect(screen.getByRole('heading', { name: 'Draw Detail' })).toBeVisible();
    expect(screen.getByText(expectedDelta)).toBeVisible();
    expect(screen.getByText(expectedBaseline)).toBeVisible();
  },
);

test('an untested cell selects its site, pump and grade on the Meter', async () => {
  await openSiteReport([{ pumpNumber: '4' }]);

  await pressButton('Test Pump 4, Premium');

  expect(getButton('Site, Maple St')).toBeVisible();
  expect(getButton('Pump, 4')).toBeVisible();
  expect(getButton('Grade, Premium')).toBeVisible();
});

test('an untested cell leaves the tags of a running draw unchanged', async () => {
  const site = buildSite('Maple St');
  const { drawStore } = await renderApp({ sites: [site], draws: [buildDraw({ siteId: site.id })] });
  await pressButton('Start');
  await pressButton('Sites');
  await pressButton(/^Maple St, /);

  await pressButton('Test Pump 1, Premium');

  expect(screen.getByText('A draw is in progress')).toBeOnTheScreen();
  expect(drawStore.getSettings()).toMatchObject({ lastSiteId: null, lastGrade: 'Regular' });
});

test('a past visit shows its own results and offers nothing to test', async () => {
  await openSiteReport([
    { gpm: 8 },
    { gpm: 7, minutesAgo: DAY_MINUTES },
    { pumpNumber: '2', grade: 'Premium', minutesAgo: DAY_MINUTES },
  ]);

  await pressButton('Visit, Today, Jan 8 · 1 draw');
  await selectOption('Thu, Jan 7 · 2 draws');

  expect(getButton('Pump 1, Regular, 7.00 GPM, In range')).toBeVisible();
  expect(screen.getByLabelText('Pump 1, Premium, not tested')).toBeVisible();
  expect(queryButton(/^Test/)).toBeNull();
});

test('deleting the only draw of the selected visit shows the latest visit', async () => {
  await openSiteReport([{}, { gpm: 7, minutesAgo: DAY_MINUTES }]);
  await pressButton(/^Visit/);
  await selectOption('Thu, Jan 7 · 1 draw');

  await pressButton(/7.00 GPM/);
  await pressButton('Delete');
  await pressButton('Delete draw');

  expect(getButton('Visit, Today, Jan 8 · 1 draw')).toBeVisible();
});

test('unassigned draws have results, but no cause and no retest', async () => {
  await renderApp({
    draws: ['1', '1', '2'].map((pumpNumber) => buildDraw({ pumpNumber, gpm: 4 })),
  });
  await pressButton('Sites');

  await pressButton(/^Unassigned, /);

  expect(screen.getByText('2 slow')).toBeVisible();
  expect(screen.queryByRole('heading', { name: /What to check|Retests/ })).toBeNull();
});

test('a site without draws leads to the Meter with that site selected', async () => {
  await openSiteReport([]);
  expect(screen.getByText('No draws here yet')).toBeVisible();

  await pressButton('Time the first draw');

  expect(getButton('Site, Maple St')).toBeVisible();
});

test('a station without Midgrade has nothing left to test after its two grades', async () => {
  const visit = ['1', '2'].flatMap((pumpNumber) => [
    { pumpNumber },
    { pumpNumber, grade: 'Premium' },
  ]);
  await openSiteReport([...visit, ...visit.map((draw) => ({ ...draw, minutesAgo: DAY_MINUTES }))]);

  expect(screen.getByText('No Midgrade draws here. Save one to add its column.')).toBeVisible();
  expect(screen.queryByText(/left to test/)).toBeNull();
  expect(queryButton(/^Test/)).toBeNull();
});

test('a diesel pump offers no test of another pump’s E85', async () => {
  await openSiteReport([{ grade: 'E85' }, { pumpNumber: '12', grade: 'Diesel' }]);

  expect(screen.getByLabelText('Pump 12, E85, not tested')).toBeVisible();
});
