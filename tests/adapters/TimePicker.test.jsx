// The library's JavaScript runs unchanged. Only its Android native modules are mocked.

import NativeTimePicker from '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import TimePicker from '../../adapters/TimePicker';
import ToastOutlet from '../../components/ui/ToastOutlet';
import { ToastProvider } from '../../utils/toast';
import { describeOnPlatform } from '../helpers/describeOnPlatform';

jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({
  open: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({}));
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({}),
);

const PICKER_LABEL = 'Time, 19:05';
const INITIAL_TIMESTAMP_MS = Date.parse('2000-01-01T19:05:00Z');
const PICKED_TIMES = [
  ['2000-01-01T00:00:00Z', '00:00'],
  ['2000-01-01T07:30:00Z', '07:30'],
  ['2000-01-01T23:59:00Z', '23:59'],
];

function renderPicker() {
  const onChange = jest.fn();
  render(
    <ToastProvider>
      <TimePicker value="19:05" onChange={onChange} />
      <ToastOutlet />
    </ToastProvider>,
  );
  return { onChange };
}

describeOnPlatform('ios', () => {
  test('shows time wheels at the value, in UTC', () => {
    renderPicker();

    expect(screen.getByLabelText(PICKER_LABEL).props).toMatchObject({
      mode: 'time',
      displayIOS: 'spinner',
      date: INITIAL_TIMESTAMP_MS,
      timeZoneName: 'UTC',
    });
  });

  test.each(PICKED_TIMES)('reports %s as %s', (isoTimestamp, expectedTime) => {
    const { onChange } = renderPicker();

    fireEvent(screen.getByLabelText(PICKER_LABEL), 'change', {
      nativeEvent: { timestamp: Date.parse(isoTimestamp), utcOffset: 0 },
    });

    expect(onChange).toHaveBeenCalledWith(expectedTime);
  });
});

describeOnPlatform('android', () => {
  function openDialog() {
    return act(async () => fireEvent.press(screen.getByRole('button', { name: PICKER_LABEL })));
  }

  beforeEach(() => {
    NativeTimePicker.open.mockReset().mockResolvedValue({ action: 'dismissedAction' });
  });

  test('opens no dialog before a press', () => {
    renderPicker();

    expect(NativeTimePicker.open).not.toHaveBeenCalled();
  });

  test('opens the dialog at the value, in UTC', async () => {
    renderPicker();

    await openDialog();

    expect(NativeTimePicker.open).toHaveBeenCalledWith(
      expect.objectContaining({ value: INITIAL_TIMESTAMP_MS, timeZoneName: 'UTC' }),
    );
  });

  test.each(PICKED_TIMES)('reports %s as %s', async (isoTimestamp, expectedTime) => {
    const { onChange } = renderPicker();
    NativeTimePicker.open.mockResolvedValue({
      action: 'timeSetAction',
      timestamp: Date.parse(isoTimestamp),
      utcOffset: 0,
    });

    await openDialog();

    expect(onChange).toHaveBeenCalledWith(expectedTime);
  });

  test('reports nothing when the dialog is dismissed', async () => {
    const { onChange } = renderPicker();

    await openDialog();

    expect(onChange).not.toHaveBeenCalled();
  });

  test('shows an error when the dialog cannot open', async () => {
    renderPicker();
    NativeTimePicker.open.mockRejectedValue(new Error('not attached to an Activity'));

    await openDialog();

    expect(screen.getByText('The clock did not open. Try again.')).toBeOnTheScreen();
  });
});
