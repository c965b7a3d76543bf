import {
  selectEntries,
  selectEntryDateAtOffset,
  selectSessionChangesBetween,
} from '../database/history';
import { addDays } from '../domain/dates';

const PAGE_SIZE = 30;
const MIN_DATE = '0001-01-01';
const MAX_DATE = '9999-12-31';

const KINDS_BY_FILTER = {
  all: ['session', 'baseline', 'tweak', 'checkIn'],
  sessions: ['session', 'baseline'],
  checkIns: ['checkIn'],
  tweaks: ['tweak'],
};

export const HISTORY_FILTERS = Object.keys(KINDS_BY_FILTER);

/** Tweaks and check-ins store no time of day, so they sort as the start of their day. */
function getSortKey({ kind, date, record }) {
  return kind === 'session' || kind === 'baseline' ? `${date} ${record.date}` : date;
}

function compareNewestFirst(firstEntry, secondEntry) {
  const firstKey = getSortKey(firstEntry);
  const secondKey = getSortKey(secondEntry);
  if (firstKey === secondKey) return 0;
  return firstKey > secondKey ? -1 : 1;
}

async function readEntries(connection, kinds, dateRange) {
  const entryLists = [];
  for (const kind of kinds) entryLists.push(await selectEntries(connection, kind, dateRange));
  const entries = entryLists.flat().sort(compareNewestFirst);
  if (!kinds.includes('session')) return entries;

  const changes = await selectSessionChangesBetween(connection, dateRange);
  const changesBySessionId = new Map(changes.map((change) => [change.sessionId, change]));
  return entries.map((entry) => {
    if (entry.kind !== 'session') return entry;
    return { ...entry, change: changesBySessionId.get(entry.record.id) ?? null };
  });
}

async function readPageStartDate(connection, { kinds, endDate }) {
  const date = await selectEntryDateAtOffset(connection, { kinds, endDate, offset: PAGE_SIZE - 1 });
  return date ?? MIN_DATE;
}

/**
 * Returns `{ filter, entries, startDate, nextEndDate }`. `entries` are `{ kind, date, record }`,
 * newest first, and a session's also has its `change`. A page holds PAGE_SIZE entries up to
 * `endDate` and the rest of its last day, so a date is a complete cursor. `nextEndDate` is the
 * `endDate` of the next page, or null. Pass a page's `startDate` to reload everything down to it.
 */
export function loadHistoryPage({ database }, { filter, startDate, endDate = MAX_DATE }) {
  const kinds = KINDS_BY_FILTER[filter];
  return database.read(async (connection) => {
    const pageStartDate = startDate ?? (await readPageStartDate(connection, { kinds, endDate }));
    return {
      filter,
      entries: await readEntries(connection, kinds, { startDate: pageStartDate, endDate }),
      startDate: pageStartDate,
      nextEndDate: pageStartDate === MIN_DATE ? null : addDays(pageStartDate, -1),
    };
  });
}
