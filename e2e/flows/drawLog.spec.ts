import { expect, test } from '@playwright/test';

import { getButton, openPreview, swipeLeft } from '../support/preview';

const ROW_NAME = /8\.80 GPM/;

test.beforeEach(async ({ page }) => {
  await openPreview(page, 'five-draws');
  await getButton(page, 'See all').click();
  await swipeLeft(page, getButton(page, ROW_NAME));
  await getButton(page, 'Delete').click();
});

test('a swiped and confirmed draw is absent after a reload', async ({ page }) => {
  await getButton(page, 'Delete draw').click();
  await page.reload();

  await expect(getButton(page, / GPM, /)).toHaveCount(4);
  await expect(getButton(page, ROW_NAME)).toBeHidden();
});

test('canceling the deletion closes the row', async ({ page }) => {
  await getButton(page, 'Cancel').click();

  await expect(getButton(page, 'Delete')).toBeHidden();
  await expect(getButton(page, ROW_NAME)).toBeInViewport({ ratio: 0.99 });
});
