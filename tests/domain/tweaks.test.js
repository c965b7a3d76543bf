import {
  getSymptomsOnDate,
  markTweakResolved,
  recordPain,
  recordWarningSigns,
} from '../../domain/tweaks';
import { buildTweak } from '../helpers/builders';

test('a second pain value on a date replaces the first', () => {
  const tweak = recordPain(buildTweak({ pain: 5 }), { date: '2027-01-11', pain: 3 });

  expect(tweak.painLog).toEqual([{ date: '2027-01-11', pain: 3 }]);
});

test('a pain value stays the latest after travel moves the date back', () => {
  const tweak = recordPain(buildTweak({ pain: 5 }), { date: '2027-01-10', pain: 2 });

  expect(tweak.painLog).toEqual([{ date: '2027-01-11', pain: 2 }]);
});

test('a tweak is never resolved before it started', () => {
  expect(markTweakResolved(buildTweak(), '2027-01-10').resolvedOn).toBe('2027-01-11');
});

test.each([
  ['2027-01-10', null],
  ['2027-01-12', { pain: 5, hasWarningSigns: true }],
  ['2027-01-13', { pain: 2, hasWarningSigns: true }],
  ['2027-01-15', { pain: 2, hasWarningSigns: false }],
  ['2027-01-16', null],
])('the symptoms as of %s are %j', (date, expectedSymptoms) => {
  let tweak = buildTweak({ startedOn: '2027-01-11', pain: 5, hasWarningSigns: true });
  tweak = recordPain(tweak, { date: '2027-01-13', pain: 2 });
  tweak = recordWarningSigns(tweak, { date: '2027-01-14', hasWarningSigns: false });
  tweak = markTweakResolved(tweak, '2027-01-15');

  expect(getSymptomsOnDate(tweak, date)).toEqual(expectedSymptoms);
});
