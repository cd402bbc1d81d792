import { expect, test } from '@playwright/test';

import { captureScreenshots } from '../support/captureScreenshots';
import { getButton, getRadio, openPreview } from '../support/preview';

const STEP_NAMES = ['safety', 'priming', 'start-point', 'timing', 'reading', 'camera', 'result'];

test.beforeEach(async ({ page }) => {
  await openPreview(page);
  await getButton(page, 'Help').click();
});

test('steps', async ({ page }) => {
  for (const [stepIndex, name] of STEP_NAMES.entries()) {
    await expect(page.getByText(`Step ${stepIndex + 1} of 7`)).toBeVisible();
    await captureScreenshots(page, `help-${name}`);
    await getButton(page, 'Next').click();
  }
});

test('contents, slow-flow causes, about and licenses', async ({ page }) => {
  await getButton(page, 'Contents').click();
  await captureScreenshots(page, 'help-contents');

  await getRadio(page, 'Know your result').click();
  await page.getByText('Water in the tank').scrollIntoViewIfNeeded();
  await captureScreenshots(page, 'help-slow-flow');

  await getButton(page, 'Next').click();
  await expect(page.getByRole('heading', { name: 'About DrawRate' })).toBeInViewport();
  await captureScreenshots(page, 'help-about');

  await getButton(page, 'DSEG font, SIL Open Font License 1.1').click();
  await captureScreenshots(page, 'help-license');
});
