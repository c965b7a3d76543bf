import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { enterText, pressButton, renderApp } from '../helpers/renderApp';
import { renderSettings } from '../helpers/settingsSteps';

test('a number field stops selecting its text after the first typed digit', async () => {
  await renderApp();
  await pressButton('Log a tweak');
  expect(screen.getByLabelText('Pain')).toHaveProp('selectTextOnFocus', true);

  await enterText('Pain', '1');

  expect(screen.getByLabelText('Pain')).toHaveProp('selectTextOnFocus', false);
});

test('a sheet dismisses the keyboard when it opens', async () => {
  await renderApp();
  await pressButton('Log a tweak');
  await enterText('Note', 'Felt a twinge');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await pressButton('Back');

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('a tap outside a sheet keeps it open while the keyboard is visible', async () => {
  await renderSettings();
  await pressButton(/^Body weight/);
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);

  fireEvent(screen.getByTestId('sheet-backdrop'), 'responderRelease');

  expect(screen.getByRole('heading', { name: 'Body weight' })).toBeOnTheScreen();
});
