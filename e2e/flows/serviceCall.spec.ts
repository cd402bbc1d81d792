import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';
import { parse } from 'papaparse';

import { getButton, getTextField, openPreview, saveManualDraw, timeDraw } from '../support/preview';

const SITE_NAME = '=Café <b>"A"</b>';
const NOTE = '-Filter changed,\n<i>10 micron</i>';

async function openReport(page) {
  await getButton(page, 'Sites').click();
  await getButton(page, /^=Café.* draws? · last tested today$/).click();
}

async function saveReading(page, readingText) {
  await saveManualDraw(page, { elapsedMs: 30_000, readingText });
}

async function downloadExport(page, buttonName) {
  const downloadPromise = page.waitForEvent('download');
  await getButton(page, buttonName).click();
  const download = await downloadPromise;
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}

test('tests a site, retests a slow pump and exports both files', async ({ page, context }) => {
  await openPreview(page);

  await test.step('add the site', async () => {
    await getButton(page, 'Sites').click();
    await getButton(page, 'Add site').click();
    await getTextField(page, 'Site name').fill(SITE_NAME);
    await getTextField(page, 'Site name').press('Enter');
    await getButton(page, `${SITE_NAME}, No draws yet`).click();
    await getButton(page, 'Time the first draw').click();
  });

  await test.step('test two pumps', async () => {
    await saveReading(page, '4.5');
    await getButton(page, 'Next: Pump 2').click();
    await saveReading(page, '4.4');
    await openReport(page);
    await expect(page.getByText('4 left to test')).toBeVisible();
    await getButton(page, 'Test Pump 2, Premium').click();
    await saveReading(page, '2.31');
    await openReport(page);
    await expect(page.getByText('Premium is slow at pump 2')).toBeVisible();
  });

  await test.step('retest the slow grade', async () => {
    await getButton(page, 'Go back').click();
    await getButton(page, 'Go back').click();
    await timeDraw(page, 30_000);
    await getTextField(page, 'Gallons on the pump').fill('4.21');
    await getTextField(page, /^Note/).fill(NOTE);
    await getButton(page, 'Save').click();
    await openReport(page);
    await expect(getButton(page, 'Pump 2, Premium, 8.42 GPM, In range')).toBeVisible();
    await expect(getButton(page, /Up 3\.80 GPM from 4\.62 at/)).toBeVisible();
    await expect(page.getByText('What to check')).toBeHidden();
  });

  await test.step('export the CSV', async () => {
    const csvFile = await downloadExport(page, 'CSV');

    expect(csvFile.name).toBe('DrawRate-Cafe-b-A-b-2027-01-08.csv');
    expect(csvFile.text).toMatch(/^\uFEFFDate,/);
    expect(parse(csvFile.text, { header: true }).data).toMatchObject([
      { Pump: '1', Grade: 'Regular', 'Flow rate (GPM)': '9.00', Site: `'${SITE_NAME}` },
      { Pump: '2', Grade: 'Regular', 'Flow rate (GPM)': '8.80', Status: 'In range' },
      { Pump: '2', Grade: 'Premium', 'Flow rate (GPM)': '4.62', Status: 'Slow' },
      { Pump: '2', Grade: 'Premium', 'Flow rate (GPM)': '8.42', Note: `'${NOTE}` },
    ]);
  });

  await test.step('export the report', async () => {
    const reportFile = await downloadExport(page, 'PDF report');
    const reportPage = await context.newPage();
    await reportPage.setContent(reportFile.text);

    await expect(reportPage.getByRole('heading', { level: 1 })).toHaveText(SITE_NAME);
    await expect(reportPage.getByText('4 draws at 2 pumps')).toBeVisible();
    await expect(reportPage.getByRole('row', { name: '2 8.80 8.42' })).toBeVisible();
    await expect(reportPage.getByRole('row', { name: '4.62 Slow 8.42 Up 3.80 GPM' })).toBeVisible();
    await expect(
      reportPage.getByRole('row', { name: '4.210 0.000 4.210 30.000 8.42' }),
    ).toBeVisible();
    await expect(reportPage.getByText('6.520 gal Premium')).toBeVisible();
    expect(await reportPage.getByText('Filter changed').innerText()).toBe(NOTE);
  });
});
