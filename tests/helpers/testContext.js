import { randomUUID } from 'node:crypto';
import { convertToLocalDate } from '../../adapters/clock';
import { selectAllRecords } from '../../database/allRecords';
import { openDatabase } from '../../database/openDatabase';
import { createFakeEntitlements } from '../../dev/fakeEntitlements';
import { createFakeReminders } from '../../dev/fakeReminders';
import { loadScenario } from '../../dev/scenarios';
import { createTestFiles } from './testFiles';
import { createTestSqlite } from './testSqlite';
import { createTestTimerAdapters } from './testTimerAdapters';

/** A Monday, so the 'training-day' scenario has the default week. */
const DEFAULT_TIMESTAMP = '2027-01-11T09:00:00.000Z';

/** Follows Jest's fake timers. Assign `timeZone` to simulate travel. */
function createTestClock(timeZone) {
  const clock = {
    timeZone,
    getTimestampMs: () => Date.now(),
    getMonotonicMs: () => performance.now(),
    getLocalDate: (timestampMs = Date.now()) => convertToLocalDate(timestampMs, clock.timeZone),
  };
  return clock;
}

function createTestLifecycle() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitEvent: (eventName) => [...listeners].forEach((listener) => listener(eventName)),
  };
}

/**
 * Starts fake timers at `timestamp` and returns a service context on a new database that holds
 * `scenario`. `entitlement` and `reminders` are the options of their fakes.
 */
export async function createTestContext({
  scenario = 'training-day',
  timestamp = DEFAULT_TIMESTAMP,
  timeZone = 'UTC',
  entitlement,
  reminders,
} = {}) {
  const sqlite = await createTestSqlite();
  jest.useFakeTimers({ now: Date.parse(timestamp) });
  const clock = createTestClock(timeZone);
  const state = scenario === 'fresh-install' ? 'none' : 'active';

  const context = {
    ...createTestTimerAdapters(),
    sqlite,
    clock,
    database: await openDatabase(sqlite),
    entitlements: createFakeEntitlements({ clock, state, ...entitlement }),
    reminders: createFakeReminders(reminders),
    files: createTestFiles(),
    identifiers: { createUuid: randomUUID },
    lifecycle: createTestLifecycle(),
    links: { openUrl: jest.fn(() => Promise.resolve()) },
    splash: { hide: jest.fn() },
  };
  await loadScenario(context, scenario);
  return context;
}

/** Returns every stored training record, keyed by table name. */
export function readRecords(context) {
  return context.database.read(selectAllRecords);
}

export async function readProtocolState(context, protocolId) {
  const { ProtocolState } = await readRecords(context);
  return ProtocolState.find((protocolState) => protocolState.protocolId === protocolId);
}

/** Makes every INSERT, UPDATE and DELETE fail, and silences the warning that the app then logs. */
export function failWrites(context) {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  context.sqlite.failStatements((sql) => /^\s*(INSERT|UPDATE|DELETE)/.test(sql));
}
