import { screen } from '@testing-library/react-native';
import { listPopulatedTables } from '../helpers/databaseDump';
import { chooseFile, confirmDeletion, confirmRestore, openSettingsRow } from '../helpers/dataSteps';
import { pressButton, renderApp } from '../helpers/renderApp';
import { readRecords } from '../helpers/testContext';

async function deleteFromSettings(storeState) {
  const context = await renderApp({ scenario: 'six-months' });
  context.entitlements.updateSettings({ state: storeState });
  await openSettingsRow(/^Delete all data/);
  await confirmDeletion();
  return context;
}

test('check 11: deleting all data empties the database', async () => {
  const context = await deleteFromSettings('offline');

  expect(await listPopulatedTables(context)).toEqual([]);
});

test('check 11: after deleting all data, the Paywall stays until the store answers', async () => {
  await deleteFromSettings('offline');

  expect(screen.getByText('Connect once to verify your subscription.')).toBeOnTheScreen();
});

test('check 11: after deleting all data, Onboarding follows the Paywall check', async () => {
  await deleteFromSettings('active');

  expect(screen.getByRole('heading', { name: 'About you' })).toBeOnTheScreen();
});

test('data is the same after a backup, a deletion, two restores and a refused CSV file', async () => {
  const context = await renderApp({ scenario: 'six-months' });
  const expectedRecords = await readRecords(context);

  await openSettingsRow(/^Back up and export/);
  await pressButton('Back up now');
  await pressButton('Export Sessions as CSV');
  const [backupFile, csvFile] = context.files.sharedFiles;
  await pressButton('Back');
  await pressButton(/^Delete all data/);
  await confirmDeletion();

  await pressButton('Restore a backup');
  await chooseFile(context, backupFile.text);
  await pressButton('Restore this backup');
  await openSettingsRow(/^Restore a backup/);
  await chooseFile(context, backupFile.text);
  await confirmRestore();
  await openSettingsRow(/^Restore a backup/);
  await chooseFile(context, csvFile.text);

  expect(screen.getByRole('heading', { name: 'This is a CSV file' })).toBeOnTheScreen();
  expect(await readRecords(context)).toEqual(expectedRecords);
});
