import { expect, test } from '@playwright/test';

import { captureScreenshots } from '../support/captureScreenshots';
import {
  getButton,
  getRadio,
  getTextField,
  openPreview,
  saveManualDraw,
  timeDraw,
} from '../support/preview';

async function selectSite(page, siteRowName) {
  await getButton(page, 'Sites').click();
  await getButton(page, siteRowName).click();
}

async function openReport(page, scenarioName, siteRowName) {
  await openPreview(page, scenarioName);
  await selectSite(page, siteRowName);
}

/** Scrolls in steps, because the list mounts a row only near the viewport. */
async function scrollUntilVisible(page, locator) {
  await page.mouse.move(160, 300);
  await expect(async () => {
    await page.mouse.wheel(0, 300);
    await expect(locator).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
}

for (const [name, scenarioName, siteRowName, expectedText] of [
  ['today', 'sample', /^Maple St, \d+ draws/, '1 left to test'],
  ['past-visit', 'sample', /^Harbor Rd, \d+ draws/, '3 slow'],
  ['unassigned', 'sample', /^Unassigned, 1 draw/, 'different stations'],
  ['empty', 'sample', /^Airport Fleet Yard/, 'No draws here yet'],
  ['largest', 'draw-limit', /^Interstate.* 100 draws/, 'Today, Jan 8 · 100 draws'],
]) {
  test(`site report: ${name}`, async ({ page }) => {
    await openReport(page, scenarioName, siteRowName);
    await expect(page.getByText(expectedText)).toBeVisible();
    await captureScreenshots(page, `report-${name}`);
  });
}

test('site report: retests and fuel dispensed', async ({ page }) => {
  await openReport(page, 'sample', /^Maple St, \d+ draws/);
  await scrollUntilVisible(page, page.getByText('Total', { exact: true }));
  await captureScreenshots(page, 'report-retests');
});

test('site report: longest names', async ({ page }) => {
  await openReport(page, 'draw-limit', /^Interstate.* 100 draws/);
  await scrollUntilVisible(page, getButton(page, /^Pump TRUCK-12AB/));
  await captureScreenshots(page, 'report-longest-names');
});

test('site report: visit picker', async ({ page }) => {
  await openReport(page, 'sample', /^Maple St, \d+ draws/);
  await getButton(page, /^Visit/).click();
  await expect(getRadio(page, 'Sat, Jan 2 · 2 draws')).toBeVisible();
  await captureScreenshots(page, 'report-visit-picker');
});

test('site report: possibly incomplete visit', async ({ page }) => {
  await openPreview(page, 'draw-limit');
  await timeDraw(page, 30_000);
  await getTextField(page, 'Gallons on the pump').fill('4.5');
  await getButton(page, 'Save').click();
  await getButton(page, 'Got it').click();
  await selectSite(page, /^Interstate.* 100 draws/);
  await expect(page.getByText('This visit may be incomplete')).toBeVisible();
  await expect(page.getByText('Draw saved')).toBeHidden();
  await captureScreenshots(page, 'report-incomplete');
});

test('site report: station without Midgrade', async ({ page }) => {
  await openReport(page, 'sample', /^Airport Fleet Yard/);
  const measurement = { elapsedMs: 30_000, readingText: '4.5' };
  await getButton(page, 'Time the first draw').click();
  for (const pumpNumber of [1, 2]) {
    await saveManualDraw(page, measurement);
    await selectSite(page, /^Airport Fleet Yard, \d draw/);
    await getButton(page, `Test Pump ${pumpNumber}, Premium`).click();
    await saveManualDraw(page, measurement);
    await getButton(page, `Next: Pump ${pumpNumber + 1}`).click();
  }
  await page.clock.fastForward('24:00:00');
  await saveManualDraw(page, measurement);
  await selectSite(page, /^Airport Fleet Yard, 5 draws/);
  await expect(page.getByText('No Midgrade draws here.')).toBeVisible();
  await expect(page.getByText('Draw saved')).toBeHidden();
  await captureScreenshots(page, 'report-two-grades');
});
