import { expect, test } from '@playwright/test';

import { captureScreenshots } from '../support/captureScreenshots';
import { getButton, getRadio, openPreview } from '../support/preview';

async function openReport(page, scenarioName, siteRowName) {
  await openPreview(page, scenarioName);
  await getButton(page, 'Sites').click();
  await getButton(page, siteRowName).click();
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
