import { expect, test } from '@playwright/test';

import { captureScreenshots } from '../support/captureScreenshots';
import { getButton, getTextField, openPreview, swipeLeft } from '../support/preview';

async function openSavedDraws(page, scenarioName) {
  await openPreview(page, scenarioName);
  await getButton(page, 'See all').click();
}

async function openDrawDetail(page, scenarioName, rowName) {
  await openPreview(page, scenarioName);
  await getButton(page, rowName).click();
}

for (const [name, scenarioName, expectedText] of [
  ['list', 'sample', '31 of 100 draws'],
  ['empty', 'fresh', 'No draws yet'],
  ['full', 'draw-limit', '100 of 100 draws'],
]) {
  test(`saved draws: ${name}`, async ({ page }) => {
    await openSavedDraws(page, scenarioName);
    await expect(page.getByText(expectedText)).toBeVisible();
    await captureScreenshots(page, `draws-${name}`);
  });
}

test('saved draws: no match', async ({ page }) => {
  await openSavedDraws(page, 'sample');
  await getTextField(page, 'Search by site').fill('Elm');
  await expect(page.getByText('No draws match that site')).toBeVisible();
  await captureScreenshots(page, 'draws-no-match');
});

test('saved draws: swipe to delete', async ({ page }) => {
  await openSavedDraws(page, 'sample');
  await swipeLeft(page, getButton(page, /8\.42 GPM/));
  await expect(getButton(page, 'Delete')).toBeVisible();
  await captureScreenshots(page, 'draws-swiped');
  await getButton(page, 'Delete').click();
  await captureScreenshots(page, 'draws-delete');
});

for (const [name, scenarioName, rowName] of [
  ['manual', 'sample', /8\.42 GPM/],
  ['camera', 'sample', /7\.02 GPM/],
  ['longest-names', 'draw-limit', /38\.45 GPM/],
]) {
  test(`draw detail: ${name}`, async ({ page }) => {
    await openDrawDetail(page, scenarioName, rowName);
    await expect(page.getByText('Net volume')).toBeVisible();
    await captureScreenshots(page, `detail-${name}`);
  });
}

test('edit draw', async ({ page }) => {
  await openDrawDetail(page, 'sample', /8\.42 GPM/);
  await getButton(page, 'Edit').click();
  await getTextField(page, 'Note').fill('After filter change, 10 micron');
  await captureScreenshots(page, 'detail-edit');
  await getButton(page, 'Close').click();
  await expect(page.getByText('Discard your changes?')).toBeVisible();
  await captureScreenshots(page, 'detail-discard-edits');
});
