import { screen } from '@testing-library/react-native';
import {
  doublePressButton,
  emitLifecycleEvent,
  enterText,
  pressAndroidBack,
  pressButton,
  pressControl,
  renderApp,
} from '../helpers/renderApp';
import {
  abandonMaxSession,
  enterActualResult,
  openActualResults,
  renderRpeEntry,
  saveRpe,
  selectRpe,
} from '../helpers/sessionSteps';
import { failWrites, readProtocolState, readRecords } from '../helpers/testContext';

async function readSession(context) {
  return (await readRecords(context)).Session[0];
}

describe('the rating', () => {
  test('offers eleven values', async () => {
    await renderRpeEntry();

    expect(screen.getAllByRole('radio')).toHaveLength(11);
  });

  test.each([
    ['power', 'RPE 8, Very hard, your target'],
    ['capacity', 'RPE 6, Solid, your target'],
  ])('marks the target of %s', async (protocolId, expectedName) => {
    await renderRpeEntry({ protocolId });

    expect(screen.getByRole('radio', { name: /your target/ })).toHaveAccessibleName(expectedName);
  });

  test('explains the selected value', async () => {
    await renderRpeEntry();

    await selectRpe(8);

    expect(screen.getByText('8: you had about 3 s left in the last hang.')).toBeOnTheScreen();
  });

  test('is required for a completed session', async () => {
    await renderRpeEntry();

    expect(screen.getByRole('button', { name: 'Save session' })).toBeDisabled();
    expect(screen.queryByRole('button', { name: 'Skip the rating' })).toBeNull();
  });

  test('can be 0', async () => {
    const context = await renderRpeEntry();

    await saveRpe(0);

    expect((await readSession(context)).rpe).toBe(0);
  });

  test('advances once after a double tap on Save', async () => {
    const context = await renderRpeEntry();
    await selectRpe(5);

    await doublePressButton('Save session');

    expect((await readRecords(context)).ProgressionChange).toMatchObject([
      { from: 50.5, to: 52.5 },
    ]);
  });

  test('stays selected under an error when the write fails', async () => {
    const context = await renderRpeEntry();
    failWrites(context);

    await saveRpe(5);

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /^RPE 5,/ })).toBeChecked();
  });

  test('reaches its result when the subscription expires meanwhile', async () => {
    const context = await renderRpeEntry();
    context.entitlements.updateSettings({ state: 'expired' });
    await emitLifecycleEvent(context, 'foreground');

    await saveRpe(5);

    expect(screen.getByRole('heading', { name: 'Load goes up' })).toBeOnTheScreen();
  });
});

describe('actual results', () => {
  test('are prefilled with the set-up', async () => {
    await renderRpeEntry();

    expect(screen.getByText('18 of 18 hangs at −19.5 kg assisted')).toBeOnTheScreen();
  });

  test.each([
    ['Missed hangs', '2', { missedHangs: 2 }],
    ['Removed weight', '22,5', { actualLoadKg: 47.5 }],
    ['Note', 'Humid today', { note: 'Humid today' }],
  ])('store %s entered as %s', async (label, text, expectedFields) => {
    const context = await renderRpeEntry();
    await enterActualResult(label, text);

    await saveRpe(8);

    expect(await readSession(context)).toMatchObject(expectedFields);
  });

  test('switch from removed to added weight without a sign', async () => {
    await renderRpeEntry({ protocolId: 'max' });
    await openActualResults();

    await pressControl('radio', 'Weight added');

    expect(screen.getByText('73.0 kg total')).toBeOnTheScreen();
  });

  test('stay on removed weight when an invalid load is reopened', async () => {
    await renderRpeEntry();
    await openActualResults();
    await enterText('Removed weight', '');
    await pressButton('Close');

    await openActualResults();

    expect(screen.getByRole('radio', { name: 'Weight removed' })).toBeChecked();
  });

  test('step by a pound in pounds', async () => {
    await renderRpeEntry({ profile: { units: 'lb' } });
    await openActualResults();

    await pressButton('Increase Removed weight');

    expect(screen.getByLabelText('Removed weight')).toHaveDisplayValue('44.0');
  });

  test.each([
    ['Missed hangs', '19', 'Enter a value from 0 to 18.'],
    ['Removed weight', '70', 'Enter a value from 0 to 67.5.'],
  ])('refuse %s of %s at the field', async (label, text, expectedMessage) => {
    await renderRpeEntry();
    await openActualResults();

    await enterText(label, text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test.each([
    ['Missed hangs', ''],
    ['Removed weight', '6,5,5'],
    ['Note', 'x'.repeat(2001)],
  ])('block Save while %s is invalid', async (label, text) => {
    await renderRpeEntry();
    await selectRpe(8);
    await openActualResults();
    await enterText(label, text);

    await pressButton('Close');

    expect(screen.getByText('Something here needs fixing')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save session' })).toBeDisabled();
  });
});

describe('a session ended after 3 of 5 sets', () => {
  test('is titled as ended early', async () => {
    await renderApp();

    await abandonMaxSession(3);

    expect(screen.getByRole('heading', { name: 'Ended early' })).toBeOnTheScreen();
  });

  test('keeps the load at 67.0 kg with RPE 5', async () => {
    const context = await renderApp();
    await abandonMaxSession(3);

    await saveRpe(5);

    expect((await readProtocolState(context, 'max')).loadKg).toBe(67);
  });

  test('stores its note when the rating is skipped', async () => {
    const context = await renderApp();
    await abandonMaxSession(3);
    await enterActualResult('Note', 'The gym closed');

    await pressButton('Skip the rating');

    expect(await readSession(context)).toMatchObject({ rpe: null, note: 'The gym closed' });
  });
});

describe('Android Back', () => {
  test('returns to a Today that still asks for the rating', async () => {
    await renderRpeEntry();

    await pressAndroidBack();

    expect(screen.getByRole('button', { name: 'Rate session' })).toBeOnTheScreen();
  });

  test('asks before it drops a selected rating', async () => {
    await renderRpeEntry();
    await selectRpe(7);

    await pressAndroidBack();
    await pressButton('Keep editing');

    expect(screen.getByRole('radio', { name: /^RPE 7,/ })).toBeChecked();
  });
});
