import './nativeModules/expoNotifications';
import { render } from '@testing-library/react-native';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { AppRegistry } from 'react-native';
import App from '../../App';
import { createTestContext } from '../helpers/testContext';

jest.mock('../../App', () => jest.fn(() => null));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-splash-screen');
jest.mock('expo-sqlite', () => ({}));

const registrationSpy = jest.spyOn(AppRegistry, 'registerComponent');

beforeAll(() => {
  require('../../index');
});

function getProductionAdapters() {
  const [, getRootComponent] = registrationSpy.mock.lastCall;
  const RootComponent = getRootComponent();
  render(<RootComponent />);
  const [props] = App.mock.lastCall;
  return props.adapters;
}

test('keeps the splash screen visible', () => {
  expect(preventAutoHideAsync).toHaveBeenCalledTimes(1);
});

test('passes App a real adapter for each stand-in that the app is tested with', async () => {
  const { database, ...standIns } = await createTestContext({ scenario: 'fresh-install' });
  const expectedNames = [...Object.keys(standIns), 'TimePicker'];

  expect(Object.keys(getProductionAdapters()).sort()).toEqual(expectedNames.sort());
});
