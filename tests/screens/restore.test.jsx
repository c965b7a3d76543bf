import { screen } from '@testing-library/react-native';
import { createBackupText, readSampleBackup } from '../helpers/backups';
import { chooseFile, confirmRestore, openSettingsRow } from '../helpers/dataSteps';
import { doublePressButton, pressButton, renderApp } from '../helpers/renderApp';
import { failWrites, readRecords } from '../helpers/testContext';

async function openRestore(options) {
  const context = await renderApp({ scenario: 'done-today', ...options });
  await openSettingsRow(/^Restore a backup/);
  return context;
}

async function openPreview(content = createBackupText(), options) {
  const context = await openRestore(options);
  await chooseFile(context, content);
  return context;
}

describe('the preview', () => {
  test("shows the file's date", async () => {
    await openPreview();

    expect(screen.getByRole('heading', { name: '11 Jan 2027' })).toBeOnTheScreen();
  });

  test("compares the file's record counts with the phone's", async () => {
    await openPreview();

    expect(screen.getByLabelText('Sessions: from 1 to 4')).toBeOnTheScreen();
    expect(screen.getByLabelText('Tweaks: from 0 to 2')).toBeOnTheScreen();
  });

  test('shows loads in the units of the backup', async () => {
    await openPreview(createBackupText().replace('"units":"kg"', '"units":"lb"'));

    expect(screen.getByText('108.0 lb total (−46.3 lb assisted)')).toBeOnTheScreen();
  });

  test('warns about entries that are newer than the backup', async () => {
    await openPreview(JSON.stringify({ ...readSampleBackup(), createdOn: '2027-01-10' }));

    expect(screen.getByText(/^2 entries were logged after/)).toBeOnTheScreen();
  });

  test('stays when a second pick is cancelled', async () => {
    const context = await openPreview();
    jest.spyOn(context.files, 'pickFile').mockResolvedValue(null);

    await pressButton('Choose another file');

    expect(screen.getByRole('button', { name: 'Restore this backup' })).toBeEnabled();
  });

  test('is removed when a second pick is refused', async () => {
    const context = await openPreview();

    await chooseFile(context, '{}');

    expect(screen.queryByRole('button', { name: 'Restore this backup' })).toBeNull();
  });
});

describe('a refusal', () => {
  test('names the record and field that are out of range', async () => {
    await openPreview(createBackupText().replace('"rpe":6', '"rpe":11'));

    expect(
      screen.getByText(/In session 1 \(14 Dec 2026\), the RPE cannot be 11/),
    ).toBeOnTheScreen();
  });

  test('names the size limit', async () => {
    const context = await openRestore();

    await chooseFile(context, '', { sizeBytes: 60_000_000 });

    expect(screen.getByText(/over 50 MB/)).toBeOnTheScreen();
  });

  test('explains a file that the system cannot open', async () => {
    const context = await openRestore();
    jest.spyOn(context.files, 'pickFile').mockRejectedValue(new Error('simulated failure'));

    await pressButton('Choose a file');

    expect(screen.getByRole('heading', { name: 'The file did not open' })).toBeOnTheScreen();
  });
});

describe('over existing data', () => {
  test('changes nothing when the confirmation is cancelled', async () => {
    const context = await openPreview();
    const expectedRecords = await readRecords(context);
    await pressButton('Restore this backup');

    await pressButton('Cancel');

    expect(await readRecords(context)).toEqual(expectedRecords);
  });

  test('returns to Today with the restored data', async () => {
    await openPreview();

    await confirmRestore();

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
    expect(screen.getByText(/49\.0 kg total/)).toBeOnTheScreen();
  });

  test.each([
    ['granted', 'Backup restored'],
    ['undetermined', 'Backup restored. Turn reminders back on in Settings.'],
  ])('with notification permission %s says "%s"', async (permission, expectedMessage) => {
    await openPreview(createBackupText(), { reminders: { permission } });

    await confirmRestore();

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('a double tap restores once', async () => {
    const context = await openPreview();
    await pressButton('Restore this backup');
    const runSpy = jest.spyOn(await context.sqlite.openConnection(), 'runAsync');

    await doublePressButton('Replace my data');

    expect(runSpy.mock.calls.filter(([sql]) => sql === 'DELETE FROM Session')).toHaveLength(1);
  });

  test('a failed write shows an error and keeps the confirmation open', async () => {
    const context = await openPreview();
    failWrites(context);

    await confirmRestore();

    expect(screen.getByText(/Nothing was changed/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Replace my data' })).not.toBeBusy();
  });
});

test('a restore from Onboarding opens Today without a baseline test', async () => {
  const context = await renderApp({ scenario: 'subscribed' });
  await pressButton('Restore a backup');
  await chooseFile(context, createBackupText());

  await pressButton('Restore this backup');

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});
