import { buildTimeline, calculateDurationSec } from '../../domain/timeline';
import { buildProtocolState } from '../helpers/builders';

describe('buildTimeline', () => {
  test.each([
    ['max', 780],
    ['power', 541],
    ['capacity', 850],
  ])('%s lasts %i s', (protocolId, expectedSec) => {
    expect(calculateDurationSec(buildTimeline(buildProtocolState(protocolId)))).toBe(expectedSec);
  });

  test('prepares, rests between reps and between sets, and ends on the last hang', () => {
    const timeline = buildTimeline(buildProtocolState('power', { reps: 2, sets: 2 }));

    expect(timeline.map(({ phase, durationSec }) => `${phase} ${durationSec}`)).toEqual([
      'prepare 10',
      'hang 7',
      'rest 3',
      'hang 7',
      'setRest 180',
      'hang 7',
      'rest 3',
      'hang 7',
    ]);
  });
});
