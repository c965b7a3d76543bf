import { pressButton } from '../preview';

export default [
  { name: 'today-training-day', options: { scenario: 'training-day' }, expectedText: 'Start' },
  {
    name: 'today-hard-day-confirmation',
    options: { scenario: 'new-plan' },
    prepareState: (page) => pressButton(page, 'Start'),
    expectedText: 'Two hard efforts close together',
  },
];
