import { logSampleTweak, runSession } from '../../dev/scenarios/actions';
import { adjustProtocol, adoptActualLoad, revertSessionChange } from '../../services/adjustments';
import { createTestContext, readProtocolState } from '../helpers/testContext';

test('adjustProtocol writes a manual change for each value that differs', async () => {
  const context = await createTestContext();
  const values = { load: 55, reps: 6, sets: 4 };

  const changes = await adjustProtocol(context, { protocolId: 'power', values });

  expect(changes).toMatchObject([
    { variable: 'load', from: 50.5, to: 55, reason: 'manual' },
    { variable: 'sets', from: 3, to: 4, reason: 'manual' },
  ]);
});

test('revertSessionChange restores the previous value', async () => {
  const context = await createTestContext({ scenario: 'done-today' });

  await revertSessionChange(context, { sessionId: 1 });

  expect((await readProtocolState(context, 'max')).loadKg).toBe(67);
});

test('revertSessionChange cannot undo the cut of a later tweak', async () => {
  const context = await createTestContext({ scenario: 'done-today' });
  await logSampleTweak(context);

  await expect(revertSessionChange(context, { sessionId: 1 })).rejects.toThrow(
    'no change to revert',
  );
});

test('adoptActualLoad rounds the load to 0.5 kg', async () => {
  const context = await createTestContext();
  const sessionId = await runSession(context, { protocolId: 'max', rpe: 8, actualLoadKg: 63.75 });

  await adoptActualLoad(context, { sessionId });

  expect((await readProtocolState(context, 'max')).loadKg).toBe(64);
});
