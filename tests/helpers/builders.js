import { createTweak } from '../../domain/tweaks';
import { SAMPLE_TWEAK } from '../../dev/scenarios/actions';

const SHARED_FIELDS = { edgeMm: 20, setRestSec: 180, stallCount: 0 };

/** The initial states of the 70 kg climber with a +14 kg baseline. */
const INITIAL_STATES = {
  max: {
    loadKg: 67,
    hangSec: 10,
    restSec: 0,
    reps: 1,
    sets: 5,
    targetRpe: 8,
    nextVariable: 'load',
  },
  power: {
    loadKg: 50.5,
    hangSec: 7,
    restSec: 3,
    reps: 6,
    sets: 3,
    targetRpe: 8,
    nextVariable: 'load',
  },
  capacity: {
    loadKg: 33.5,
    hangSec: 10,
    restSec: 20,
    reps: 6,
    sets: 3,
    targetRpe: 6,
    nextVariable: 'hangSec',
  },
};

export function buildProtocolState(protocolId, overrides) {
  return { protocolId, ...SHARED_FIELDS, ...INITIAL_STATES[protocolId], ...overrides };
}

/** A session that completed `protocolState` as prescribed, at its target RPE. */
export function buildSession(protocolState, overrides) {
  return {
    id: 1,
    date: '2027-01-11T09:00:00.000Z',
    localDate: '2027-01-11',
    protocolId: protocolState.protocolId,
    paramsSnapshot: protocolState,
    bodyWeightKg: 70,
    setupLoadKg: protocolState.loadKg,
    actualLoadKg: protocolState.loadKg,
    completedSets: protocolState.sets,
    missedHangs: 0,
    rpe: protocolState.targetRpe,
    status: 'completed',
    ...overrides,
  };
}

export function buildTweak({ startedOn = '2027-01-11', ...fields } = {}) {
  return createTweak({ ...SAMPLE_TWEAK, ...fields }, startedOn);
}

/** The default week from Monday 4 January 2027: Monday max, Wednesday power, Friday capacity. */
export function buildSchedule({ laterPlans = [], moves = [] } = {}) {
  const weeklySchedule = [null, 'max', null, 'power', null, 'capacity', null];
  return { plans: [{ startsOn: '2027-01-04', weeklySchedule }, ...laterPlans], moves };
}
