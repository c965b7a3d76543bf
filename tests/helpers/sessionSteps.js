import { createSamplePlan, runSession } from '../../dev/scenarios/actions';
import { adjustProtocol } from '../../services/adjustments';
import { enterText, launchApp, pressButton, pressControl } from './renderApp';
import { createTestContext } from './testContext';
import { longPressTimer, runTimerFor } from './timerSteps';

const PREPARE_SEC = 10;
const MAX_HANG_SEC = 10;
const SET_REST_SEC = 180;

/** Launches on an unrated session, after setting its protocol to `values`, and opens RPE entry. */
export async function renderRpeEntry({ protocolId = 'power', values = {}, profile } = {}) {
  const context = await createTestContext({ scenario: 'subscribed' });
  await createSamplePlan(context, { dueProtocolId: protocolId, profile });
  await adjustProtocol(context, { protocolId, values });
  await runSession(context, { protocolId });
  await launchApp(context);
  await pressButton('Rate session');
  return context;
}

export function selectRpe(rpe) {
  return pressControl('radio', new RegExp(`^RPE ${rpe},`));
}

export async function saveRpe(rpe) {
  await selectRpe(rpe);
  await pressButton('Save session');
}

export function openActualResults() {
  return pressButton(/Change what you did/);
}

export async function enterActualResult(label, text) {
  await openActualResults();
  await enterText(label, text);
  await pressButton('Done');
}

/** Starts Max Strength from Today, and ends it in the rest that follows set `completedSets`. */
export async function abandonMaxSession(completedSets) {
  await pressButton('Start');
  for (let setIndex = 0; setIndex < completedSets; setIndex += 1) {
    await runTimerFor(setIndex === 0 ? PREPARE_SEC : SET_REST_SEC);
    await runTimerFor(MAX_HANG_SEC);
  }
  await longPressTimer();
}
