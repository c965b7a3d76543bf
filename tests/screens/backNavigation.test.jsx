import { fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { ROUTES_BY_GATE } from '../../navigation/routes';
import { pressAndroidBack, pressButton, renderApp } from '../helpers/renderApp';

const ROUTES = Object.values(ROUTES_BY_GATE).flat();
const TWEAK = /^Left ring finger, A2/;
const SESSION = /^Max Strength\./;
const PROTOCOL = 'Details and changes of Max Strength';

function isRouteMounted(routeName) {
  const { component } = ROUTES.find(({ name }) => name === routeName);
  return screen.UNSAFE_queryByType(component) !== null;
}

async function openFromRoot(scenario, buttonNames) {
  await renderApp({ scenario });
  for (const buttonName of buttonNames) await pressButton(buttonName);
}

// Back pauses a running timer and steps through the baseline test. Their own files cover that.
test.each([
  ['Legal', 'fresh-install', [/^Terms/]],
  ['Restore', 'subscribed', ['Restore a backup']],
  ['BaselineTest', 'profile-only', []],
  ['CheckIn', 'training-day', ['Check in']],
  ['TweakEntry', 'training-day', ['Log a tweak']],
  ['TweakDetail', 'active-tweak', [TWEAK]],
  ['TweakEdit', 'active-tweak', [TWEAK, 'Edit tweak']],
  ['RpeEntry', 'rpe-pending', ['Rate session']],
  ['Protocols', 'training-day', ['Protocols']],
  ['ProtocolDetail', 'training-day', ['Protocols', PROTOCOL]],
  ['AdjustProtocol', 'training-day', ['Protocols', PROTOCOL, /^Adjust/]],
  ['Why', 'training-day', ['Protocols', 'Why Max Strength']],
  ['Progress', 'training-day', ['Progress']],
  ['History', 'training-day', ['History']],
  ['SessionDetail', 'done-today', ['History', SESSION]],
  ['CheckInDetail', 'low-readiness', ['History', /^Check-in\./]],
  ['BaselineDetail', 'training-day', ['History', /^Baseline test\./]],
  ['Settings', 'training-day', ['Settings']],
  ['Equipment', 'training-day', ['Settings', /^Equipment/]],
  ['SetupGuide', 'training-day', ['Settings', /^Equipment/, 'See how to set it up']],
  ['Schedule', 'training-day', ['Settings', /^Training days/]],
  ['Backup', 'training-day', ['Settings', 'Back up and export']],
  ['DeleteData', 'training-day', ['Settings', 'Delete all data']],
])('Android Back closes %s', async (routeName, scenario, buttonNames) => {
  await openFromRoot(scenario, buttonNames);
  expect(isRouteMounted(routeName)).toBe(true);

  await pressAndroidBack();

  expect(isRouteMounted(routeName)).toBe(false);
});

test('Android Back closes a sheet and keeps its screen', async () => {
  await openFromRoot('training-day', ['Settings', /^Units/]);

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(screen.queryByRole('heading', { name: 'Units' })).toBeNull();
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test("VoiceOver's escape gesture closes a screen", async () => {
  await openFromRoot('training-day', ['Settings']);

  fireEvent(screen.getByRole('heading', { name: 'Settings' }), 'accessibilityEscape');

  expect(isRouteMounted('Settings')).toBe(false);
});
