import { expect, test } from '@playwright/test';

import {
  getButton,
  getRadio,
  getTextField,
  openPreview,
  saveManualDraw,
  timeDraw,
} from '../support/preview';

test('a saved draw is listed after a reload', async ({ page }) => {
  await openPreview(page);
  await getRadio(page, '0.500').click();

  await saveManualDraw(page, { elapsedMs: 30_000, readingText: '5.500' });
  await page.reload();

  await expect(getButton(page, /^Unassigned, Pump 1, Regular, 10\.00 GPM/)).toBeVisible();
});

test('a whole draw makes no request and raises no error', async ({ page, context }) => {
  await openPreview(page);
  const events = [];
  context.on('request', (request) => events.push(request.url()));
  page.on('pageerror', (error) => events.push(error.message));
  await context.setOffline(true);

  await saveManualDraw(page, { elapsedMs: 60_000, readingText: '8' });

  await expect(getButton(page, /8\.00 GPM/)).toBeVisible();
  expect(events).toEqual([]);
});

test('a draw interrupted by a reload resumes with its elapsed time', async ({ page }) => {
  await openPreview(page);
  await getButton(page, 'Start').click();
  await page.clock.fastForward('05:00');

  await page.reload();
  await getButton(page, 'Resume').click();

  await expect(page.getByLabel(/^Elapsed 05:/)).toBeVisible();
});

test('a repeat draw takes five taps and no typing', async ({ page }) => {
  await openPreview(page);
  await saveManualDraw(page, { elapsedMs: 30_000, readingText: '4' });

  await getButton(page, 'Next: Midgrade').click();
  await timeDraw(page, 32_000);
  await getButton(page, 'Same as last: 4.000 gal').click();
  await getButton(page, 'Save').click();

  await expect(getButton(page, /Midgrade, 7\.50 GPM/)).toBeVisible();
});

test('a read-only database keeps the reading on screen', async ({ page }) => {
  await openPreview(page, 'write-error');
  await timeDraw(page, 30_000);
  await getTextField(page, 'Gallons on the pump').fill('4.710');

  await getButton(page, 'Save').click();

  await expect(page.getByText("Couldn't save draw")).toBeVisible();
  await expect(getTextField(page, 'Gallons on the pump')).toHaveValue('4.710');
});

test('a double click on Save does not press Start', async ({ page }) => {
  await openPreview(page);
  await timeDraw(page, 30_000);
  await getTextField(page, 'Gallons on the pump').fill('4');

  await getButton(page, 'Save').dblclick({ delay: 50 });

  await expect(getButton(page, /8\.00 GPM/)).toHaveCount(1);
});

test('Start scrolls the timer into view when the running Meter overflows', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 380 });
  await openPreview(page, 'sample');
  await getButton(page, 'See all').scrollIntoViewIfNeeded();

  await getButton(page, 'Start').click();

  await expect(page.getByText('Timing', { exact: true })).toBeInViewport({ ratio: 1 });
});
