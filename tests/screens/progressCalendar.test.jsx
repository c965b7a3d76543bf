import { screen } from '@testing-library/react-native';
import { openScreenFromToday } from '../helpers/openScreen';
import { pressButton } from '../helpers/renderApp';

describe('the calendar', () => {
  test.each([
    ['resolved-tweak', 'Fri 1 Jan, Rested, Capacity'],
    ['resolved-tweak', 'Wed 6 Jan, Missed, Power Endurance'],
    ['done-today', 'Sat 9 Jan, Tested'],
    ['done-today', 'Today, Trained, Max Strength, Checked in'],
    ['done-today', 'Wed 13 Jan, Planned, Power Endurance'],
  ])('in %s has the day "%s"', async (scenario, expectedLabel) => {
    await openScreenFromToday('Progress', { scenario });

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test('counts the days of a status in its legend', async () => {
    await openScreenFromToday('Progress', { scenario: 'resolved-tweak' });

    expect(screen.getByText('Missed 2')).toBeOnTheScreen();
  });

  test('shows the previous month', async () => {
    await openScreenFromToday('Progress', { scenario: 'plateau' });

    await pressButton('Previous month');

    expect(screen.getByLabelText('Mon 14 Dec 2026, Trained, Max Strength')).toBeOnTheScreen();
  });

  test('returns to the next month', async () => {
    await openScreenFromToday('Progress', { scenario: 'plateau' });
    await pressButton('Previous month');

    await pressButton('Next month');

    expect(screen.getByRole('heading', { name: 'January 2027' })).toBeOnTheScreen();
  });

  test.each(['Previous month', 'Next month'])(
    'disables "%s" in the first month of use',
    async (name) => {
      await openScreenFromToday('Progress', { scenario: 'new-plan' });

      expect(screen.getByRole('button', { name })).toBeDisabled();
    },
  );
});

describe('the personal bests', () => {
  test.each([
    'Best baseline on 20 mm: 120%. 9 Jan 2027',
    'Heaviest Max Strength on 20 mm: 67.0 kg. 11 Jan 2027',
    'Most time on the edge: 0:50. 11 Jan 2027',
  ])('list "%s"', async (name) => {
    await openScreenFromToday('Progress', { scenario: 'done-today' });

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('open the session that set one', async () => {
    await openScreenFromToday('Progress', { scenario: 'done-today' });

    await pressButton(/^Heaviest Max Strength/);

    expect(screen.getByRole('button', { name: 'Delete session' })).toBeOnTheScreen();
  });
});
