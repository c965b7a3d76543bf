import { render, screen } from '@testing-library/react-native';
import App from '../../App';
import { beginSession, saveCompletedSets } from '../../services/sessions';
import { openSettingsRow } from '../helpers/dataSteps';
import { advanceTime, pressButton } from '../helpers/renderApp';
import { createTestContext, failWrites, readRecords } from '../helpers/testContext';

function FaultyTimePicker() {
  throw new Error('simulated render error');
}

let context;

beforeEach(async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  context = await createTestContext();
  render(<App adapters={{ ...context, TimePicker: FaultyTimePicker }} />);
  await advanceTime();
  context.splash.hide.mockClear();
  await openSettingsRow(/^Check-in reminder/);
});

test('a render error shows its own screen', () => {
  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
});

test('the screen hides the splash, which would cover an error in the first render', () => {
  expect(context.splash.hide).toHaveBeenCalled();
});

test('the screen offers a backup', async () => {
  await pressButton('Back up now');

  expect(context.files.sharedFiles).toHaveLength(1);
});

test('Back to Today opens Today', async () => {
  await pressButton('Back to Today');

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

test('Back to Today ends a running session as interrupted', async () => {
  const session = await beginSession(context, { protocolId: 'max' });
  await saveCompletedSets(context, { sessionId: session.id, completedSets: 3 });

  await pressButton('Back to Today');

  expect((await readRecords(context)).Session).toMatchObject([
    { status: 'abandoned', completedSets: 3, hasInterruptionNotice: true },
  ]);
});

test('Back to Today works when the running session cannot be ended', async () => {
  await beginSession(context, { protocolId: 'max' });
  failWrites(context);

  await pressButton('Back to Today');

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});
