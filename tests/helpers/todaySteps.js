import { screen } from '@testing-library/react-native';
import { emitLifecycleEvent } from './renderApp';

/** Leaves the app in the background until 09:00 UTC on `localDate`. */
export async function resumeOnDate(context, localDate) {
  await emitLifecycleEvent(context, 'background');
  jest.setSystemTime(Date.parse(`${localDate}T09:00:00Z`));
  await emitLifecycleEvent(context, 'foreground');
}

export function getWeekStrip() {
  return screen.getByRole('button', { name: /^This week/ });
}
