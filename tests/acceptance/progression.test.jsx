import { screen } from '@testing-library/react-native';
import { buildProtocolState } from '../helpers/builders';
import { pressButton, renderApp } from '../helpers/renderApp';
import { saveRpe } from '../helpers/sessionSteps';
import { readProtocolState, readRecords } from '../helpers/testContext';
import { runTimerToEnd } from '../helpers/timerSteps';

async function runPlannedSession({ scenario, rpe }) {
  const context = await renderApp({ scenario });
  await pressButton('Start');
  await runTimerToEnd();
  await saveRpe(rpe);
  return context;
}

test('check 5: RPE 5 on Power Endurance raises only the load by 2 kg, and reps come next', async () => {
  const context = await runPlannedSession({ scenario: 'power-day', rpe: 5 });

  expect(screen.getByLabelText('Load: from 50.5 kg to 52.5 kg')).toBeOnTheScreen();
  expect(await readProtocolState(context, 'power')).toEqual(
    buildProtocolState('power', { loadKg: 52.5, nextVariable: 'reps' }),
  );
});

test('check 6: RPE 8 on Max Strength records a hold and changes only stallCount', async () => {
  const context = await runPlannedSession({ scenario: 'training-day', rpe: 8 });

  expect((await readRecords(context)).ProgressionChange).toMatchObject([
    { sessionId: 1, variable: 'load', from: 67, to: 67, reason: 'hold' },
  ]);
  expect(await readProtocolState(context, 'max')).toEqual(
    buildProtocolState('max', { stallCount: 1 }),
  );
});
