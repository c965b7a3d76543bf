import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import App from '../../App';
import BrowserTimePicker from '../../dev/browser/TimePicker';
import { createTestContext } from './testContext';

/** Advances the fake timers and settles the promises and renders that follow. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the app on the data and adapters of a test context. */
export async function launchApp(context) {
  const { database, ...adapters } = context;
  render(<App adapters={{ ...adapters, TimePicker: BrowserTimePicker }} />);
  await advanceTime();
}

/** Launches the app on a new test context, and returns it. Options go to `createTestContext`. */
export async function renderApp(options) {
  const context = await createTestContext(options);
  await launchApp(context);
  return context;
}

/** Simulates a kill and the next launch. */
export async function relaunchApp(context) {
  screen.unmount();
  await launchApp(context);
}

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** Presses twice before any promise settles. */
export async function doublePressButton(name) {
  const button = await screen.findByRole('button', { name });
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime();
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}

/** Works under the Android preset only. */
export async function pressAndroidBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime();
}

/** `eventName` is 'background' or 'foreground'. */
export async function emitLifecycleEvent(context, eventName) {
  act(() => context.lifecycle.emitEvent(eventName));
  await advanceTime();
}
