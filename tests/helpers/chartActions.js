import { fireEvent, screen } from '@testing-library/react-native';

function getChart(name) {
  return screen.getByRole('adjustable', { name });
}

/** Returns what a screen reader speaks for the chart's selected point. */
export function getChartSelection(name) {
  return getChart(name).props['aria-valuetext'];
}

/** Lays the chart out 300 points wide and taps it. Its plot spans `y` 10 to 126. */
export function tapChart(name, { x, y = 68 }) {
  fireEvent(getChart(name), 'layout', { nativeEvent: { layout: { width: 300 } } });
  fireEvent(getChart(name), 'responderRelease', { nativeEvent: { locationX: x, locationY: y } });
}

/** `actionName` is 'increment' or 'decrement', a screen reader's swipe up or down. */
export function stepChart(name, actionName) {
  fireEvent(getChart(name), 'accessibilityAction', { nativeEvent: { actionName } });
}
