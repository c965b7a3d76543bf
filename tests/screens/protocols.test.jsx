import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen } from '@testing-library/react-native';
import { adjustProtocol } from '../../services/adjustments';
import {
  advanceTime,
  doublePressButton,
  launchApp,
  pressButton,
  renderApp,
} from '../helpers/renderApp';
import { createTestContext, readRecords } from '../helpers/testContext';
import { runTimerFor } from '../helpers/timerSteps';

async function renderProtocols(scenario) {
  const context = await renderApp({ scenario });
  await pressButton('Protocols');
  return context;
}

async function renderMaxDetail(scenario) {
  await renderProtocols(scenario);
  await pressButton('Details and changes of Max Strength');
}

describe('the list', () => {
  test('shows the current load of each protocol', async () => {
    await renderProtocols('training-day');

    expect(screen.getByText('67.0 kg total (−3 kg assisted)')).toBeOnTheScreen();
    expect(screen.getByText('50.5 kg total (−19.5 kg assisted)')).toBeOnTheScreen();
    expect(screen.getByText('33.5 kg total (−36.5 kg assisted)')).toBeOnTheScreen();
  });

  test('starts a protocol as an extra session', async () => {
    const context = await renderProtocols('training-day');

    await pressButton('Start Capacity');
    await runTimerFor(11);

    expect((await readRecords(context)).Session).toMatchObject([
      { protocolId: 'capacity', plannedDate: null },
    ]);
  });

  test('stores one session after a double tap on Start', async () => {
    const context = await renderProtocols('training-day');

    await doublePressButton('Start Capacity');
    await runTimerFor(11);

    expect((await readRecords(context)).Session).toHaveLength(1);
  });

  test('starts a warm-up', async () => {
    await renderProtocols('training-day');

    await pressButton('Warm up for Capacity');

    expect(screen.getByRole('timer')).toBeOnTheScreen();
  });

  test('stores no session for a warm-up', async () => {
    const context = await renderProtocols('training-day');

    await pressButton('Warm up for Capacity');
    await runTimerFor(11);

    expect((await readRecords(context)).Session).toEqual([]);
  });

  test('asks before a session on a rest day', async () => {
    await renderProtocols('low-readiness');

    await pressButton('Start Capacity');

    expect(screen.getByRole('heading', { name: 'Rest is recommended today' })).toBeOnTheScreen();
  });
});

describe('hidden Max Strength', () => {
  test.each([
    ['low-readiness', /readiness is below 40/],
    ['active-tweak', /tweak hurts 4 or more/],
    ['warning-signs', /tweak has warning signs/],
  ])('says why it is paused with %s', async (scenario, expectedReason) => {
    await renderProtocols(scenario);

    expect(screen.getByText('Max Strength is paused')).toBeOnTheScreen();
    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  });

  test('cannot be started', async () => {
    await renderProtocols('low-readiness');

    expect(screen.queryByRole('button', { name: /^(Start|Warm up for) Max Strength/ })).toBeNull();
  });

  test('keeps its Why page', async () => {
    await renderProtocols('low-readiness');

    await pressButton('Why Max Strength');

    expect(screen.getByRole('heading', { name: 'What it trains' })).toBeOnTheScreen();
  });
});

describe("a protocol's page", () => {
  test('shows the next step', async () => {
    await renderMaxDetail('training-day');

    expect(screen.getByLabelText('Load: from 67.0 kg to 69.0 kg')).toBeOnTheScreen();
  });

  test('counts consecutive holds', async () => {
    await renderMaxDetail('plateau');

    expect(screen.getByText('Same for 4 sessions')).toBeOnTheScreen();
  });

  test('says so when nothing has changed', async () => {
    await renderMaxDetail('training-day');

    expect(screen.getByText(/^Nothing has changed yet/)).toBeOnTheScreen();
  });

  test('lists a change with its date and reason', async () => {
    await renderMaxDetail('active-tweak');

    expect(screen.getByRole('button', { name: /^Load came down/ })).toHaveAccessibleName(
      'Load came down. Sat 9 Jan. From 67.0 kg to 60.5 kg. You logged a tweak, which eases every load.',
    );
  });

  test.each([
    ['done-today', /^Load went up/, 'What it changed'],
    ['active-tweak', /^Load came down/, 'Left ring finger, A2'],
  ])('opens the record behind a change with %s', async (scenario, rowName, expectedHeading) => {
    await renderMaxDetail(scenario);

    await pressButton(rowName);

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });

  test('loads older changes only at the end of the list', async () => {
    const context = await createTestContext();
    for (let load = 11; load <= 60; load += 1) {
      await adjustProtocol(context, { protocolId: 'max', values: { load } });
    }
    await launchApp(context);
    await pressButton('Protocols');
    await pressButton('Details and changes of Max Strength');
    const list = screen.UNSAFE_getByType(FlashList);
    expect(list.props.data).toHaveLength(40);

    fireEvent(list, 'endReached');
    await advanceTime();

    expect(list.props.data).toHaveLength(50);
  });
});
