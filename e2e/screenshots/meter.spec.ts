import { expect, test } from '@playwright/test';

import { captureScreenshots } from '../support/captureScreenshots';
import { getButton, getRadio, getTextField, openPreview, timeDraw } from '../support/preview';

const TIMER_KEY = 'drawrate/sample/timer.v1';

/** Starts a draw and relaunches after adding `fieldDeltas` to the stored timer. */
async function relaunchDuringDraw(page, fieldDeltas = {}) {
  await openPreview(page, 'sample');
  await getButton(page, 'Start').click();
  await page.clock.fastForward(45_000);
  await page.evaluate(
    ([timerKey, deltas]) => {
      const timer = JSON.parse(localStorage.getItem(timerKey));
      for (const [field, delta] of Object.entries(deltas)) timer[field] += delta;
      localStorage.setItem(timerKey, JSON.stringify(timer));
    },
    [TIMER_KEY, fieldDeltas],
  );
  await page.reload();
}

test('first launch', async ({ page }) => {
  await openPreview(page);
  await expect(page.getByText('New to flow testing?')).toBeVisible();
  await captureScreenshots(page, 'meter-first-launch');
});

test('idle', async ({ page }) => {
  await openPreview(page, 'sample');
  await expect(getButton(page, 'Next: Premium')).toBeVisible();
  await captureScreenshots(page, 'meter-idle');
});

test('longest names', async ({ page }) => {
  await openPreview(page, 'draw-limit');
  await expect(getButton(page, 'Pump, TRUCK-12AB')).toBeVisible();
  await captureScreenshots(page, 'meter-longest-names');
});

test('running', async ({ page }) => {
  await openPreview(page, 'sample');
  await getButton(page, 'Start').click();
  await page.clock.fastForward(20_000);
  await expect(getButton(page, 'Stop')).toBeVisible();
  await captureScreenshots(page, 'meter-running');
});

for (const [name, fieldDeltas, title] of [
  ['resume', {}, 'A draw is still running'],
  ['interrupted', { clockOffsetMs: -20_000 }, 'Timing was interrupted'],
  ['rebooted', { startedAtMonotonic: 3_600_000 }, 'The phone restarted'],
]) {
  test(`${name} sheet`, async ({ page }) => {
    await relaunchDuringDraw(page, fieldDeltas);
    await expect(page.getByText(title)).toBeVisible();
    await captureScreenshots(page, `meter-${name}`);
  });
}

for (const pickerName of ['site', 'pump', 'grade']) {
  test(`${pickerName} picker`, async ({ page }) => {
    await openPreview(page, 'sample');
    await getButton(page, new RegExp(`^${pickerName}, `, 'i')).click();
    await expect(page.getByText(`Choose a ${pickerName}`)).toBeVisible();
    await captureScreenshots(page, `picker-${pickerName}`);
  });
}

test('searchable site picker', async ({ page }) => {
  await openPreview(page, 'many-sites');
  await getButton(page, 'Site, Maple St').click();
  await getTextField(page, 'Search sites').fill('store 12');
  await expect(page.getByText('Store 120')).toBeVisible();
  await captureScreenshots(page, 'picker-site-search');
});

test('grade name error', async ({ page }) => {
  await openPreview(page);
  await getButton(page, 'Grade, Regular').click();
  await getRadio(page, 'Other').click();
  await getButton(page, 'Use this grade').click();
  await expect(page.getByText('Grade name is required.')).toBeVisible();
  await captureScreenshots(page, 'picker-grade-other');
});

test('draw limit notice', async ({ page }) => {
  await openPreview(page, 'draw-limit');
  await timeDraw(page, 30_000);
  await getTextField(page, 'Gallons on the pump').fill('4.71');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Oldest draw deleted')).toBeVisible();
  await captureScreenshots(page, 'meter-limit-notice');
});

test('database error', async ({ page }) => {
  await openPreview(page, 'open-error');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreenshots(page, 'launch-error');
});
