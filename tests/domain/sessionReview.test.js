import { findActualLoadOffer } from '../../domain/sessionReview';
import { buildProtocolState, buildSession, buildTweak } from '../helpers/builders';

const ACTIVE_TWEAK = { activeTweaks: [buildTweak({ pain: 2 })] };
const LOW_READINESS = { restRecommendation: { reason: 'readiness', tweak: null } };

describe('findActualLoadOffer for a set-up of 67 kg', () => {
  test.each([
    ['offers a heavier load', { actualLoadKg: 70 }, 70],
    ['rounds the offer to 0.5 kg', { actualLoadKg: 65.3 }, 65.5],
    ['keeps the offer above the load floor', { actualLoadKg: 3 }, 5],
    ['offers nothing for the load of the set-up', { actualLoadKg: 67 }, null],
    ['offers nothing that rounds to the current load', { actualLoadKg: 67.2 }, null],
    ['offers the load after a revert', { actualLoadKg: 70, laterChange: { cause: 'revert' } }, 70],
    [
      'does not undo a tweak reduction',
      { actualLoadKg: 65, laterChange: { cause: 'newTweak' } },
      null,
    ],
    ['offers no increase with an active tweak', { actualLoadKg: 70, ...ACTIVE_TWEAK }, null],
    ['offers no increase on a rest day', { actualLoadKg: 70, ...LOW_READINESS }, null],
    ['offers a decrease with an active tweak', { actualLoadKg: 60, ...ACTIVE_TWEAK }, 60],
  ])('%s', (_, { actualLoadKg, laterChange = null, ...readiness }, expectedLoadKg) => {
    const protocolState = buildProtocolState('max');
    const session = buildSession(protocolState, { actualLoadKg });

    const loadKg = findActualLoadOffer(
      { session, protocolState, laterChange },
      { activeTweaks: [], restRecommendation: null, ...readiness },
    );

    expect(loadKg).toBe(expectedLoadKg);
  });
});
