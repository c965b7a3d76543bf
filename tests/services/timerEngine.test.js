import { buildTimeline } from '../../domain/timeline';
import { createTimerEngine } from '../../services/timerEngine';
import { buildProtocolState } from '../helpers/builders';

const ONE_SET = buildProtocolState('power', { sets: 1 });
const PREPARE_MS = 10_000;

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.restoreAllMocks());

function startEngine(protocolState, clockOverrides) {
  const cues = [];
  const engine = createTimerEngine({
    timeline: buildTimeline(protocolState),
    clock: {
      getTimestampMs: () => Date.now(),
      getMonotonicMs: () => performance.now(),
      ...clockOverrides,
    },
    playCue: (kind) => cues.push({ kind, timeMs: performance.now() }),
  });
  engine.start();
  return { engine, cues };
}

/** Makes each timeout that is due at `dueMs` fire at `getFireTimeMs(dueMs)`. */
function mockTimeoutFireTimes(getFireTimeMs) {
  const setExactTimeout = setTimeout;
  jest.spyOn(globalThis, 'setTimeout').mockImplementation((callback, delayMs) => {
    const currentMs = performance.now();
    return setExactTimeout(callback, Math.max(getFireTimeMs(currentMs + delayMs) - currentMs, 1));
  });
}

/** Blocks the thread for the first 250 ms of every second, which delays every cue the most. */
function blockThreadEverySecond() {
  mockTimeoutFireTimes((dueMs) => Math.max(dueMs, dueMs - (dueMs % 1000) + 250));
}

describe('cues', () => {
  test('count 3-2-1 into each phase change', () => {
    const { cues } = startEngine(ONE_SET);

    jest.advanceTimersByTime(20_000);

    expect(cues.map(({ kind, timeMs }) => `${timeMs / 1000} ${kind}`)).toEqual([
      '7 countdown',
      '8 countdown',
      '9 countdown',
      '10 hang',
      '14 countdown',
      '15 countdown',
      '16 countdown',
      '17 rest',
      '18 countdown',
      '19 countdown',
      '20 hang',
    ]);
  });

  test.each([
    [18, 'hang'],
    [15, 'rest'],
    [2, 'setEnd'],
    [1, 'finish'],
  ])('Power Endurance 3 × 6 has %i of kind %s', (expectedCount, cueKind) => {
    const { cues } = startEngine(buildProtocolState('power'));

    jest.runAllTimers();

    expect(cues.filter(({ kind }) => kind === cueKind)).toHaveLength(expectedCount);
  });

  test('play before subscribers are notified', () => {
    const { engine, cues } = startEngine(ONE_SET);
    let lastCueKind;
    engine.subscribe(() => {
      lastCueKind = cues.at(-1)?.kind;
    });

    jest.advanceTimersByTime(PREPARE_MS);

    expect(lastCueKind).toBe('hang');
  });

  test('stay on the countdown after a pause between two ticks', () => {
    const { engine, cues } = startEngine(ONE_SET);
    jest.advanceTimersByTime(12_300);
    engine.actions.pause();
    jest.advanceTimersByTime(4100);

    engine.actions.resume();
    jest.runAllTimers();

    expect(cues.find(({ kind }) => kind === 'rest').timeMs).toBe(26_100);
  });

  test('stop when the engine is disposed', () => {
    const { engine, cues } = startEngine(ONE_SET);

    engine.dispose();
    jest.runAllTimers();

    expect(cues).toEqual([]);
  });
});

describe('inexact timeouts', () => {
  test('a thread blocked 250 ms every second ends a 57 s set late by one block', () => {
    blockThreadEverySecond();
    const { cues } = startEngine(ONE_SET);

    jest.advanceTimersByTime(100_000);

    expect(cues.at(-1)).toEqual({ kind: 'finish', timeMs: PREPARE_MS + 57_250 });
  });

  test('a thread blocked 250 ms every second loses no cue', () => {
    blockThreadEverySecond();
    const { cues } = startEngine(ONE_SET);

    jest.advanceTimersByTime(100_000);

    expect(cues).toHaveLength(43);
  });

  test('early timeouts still notify once a second', () => {
    mockTimeoutFireTimes((dueMs) => dueMs - 4);
    const { engine } = startEngine(ONE_SET);
    const listener = jest.fn();
    engine.subscribe(listener);

    jest.advanceTimersByTime(100_000);

    expect(listener).toHaveBeenCalledTimes(67);
  });
});

describe('time in the background', () => {
  function enterBackgroundInFirstRest(clockOverrides) {
    const { engine, cues } = startEngine(buildProtocolState('max'), clockOverrides);
    jest.advanceTimersByTime(20_000);
    engine.enterBackground();
    cues.length = 0;
    return { engine, cues };
  }

  test('counts device sleep that the monotonic clock omits', () => {
    const { engine } = enterBackgroundInFirstRest({
      getMonotonicMs: () => Math.min(performance.now(), 20_000),
    });
    jest.advanceTimersByTime(40_000);

    engine.enterForeground();

    expect(engine.getSnapshot().remainingSec).toBe(140);
  });

  test('counts the time when the wall clock is set back', () => {
    const { engine } = enterBackgroundInFirstRest();
    jest.advanceTimersByTime(40_000);
    jest.setSystemTime(0);

    engine.enterForeground();

    expect(engine.getSnapshot().remainingSec).toBe(140);
  });

  test('plays no cue during or after 20 minutes in it', () => {
    const { engine, cues } = enterBackgroundInFirstRest();
    jest.advanceTimersByTime(1_200_000);

    engine.enterForeground();
    jest.runAllTimers();

    expect(cues).toEqual([]);
  });

  test('resumes the countdown without the cue that it missed', () => {
    const { engine, cues } = enterBackgroundInFirstRest();
    jest.advanceTimersByTime(177_500);

    engine.enterForeground();
    jest.advanceTimersByTime(2500);

    expect(cues.map(({ timeMs }) => timeMs)).toEqual([198_000, 199_000, 200_000]);
  });
});

test('ignores a change of the wall clock in the foreground', () => {
  const { engine } = startEngine(ONE_SET);

  jest.setSystemTime(3_600_000);
  jest.advanceTimersByTime(1000);

  expect(engine.getSnapshot()).toMatchObject({ phase: 'prepare', remainingSec: 9 });
});
