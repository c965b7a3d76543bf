import * as fc from 'fast-check';
import { selectLatestSession } from '../../database/sessions';
import { loadTrainingData } from '../../services/trainingData';
import { randomAction, runRandomAction } from '../helpers/randomActions';
import { createTestContext, readRecords } from '../helpers/testContext';

const ACTION_COUNT = 1000;
const PARAMETER_FIELDS = ['loadKg', 'hangSec', 'restSec', 'reps', 'sets', 'setRestSec', 'edgeMm'];
const SESSION_ACTIONS = [
  'runRatedSession',
  'runSessionOnTarget',
  'skipRating',
  'abandonSession',
  'killSession',
];

/** Returns each action with the training data before and after it, and the final records. */
async function simulateYears(seed) {
  const context = await createTestContext();
  const transitions = [];
  let before = await loadTrainingData(context);
  for (const action of fc.sample(randomAction, { seed, numRuns: ACTION_COUNT, unbiased: true })) {
    const previousSession = await context.database.read(selectLatestSession);
    await runRandomAction(context, action, before);
    const session = await context.database.read(selectLatestSession);
    const after = await loadTrainingData(context);
    const startedSession = session?.id > (previousSession?.id ?? 0) ? session : null;
    transitions.push({ action, before, after, startedSession });
    before = after;
  }
  return { transitions, records: await readRecords(context) };
}

function listChangedFields({ before, after }) {
  return Object.values(after.protocolStates).flatMap((state) =>
    PARAMETER_FIELDS.filter(
      (field) => state[field] !== before.protocolStates[state.protocolId][field],
    ),
  );
}

describe.each([1, 2, 3, 4, 5])('random actions with seed %d', (seed) => {
  let transitions;
  let records;

  beforeAll(async () => {
    ({ transitions, records } = await simulateYears(seed));
  });

  test('span more than two years', () => {
    expect(transitions.at(-1).after.currentDate > '2029-01-11').toBe(true);
  });

  test.each([
    ['max', 'loadKg', 5, 350],
    ['max', 'reps', 1, 1],
    ['max', 'sets', 5, 5],
    ['power', 'loadKg', 5, 350],
    ['power', 'reps', 3, 10],
    ['power', 'sets', 2, 6],
    ['power', 'hangSec', 7, 7],
    ['capacity', 'loadKg', 5, 350],
    ['capacity', 'reps', 3, 10],
    ['capacity', 'sets', 2, 6],
    ['capacity', 'hangSec', 6, 30],
  ])('keep %s %s from %d to %d', (protocolId, field, floor, cap) => {
    const values = transitions.map(({ after }) => after.protocolStates[protocolId][field]);

    expect(values.filter((value) => !(value >= floor && value <= cap))).toEqual([]);
  });

  test('keep every load a multiple of 0.5 kg', () => {
    const loadChanges = records.ProgressionChange.filter(({ variable }) => variable === 'load');

    expect(loadChanges.filter(({ to }) => to % 0.5 !== 0)).toEqual([]);
  });

  test('never let a session change two variables', () => {
    const sessionTransitions = transitions.filter(({ action }) =>
      SESSION_ACTIONS.includes(action.name),
    );
    const changedFieldCounts = sessionTransitions.map((step) => listChangedFields(step).length);

    expect(Math.max(...changedFieldCounts)).toBe(1);
  });

  test('start only Capacity and Power Endurance while rest is recommended', () => {
    const overrides = transitions.filter(
      (step) => step.before.restRecommendation && step.startedSession,
    );

    const protocolIds = new Set(overrides.map(({ startedSession }) => startedSession.protocolId));
    expect(protocolIds).toEqual(new Set(['capacity', 'power']));
  });

  test('give every completed session before the latest exactly one change', () => {
    const completedSessions = records.Session.slice(0, -1).filter(
      ({ status }) => status === 'completed',
    );
    const changeCounts = completedSessions.map(
      ({ id }) => records.ProgressionChange.filter(({ sessionId }) => sessionId === id).length,
    );

    expect(new Set(changeCounts)).toEqual(new Set([1]));
  });
});
