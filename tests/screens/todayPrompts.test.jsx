import { screen } from '@testing-library/react-native';
import { createSamplePlan, runSession, shiftContext } from '../../dev/scenarios/actions';
import { adjustProtocol } from '../../services/adjustments';
import { beginSession, saveCompletedSets } from '../../services/sessions';
import {
  doublePressButton,
  launchApp,
  pressButton,
  relaunchApp,
  renderApp,
} from '../helpers/renderApp';
import {
  createTestContext,
  failWrites,
  readProtocolState,
  readRecords,
} from '../helpers/testContext';

/** Launches with a baseline of `ageDays` and one session at each of `dayOffsets`. */
async function launchWithSessions({ ageDays, dayOffsets = [], protocolId = 'max', rpe = 8 }) {
  const context = await createTestContext({ scenario: 'subscribed' });
  await createSamplePlan(context, { ageDays });
  for (const dayOffset of dayOffsets) {
    await runSession(shiftContext(context, dayOffset), { protocolId, rpe });
  }
  await launchApp(context);
}

describe('a suggestion gives its reason and its numbers', () => {
  test.each([
    ['layoff', /^It is 20 days since/, 'Power Endurance: from 50.5 kg to 45.5 kg'],
    ['resolved-tweak', /Before the tweak you were at 67.0 kg/, 'Load: from 60.5 kg to 62.5 kg'],
    ['retest-due', /^Your last test is 8 weeks old/, 'Last test: 84.0 kg total'],
    ['plateau', /^Max Strength has not moved for 4 sessions/, 'Load: from 67.0 kg to 69.0 kg'],
  ])('in %s', async (scenario, expectedReason, expectedLabel) => {
    await renderApp({ scenario });

    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test('after 42 days off', async () => {
    await launchWithSessions({ ageDays: 42 });

    expect(
      screen.getByText(/20% below the loads you had then, and retest after 2/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Max Strength: from 67.0 kg to 53.5 kg')).toBeOnTheScreen();
  });

  test('after two sessions back from a long layoff', async () => {
    await launchWithSessions({ ageDays: 50, dayOffsets: [-5, -3] });

    expect(screen.getByText(/^You are training again after a long break/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Last test: 84.0 kg total')).toBeOnTheScreen();
  });

  test('when the load is above the baseline', async () => {
    const context = await createTestContext();
    await adjustProtocol(context, { protocolId: 'max', values: { load: 85 } });

    await launchApp(context);

    expect(screen.getByText(/^You now train with more than you held/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Max Strength now: 85.0 kg total')).toBeOnTheScreen();
  });

  test('after four sessions over target', async () => {
    await launchWithSessions({ ageDays: 30, dayOffsets: [-28, -21, -14, -7], rpe: 9 });

    expect(screen.getByText(/4 of the last 4 were over target/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Load: from 67.0 kg to 60.5 kg')).toBeOnTheScreen();
  });

  test('after a Capacity plateau', async () => {
    const dayOffsets = [-28, -21, -14, -7];
    await launchWithSessions({ ageDays: 30, dayOffsets, protocolId: 'capacity', rpe: 6 });

    expect(screen.getByText(/^Capacity has not moved for 4 sessions/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Hang time: from 10 s to 12 s')).toBeOnTheScreen();
  });
});

test('a retest suggestion after a hard session advises fresh fingers', async () => {
  const context = await createTestContext({ scenario: 'done-today' });
  await adjustProtocol(context, { protocolId: 'max', values: { load: 85 } });

  await launchApp(context);

  expect(screen.getByText(/Test on a day when they are fresh/)).toBeOnTheScreen();
});

describe('answering a suggestion', () => {
  test.each([
    ['layoff', 'Lower my loads', '60.5 kg total'],
    ['resolved-tweak', 'Go up one step', '62.5 kg total'],
    ['plateau', 'Go up one step', '69.0 kg total'],
  ])('in %s, "%s" changes the session to %s', async (scenario, buttonName, expectedText) => {
    await renderApp({ scenario });

    await pressButton(buttonName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByText('Suggestion')).toBeNull();
  });

  test('a double tap applies it once', async () => {
    const context = await renderApp({ scenario: 'layoff' });

    await doublePressButton('Lower my loads');

    expect((await readRecords(context)).ProgressionChange).toHaveLength(3);
  });

  test('a failed write shows an error and keeps it', async () => {
    const context = await renderApp({ scenario: 'plateau' });
    failWrites(context);

    await pressButton('Go up one step');

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByText('Break the plateau')).toBeOnTheScreen();
  });

  test('a dismissal changes no load', async () => {
    const context = await renderApp({ scenario: 'layoff' });

    await pressButton('No thanks');

    expect((await readProtocolState(context, 'max')).loadKg).toBe(67);
  });

  test('a dismissal outlasts a relaunch', async () => {
    const context = await renderApp({ scenario: 'layoff' });
    await pressButton('No thanks');

    await relaunchApp(context);

    expect(screen.queryByText('Suggestion')).toBeNull();
  });

  test('accepting a retest opens it and stores nothing', async () => {
    const context = await renderApp({ scenario: 'retest-due' });
    const expectedRecords = await readRecords(context);

    await pressButton('Retest now');

    expect(screen.getByRole('heading', { name: 'Retest' })).toBeOnTheScreen();
    expect(await readRecords(context)).toEqual(expectedRecords);
  });
});

describe('the notice after a kill', () => {
  test('reports the session and what it changed', async () => {
    await renderApp({ scenario: 'interrupted-session' });

    expect(screen.getByText(/^Max Strength stopped after 2 of 5 sets/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Load: from 67.0 kg to 65.0 kg')).toBeOnTheScreen();
  });

  test('"Keep my previous numbers" restores the load', async () => {
    await renderApp({ scenario: 'interrupted-session' });

    await pressButton('Keep my previous numbers');

    expect(screen.getByText('67.0 kg total')).toBeOnTheScreen();
    expect(screen.queryByText('Session interrupted')).toBeNull();
  });

  test('"Got it" keeps the lower load', async () => {
    await renderApp({ scenario: 'interrupted-session' });

    await pressButton('Got it');

    expect(screen.getByText('65.0 kg total')).toBeOnTheScreen();
    expect(screen.queryByText('Session interrupted')).toBeNull();
  });

  test('has nothing to restore after 3 of 5 sets', async () => {
    const context = await createTestContext();
    const session = await beginSession(context, { protocolId: 'max' });
    await saveCompletedSets(context, { sessionId: session.id, completedSets: 3 });

    await launchApp(context);

    expect(screen.getByText(/your numbers have not changed/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Keep my previous numbers' })).toBeNull();
  });
});
