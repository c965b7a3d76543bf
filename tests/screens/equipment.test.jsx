import { screen } from '@testing-library/react-native';
import { FINISHED_DRAFT, renderFirstTest } from '../helpers/baselineSteps';
import { openSettingsRow } from '../helpers/dataSteps';
import {
  doublePressButton,
  pressAndroidBack,
  pressButton,
  pressControl,
  renderApp,
} from '../helpers/renderApp';
import { failWrites } from '../helpers/testContext';

describe('Equipment', () => {
  async function renderEditedEquipment() {
    const context = await renderApp({ scenario: 'power-day' });
    await openSettingsRow(/^Equipment/);
    await pressControl('radio', 'Feet on a bathroom scale');
    await pressControl('radio', '2.5 kg');
    return context;
  }

  test('saving changes the set-up sentence on Today', async () => {
    await renderEditedEquipment();

    await pressButton('Save');
    await pressAndroidBack();

    expect(screen.getByText('Pull until the scale reads 20 kg.')).toBeOnTheScreen();
  });

  test('Back asks before it drops a change', async () => {
    await renderEditedEquipment();

    await pressAndroidBack();

    expect(screen.getByRole('heading', { name: 'Leave without saving?' })).toBeOnTheScreen();
  });

  test('a double tap on Save goes back one screen', async () => {
    await renderEditedEquipment();

    await doublePressButton('Save');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  test('a failed write shows an error and keeps the choices', async () => {
    failWrites(await renderEditedEquipment());

    await pressButton('Save');

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: '2.5 kg' })).toBeChecked();
  });
});

describe('the set-up guide', () => {
  test.each([
    ['Hang 10 kg on the pulley.', 'pulley', -10, /over two pulleys/],
    ['Pull until the scale reads 10 kg.', 'scale', -10, /on a bathroom scale/],
    ['Add 10 kg to your harness.', 'scale', 10, /slung from their harness/],
    ['Hang at body weight.', 'pulley', 0, /^A hand from the side/],
  ])(
    'leads with "%s" and its drawing',
    async (sentence, assistMethod, addedKg, expectedDrawing) => {
      await renderFirstTest({
        draft: { step: 'attemptSetup', addedKg, profileChanges: { assistMethod } },
      });

      await pressButton(new RegExp(`^${sentence}`));

      expect(screen.getByRole('heading', { name: sentence })).toBeOnTheScreen();
      expect(screen.getAllByRole('img')[0]).toHaveAccessibleName(expectedDrawing);
    },
  );

  test('says when the set-up was rounded to the weight step', async () => {
    await renderFirstTest({ profile: { weightStepKg: 2.5 }, draft: FINISHED_DRAFT });

    await pressButton('Hang 20 kg on the pulley.');

    expect(screen.getByText(/nearest you can load in steps of 2.5 kg/)).toBeOnTheScreen();
  });
});
