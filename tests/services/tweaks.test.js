import { logSampleTweak } from '../../dev/scenarios/actions';
import { editTweak, removeTweak, resolveTweak } from '../../services/tweaks';
import { createTestContext, readProtocolState, readRecords } from '../helpers/testContext';

test('a new tweak writes a 10% cut without a session for each protocol', async () => {
  const context = await createTestContext();

  await logSampleTweak(context);

  expect((await readRecords(context)).ProgressionChange).toMatchObject([
    { protocolId: 'max', from: 67, to: 60.5, reason: 'tweak', sessionId: null },
    { protocolId: 'power', from: 50.5, to: 45.5, reason: 'tweak', sessionId: null },
    { protocolId: 'capacity', from: 33.5, to: 30, reason: 'tweak', sessionId: null },
  ]);
});

test.each([
  ['a pain update', editTweak, { pain: 9 }],
  ['an edit', editTweak, { finger: 'middle' }],
  ['resolving', resolveTweak, {}],
  ['deleting', removeTweak, {}],
])('%s changes no load', async (_, service, fields) => {
  const context = await createTestContext({ scenario: 'active-tweak' });

  await service(context, { tweakId: 1, ...fields });

  expect((await readProtocolState(context, 'max')).loadKg).toBe(60.5);
});

test('resolving with a pain value records it on the date of resolution', async () => {
  const context = await createTestContext({ scenario: 'active-tweak' });

  const { painLog } = await resolveTweak(context, { tweakId: 1, pain: 0 });

  expect(painLog.at(-1)).toEqual({ date: '2027-01-11', pain: 0 });
});
