import { pressButton } from '../preview';

/** A state that is reached from Protocols by pressing `buttonNames` in order. */
function createState(name, { scenario, buttonNames = [], loadText, expectedText }) {
  async function prepareState(page) {
    for (const buttonName of ['Protocols', ...buttonNames]) await pressButton(page, buttonName);
    if (loadText) await page.getByRole('textbox', { name: 'Total load' }).fill(loadText);
  }
  return { name, options: { scenario }, prepareState, expectedText };
}

function createWhyState(topic, buttonName) {
  return createState(`why-${topic}`, {
    scenario: 'six-months',
    buttonNames: [buttonName],
    expectedText: 'What the research found',
  });
}

const POWER_DETAILS = 'Details and changes of Power Endurance';

export default [
  createState('protocols-list', { scenario: 'training-day', expectedText: 'How the plan adapts' }),
  createState('protocols-paused', { scenario: 'active-tweak', expectedText: 'is paused' }),
  createState('protocols-pounds', {
    scenario: 'extreme-values',
    expectedText: 'How the plan adapts',
  }),
  createState('protocol-detail', {
    scenario: 'six-months',
    buttonNames: [POWER_DETAILS],
    expectedText: 'went up',
  }),
  createState('protocol-detail-no-changes', {
    scenario: 'training-day',
    buttonNames: ['Details and changes of Max Strength'],
    expectedText: 'Nothing has changed yet.',
  }),
  createState('protocol-adjust', {
    scenario: 'training-day',
    buttonNames: [POWER_DETAILS, 'Adjust by hand'],
    expectedText: 'Total load',
  }),
  createState('protocol-adjust-large-increase', {
    scenario: 'extreme-values',
    buttonNames: [POWER_DETAILS, 'Adjust by hand'],
    loadText: '400',
    expectedText: 'That is a big jump',
  }),
  createState('protocol-adjust-invalid', {
    scenario: 'training-day',
    buttonNames: ['Details and changes of Max Strength', 'Adjust by hand'],
    loadText: '2',
    expectedText: 'Enter a value from 5 to 350.',
  }),
  createWhyState('max', 'Why Max Strength'),
  createWhyState('power', 'Why Power Endurance'),
  createWhyState('capacity', 'Why Capacity'),
  createWhyState('readiness', 'Readiness'),
  createWhyState('progression', 'Progression'),
];
