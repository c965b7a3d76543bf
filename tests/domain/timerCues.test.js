import { buildTimeline } from '../../domain/timeline';
import { selectCue } from '../../domain/timerCues';
import {
  advanceTimer,
  INITIAL_TIMER_STATE,
  pauseTimer,
  resumeTimer,
} from '../../domain/timerState';
import { buildProtocolState } from '../helpers/builders';

// Prepare to 10 s, the first hang to 17 s, set 1 to 67 s, and the end at 541 s.
const TIMELINE = buildTimeline(buildProtocolState('power'));

function createStateAt(elapsedMs) {
  return advanceTimer(TIMELINE, INITIAL_TIMER_STATE, elapsedMs);
}

test.each([
  ['nothing 4 s before a hang', 5000, 6000, null],
  ['a countdown 3 s before a hang', 6000, 7000, 'countdown'],
  ['nothing twice within one second', 7000, 7400, null],
  ['the hang cue when a hang begins', 9000, 10_000, 'hang'],
  ['a cue that is 250 ms late', 9000, 10_250, 'hang'],
  ['the rest cue in place of the countdown that falls on it', 16_000, 17_000, 'rest'],
  ['the set-end cue after the last hang of a set', 66_000, 67_000, 'setEnd'],
  ['the finish cue after the last hang', 540_000, 541_000, 'finish'],
  ['only the latest of several due cues', 6000, 10_100, 'hang'],
  ['nothing for a cue that was missed by 2 s', 9000, 12_000, null],
  ['nothing after the finish', 541_000, 542_000, null],
])('selects %s', (_, previousMs, currentMs, expectedCue) => {
  expect(selectCue(TIMELINE, createStateAt(previousMs), createStateAt(currentMs))).toBe(
    expectedCue,
  );
});

test.each([12_000, 15_000])(
  'selects the hang cue when the lead-in of a hang paused at %i ms ends',
  (elapsedMs) => {
    const resumedState = resumeTimer(TIMELINE, pauseTimer(TIMELINE, createStateAt(elapsedMs)));
    const previousState = advanceTimer(TIMELINE, resumedState, 4000);
    const state = advanceTimer(TIMELINE, previousState, 1000);

    expect(selectCue(TIMELINE, previousState, state)).toBe('hang');
  },
);
