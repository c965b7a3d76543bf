import { selectProfile, updateProfile } from '../../database/profile';
import { createTestContext } from '../helpers/testContext';

test('runs overlapping transactions in order', async () => {
  const { database } = await createTestContext();

  await Promise.all([
    database.write((connection) => updateProfile(connection, { bodyWeightKg: 71 })),
    database.write((connection) => updateProfile(connection, { units: 'lb' })),
  ]);

  expect(await database.read(selectProfile)).toMatchObject({ bodyWeightKg: 71, units: 'lb' });
});

test('a read never sees a transaction that later rolls back', async () => {
  const { database } = await createTestContext();

  const [, readOutcome] = await Promise.allSettled([
    database.write(async (connection) => {
      await updateProfile(connection, { bodyWeightKg: 99 });
      throw new Error('simulated failure after the update');
    }),
    database.read(selectProfile),
  ]);

  expect(readOutcome.value.bodyWeightKg).toBe(70);
});
