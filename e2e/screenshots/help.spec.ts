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

test('contents, slow-flow causes and about', async ({ page }) => {
  await getButton(page, 'Contents').click();
  await captureScreenshots(page, 'help-contents');

  await getRadio(page, 'Know your result').click();
  await page.getByText('Water in the tank').scrollIntoViewIfNeeded();
  await captureScreenshots(page, 'help-slow-flow');

  await getButton(page, 'Next').click();
  await expect(page.getByRole('heading', { name: 'About DrawRate' })).toBeInViewport();
  await captureScreenshots(page, 'help-about');
});

test('licenses', async ({ page }) => {
  await getButton(page, 'Contents').click();
  await getRadio(page, 'About DrawRate').click();
  await getButton(page, /^Open-source licenses/).click();
  await captureScreenshots(page, 'help-licenses');

  await getButton(page, 'DSEG font, OFL-1.1').click();
  await captureScreenshots(page, 'help-license');

  await getButton(page, 'All licenses').click();
  await getButton(page, /^@react-native-async-storage/).click();
  await captureScreenshots(page, 'help-license-long-name');

  await getButton(page, 'All licenses').click();
  const reactNativeRow = getButton(page, 'react-native, MIT, Apache-2.0');
  await expect(async () => {
    await getButton(page, /, MIT$/)
      .last()
      .scrollIntoViewIfNeeded();
    await reactNativeRow.click({ timeout: 1000 });
  }).toPass({ intervals: [0] });
  await captureScreenshots(page, 'help-license-embedded-code');

  await getButton(page, 'All licenses').click();
  await expect(reactNativeRow).toBeInViewport();
});
