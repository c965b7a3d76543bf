import { screen } from '@testing-library/react-native';
import { pressButton, pressControl, renderApp } from '../helpers/renderApp';

async function renderWhy(buttonName, scenario = 'done-today') {
  const context = await renderApp({ scenario });
  await pressButton('Protocols');
  await pressButton(buttonName);
  return context;
}

test.each([
  ['Why Max Strength', /^Mundry/, 'https://doi.org/10.1038/s41598-021-92898-2'],
  ['Why Power Endurance', /^Devise/, 'https://doi.org/10.3389/fspor.2022.862782'],
  ['Why Capacity', /^Giles/, 'https://doi.org/10.1123/ijspp.2018-0809'],
  ['Readiness', /^Saw/, 'https://doi.org/10.1136/bjsports-2015-094758'],
  ['Progression', /^Helms/, 'https://doi.org/10.3389/fphys.2018.00247'],
])('%s opens a study at its DOI', async (buttonName, linkName, expectedUrl) => {
  const context = await renderWhy(buttonName);

  await pressControl('link', linkName);

  expect(context.links.openUrl).toHaveBeenCalledWith(expectedUrl);
});

test('a link that does not open gives the DOI to look up', async () => {
  const context = await renderWhy('Why Capacity');
  context.links.openUrl.mockRejectedValue(new Error('no application handles the URL'));

  await pressControl('link', /^Giles/);

  expect(screen.getByText(/did not open.*10.1123\/ijspp.2018-0809/)).toBeOnTheScreen();
});

test('a study without a DOI is cited without a link', async () => {
  await renderWhy('Progression');

  expect(screen.getByText('Foster et al., 2001')).toBeOnTheScreen();
  expect(screen.queryByRole('link', { name: /^Foster/ })).toBeNull();
});

test("a protocol's page derives the climber's load from their baseline", async () => {
  await renderWhy('Why Max Strength');

  expect(screen.getByLabelText('Best test hang, on 20 mm: 84.0 kg')).toBeOnTheScreen();
  expect(screen.getByLabelText('Starting load, 80%: 67.0 kg')).toBeOnTheScreen();
  expect(screen.getByLabelText('Now, 82%: 69.0 kg')).toBeOnTheScreen();
});

test("a protocol's page gives the set-up of its current load", async () => {
  await renderWhy('Why Max Strength');

  expect(screen.getByRole('button', { name: 'Hang 1 kg on the pulley.' })).toBeOnTheScreen();
});

test.each([
  ['done-today', 'Readiness today: 83'],
  ['training-day', 'Readiness today: No check-in yet'],
])("the readiness page shows today's score with %s", async (scenario, expectedLabel) => {
  await renderWhy('Readiness', scenario);

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('the readiness page says that the app is not medical advice', async () => {
  await renderWhy('Readiness');

  expect(screen.getByText('Twenty Mil is not medical advice')).toBeOnTheScreen();
});

test("the progression page shows each protocol's next step", async () => {
  await renderWhy('Progression');

  expect(screen.getByLabelText('Max Strength: from 69.0 kg to 71.0 kg')).toBeOnTheScreen();
  expect(screen.getByLabelText('Capacity: from 10 s to 12 s')).toBeOnTheScreen();
});
