import { expect, test } from '@playwright/test';

import { captureScreenshots } from '../support/captureScreenshots';
import { getButton, getTextField, openPreview, timeDraw } from '../support/preview';

async function enterReading(page, scenarioName, readingText) {
  await openPreview(page, scenarioName);
  await timeDraw(page, 30_000);
  await getTextField(page, 'Gallons on the pump').fill(readingText);
}

for (const [name, scenarioName, readingText, expectedText] of [
  ['empty', 'sample', '', 'Enter Reading'],
  ['in-range', 'sample', '4.710', 'In range'],
  ['over-limit', 'sample', '47.10', 'Check the decimal point.'],
  ['invalid', 'sample', '0.4', 'Reading must exceed the start offset.'],
  ['at-limit', 'draw-limit', '4.710', 'Saving deletes your oldest draw'],
]) {
  test(name, async ({ page }) => {
    await enterReading(page, scenarioName, readingText);
    await expect(page.getByText(expectedText)).toBeVisible();
    await captureScreenshots(page, `reading-${name}`);
  });
}

test('write error', async ({ page }) => {
  await enterReading(page, 'write-error', '2.710');
  await getButton(page, 'Save').click();
  await expect(page.getByText("Couldn't save draw")).toBeVisible();
  await captureScreenshots(page, 'reading-write-error');
});

test('discard confirmation', async ({ page }) => {
  await enterReading(page, 'sample', '4.710');
  await getButton(page, 'Close').click();
  await expect(page.getByText('Discard this draw?')).toBeVisible();
  await captureScreenshots(page, 'reading-discard');
});
