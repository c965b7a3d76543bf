import { listStartConfirmations } from '../../domain/sessionStart';

const RESTED_FACTS = {
  isHard: true,
  restRecommendation: null,
  lastHardDate: '2027-01-09',
  currentDate: '2027-01-11',
};

test.each([
  ['two days after a hard day', {}, []],
  ['the day after a hard day', { lastHardDate: '2027-01-10' }, ['consecutiveHardDays']],
  ['on a hard day', { lastHardDate: '2027-01-11' }, ['consecutiveHardDays']],
  ['Capacity on a hard day', { lastHardDate: '2027-01-11', isHard: false }, []],
  ['on a rest day', { restRecommendation: { reason: 'readiness' } }, ['restOverride']],
  [
    'with warning signs',
    { restRecommendation: { reason: 'warningSigns' } },
    ['restOverride', 'warningSigns'],
  ],
])('lists the confirmations for starting %s', (_, overrides, expectedConfirmations) => {
  expect(listStartConfirmations({ ...RESTED_FACTS, ...overrides })).toEqual(expectedConfirmations);
});
