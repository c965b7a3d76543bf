import { screen } from '@testing-library/react-native';
import { runSession } from '../../dev/scenarios/actions';
import { doublePressButton, launchApp, pressButton, renderApp } from '../helpers/renderApp';
import {
  abandonMaxSession,
  enterActualResult,
  renderRpeEntry,
  saveRpe,
} from '../helpers/sessionSteps';
import {
  createTestContext,
  failWrites,
  readProtocolState,
  readRecords,
} from '../helpers/testContext';
import { fillTweakForm } from '../helpers/tweakSteps';

/** Rates a session, by default of Power Endurance. `actualResult` is a field's label and text. */
async function renderResult({ rpe, actualResult, ...sessionOptions }) {
  const context = await renderRpeEntry(sessionOptions);
  if (actualResult) await enterActualResult(...actualResult);
  await saveRpe(rpe);
  return context;
}

const HEAVIER_LOAD = ['Removed weight', '15'];

describe('the explanation', () => {
  test.each([
    ['an easy session', { rpe: 5 }, 'Load goes up', /rated it 5 against a target of 8.*harder/],
    ['easy Capacity', { protocolId: 'capacity', rpe: 4 }, 'Longer hangs', /target of 6.*harder/],
    ['one over the target', { rpe: 9 }, 'Same again', /That is about right/],
    ['two over the target', { rpe: 10 }, 'Load eases off', /rated it 10.*easier/],
    ['missed hangs', { rpe: 5, actualResult: ['Missed hangs', '2'] }, 'Same again', /missed 2/],
    ['a lighter load', { rpe: 5, actualResult: ['Removed weight', '25'] }, 'Same again', /lighter/],
    ['the floor', { rpe: 10, values: { load: 5 } }, 'Same again', /already at its minimum/],
    [
      'every cap',
      { protocolId: 'capacity', rpe: 2, values: { hangSec: 30, reps: 10, sets: 6 } },
      'Same again',
      /rated it 2.*at its maximum/,
    ],
  ])('covers %s', async (_, options, expectedHeading, expectedReason) => {
    await renderResult(options);

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  });

  test('covers an end before halfway', async () => {
    await renderApp();

    await abandonMaxSession(2);

    expect(screen.getByLabelText('Load: from 67.0 kg to 65.0 kg')).toBeOnTheScreen();
    expect(screen.getByText(/^You stopped after 2 of 5 sets/)).toBeOnTheScreen();
  });

  test('covers an end after halfway', async () => {
    await renderApp();
    await abandonMaxSession(3);

    await saveRpe(5);

    expect(screen.getByText(/^You stopped after 3 of 5 sets. Only a finished/)).toBeOnTheScreen();
  });
});

describe('the summary', () => {
  test('gives the set-up for next time', async () => {
    await renderResult({ rpe: 5 });

    expect(screen.getByRole('button', { name: 'Hang 17.5 kg on the pulley.' })).toBeOnTheScreen();
  });

  test('leaves the changed variable out of the unchanged ones', async () => {
    await renderResult({ protocolId: 'capacity', rpe: 4 });

    expect(screen.getByLabelText('Reps: 6')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Hang time: 12 s')).toBeNull();
  });

  test('does not repeat the load of a hold among the unchanged variables', async () => {
    await renderResult({ rpe: 8 });

    expect(screen.queryByLabelText(/^Load: 50.5 kg total/)).toBeNull();
  });

  test('counts the session in the streak', async () => {
    await renderResult({ rpe: 8 });

    expect(screen.getByLabelText('Training streak: 1')).toBeOnTheScreen();
  });

  test('leaves missed hangs out of the time on the edge', async () => {
    await renderResult({ rpe: 8, actualResult: ['Missed hangs', '2'] });

    expect(screen.getByLabelText('Time on edge: 1:52')).toBeOnTheScreen();
  });

  test('shows the change in pounds', async () => {
    await renderResult({ rpe: 5, profile: { units: 'lb' } });

    expect(screen.getByLabelText('Load: from 111.3 lb to 115.7 lb')).toBeOnTheScreen();
  });

  test('names a new personal best', async () => {
    const context = await createTestContext({ scenario: 'done-today' });
    await runSession(context, { protocolId: 'max' });
    await launchApp(context);
    await pressButton('Rate session');

    await saveRpe(8);

    expect(screen.getByText('Heaviest Max Strength on 20 mm: 69.0 kg')).toBeOnTheScreen();
  });
});

describe('Keep my previous numbers', () => {
  test('reverts once after a double tap', async () => {
    const context = await renderResult({ rpe: 5 });

    await doublePressButton('Keep my previous numbers');

    expect((await readRecords(context)).ProgressionChange).toMatchObject([
      { to: 52.5, reason: 'advance' },
      { to: 50.5, reason: 'manual' },
    ]);
  });

  test('replaces the change on screen', async () => {
    await renderResult({ rpe: 5 });

    await pressButton('Keep my previous numbers');

    expect(screen.getByRole('heading', { name: 'Same again' })).toBeOnTheScreen();
  });

  test('replaces the explanation', async () => {
    await renderResult({ rpe: 5 });

    await pressButton('Keep my previous numbers');

    expect(screen.getByText('You kept your previous numbers.')).toBeOnTheScreen();
    expect(screen.queryByText(/a step harder/)).toBeNull();
  });

  test('leaves the change on screen when the write fails', async () => {
    failWrites(await renderResult({ rpe: 5 }));

    await pressButton('Keep my previous numbers');

    expect(screen.getByRole('heading', { name: 'Load goes up' })).toBeOnTheScreen();
  });

  test('is absent after a hold', async () => {
    await renderResult({ rpe: 8 });

    expect(screen.queryByRole('button', { name: 'Keep my previous numbers' })).toBeNull();
  });
});

describe('the offer to use the actual load', () => {
  test('sets the next load', async () => {
    const context = await renderResult({ rpe: 8, actualResult: HEAVIER_LOAD });

    await doublePressButton('Use 55.0 kg next time');

    expect(screen.getByLabelText('Load: from 50.5 kg to 55.0 kg')).toBeOnTheScreen();
    expect((await readProtocolState(context, 'power')).loadKg).toBe(55);
  });

  test('is gone once accepted', async () => {
    await renderResult({ rpe: 8, actualResult: HEAVIER_LOAD });

    await pressButton('Use 55.0 kg next time');

    expect(screen.queryByText('You used a different load')).toBeNull();
  });

  test('adds to a change of another variable', async () => {
    await renderResult({ protocolId: 'capacity', rpe: 4, actualResult: HEAVIER_LOAD });

    await pressButton('Use 55.0 kg next time');

    expect(screen.getByLabelText('Hang time: from 10 s to 12 s')).toBeOnTheScreen();
    expect(screen.getByLabelText('Load: from 33.5 kg to 55.0 kg')).toBeOnTheScreen();
  });
});

describe('a tweak logged after an early end', () => {
  async function logTweakAndReturn() {
    await fillTweakForm(2);
    await pressButton('Save tweak');
    await pressButton('Back');
  }

  test('is included in the next load', async () => {
    await renderApp();
    await abandonMaxSession(2);

    await logTweakAndReturn();

    expect(screen.getByLabelText('Load: from 67.0 kg to 58.5 kg')).toBeOnTheScreen();
  });

  test("is explained together with the session's own change", async () => {
    await renderApp();
    await abandonMaxSession(2);

    await logTweakAndReturn();

    expect(screen.getByText(/^You stopped after 2 of 5 sets/)).toBeOnTheScreen();
    expect(screen.getByText(/^You logged a tweak/)).toBeOnTheScreen();
  });

  test('does not bring back the explanation of a reverted change', async () => {
    await renderApp();
    await abandonMaxSession(2);
    await pressButton('Keep my previous numbers');

    await logTweakAndReturn();

    expect(screen.queryByText(/^You stopped after/)).toBeNull();
  });
});
