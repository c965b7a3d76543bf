import { screen } from '@testing-library/react-native';
import { expectHeading } from '../helpers/entitlementSteps';
import { doublePressButton, enterText, pressButton, pressControl } from '../helpers/renderApp';
import { readProfile, renderSettings } from '../helpers/settingsSteps';
import { failWrites, readProtocolState } from '../helpers/testContext';

async function enterBodyWeight(text) {
  await pressButton(/^Body weight/);
  await enterText('Your weight', text);
}

async function selectUnits(unitName) {
  await pressButton(/^Units/);
  await pressControl('radio', unitName);
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['Equipment, Pulley', 'Equipment'],
  ['Training days, Mon, Wed, Fri', 'Training days'],
  ['Retest baseline, 2 days ago', 'Retest'],
  ['Back up and export', 'Back up and export'],
  ['Restore a backup', 'Restore a backup'],
  ['Delete all data', 'Delete all data'],
  ['Terms', 'Terms'],
  ['Privacy', 'Privacy'],
])('the row "%s" opens %s', async (rowName, expectedHeading) => {
  await renderSettings();

  await pressButton(rowName);

  expectHeading(expectedHeading);
});

describe('body weight', () => {
  test('previews the same total with a new added load', async () => {
    await renderSettings();

    await enterBodyWeight('65');

    expect(screen.getByText('67.0 kg total (+2 kg added)')).toBeOnTheScreen();
  });

  test.each(['65,3', '65.3'])('saves %s without rounding it', async (text) => {
    await renderSettings();
    await enterBodyWeight(text);

    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Body weight, 65.3 kg' })).toBeOnTheScreen();
  });

  test('leaves the total load unchanged', async () => {
    const context = await renderSettings();
    await enterBodyWeight('65');

    await pressButton('Save');

    expect(await readProtocolState(context, 'max')).toMatchObject({ loadKg: 67 });
  });

  test.each([
    ['6,5,5', 'Enter a number, such as 70.0.'],
    ['29.9', 'Enter a value from 30 to 200.'],
    ['200.1', 'Enter a value from 30 to 200.'],
  ])('refuses %s with a message', async (text, expectedMessage) => {
    await renderSettings();

    await enterBodyWeight(text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('writes once on a double tap', async () => {
    const context = await renderSettings();
    await enterBodyWeight('65');
    const runStatement = jest.spyOn(await context.sqlite.openConnection(), 'runAsync');

    await doublePressButton('Save');

    expect(runStatement).toHaveBeenCalledTimes(1);
  });

  test('shows an error and keeps the input when the write fails', async () => {
    const context = await renderSettings();
    await enterBodyWeight('65');
    failWrites(context);

    await pressButton('Save');

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('65')).toBeOnTheScreen();
  });
});

describe('units', () => {
  test('shows body weight in pounds', async () => {
    await renderSettings();

    await selectUnits('Pounds');

    expect(screen.getByRole('button', { name: 'Body weight, 154.3 lb' })).toBeOnTheScreen();
  });

  test('keeps 155 lb through ten switches and a save', async () => {
    await renderSettings({ profile: { units: 'lb' } });
    await enterBodyWeight('155');
    await pressButton('Save');

    for (let roundTripCount = 0; roundTripCount < 5; roundTripCount += 1) {
      await selectUnits('Kilograms');
      await selectUnits('Pounds');
    }
    await pressButton(/^Body weight/);
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Body weight, 155.0 lb' })).toBeOnTheScreen();
  });
});

describe('retest', () => {
  test.each([
    ['low-readiness', 'Not today: your readiness is low.'],
    ['active-tweak', "Paused until your tweak's pain is below 4."],
    ['warning-signs', 'Paused while your tweak has warning signs.'],
  ])('is unavailable with its reason in scenario %s', async (scenario, expectedReason) => {
    await renderSettings({ scenario });

    expect(screen.getByRole('button', { name: 'Retest baseline' })).toBeDisabled();
    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  });

  test('asks for confirmation on a hard day', async () => {
    await renderSettings({ scenario: 'new-plan' });

    await pressButton('Retest baseline, Today');

    expectHeading('Two hard efforts close together');
  });

  test('shows the age of an older baseline in weeks', async () => {
    await renderSettings({ scenario: 'plateau' });

    expect(screen.getByRole('button', { name: 'Retest baseline, 4 weeks ago' })).toBeOnTheScreen();
  });
});

describe('timer sounds', () => {
  test('stores the switch', async () => {
    const context = await renderSettings();

    await pressControl('switch', 'Timer sounds');

    expect(await readProfile(context)).toMatchObject({ isSoundEnabled: false });
  });

  test('stays on when the write fails', async () => {
    const context = await renderSettings();
    failWrites(context);

    await pressControl('switch', 'Timer sounds');

    expect(screen.getByRole('switch', { name: 'Timer sounds' })).toBeChecked();
  });
});

describe('manage subscription', () => {
  test("opens the store's page for the subscribed product", async () => {
    const { entitlements } = await renderSettings();
    const openManagement = jest.spyOn(entitlements, 'openManagement');

    await pressButton('Manage subscription, Yearly');

    expect(openManagement).toHaveBeenCalledWith('twentymil_yearly');
  });

  test('says where to look when the page does not open', async () => {
    const { entitlements } = await renderSettings();
    jest.spyOn(entitlements, 'openManagement').mockRejectedValue(new Error('no activity found'));

    await pressButton(/^Manage subscription/);

    expect(screen.getByText(/Subscriptions in your Google Play account/)).toBeOnTheScreen();
  });
});
