import baselineStates from './baseline';
import dataStates from './data';
import historyStates from './history';
import paywallStates from './paywall';
import progressStates from './progress';
import protocolStates from './protocols';
import sessionStates from './session';
import settingsStates from './settings';
import timerStates from './timer';
import todayStates from './today';
import tweakStates from './tweaks';

/**
 * Every screen and state, as `{ name, options, prepareState?, expectedText }`. The screenshots and
 * the accessibility test both visit them.
 */
export const SCREEN_STATES = [
  ...paywallStates,
  ...baselineStates,
  ...todayStates,
  ...timerStates,
  ...sessionStates,
  ...tweakStates,
  ...protocolStates,
  ...progressStates,
  ...historyStates,
  ...settingsStates,
  ...dataStates,
];
