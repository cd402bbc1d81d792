import { expect } from '@playwright/test';

import { getButton, getRadio, getTextField } from './preview';

export async function openStartCapture(page) {
  await getRadio(page, 'Camera').click();
  await getButton(page, 'Capture start total').click();
  await expect(page.getByRole('heading', { name: 'Start Total' })).toBeVisible();
}

export async function typeTotal(page, label, text) {
  await getButton(page, /^Type the total$|, edit$/).click();
  await getTextField(page, label).fill(text);
}
