import { SAMPLE_PROFILE } from '../../dev/scenarios/actions';
import {
  calculateRepeaterSetup,
  clampAddedLoad,
  findBestAddedLoad,
  getAttemptSetup,
  selectTestEdge,
  suggestNextAttempt,
} from '../../domain/baselineTest';
import { convertFromKg } from '../../domain/units';

const PROFILE = { ...SAMPLE_PROFILE, assistMethod: 'pulley', weightStepKg: null };

const createHeldAttempt = (addedKg) => ({ addedKg, isHeld: true });
const createFailedAttempt = (addedKg) => ({ addedKg, isHeld: false });

function suggestAfterAttempts(attempts, profileFields) {
  return suggestNextAttempt({ attempts, previousBaseline: null }, { ...PROFILE, ...profileFields });
}

test.each([
  [[15, 20, 30], 20],
  [[10, 15, 30], 15],
  [[15, 25], 25],
  [[10, 30], 30],
  [[10], 10],
])('edges %j are tested on %i mm', (edgesMm, expectedMm) => {
  expect(selectTestEdge(edgesMm)).toBe(expectedMm);
});

test.each([
  [-60, -55],
  [14, 14],
  [151, 150],
])(
  'an added load of %d kg is limited to %d kg at a body weight of 70 kg',
  (addedKg, expectedKg) => {
    expect(clampAddedLoad(addedKg, 70)).toBe(expectedKg);
  },
);

describe('findBestAddedLoad', () => {
  test('ignores a heavier attempt that was not held', () => {
    const attempts = [createHeldAttempt(14), createFailedAttempt(20), createHeldAttempt(10)];

    expect(findBestAddedLoad(attempts)).toBe(14);
  });

  test('prefers less assistance', () => {
    expect(findBestAddedLoad([createHeldAttempt(-20), createHeldAttempt(-10)])).toBe(-10);
  });

  test('returns null when no attempt was held', () => {
    expect(findBestAddedLoad([createFailedAttempt(0)])).toBeNull();
  });
});

describe('suggestNextAttempt', () => {
  test.each([
    [{ maxGrade: 'V1' }, -21],
    [{ maxGrade: 'V6' }, 0],
    [{ maxGrade: 'V8' }, 7],
    [{ maxGrade: 'V12' }, 17.5],
    [{ maxGrade: 'V8', yearsClimbing: 0.5 }, -10.5],
    [{ edgesMm: [10] }, -21],
    [{ edgesMm: [30] }, 0],
  ])('starts a climber with %j at %d kg', (profileFields, expectedKg) => {
    expect(suggestAfterAttempts([], profileFields)).toEqual({
      reason: 'first',
      addedKg: expectedKg,
    });
  });

  test('starts a retest 10% of body weight below the previous result', () => {
    const previousBaseline = { edgeMm: 20, maxPctBW: 140 };

    expect(suggestNextAttempt({ attempts: [], previousBaseline }, PROFILE).addedKg).toBe(21);
  });

  test('ignores a previous result on another edge', () => {
    const previousBaseline = { edgeMm: 30, maxPctBW: 140 };

    expect(suggestNextAttempt({ attempts: [], previousBaseline }, PROFILE).addedKg).toBe(0);
  });

  test.each([
    ['heavier', 7, [createHeldAttempt(0)]],
    ['heavier', 17.5, [createHeldAttempt(0), createHeldAttempt(7), createHeldAttempt(14)]],
    ['heavier', 14, [createFailedAttempt(7), createHeldAttempt(7)]],
    ['lighter', -10.5, [createFailedAttempt(0)]],
    ['between', 10.5, [createHeldAttempt(7), createFailedAttempt(14)]],
    ['limitFound', 14.5, [createHeldAttempt(14), createFailedAttempt(14.5)]],
  ])('suggests %s, %d kg, after %j', (reason, addedKg, attempts) => {
    expect(suggestAfterAttempts(attempts)).toEqual({ reason, addedKg });
  });

  test('rounds to the weight step', () => {
    expect(suggestAfterAttempts([createHeldAttempt(0)], { weightStepKg: 2.5 }).addedKg).toBe(7.5);
  });

  test('never goes below a total of 15 kg', () => {
    expect(suggestAfterAttempts([createFailedAttempt(-50)]).addedKg).toBe(-55);
  });

  test.each([
    ['minimum', createFailedAttempt(-50), -121],
    ['maximum', createHeldAttempt(149), 330],
  ])('suggests whole pounds at the %s load', (_, attempt, expectedLb) => {
    const { addedKg } = suggestAfterAttempts([attempt], { units: 'lb' });

    expect(convertFromKg(addedKg, 'lb')).toBe(expectedLb);
  });
});

test('the set-up of an attempt keeps a load that is not a multiple of the weight step', () => {
  const setup = getAttemptSetup(-1, { ...PROFILE, weightStepKg: 5 });

  expect(setup).toEqual({ method: 'pulley', addedKg: -1, totalKg: 69 });
});

test('the repeater uses 60% of the best total', () => {
  const setup = calculateRepeaterSetup([createHeldAttempt(14), createFailedAttempt(20)], PROFILE);

  expect(setup).toEqual({ method: 'pulley', addedKg: -19.5, totalKg: 50.5 });
});
