import { screen } from '@testing-library/react-native';
import {
  doublePressButton,
  enterText,
  pressAndroidBack,
  pressButton,
  pressControl,
  renderApp,
} from '../helpers/renderApp';
import { failWrites, readRecords } from '../helpers/testContext';

function renderOnboarding() {
  return renderApp({ scenario: 'subscribed' });
}

async function submitProfile() {
  await pressControl('radio', 'V5');
  await pressButton('Continue to the test');
}

async function readProfiles(context) {
  return (await readRecords(context)).Profile;
}

test('stores the answers', async () => {
  const context = await renderOnboarding();
  await pressButton('Increase Body weight');
  await pressControl('checkbox', '10 mm');
  await enterText('Years climbing', '6');

  await submitProfile();

  expect(await readProfiles(context)).toMatchObject([
    { bodyWeightKg: 70.5, units: 'kg', edgesMm: [10, 20], yearsClimbing: 6, maxGrade: 'V5' },
  ]);
});

test.each(['65,5', '65.5'])('reads the body weight %s as 65.5 kg', async (text) => {
  const context = await renderOnboarding();
  await enterText('Body weight', text);

  await submitProfile();

  expect(await readProfiles(context)).toMatchObject([{ bodyWeightKg: 65.5 }]);
});

test.each([
  ['Body weight', '6,5,5', 'Enter a number, such as 70.0.'],
  ['Body weight', '29.9', 'Enter a value from 30 to 200.'],
  ['Body weight', '201', 'Enter a value from 30 to 200.'],
  ['Years climbing', '81', 'Enter a value from 0 to 80.'],
])('refuses %s %s with a message', async (label, text, expectedMessage) => {
  const context = await renderOnboarding();
  await enterText(label, text);

  await submitProfile();

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(await readProfiles(context)).toEqual([]);
});

test('requires an edge', async () => {
  await renderOnboarding();
  await pressControl('checkbox', '20 mm');

  await submitProfile();

  expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one edge.');
});

test('requires a grade', async () => {
  await renderOnboarding();

  await pressButton('Continue to the test');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose your hardest grade.');
});

test('names the edge that the test will use', async () => {
  await renderOnboarding();

  await pressControl('checkbox', '25 mm');
  await pressControl('checkbox', '20 mm');

  expect(screen.getByText(/You will test on 25 mm/)).toBeOnTheScreen();
});

test('155 lb is still 155 lb after switching units ten times and saving', async () => {
  await renderOnboarding();
  await pressControl('radio', 'lb');
  await enterText('Body weight', '155');
  for (let roundIndex = 0; roundIndex < 5; roundIndex += 1) {
    await pressControl('radio', 'kg');
    await pressControl('radio', 'lb');
  }

  await submitProfile();
  await pressAndroidBack();

  expect(screen.getByLabelText('Body weight')).toHaveDisplayValue('155.0');
});

test.each(['Terms', 'Privacy'])('links to %s', async (documentName) => {
  await renderOnboarding();

  await pressButton(documentName);

  expect(screen.getByRole('heading', { name: documentName })).toBeOnTheScreen();
});

test('a launch with a stored profile opens the test', async () => {
  await renderApp({ scenario: 'profile-only' });

  expect(screen.getByRole('heading', { name: 'Before you hang' })).toBeOnTheScreen();
});

test('Back from a resumed test shows the stored profile', async () => {
  await renderApp({ scenario: 'profile-only' });

  await pressAndroidBack();

  expect(screen.getByRole('radio', { name: 'V6' })).toBeChecked();
  expect(screen.getByLabelText('Years climbing')).toHaveDisplayValue('4');
});

test('a double tap on Continue opens one test', async () => {
  await renderOnboarding();
  await pressControl('radio', 'V5');

  await doublePressButton('Continue to the test');
  await pressAndroidBack();

  expect(screen.getByRole('heading', { name: 'About you' })).toBeOnTheScreen();
});

test('a failed write shows an error and keeps the answers', async () => {
  const context = await renderOnboarding();
  failWrites(context);

  await submitProfile();

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'V5' })).toBeChecked();
});
