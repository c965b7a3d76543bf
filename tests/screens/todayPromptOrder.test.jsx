import { screen } from '@testing-library/react-native';
import { createSamplePlan, runSession, shiftContext } from '../../dev/scenarios/actions';
import { saveCheckIn } from '../../services/checkIns';
import { beginSession } from '../../services/sessions';
import { advanceTime, launchApp, pressButton } from '../helpers/renderApp';
import { createTestContext, readProtocolState } from '../helpers/testContext';

const PROMPT_TITLES =
  /^(Session interrupted|One session to rate|Ease back in|Break the plateau|Hard days close together)$/;

function listPromptTitles() {
  return screen.queryAllByText(PROMPT_TITLES).map((element) => element.props.children);
}

/** Max Strength is due today, and both it and Capacity have stalled for four sessions. */
async function createStalledContext() {
  const context = await createTestContext({ scenario: 'subscribed' });
  await createSamplePlan(context, { ageDays: 30 });
  for (const dayOffset of [-28, -21, -14, -7]) {
    await runSession(shiftContext(context, dayOffset), { protocolId: 'max', rpe: 8 });
    await runSession(shiftContext(context, dayOffset + 4), { protocolId: 'capacity', rpe: 6 });
  }
  return context;
}

describe('with a suggestion and a hard session yesterday', () => {
  test('the notice after a kill is the only prompt', async () => {
    const context = await createStalledContext();
    await runSession(shiftContext(context, -1), { protocolId: 'power', rpe: 8 });
    await beginSession(context, { protocolId: 'power' });

    await launchApp(context);

    expect(listPromptTitles()).toEqual(['Session interrupted']);
  });

  test('a pending RPE is the only prompt', async () => {
    const context = await createStalledContext();
    await runSession(shiftContext(context, -1), { protocolId: 'power' });

    await launchApp(context);

    expect(listPromptTitles()).toEqual(['One session to rate']);
  });

  test('the suggestion is otherwise the only prompt', async () => {
    const context = await createStalledContext();
    await runSession(shiftContext(context, -1), { protocolId: 'power', rpe: 8 });

    await launchApp(context);

    expect(listPromptTitles()).toEqual(['Break the plateau']);
  });

  test('the hard-days notice follows the last suggestion', async () => {
    const context = await createTestContext({ scenario: 'plateau' });
    await runSession(shiftContext(context, -1), { protocolId: 'power', rpe: 8 });
    await launchApp(context);

    await pressButton('No thanks');

    expect(listPromptTitles()).toEqual(['Hard days close together']);
  });
});

test("no suggestion shows until today's session is rated", async () => {
  const context = await createStalledContext();
  await runSession(context, { protocolId: 'power' });

  await launchApp(context);

  expect(listPromptTitles()).toEqual([]);
});

test('the layoff suggestion comes before an RPE that has been pending since', async () => {
  const context = await createTestContext({ scenario: 'layoff' });
  await runSession(shiftContext(context, -15), { protocolId: 'power' });

  await launchApp(context);

  expect(listPromptTitles()).toEqual(['Ease back in']);
});

test('a pending RPE does not name hidden Max Strength', async () => {
  const context = await createTestContext();
  await runSession(shiftContext(context, -1), { protocolId: 'max' });
  await saveCheckIn(context, { soreness: 5, sleep: 1, energy: 1 });

  await launchApp(context);

  expect(screen.getByText(/^You did Heavy hangs yesterday/)).toBeOnTheScreen();
});

describe('a queued suggestion', () => {
  test.each([
    ['ignores the second tap of a slow double tap', 500, 10],
    ['accepts a later tap', 700, 12],
  ])('%s', async (_, delayMs, expectedHangSec) => {
    const context = await createStalledContext();
    await launchApp(context);
    await pressButton('Go up one step');
    await advanceTime(delayMs);

    await pressButton('Go up one step');

    expect((await readProtocolState(context, 'capacity')).hangSec).toBe(expectedHangSec);
  });

  test('ignores the second tap of a double tap on the notice after a kill', async () => {
    const context = await createStalledContext();
    await beginSession(context, { protocolId: 'power' });
    await launchApp(context);
    await pressButton('Keep my previous numbers');
    await advanceTime(500);

    await pressButton('Go up one step');

    expect((await readProtocolState(context, 'max')).loadKg).toBe(67);
  });
});
