import { expect, test } from '@playwright/test';

import { captureScreenshots } from '../support/captureScreenshots';
import { getButton, openPreview } from '../support/preview';

/** Presses `row` in the same task as the confirmation, which is before the log reloads. */
async function confirmThenPressRow(page, confirmLabel, row) {
  const confirmButton = await getButton(page, confirmLabel).elementHandle();
  await page.evaluate(
    (buttons) => buttons.forEach((button) => button.click()),
    [confirmButton, await row.elementHandle()],
  );
  await expect(page.getByText(/^This \w+ was deleted$/)).toBeVisible();
  await expect(page.getByText(/^\w+ deleted$/)).toBeHidden();
}

test('deleted draw', async ({ page }) => {
  await openPreview(page, 'sample');
  const row = page.getByLabel('Midgrade, 7.02 GPM');
  await row.click();
  await getButton(page, 'Delete').click();
  await confirmThenPressRow(page, 'Delete draw', row);
  await captureScreenshots(page, 'detail-deleted');
});

test('deleted site', async ({ page }) => {
  await openPreview(page, 'sample');
  await getButton(page, 'Sites').click();
  await getButton(page, 'Options for Harbor Rd').click();
  await getButton(page, 'Delete').click();
  await confirmThenPressRow(page, 'Delete site', getButton(page, /^Harbor Rd, /));
  await captureScreenshots(page, 'report-deleted');
});
