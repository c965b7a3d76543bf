import { screen } from '@testing-library/react-native';
import {
  FINISHED_DRAFT,
  finishTest,
  pressStepAction,
  renderFirstTest,
} from '../helpers/baselineSteps';
import { doublePressButton, enterText, pressButton, pressControl } from '../helpers/renderApp';
import { failWrites, readProtocolState, readRecords } from '../helpers/testContext';

test('10 kg removed, entered without a minus key, gives Max Strength 48.0 kg', async () => {
  const context = await renderFirstTest({ draft: { step: 'attemptResult', addedKg: 0 } });
  await pressControl('radio', 'Weight removed');
  await enterText('Removed weight', '10');
  await pressButton('Held 10 s');
  await finishTest();

  await pressStepAction('Save my plan');

  const { BaselineTest } = await readRecords(context);
  expect(BaselineTest).toMatchObject([{ maxAddedKg: -10, maxPctBW: 85.7 }]);
  expect((await readProtocolState(context, 'max')).loadKg).toBe(48);
});

test('previews the load of each protocol', async () => {
  await renderFirstTest({ draft: FINISHED_DRAFT });

  expect(screen.getByText('67.0 kg total (−3 kg assisted)')).toBeOnTheScreen();
  expect(screen.getByText('50.5 kg total (−19.5 kg assisted)')).toBeOnTheScreen();
  expect(screen.getByText('33.5 kg total (−36.5 kg assisted)')).toBeOnTheScreen();
});

test('Why shows the unsaved numbers', async () => {
  await renderFirstTest({ draft: FINISHED_DRAFT });

  await pressButton('Why Max Strength');

  expect(screen.getByText(/84\.0 kg/)).toBeOnTheScreen();
});

test('stores changed training days', async () => {
  const context = await renderFirstTest({ draft: FINISHED_DRAFT });
  await pressButton('Change training days');
  await pressControl('radio', /^Sunday.*Capacity/);
  await pressButton('Done');

  await pressButton('Save my plan');

  const [plan] = (await readRecords(context)).Plan;
  expect(plan.weeklySchedule).toEqual(['capacity', 'max', null, 'power', null, 'capacity', null]);
});

test('stores the equipment answers', async () => {
  const profileChanges = { assistMethod: 'scale', weightStepKg: 2.5 };
  const context = await renderFirstTest({ draft: { ...FINISHED_DRAFT, profileChanges } });

  await pressButton('Save my plan');

  expect((await readRecords(context)).Profile).toMatchObject([profileChanges]);
});

test('a double tap on Save stores one test', async () => {
  const context = await renderFirstTest({ draft: FINISHED_DRAFT });

  await doublePressButton('Save my plan');

  expect((await readRecords(context)).BaselineTest).toHaveLength(1);
});

test('a failed write shows an error and keeps the preview', async () => {
  const context = await renderFirstTest({ draft: FINISHED_DRAFT });
  failWrites(context);

  await pressButton('Save my plan');

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Your plan' })).toBeOnTheScreen();
});
