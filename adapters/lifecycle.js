import { AppState } from 'react-native';

export const lifecycle = {
  /**
   * Calls `listener` with 'background' or 'foreground' on each change, and returns a function that
   * unsubscribes. The transient iOS state 'inactive' (a system sheet, the app switcher) is neither.
   */
  subscribe(listener) {
    let previousState = AppState.currentState === 'background' ? 'background' : 'active';
    const subscription = AppState.addEventListener('change', (state) => {
      if ((state !== 'active' && state !== 'background') || state === previousState) return;
      previousState = state;
      listener(state === 'active' ? 'foreground' : 'background');
    });
    return () => subscription.remove();
  },
};
