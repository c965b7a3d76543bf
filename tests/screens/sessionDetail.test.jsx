import { screen } from '@testing-library/react-native';
import { logSampleTweak, runSession } from '../../dev/scenarios/actions';
import { doublePressButton, enterText, launchApp, pressButton } from '../helpers/renderApp';
import { enterActualResult, selectRpe } from '../helpers/sessionSteps';
import {
  createTestContext,
  failWrites,
  readProtocolState,
  readRecords,
} from '../helpers/testContext';

/** Opens a Power Endurance session with `sessionFields`, after `storeLaterData(context)` has run. */
async function renderDetail({ scenario = 'power-day', storeLaterData, ...sessionFields }) {
  const context = await createTestContext({ scenario });
  await runSession(context, { protocolId: 'power', ...sessionFields });
  await storeLaterData?.(context);
  await launchApp(context);
  await pressButton('History');
  await pressButton(/^Power Endurance/);
  return context;
}

function runCapacitySession(context) {
  return runSession(context, { protocolId: 'capacity', rpe: 6 });
}

async function editRpe(rpe) {
  await pressButton('Edit session');
  await selectRpe(rpe);
  await doublePressButton('Save changes');
}

async function deleteSession() {
  await pressButton('Delete session');
  await doublePressButton('Delete');
}

describe('the record', () => {
  test.each([
    ['the hangs held', { missedHangs: 2 }, '16 of 18'],
    ['the actual load', { actualLoadKg: 48 }, '48.0 kg total (−22 kg assisted)'],
    ['the note', { note: 'Cold fingers' }, 'Cold fingers'],
    ['an early end', { completedSets: 2 }, 'Ended early'],
    ['an override', { scenario: 'low-readiness' }, 'Trained on a rest day'],
  ])('shows %s', async (_, options, expectedText) => {
    await renderDetail({ rpe: 8, ...options });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('shows its change', async () => {
    await renderDetail({ rpe: 5 });

    expect(screen.getByLabelText('Load: from 50.5 kg to 52.5 kg')).toBeOnTheScreen();
  });

  test('explains the hold of an unrated session', async () => {
    await renderDetail({ storeLaterData: logSampleTweak });

    expect(screen.getByText(/moved on before this session was rated/)).toBeOnTheScreen();
  });

  test('leads to RPE entry while its rating is pending', async () => {
    await renderDetail({});

    await pressButton('Rate this session');

    expect(screen.getByRole('heading', { name: 'How hard was that?' })).toBeOnTheScreen();
  });
});

describe('an edit', () => {
  test('of the latest RPE replaces its change', async () => {
    await renderDetail({ rpe: 5 });

    await editRpe(10);

    expect(screen.getByLabelText('Load: from 50.5 kg to 48.5 kg')).toBeOnTheScreen();
  });

  test.each([
    ['another session', 52.5, runCapacitySession],
    ['a tweak', 47.5, logSampleTweak],
  ])('after %s leaves the load at %d kg', async (_, expectedLoadKg, storeLaterData) => {
    const context = await renderDetail({ rpe: 5, storeLaterData });

    await editRpe(10);

    expect((await readProtocolState(context, 'power')).loadKg).toBe(expectedLoadKg);
  });

  test.each([
    ['of the latest RPE', undefined, /next session was worked out again/],
    ['after another session', runCapacitySession, /Only your most recent session/],
    ['after a tweak', logSampleTweak, /has changed since the session/],
  ])('%s states its effect on the plan', async (_, storeLaterData, expectedMessage) => {
    await renderDetail({ rpe: 5, storeLaterData });

    await editRpe(10);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('that left the plan alone is not given as the reason for the old change', async () => {
    await renderDetail({ rpe: 5, storeLaterData: logSampleTweak });

    await editRpe(10);

    expect(screen.getByText(/its first result stands/)).toBeOnTheScreen();
    expect(screen.queryByText(/You rated it 10/)).toBeNull();
  });

  test('of only the note says that the plan stays', async () => {
    await renderDetail({ rpe: 5 });
    await pressButton('Edit session');
    await enterActualResult('Note', 'Felt strong');

    await pressButton('Save changes');

    expect(screen.getByText('Your plan stays as it is.')).toBeOnTheScreen();
  });

  test('of a session ended before halfway asks for no RPE', async () => {
    await renderDetail({ completedSets: 1 });

    await pressButton('Edit session');

    expect(screen.queryByRole('radio', { name: /^RPE/ })).toBeNull();
  });

  test('of a session ended before halfway can add a note', async () => {
    await renderDetail({ completedSets: 0 });
    await pressButton('Edit session');
    await enterText('Note', 'The door bell rang');

    await pressButton('Save changes');

    expect(screen.getByText('The door bell rang')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  test('returns to a History without the session', async () => {
    await renderDetail({ rpe: 5 });

    await deleteSession();

    expect(screen.getByRole('heading', { name: 'History' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Power Endurance/ })).toBeNull();
  });

  test('keeps the progression', async () => {
    const context = await renderDetail({ rpe: 5 });

    await deleteSession();

    expect((await readProtocolState(context, 'power')).loadKg).toBe(52.5);
  });

  test('can be cancelled', async () => {
    const context = await renderDetail({ rpe: 5 });
    await pressButton('Delete session');

    await pressButton('Cancel');

    expect((await readRecords(context)).Session).toHaveLength(1);
  });

  test('shows an error when the write fails', async () => {
    failWrites(await renderDetail({ rpe: 5 }));

    await deleteSession();

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  });
});
