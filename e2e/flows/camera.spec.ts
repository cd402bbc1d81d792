import { expect, test } from '@playwright/test';

import { openStartCapture, typeTotal } from '../support/camera';
import { getButton, getTextField, openPreview, timeDraw } from '../support/preview';

const SMALL_PHONE = { width: 320, height: 568 };
/** The status bar and the iOS number pad. */
const OBSCURED_HEIGHT = 20 + 216;

for (const offsetLabel of ['0.000', '0.500']) {
  test(`the real reader saves the simulated rate from offset ${offsetLabel}`, async ({ page }) => {
    await openPreview(page);
    await page.getByRole('radio', { name: offsetLabel }).click();
    await openStartCapture(page);
    await getButton(page, 'Use').click();

    await timeDraw(page, 32_600);
    await getButton(page, 'Use').click();
    await getButton(page, 'Save').click();

    await expect(getButton(page, /Pump 1, Regular, 8\.40 GPM/)).toBeVisible();
  });
}

test('the real reader estimates the simulated rate during the draw', async ({ page }) => {
  await openPreview(page);
  await openStartCapture(page);
  await getButton(page, 'Use').click();

  await getButton(page, 'Start').click();
  await page.clock.fastForward(30_000);

  await expect(page.getByLabel('Live estimate 8.40 GPM')).toBeVisible();
});

test('a reload during the stop capture keeps the draw', async ({ page }) => {
  await openPreview(page, 'camera-scripted');
  await openStartCapture(page);
  await getButton(page, 'Use').click();
  await timeDraw(page, 45_000);

  await page.reload();
  await getButton(page, 'Use').click();

  await expect(page.getByText('1240.100 − 1234.100')).toBeVisible();
  await expect(page.getByLabel('Flow rate 8.00 GPM')).toBeVisible();
});

test.describe('on a small phone', () => {
  test.use({ viewport: SMALL_PHONE });

  test('the typed total, its error and Use fit above the keyboard', async ({ page }) => {
    await openPreview(page, 'camera-scripted');
    await openStartCapture(page);

    await typeTotal(page, 'Start total', '1.2345');
    await page.setViewportSize({ ...SMALL_PHONE, height: SMALL_PHONE.height - OBSCURED_HEIGHT });

    await expect(getTextField(page, 'Start total')).toBeInViewport({ ratio: 1 });
    await expect(getButton(page, 'Use')).toBeInViewport({ ratio: 1 });
    const errorBox = await page.getByText('Use at most 3 decimals.').boundingBox();
    const retakeBox = await getButton(page, 'Retake').boundingBox();
    expect(errorBox.y + errorBox.height).toBeLessThan(retakeBox.y);
  });

  test('Stop covers the position of Start', async ({ page }) => {
    await openPreview(page, 'camera-scripted');
    await openStartCapture(page);
    await getButton(page, 'Use').click();
    const startBox = await getButton(page, 'Start').boundingBox();

    await getButton(page, 'Start').click();

    const stopBox = await getButton(page, 'Stop').boundingBox();
    expect(stopBox.y + stopBox.height).toBeCloseTo(startBox.y + startBox.height, 0);
    expect(stopBox.width).toBe(startBox.width);
    expect(stopBox.height).toBeGreaterThan(120);
  });
});
