// `painLog` and `warningSignLog` hold one entry per date, oldest first. A past date is evaluated
// with the entries up to that date.

import { getLaterDate } from './dates';

export const TWEAK_STATUSES = ['active', 'resolved'];

/** A time-zone change can move the date backwards, so an entry never precedes the latest one. */
function appendLogEntry(log, entry) {
  const date = getLaterDate(entry.date, log.at(-1).date);
  return [...log.filter((existingEntry) => existingEntry.date !== date), { ...entry, date }];
}

export function createTweak({ hand, finger, location, pain, hasWarningSigns, note }, date) {
  return {
    hand,
    finger,
    location,
    note,
    startedOn: date,
    status: 'active',
    resolvedOn: null,
    painLog: [{ date, pain }],
    hasWarningSigns,
    warningSignLog: [{ date, hasWarningSigns }],
  };
}

export function recordPain(tweak, { date, pain }) {
  return { ...tweak, painLog: appendLogEntry(tweak.painLog, { date, pain }) };
}

export function recordWarningSigns(tweak, { date, hasWarningSigns }) {
  if (hasWarningSigns === tweak.hasWarningSigns) return tweak;
  const warningSignLog = appendLogEntry(tweak.warningSignLog, { date, hasWarningSigns });
  return { ...tweak, hasWarningSigns, warningSignLog };
}

export function markTweakResolved(tweak, date) {
  const resolvedOn = getLaterDate(date, tweak.painLog.at(-1).date);
  return { ...tweak, status: 'resolved', resolvedOn };
}

export function getLatestPain(tweak) {
  return tweak.painLog.at(-1).pain;
}

/** Returns `{ pain, hasWarningSigns }` as of `date`, or null if the tweak was not active on it. */
export function getSymptomsOnDate(tweak, date) {
  if (date < tweak.startedOn || (tweak.resolvedOn !== null && date > tweak.resolvedOn)) return null;
  const isKnownOnDate = (entry) => entry.date <= date;
  return {
    pain: tweak.painLog.findLast(isKnownOnDate).pain,
    hasWarningSigns: tweak.warningSignLog.findLast(isKnownOnDate).hasWarningSigns,
  };
}

export function findTweakAtLocation(tweaks, { hand, finger, location }) {
  const isSameLocation = (tweak) =>
    tweak.hand === hand && tweak.finger === finger && tweak.location === location;
  return tweaks.find(isSameLocation) ?? null;
}
