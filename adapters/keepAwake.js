import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** The screen stays on while any tag is active. */
export const keepAwake = { activate: activateKeepAwakeAsync, deactivate: deactivateKeepAwake };
