import { screen } from '@testing-library/react-native';

import { pressButton, saveManualDraw } from '../support/actions';
import { buildDraws, buildSite } from '../support/builders';
import { relaunchApp, renderApp } from '../support/renderApp';

const WARNING_TITLE = 'This visit may be incomplete';

const maple = buildSite('Maple St');
const harbor = buildSite('Harbor Rd');

/** Renders 100 draws, of which the two oldest are at Maple St. */
function renderFullLog() {
  const draws = [
    ...buildDraws(98, { siteId: harbor.id }),
    ...buildDraws(2, { siteId: maple.id, minutesAgo: 120 }),
  ];
  return renderApp({ sites: [maple, harbor], draws });
}

async function renderAfterEviction() {
  const services = await renderFullLog();
  await saveManualDraw(services.clock);
  await pressButton('Got it');
  return services;
}

async function exportPdf(fileSharer, siteRowName) {
  await pressButton('Sites');
  await pressButton(siteRowName);
  await pressButton('PDF report');
  return fileSharer.sharePdf.mock.lastCall[1];
}

test('a visit that lost a draw to the limit warns on screen and in the PDF after a relaunch', async () => {
  const services = await renderAfterEviction();
  await relaunchApp(services);

  const markup = await exportPdf(services.fileSharer, /^Maple St, 1 draw/);

  expect(screen.getByText(WARNING_TITLE)).toBeVisible();
  expect(screen.getByText(/^More fuel may have been dispensed/)).toBeVisible();
  expect(markup).toContain(WARNING_TITLE);
});

test('the oldest visit of another site has no warning', async () => {
  const { fileSharer } = await renderAfterEviction();

  const markup = await exportPdf(fileSharer, /^Harbor Rd, 98 draws/);

  expect(screen.queryByText(WARNING_TITLE)).toBeNull();
  expect(markup).not.toContain(WARNING_TITLE);
});

test('a full log that has evicted no draw has no warning', async () => {
  const { fileSharer } = await renderFullLog();

  const markup = await exportPdf(fileSharer, /^Maple St, 2 draws/);

  expect(screen.queryByText(WARNING_TITLE)).toBeNull();
  expect(markup).not.toContain(WARNING_TITLE);
});
