import { act, fireEvent, screen } from '@testing-library/react-native';
import { selectRatings } from '../helpers/checkInSteps';
import {
  advanceTime,
  doublePressButton,
  pressButton,
  pressControl,
  renderApp,
} from '../helpers/renderApp';
import { renderSettings } from '../helpers/settingsSteps';

const WRITE_DELAY_MS = 5000;

async function delayWrites(context) {
  const connection = await context.sqlite.openConnection();
  const { withTransactionAsync } = connection;
  connection.withTransactionAsync = async (task) => {
    await new Promise((resolve) => setTimeout(resolve, WRITE_DELAY_MS));
    await withTransactionAsync(task);
  };
}

function getHeading(name) {
  return screen.getByRole('heading', { name });
}

/** Sends the native event with which a transition to the screen named `title` starts. */
function startTransition(title) {
  fireEvent(getHeading(title), 'willAppear');
}

test('a double tap on Back closes one screen', async () => {
  await renderSettings();
  await pressButton(/^Equipment/);

  await doublePressButton('Back');

  expect(getHeading('Settings')).toBeOnTheScreen();
});

test('a screen ignores a tap at the start of its transition', async () => {
  await renderSettings();
  startTransition('Settings');

  await pressButton('Back');

  expect(getHeading('Settings')).toBeOnTheScreen();
});

test('a screen accepts a tap 300 ms after its transition started', async () => {
  await renderSettings();
  startTransition('Settings');
  await advanceTime(300);

  await pressButton('Back');

  expect(getHeading('Today')).toBeOnTheScreen();
});

test('a write that finishes after its screen closed does not navigate', async () => {
  const context = await renderSettings();
  await pressButton(/^Equipment/);
  await pressControl('radio', 'Feet on a bathroom scale');
  await delayWrites(context);
  await pressButton('Save');
  await pressButton('Back');
  await pressButton('Discard');

  await advanceTime(WRITE_DELAY_MS);

  expect(getHeading('Settings')).toBeOnTheScreen();
});

test('a write that finishes under another screen closes only its own screen', async () => {
  const context = await renderApp();
  await pressButton('Check in');
  await selectRatings({ soreness: 1, sleep: 5, energy: 5 });
  await delayWrites(context);
  await pressButton('Save check-in');
  await pressButton('How readiness works');

  await advanceTime(WRITE_DELAY_MS);
  await pressButton('Back');

  expect(getHeading('Today')).toBeOnTheScreen();
});

test.each(['Keep my data', 'Close'])('"%s" does not cancel a busy confirmation', async (name) => {
  const context = await renderSettings();
  await pressButton('Delete all data');
  await pressButton('Delete all data');
  await delayWrites(context);
  await pressButton('Delete everything');

  await pressButton(name);

  expect(screen.getByRole('button', { name: 'Delete everything' })).toBeBusy();
});

describe('a sheet that is open when a reminder is tapped', () => {
  beforeEach(async () => {
    const context = await renderSettings();
    await pressButton(/^Units/);
    act(() => context.reminders.tapReminder());
    await advanceTime();
  });

  test('is hidden during the check-in', () => {
    expect(screen.queryByLabelText('Close', { includeHiddenElements: true })).toBeNull();
  });

  test('returns after the check-in', async () => {
    await pressButton('Back');

    expect(getHeading('Units')).toBeOnTheScreen();
  });
});
