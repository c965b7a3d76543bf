import { shareBackup } from '../../services/backup';
import { deleteAllData } from '../../services/dataDeletion';
import { startApp } from '../../services/startup';
import { createTestContext, failWrites, readRecords } from '../helpers/testContext';

afterEach(() => jest.restoreAllMocks());

test('abandons a session that was running at the last exit', async () => {
  const context = await createTestContext({ scenario: 'interrupted-session' });

  await startApp(context);

  const { Session } = await readRecords(context);
  expect(Session).toMatchObject([{ status: 'abandoned', completedSets: 2 }]);
});

test('loads the training data when a running session cannot be abandoned', async () => {
  const context = await createTestContext({ scenario: 'interrupted-session' });
  failWrites(context);

  const { trainingData } = await startApp(context);

  expect(trainingData.protocolStates.max.loadKg).toBe(67);
});

test('completes the clean-up of an earlier deleteAllData', async () => {
  const context = await createTestContext();
  await shareBackup(context);
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest
    .spyOn(context.files, 'deleteCachedFiles')
    .mockRejectedValueOnce(new Error('simulated failure'));
  await deleteAllData(context);

  await startApp(context);

  expect(context.files.cachedFileNames.size).toBe(0);
});

test.each(['PRAGMA user_version', 'SELECT * FROM Profile'])(
  'closes the connection when %s fails',
  async (failingSql) => {
    const context = await createTestContext();
    const closeSpy = jest.spyOn(await context.sqlite.openConnection(), 'closeAsync');
    context.sqlite.failStatements((sql) => sql.startsWith(failingSql));

    await expect(startApp(context)).rejects.toThrow('simulated failure');

    expect(closeSpy).toHaveBeenCalledTimes(1);
  },
);
