import { screen } from '@testing-library/react-native';
import { confirmDeletion, openSettingsRow } from '../helpers/dataSteps';
import { doublePressButton, pressButton, renderApp } from '../helpers/renderApp';
import { failWrites, readRecords } from '../helpers/testContext';

describe('from Settings', () => {
  let context;

  beforeEach(async () => {
    context = await renderApp({ scenario: 'plateau' });
    await openSettingsRow(/^Delete all data/);
  });

  test('shows how many records would be deleted', () => {
    expect(screen.getByLabelText('Sessions: 4')).toBeOnTheScreen();
  });

  test('offers a backup first', async () => {
    await pressButton('Back up first');

    expect(screen.getByRole('button', { name: 'Back up now' })).toBeOnTheScreen();
  });

  test("the billing notice opens the store's subscription page", async () => {
    await pressButton(/^This does not stop billing/);

    expect(context.entitlements.managementOpenCount).toBe(1);
  });

  test('the confirmation says that billing continues', async () => {
    await pressButton('Delete all data');

    expect(screen.getByText(/billing continues until you cancel it/)).toBeOnTheScreen();
  });

  test('Keep my data deletes nothing', async () => {
    const expectedRecords = await readRecords(context);
    await pressButton('Delete all data');

    await pressButton('Keep my data');

    expect(await readRecords(context)).toEqual(expectedRecords);
  });

  test('a double tap deletes once', async () => {
    const cleanUpSpy = jest.spyOn(context.files, 'deleteCachedFiles');
    await pressButton('Delete all data');

    await doublePressButton('Delete everything');

    expect(cleanUpSpy).toHaveBeenCalledTimes(1);
  });

  test('a failed transaction says that nothing was changed', async () => {
    failWrites(context);

    await confirmDeletion();

    expect(screen.getByText(/Nothing was changed/)).toBeOnTheScreen();
  });

  test('a failed clean-up says that the log is deleted', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    jest
      .spyOn(context.reminders, 'cancelRestEnd')
      .mockRejectedValue(new Error('simulated failure'));

    await confirmDeletion();

    expect(screen.getByText(/^Your log is deleted, but/)).toBeOnTheScreen();
  });
});

describe('from the Paywall', () => {
  let context;

  beforeEach(async () => {
    context = await renderApp({ scenario: 'plateau', entitlement: { state: 'expired' } });
    await pressButton('Delete all data');
  });

  test('does not offer the Backup screen', () => {
    expect(screen.queryByRole('button', { name: 'Back up first' })).toBeNull();
  });

  test('deletes the training data', async () => {
    await confirmDeletion();

    expect(Object.values(await readRecords(context)).flat()).toEqual([]);
  });

  test('returns to the Paywall', async () => {
    await confirmDeletion();

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
  });
});
