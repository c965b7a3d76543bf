import { logSampleTweak, runSession } from '../../dev/scenarios/actions';
import { calculateSetup } from '../../domain/equipment';
import { convertToKg } from '../../domain/units';
import { adjustProtocol, adoptActualLoad, revertSessionChange } from '../../services/adjustments';
import { saveProfile } from '../../services/profile';
import { loadTrainingData } from '../../services/trainingData';
import { formatSetup } from '../../utils/formatWeight';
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

// 156 lb is 70.76 kg. At 155 lb, a load of 70.5 kg adds 0 lb and one of 71 kg adds 2 lb.
describe('an adopted load of 156 lb at a body weight of 155 lb', () => {
  async function createContextWithAdoptedLoad() {
    const context = await createTestContext();
    await saveProfile(context, { units: 'lb', bodyWeightKg: convertToKg(155, 'lb') });
    const actualLoadKg = convertToKg(156, 'lb');
    const sessionId = await runSession(context, { protocolId: 'power', rpe: 8, actualLoadKg });
    await adoptActualLoad(context, { sessionId });
    return context;
  }

  async function loadSetupSentence(context) {
    const { protocolStates, profile } = await loadTrainingData(context);
    return formatSetup(calculateSetup(protocolStates.power.loadKg, profile), 'lb');
  }

  test('gives the set-up that was used', async () => {
    const context = await createContextWithAdoptedLoad();

    expect(await loadSetupSentence(context)).toBe('Add 1 lb to your harness.');
  });

  test('is unchanged by an adjustment of reps', async () => {
    const context = await createContextWithAdoptedLoad();
    const { loadKg } = await readProtocolState(context, 'power');

    await adjustProtocol(context, { protocolId: 'power', values: { load: loadKg, reps: 7 } });

    expect(await loadSetupSentence(context)).toBe('Add 1 lb to your harness.');
  });

  test('advances to a multiple of 0.5 kg', async () => {
    const context = await createContextWithAdoptedLoad();

    await runSession(context, { protocolId: 'power', rpe: 5 });

    expect((await readProtocolState(context, 'power')).loadKg).toBe(73);
  });

  test('is restored by the revert of an advance', async () => {
    const context = await createContextWithAdoptedLoad();
    const sessionId = await runSession(context, { protocolId: 'power', rpe: 5 });

    await revertSessionChange(context, { sessionId });

    expect(await loadSetupSentence(context)).toBe('Add 1 lb to your harness.');
  });
});
