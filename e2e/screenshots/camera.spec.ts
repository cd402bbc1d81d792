import { expect, test } from '@playwright/test';

import { openStartCapture, typeTotal } from '../support/camera';
import { captureScreenshots } from '../support/captureScreenshots';
import {
  getButton,
  getRadio,
  getTextField,
  openPreview,
  runWithPausedClock,
  timeDraw,
} from '../support/preview';

test('starting and searching', async ({ page }) => {
  await openPreview(page, 'camera-scripted');
  await runWithPausedClock(page, async () => {
    await openStartCapture(page);
    await expect(page.getByText('Starting the camera…')).toBeVisible();
    await captureScreenshots(page, 'camera-starting');
    await page.clock.runFor(500);
    await expect(page.getByText('Starting the camera…')).toBeHidden();
    await captureScreenshots(page, 'camera-searching');
  });
});

test('recognized start total and live estimate', async ({ page }) => {
  await openPreview(page, 'sample');
  await openStartCapture(page);
  await expect(getButton(page, 'Use')).toBeEnabled();
  await captureScreenshots(page, 'camera-recognized');
  await getButton(page, 'Use').click();
  await getButton(page, 'Start').click();
  await page.clock.fastForward(20_000);
  await expect(page.getByLabel('Live estimate 8.40 GPM')).toBeVisible();
  await captureScreenshots(page, 'camera-running');
});

test('recognized stop total', async ({ page }) => {
  await openPreview(page);
  await openStartCapture(page);
  await getButton(page, 'Use').click();
  await timeDraw(page, 32_600);
  await expect(getButton(page, 'Use')).toBeEnabled();
  await captureScreenshots(page, 'camera-stop-total');
});

test('Meter before the start total', async ({ page }) => {
  await openPreview(page, 'sample');
  await getRadio(page, 'Camera').click();
  await expect(getButton(page, 'Capture start total')).toBeVisible();
  await captureScreenshots(page, 'camera-meter');
});

test('previous sale as the start total', async ({ page }) => {
  await openPreview(page, 'sample');
  await openStartCapture(page);
  await expect(getButton(page, 'Use')).toBeEnabled();
  await typeTotal(page, 'Start total', '4.356');
  await captureScreenshots(page, 'camera-corrected');
  await getButton(page, 'Use').click();
  await expect(getButton(page, 'Pump reset to 0.000')).toBeVisible();
  await captureScreenshots(page, 'camera-start-held');
  await timeDraw(page, 30_000);
  await typeTotal(page, 'Stop total', '3.356');
  await getButton(page, 'Use').click();
  await expect(getButton(page, 'Save')).toBeDisabled();
  await captureScreenshots(page, 'camera-reading-error');
});

test('Enter Reading', async ({ page }) => {
  await openPreview(page, 'camera-scripted');
  await getRadio(page, '0.500').click();
  await openStartCapture(page);
  await getButton(page, 'Use').click();
  await timeDraw(page, 45_000);
  await getButton(page, 'Use').click();
  await expect(getTextField(page, 'Stop total')).toHaveValue('1240.100');
  await captureScreenshots(page, 'camera-reading');
  await getTextField(page, 'Start total').fill('9876543.210');
  await getTextField(page, 'Stop total').fill('9876549.876');
  await captureScreenshots(page, 'camera-reading-totalizer');
});

test('dispenser that runs on after Stop', async ({ page }) => {
  await openPreview(page, 'camera-overrun');
  await openStartCapture(page);
  await getButton(page, 'Use').click();
  await timeDraw(page, 30_000);
  await expect(page.getByText('The pump ran on after Stop')).toBeVisible();
  await captureScreenshots(page, 'camera-overrun');
});

for (const [scenarioName, expectedText] of [
  ['camera-unreadable', "Couldn't read the display — type the total."],
  ['camera-failed', "Couldn't start the camera — type the total."],
  ['camera-sideways', 'Hold the phone upright'],
  ['camera-price-row', 'Check that this is the gallons row, not the price.'],
]) {
  test(scenarioName, async ({ page }) => {
    await openPreview(page, scenarioName);
    await openStartCapture(page);
    await expect(page.getByText(expectedText)).toBeVisible();
    await captureScreenshots(page, scenarioName);
  });
}

test('permission denied', async ({ page }) => {
  await openPreview(page, 'camera-denied');
  await getRadio(page, 'Camera').click();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await captureScreenshots(page, 'camera-denied');
});

test('permission revoked', async ({ page }) => {
  await openPreview(page, 'camera-revoked');
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await captureScreenshots(page, 'camera-revoked');
});
