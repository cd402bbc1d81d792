import { screen } from '@testing-library/react-native';
import { parse } from 'papaparse';

import { enterText, pressButton, queryButton, selectOption } from '../support/actions';
import { buildDraw, buildDraws, buildSite } from '../support/builders';
import { openSiteReport } from '../support/openSiteReport';
import { renderApp } from '../support/renderApp';

const harbor = buildSite('Harbor Rd');

/** Opens Saved Draws on `drawCount` draws, one of them at Harbor Rd. */
async function openSavedDraws(drawCount) {
  const draws = [buildDraw({ siteId: harbor.id }), ...buildDraws(drawCount - 1)];
  const services = await renderApp({ sites: [harbor], draws });
  await pressButton('See all');
  return services;
}

function parseSharedCsv(fileSharer) {
  const [fileName, csv] = fileSharer.shareCsv.mock.lastCall;
  return { fileName, records: parse(csv, { header: true }).data };
}

test('the Site Report exports the selected visit as CSV', async () => {
  const { fileSharer } = await openSiteReport([{}, { pumpNumber: '7', minutesAgo: 24 * 60 }]);
  await pressButton(/^Visit/);
  await selectOption(/Jan 7/);

  await pressButton('CSV');

  expect(parseSharedCsv(fileSharer)).toMatchObject({
    fileName: 'DrawRate-Maple-St-2027-01-07.csv',
    records: [{ Site: 'Maple St', Pump: '7' }],
  });
});

test('the PDF report compares the visit with an earlier one', async () => {
  const { fileSharer } = await openSiteReport([{ gpm: 8 }, { gpm: 5, minutesAgo: 24 * 60 }]);

  await pressButton('PDF report');

  expect(fileSharer.sharePdf).toHaveBeenCalledWith(
    'DrawRate-Maple-St-2027-01-08.pdf',
    expect.stringMatching(/1 draw at 1 pump.*Since earlier visits.*Up 3.00 GPM/s),
  );
});

test.each([
  ['CSV', 'shareCsv', "Couldn't export the CSV"],
  ['PDF report', 'sharePdf', "Couldn't export the PDF"],
])(
  'a failed %s export says so and can be retried',
  async (buttonName, methodName, expectedMessage) => {
    const { fileSharer } = await openSiteReport([{}]);
    fileSharer[methodName].mockRejectedValueOnce(new Error('ENOSPC'));

    await pressButton(buttonName);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();

    await pressButton(buttonName);
    expect(fileSharer[methodName]).toHaveBeenCalledTimes(2);
  },
);

test('a second tap is ignored while the share sheet is open', async () => {
  const { fileSharer } = await openSavedDraws(1);
  fileSharer.shareCsv.mockReturnValue(new Promise(() => {}));

  await pressButton('Export CSV');
  await pressButton('Export CSV');

  expect(fileSharer.shareCsv).toHaveBeenCalledTimes(1);
});

test('Saved Draws exports only the listed draws', async () => {
  const { fileSharer } = await openSavedDraws(3);
  await enterText('Search by site', 'harbor');

  await pressButton('Export CSV');

  expect(parseSharedCsv(fileSharer)).toMatchObject({
    fileName: 'DrawRate-Draws-2027-01-08.csv',
    records: [{ Site: 'Harbor Rd' }],
  });
});

test('Saved Draws offers no export of an empty list', async () => {
  await openSavedDraws(1);

  await enterText('Search by site', 'elm');

  expect(queryButton('Export CSV')).toBeNull();
});

test('89 draws show no limit notice', async () => {
  await openSavedDraws(89);

  expect(queryButton('Export all')).toBeNull();
});

test.each([
  [90, '10 draws left before the oldest is deleted.'],
  [99, '1 draw left before the oldest is deleted.'],
  [100, 'Log full. The next draw deletes the oldest.'],
])('%i draws show "%s"', async (drawCount, expectedMessage) => {
  await openSavedDraws(drawCount);

  expect(screen.getByText(expectedMessage)).toBeVisible();
});

test('the limit notice exports the whole log, even during a search', async () => {
  const { fileSharer } = await openSavedDraws(90);
  await enterText('Search by site', 'harbor');

  await pressButton('Export all');

  expect(parseSharedCsv(fileSharer).records).toHaveLength(90);
});
