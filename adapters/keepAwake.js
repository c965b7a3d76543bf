import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

// Android rejects both calls while the app has no activity, and then there is no window to keep on.
function logFailure(error) {
  console.warn('expo-keep-awake failed; the screen follows the system timeout', error);
}

/** The screen stays on while any tag is active. Neither call rejects. */
export const keepAwake = {
  activate: (tag) => activateKeepAwakeAsync(tag).catch(logFailure),
  deactivate: (tag) => deactivateKeepAwake(tag).catch(logFailure),
};
