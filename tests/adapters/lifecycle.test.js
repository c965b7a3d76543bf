import { AppState } from 'react-native';
import { lifecycle } from '../../adapters/lifecycle';

const stateListeners = new Set();

beforeEach(() => {
  stateListeners.clear();
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((eventName, listener) => {
    if (eventName === 'change') stateListeners.add(listener);
    return { remove: () => stateListeners.delete(listener) };
  });
});

function changeAppState(state) {
  AppState.currentState = state;
  stateListeners.forEach((listener) => listener(state));
}

function recordEvents() {
  const events = [];
  const unsubscribe = lifecycle.subscribe((eventName) => events.push(eventName));
  return { events, unsubscribe };
}

test.each([
  ['an app switch on Android', ['background', 'active'], ['background', 'foreground']],
  ['an app switch on iOS', ['inactive', 'background', 'active'], ['background', 'foreground']],
  ['a system sheet on iOS', ['inactive', 'active'], []],
  ['a repeated state', ['background', 'background'], ['background']],
])('converts the states of %s', (description, states, expectedEvents) => {
  const { events } = recordEvents();

  states.forEach(changeAppState);

  expect(events).toEqual(expectedEvents);
});

test.each([
  ['background', ['foreground']],
  ['inactive', []],
  ['unknown', []],
])('converts the first activation after a launch in the state %s', (state, expectedEvents) => {
  AppState.currentState = state;
  const { events } = recordEvents();

  changeAppState('active');

  expect(events).toEqual(expectedEvents);
});

test('reports nothing after unsubscribing', () => {
  const { events, unsubscribe } = recordEvents();
  unsubscribe();

  changeAppState('background');

  expect(events).toEqual([]);
});
