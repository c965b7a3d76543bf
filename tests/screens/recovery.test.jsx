import { screen } from '@testing-library/react-native';
import { createBackupText, readFixture } from '../helpers/backups';
import { chooseFile } from '../helpers/dataSteps';
import { doublePressButton, launchApp, pressButton } from '../helpers/renderApp';
import { createTestContext, failWrites } from '../helpers/testContext';
import { createTestSqlite } from '../helpers/testSqlite';

const PAGE_SIZE_BYTES = 4096;
const CORRUPT_FILE = readFixture('version-1.db').fill(0xff, PAGE_SIZE_BYTES);

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

describe('with a corrupt file', () => {
  let context;

  beforeEach(async () => {
    const sqlite = await createTestSqlite(CORRUPT_FILE);
    context = { ...(await createTestContext()), sqlite };
    await launchApp(context);
  });

  test('says that the log did not open', () => {
    expect(screen.getByRole('heading', { name: 'Your log did not open' })).toBeOnTheScreen();
  });

  test('hides the splash screen', () => {
    expect(context.splash.hide).toHaveBeenCalled();
  });

  test('reports a Retry that fails', async () => {
    await pressButton('Retry');

    expect(screen.getByText('It still did not open.')).toBeOnTheScreen();
  });

  test('keeps the file until Start again is confirmed', async () => {
    const deleteSpy = jest.spyOn(context.sqlite, 'deleteDatabase');

    await pressButton('Retry');
    await pressButton('Start again');
    await pressButton('Cancel');

    expect(deleteSpy).not.toHaveBeenCalled();
  });

  test('lets the climber start again and restore a backup', async () => {
    await pressButton('Start again');
    await pressButton('Erase and start again');
    await pressButton('Restore a backup');
    await chooseFile(context, createBackupText());
    await pressButton('Restore this backup');

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  test('a double tap erases once', async () => {
    const deleteSpy = jest.spyOn(context.sqlite, 'deleteDatabase');
    await pressButton('Start again');

    await doublePressButton('Erase and start again');

    expect(deleteSpy).toHaveBeenCalledTimes(1);
  });

  test('reports a file that cannot be erased', async () => {
    jest.spyOn(context.sqlite, 'deleteDatabase').mockRejectedValue(new Error('simulated failure'));
    await pressButton('Start again');

    await pressButton('Erase and start again');

    expect(screen.getByText(/^The log could not be erased/)).toBeOnTheScreen();
  });
});

describe('with a database from a newer version', () => {
  beforeEach(async () => {
    const context = await createTestContext();
    await context.database.runMaintenance('PRAGMA user_version = 999');
    await launchApp(context);
  });

  test('asks for an update', () => {
    expect(screen.getByRole('heading', { name: 'Update Twenty Mil' })).toBeOnTheScreen();
  });

  test('offers Retry and no way to erase it', () => {
    expect(screen.getByRole('button')).toHaveAccessibleName('Retry');
  });
});

test('Retry opens Today once the database opens', async () => {
  const context = await createTestContext();
  jest
    .spyOn(context.sqlite, 'openConnection')
    .mockRejectedValueOnce(new Error('simulated failure'));
  await launchApp(context);

  await pressButton('Retry');

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

test('a full disk at launch still opens Today', async () => {
  const context = await createTestContext({ scenario: 'interrupted-session' });
  await context.database.runMaintenance('DELETE FROM EntitlementCache');
  failWrites(context);

  await launchApp(context);

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});
