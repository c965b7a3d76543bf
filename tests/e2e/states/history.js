import { pressButton, pressControl } from '../preview';

function createHistoryState(name, { scenario, filterName = 'All', expectedText }) {
  async function prepareState(page) {
    await pressButton(page, 'History');
    await pressControl(page, 'radio', filterName);
  }
  return { name: `history-${name}`, options: { scenario }, prepareState, expectedText };
}

export default [
  createHistoryState('all', { scenario: 'six-months', expectedText: 'Soreness' }),
  createHistoryState('sessions', {
    scenario: 'six-months',
    filterName: 'Sessions',
    expectedText: 'RPE',
  }),
  createHistoryState('tweaks', {
    scenario: 'one-year',
    filterName: 'Tweaks',
    expectedText: 'Resolved after',
  }),
  createHistoryState('pounds', { scenario: 'extreme-values', expectedText: 'Right little finger' }),
  createHistoryState('no-sessions', { scenario: 'new-plan', expectedText: 'No sessions yet' }),
  createHistoryState('no-check-ins', {
    scenario: 'new-plan',
    filterName: 'Check-ins',
    expectedText: 'No check-ins yet',
  }),
  createHistoryState('no-tweaks', {
    scenario: 'new-plan',
    filterName: 'Tweaks',
    expectedText: 'No tweaks',
  }),
];
