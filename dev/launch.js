import { Platform } from 'react-native';
import { audio } from '../adapters/audio';
import { clock as deviceClock } from '../adapters/clock';
import { files } from '../adapters/files';
import { haptics } from '../adapters/haptics';
import { identifiers } from '../adapters/identifiers';
import { keepAwake } from '../adapters/keepAwake';
import { lifecycle } from '../adapters/lifecycle';
import { links } from '../adapters/links';
import { splash } from '../adapters/splash';
import { sqlite } from '../adapters/sqlite';
import TimePicker from '../adapters/TimePicker';
import { selectEntitlementCache } from '../database/entitlementCache';
import { openDatabase } from '../database/openDatabase';
import { browserClock } from './browser/clock';
import { browserFiles } from './browser/files';
import { browserHaptics } from './browser/haptics';
import { browserKeepAwake } from './browser/keepAwake';
import BrowserTimePicker from './browser/TimePicker';
import { createFakeEntitlements } from './fakeEntitlements';
import { createFakeReminders } from './fakeReminders';
import { createFaultySqlite } from './faultySqlite';
import { createOffsetClock } from './offsetClock';
import { loadScenario } from './scenarios';

const IS_BROWSER = Platform.OS === 'web';

const DEFAULT_OPTIONS = {
  scenario: null,
  entitlement: null,
  storeDelayMs: '600',
  storeRejection: 'none',
  offersRejection: 'none',
  notifications: 'granted',
  databaseFault: 'none',
  renderFault: 'none',
  dayOffset: '0',
  menu: 'visible',
};

const PHONE_ADAPTERS = { files, haptics, keepAwake, TimePicker };

const BROWSER_ADAPTERS = {
  files: browserFiles,
  haptics: browserHaptics,
  keepAwake: browserKeepAwake,
  TimePicker: BrowserTimePicker,
};

function FaultyTimePicker() {
  throw new Error('simulated fault: TimePicker failed to render');
}

/** Launch options are strings, because the browser preview takes them from its query string. */
export function getInitialOptions() {
  if (!IS_BROWSER) return DEFAULT_OPTIONS;
  return { ...DEFAULT_OPTIONS, ...Object.fromEntries(new URLSearchParams(window.location.search)) };
}

/** Loads the scenario of `options`, if it names one, and returns the adapters for App. */
export async function prepareLaunch(options) {
  const baseClock = IS_BROWSER ? browserClock : deviceClock;
  const clock = createOffsetClock(baseClock, Number(options.dayOffset));

  // It stays open: expo-sqlite shares one connection per file, and App opens the same one.
  const database = await openDatabase(sqlite);
  if (options.scenario) await loadScenario({ database, clock, identifiers }, options.scenario);
  const cache = await database.read(selectEntitlementCache);
  // The benchmark times a launch from here, so that it excludes the dev entry's own work.
  if (IS_BROWSER) performance.mark('app:launch');

  return {
    ...(IS_BROWSER ? BROWSER_ADAPTERS : PHONE_ADAPTERS),
    ...(options.renderFault === 'time-picker' && { TimePicker: FaultyTimePicker }),
    audio,
    clock,
    identifiers,
    lifecycle,
    links,
    splash,
    sqlite: createFaultySqlite(sqlite, options.databaseFault),
    reminders: createFakeReminders({
      permission: options.notifications,
      needsExactAlarmAccess: Platform.OS !== 'ios',
    }),
    entitlements: createFakeEntitlements({
      clock,
      // A real store remembers a purchase across launches, so the fake starts from the cache.
      state: options.entitlement ?? (cache?.active ? 'active' : 'none'),
      delayMs: Number(options.storeDelayMs),
      rejectionCode: options.storeRejection === 'none' ? null : options.storeRejection,
      offersRejectionCode: options.offersRejection === 'none' ? null : options.offersRejection,
    }),
  };
}
