import { expect, test } from '@playwright/test';

import { captureScreenshots } from '../support/captureScreenshots';
import { getButton, getTextField, openPreview } from '../support/preview';

async function openSites(page, scenarioName) {
  await openPreview(page, scenarioName);
  await getButton(page, 'Sites').click();
}

for (const [name, scenarioName, expectedText] of [
  ['list', 'sample', 'Airport Fleet Yard'],
  ['empty', 'fresh', 'No sites yet'],
  ['searchable', 'many-sites', '100 draws · last tested today'],
  ['longest-name', 'draw-limit', '100 draws · last tested today'],
]) {
  test(name, async ({ page }) => {
    await openSites(page, scenarioName);
    await expect(page.getByText(expectedText)).toBeVisible();
    await captureScreenshots(page, `sites-${name}`);
  });
}

test('duplicate name', async ({ page }) => {
  await openSites(page, 'sample');
  await getButton(page, 'Add site').click();
  await getTextField(page, 'Site name').fill('maple st');
  await getButton(page, 'Save site').click();
  await expect(page.getByText('already exists')).toBeVisible();
  await captureScreenshots(page, 'sites-duplicate');
});

test('options and deletion', async ({ page }) => {
  await openSites(page, 'sample');
  await getButton(page, 'Options for Harbor Rd').click();
  await captureScreenshots(page, 'sites-options');
  await getButton(page, 'Delete').click();
  await expect(page.getByText('Choose where to move its 13 draws.')).toBeVisible();
  await captureScreenshots(page, 'sites-delete');
});

test('deletion with a searchable list', async ({ page }) => {
  await openSites(page, 'many-sites');
  await getButton(page, 'Options for Maple St').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('Choose where to move its 100 draws.')).toBeVisible();
  await captureScreenshots(page, 'sites-delete-searchable');
});
