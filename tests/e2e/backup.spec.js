import { expect, test } from '@playwright/test';
import { downloadFile, pickFile } from './fileSteps';
import { openPreview, pressButton } from './preview';

async function downloadBackup(page) {
  await pressButton(page, 'Settings');
  await pressButton(page, /^Back up and export/);
  return downloadFile(page, 'Back up now');
}

test('ten years of training survive a backup, a deletion and a restore', async ({ page }) => {
  await openPreview(page, { scenario: 'ten-years' });
  const firstBackup = await downloadBackup(page);
  await pressButton(page, 'Back');
  await pressButton(page, /^Delete all data/);
  await pressButton(page, 'Delete all data');
  await pressButton(page, 'Delete everything');

  await page.getByRole('heading', { name: 'About you' }).waitFor();
  await pressButton(page, 'Restore a backup');
  await pickFile(page, firstBackup);
  await pressButton(page, 'Restore this backup');

  const secondBackup = await downloadBackup(page);
  expect(JSON.parse(secondBackup).records).toEqual(JSON.parse(firstBackup).records);
});
