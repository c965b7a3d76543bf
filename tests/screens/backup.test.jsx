import { screen } from '@testing-library/react-native';
import { openSettingsRow } from '../helpers/dataSteps';
import { doublePressButton, pressButton, renderApp } from '../helpers/renderApp';
import { failWrites } from '../helpers/testContext';

async function openBackup() {
  const context = await renderApp({ scenario: 'plateau' });
  await openSettingsRow(/^Back up and export/);
  return context;
}

function listSharedFileNames({ files }) {
  return files.sharedFiles.map((file) => file.fileName);
}

test('shows how many records a backup holds', async () => {
  await openBackup();

  expect(screen.getByLabelText('Sessions: 4')).toBeOnTheScreen();
});

test('a double tap on Back up now shares one file', async () => {
  const context = await openBackup();

  await doublePressButton('Back up now');

  expect(listSharedFileNames(context)).toEqual(['twenty-mil-backup-2027-01-11.json']);
});

test('announces nothing after the share sheet closes', async () => {
  await openBackup();

  await pressButton('Back up now');

  expect(screen.queryByText(/saved|backed up|shared/i)).toBeNull();
});

test('exports the table of a row as CSV', async () => {
  const context = await openBackup();

  await pressButton('Export Sessions as CSV');

  expect(listSharedFileNames(context)).toEqual(['twenty-mil-sessions-2027-01-11.csv']);
});

test('disables the export of an empty table', async () => {
  await openBackup();

  expect(screen.getByRole('button', { name: 'Export Tweaks as CSV' })).toBeDisabled();
});

test('backs up a database that cannot be written', async () => {
  const context = await openBackup();
  failWrites(context);

  await pressButton('Back up now');

  expect(listSharedFileNames(context)).toHaveLength(1);
});

describe('after sharing fails', () => {
  let context;

  beforeEach(async () => {
    context = await openBackup();
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    jest.spyOn(context.files, 'shareFile').mockRejectedValueOnce(new Error('simulated failure'));
    await pressButton('Back up now');
  });

  test('says that the file was not shared', () => {
    expect(screen.getByText(/^The file could not be shared/)).toBeOnTheScreen();
  });

  test('shares on the next tap', async () => {
    await pressButton('Back up now');

    expect(listSharedFileNames(context)).toHaveLength(1);
  });
});
