import { expect } from '@playwright/test';

const LAUNCH_TIME = '2027-01-08T09:41:00-06:00';

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function getRadio(page, name) {
  return page.getByRole('radio', { name, exact: true });
}

export function getTextField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Opens the preview on a clock that starts at `LAUNCH_TIME` and that a test can advance. */
export async function openPreview(page, scenarioName = 'fresh') {
  await page.clock.install({ time: LAUNCH_TIME });
  await page.goto(`/?scenario=${scenarioName}`);
  await expect(page.getByRole('heading', { name: 'DrawRate' })).toBeVisible();
}

/** Runs `action` while only `page.clock` moves the time, so that a draw's duration is exact. */
export async function runWithPausedClock(page, action) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
  await action();
  await page.clock.resume();
}

export async function timeDraw(page, elapsedMs) {
  await runWithPausedClock(page, async () => {
    await getButton(page, 'Start').click();
    await page.clock.fastForward(elapsedMs);
    await getButton(page, 'Stop').click();
  });
}

export async function saveManualDraw(page, { elapsedMs, readingText }) {
  await timeDraw(page, elapsedMs);
  await getTextField(page, 'Gallons on the pump').fill(readingText);
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Start')).toBeVisible();
}

export async function swipeLeft(page, locator) {
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.move(x + width - 30, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 190, y + height / 2, { steps: 10 });
  await page.mouse.up();
}
