import { createProtocolStates } from '../../domain/protocols';
import { buildProtocolState } from '../helpers/builders';

test.each(['max', 'power', 'capacity'])(
  'derives the initial %s state from 84 kg total',
  (protocolId) => {
    const protocolStates = createProtocolStates({ bodyWeightKg: 70, maxAddedKg: 14, edgeMm: 20 });

    expect(protocolStates[protocolId]).toEqual(buildProtocolState(protocolId));
  },
);

test('derives Max Strength from an assisted baseline', () => {
  const { max } = createProtocolStates({ bodyWeightKg: 70, maxAddedKg: -10, edgeMm: 20 });

  expect(max.loadKg).toBe(48);
});

test('starts Capacity at no more than body weight', () => {
  const { capacity } = createProtocolStates({ bodyWeightKg: 50.4, maxAddedKg: 100, edgeMm: 30 });

  expect(capacity.loadKg).toBe(50);
});
