import { pressButton, pressControl } from '../preview';

function createProgressState(name, { scenario, radioNames = [], expectedText }) {
  async function prepareState(page) {
    await pressButton(page, 'Progress');
    for (const radioName of radioNames) await pressControl(page, 'radio', radioName);
  }
  return { name: `progress-${name}`, options: { scenario }, prepareState, expectedText };
}

export default [
  createProgressState('three-months', { scenario: 'six-months', expectedText: 'Total load' }),
  createProgressState('four-weeks-rpe', {
    scenario: 'six-months',
    radioNames: ['4 weeks', 'Power Endurance', /^RPE/],
    expectedText: 'Target 8',
  }),
  createProgressState('one-year-volume', {
    scenario: 'one-year',
    radioNames: ['All time', 'Capacity', /^Volume/],
    expectedText: 'Low to high',
  }),
  createProgressState('ten-years', {
    scenario: 'ten-years',
    radioNames: ['All time', 'Max Strength'],
    expectedText: 'Low to high',
  }),
  createProgressState('no-sessions', {
    scenario: 'new-plan',
    expectedText: 'Complete sessions to see trends.',
  }),
  createProgressState('one-session', { scenario: 'resolved-tweak', expectedText: 'Tweak active' }),
  createProgressState('equal-values', {
    scenario: 'plateau',
    radioNames: ['4 weeks'],
    expectedText: 'No test in this period.',
  }),
  createProgressState('pounds', { scenario: 'extreme-values', expectedText: 'lb total' }),
];
