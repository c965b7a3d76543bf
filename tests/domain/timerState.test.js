import { buildTimeline } from '../../domain/timeline';
import { countProgress, getPosition } from '../../domain/timerPosition';
import {
  advanceTimer,
  advanceTimerInBackground,
  confirmHangs,
  INITIAL_TIMER_STATE,
  pauseTimer,
  repeatHangs,
  resumeTimer,
  skipSegment,
  stopTimer,
} from '../../domain/timerState';
import { buildWarmUpTimeline } from '../../domain/warmUp';
import { buildProtocolState } from '../helpers/builders';

// Hangs of 10 s begin at 10, 200, 390, 580 and 770 s.
const MAX_TIMELINE = buildTimeline(buildProtocolState('max'));

function advanceBy(durationSec) {
  return (timeline, state) => advanceTimer(timeline, state, durationSec * 1000);
}

function advanceInBackgroundBy(durationSec) {
  return (timeline, state) => advanceTimerInBackground(timeline, state, durationSec * 1000);
}

function applyTransitions(transitions, timeline = MAX_TIMELINE) {
  const state = transitions.reduce(
    (previousState, transition) => transition(timeline, previousState),
    INITIAL_TIMER_STATE,
  );
  return { ...state, ...getPosition(timeline, state), ...countProgress(timeline, state) };
}

describe('pausing', () => {
  test('stops elapsed time', () => {
    const timer = applyTransitions([advanceBy(14), pauseTimer, advanceBy(60)]);

    expect(timer).toMatchObject({ status: 'paused', phase: 'hang', remainingSec: 6 });
  });

  test('resumes a hang with a 5 s Prepare', () => {
    const timer = applyTransitions([advanceBy(14), pauseTimer, resumeTimer]);

    expect(timer).toMatchObject({ status: 'running', phase: 'prepare', remainingSec: 5 });
  });

  test('gives a resumed hang its remaining time', () => {
    const timer = applyTransitions([advanceBy(14), pauseTimer, resumeTimer, advanceBy(5)]);

    expect(timer).toMatchObject({ phase: 'hang', remainingSec: 6 });
  });

  test('restarts the 5 s Prepare when it is paused again', () => {
    const resumedHang = [advanceBy(14), pauseTimer, resumeTimer];

    const timer = applyTransitions([...resumedHang, advanceBy(4), pauseTimer, resumeTimer]);

    expect(timer).toMatchObject({ phase: 'prepare', remainingSec: 5 });
  });

  test('resumes a rest at its paused position', () => {
    const timer = applyTransitions([advanceBy(50), pauseTimer, resumeTimer]);

    expect(timer).toMatchObject({ phase: 'setRest', remainingSec: 150 });
  });
});

describe('skipping', () => {
  test('moves a rest to its last 10 s', () => {
    expect(applyTransitions([advanceBy(50), skipSegment])).toMatchObject({
      phase: 'setRest',
      remainingSec: 10,
    });
  });

  test.each([
    ['Prepare', 0, 10],
    ['a hang', 12, 8],
    ['the last 10 s of a rest', 194, 6],
  ])('does nothing in %s', (_, elapsedSec, expectedRemainingSec) => {
    expect(applyTransitions([advanceBy(elapsedSec), skipSegment]).remainingSec).toBe(
      expectedRemainingSec,
    );
  });

  test('moves a guided step to the next one', () => {
    expect(applyTransitions([skipSegment], buildWarmUpTimeline()).segment.stepId).toBe('shoulders');
  });

  test('finishes a rest that no hang follows', () => {
    const timeline = [{ phase: 'setRest', durationSec: 300 }];

    expect(applyTransitions([skipSegment], timeline).status).toBe('finished');
  });
});

describe('stopping', () => {
  test('does not count the hang in progress', () => {
    expect(applyTransitions([advanceBy(209), stopTimer])).toMatchObject({
      status: 'stopped',
      completedHangCount: 1,
    });
  });

  test.each([pauseTimer, resumeTimer, skipSegment, confirmHangs, repeatHangs])(
    'is not undone by %p',
    (transition) => {
      expect(applyTransitions([advanceBy(50), stopTimer, transition])).toMatchObject({
        status: 'stopped',
        elapsedMs: 50_000,
      });
    },
  );
});

describe('time in the background', () => {
  const TWO_UNCONFIRMED_HANGS = [advanceBy(20), advanceInBackgroundBy(400)];

  test('lets a hang that had already begun end without a question', () => {
    const timer = applyTransitions([advanceBy(15), advanceInBackgroundBy(30)]);

    expect(timer).toMatchObject({ status: 'running', completedHangCount: 1 });
  });

  test('does not move a paused timer', () => {
    const timer = applyTransitions([advanceBy(20), pauseTimer, advanceInBackgroundBy(400)]);

    expect(timer).toMatchObject({ status: 'paused', remainingSec: 180 });
  });

  test('asks about the hangs that began in it', () => {
    expect(applyTransitions(TWO_UNCONFIRMED_HANGS)).toMatchObject({
      status: 'confirming',
      unconfirmedHangCount: 2,
    });
  });

  test('asks about a paused hang that resumed in it', () => {
    const timer = applyTransitions([
      advanceBy(12),
      pauseTimer,
      resumeTimer,
      advanceInBackgroundBy(30),
    ]);

    expect(timer).toMatchObject({ unconfirmedHangCount: 1, completedHangCount: 0 });
  });

  test('does not count unconfirmed hangs when the timer is stopped', () => {
    expect(applyTransitions([...TWO_UNCONFIRMED_HANGS, stopTimer]).completedSets).toBe(1);
  });

  test('asks again when a closed question is resumed', () => {
    expect(applyTransitions([...TWO_UNCONFIRMED_HANGS, pauseTimer, resumeTimer]).status).toBe(
      'confirming',
    );
  });

  test('continues from the current time when the hangs are confirmed', () => {
    const timer = applyTransitions([...TWO_UNCONFIRMED_HANGS, confirmHangs]);

    expect(timer).toMatchObject({ status: 'running', completedSets: 3, remainingSec: 160 });
  });

  test('completes a confirmed hang that was still in progress', () => {
    const timer = applyTransitions([advanceBy(20), advanceInBackgroundBy(188), confirmHangs]);

    expect(timer).toMatchObject({ completedSets: 2, phase: 'setRest', remainingSec: 180 });
  });

  test('gives a full Prepare when a hang is 2 s away after confirming', () => {
    const timer = applyTransitions([advanceBy(20), advanceInBackgroundBy(368), confirmHangs]);

    expect(timer).toMatchObject({ completedSets: 2, phase: 'prepare', remainingSec: 10 });
  });

  test('finishes when every remaining hang is confirmed', () => {
    const timer = applyTransitions([advanceBy(20), advanceInBackgroundBy(1200), confirmHangs]);

    expect(timer).toMatchObject({ status: 'finished', completedSets: 5 });
  });

  test('goes back to a Prepare before the first unconfirmed hang', () => {
    const timer = applyTransitions([...TWO_UNCONFIRMED_HANGS, repeatHangs]);

    expect(timer).toMatchObject({ phase: 'prepare', remainingSec: 10, segment: { setIndex: 1 } });
  });
});
