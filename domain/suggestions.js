// A suggestion is `{ kind, causeKeys, updates, ...details }`. `updates` are the progression updates
// that accepting it applies. A cause key identifies one occurrence of a cause: answering the
// suggestion stores its keys, and it returns only with a key that is not stored.

import { countDaysBetween, DAYS_PER_WEEK, getLaterDate } from './dates';
import { calculateLoadStep, calculateTotalLoad, roundLoad, scaleLoad } from './loads';
import { advanceProtocol, changeVariable, reduceLoad } from './progression';
import { isProtocolHidden } from './readiness';

const SHORT_LAYOFF = { dayCount: 14, percent: 10 };
const LONG_LAYOFF = { dayCount: 42, percent: 20 };
const RETEST_INTERVAL_DAYS = 8 * DAYS_PER_WEEK;
const REGULAR_TRAINING = { sessionCount: 4, dayCount: 28 };
const STALL_DELOAD = { sessionCount: 2, percent: 10 };

export const STALL_THRESHOLD = 4;
export const SESSIONS_BEFORE_RETEST = 2;
/** The maximum length of `recentSessions`, which covers regular training and a recent layoff. */
export const RECENT_SESSION_COUNT = 12;

function reduceLoadForLayoff({ protocolState, layoffChange }, { percent, lastActivityDate }) {
  // The long-layoff reduction replaces an accepted short-layoff one; the two do not compound.
  const isAlreadyReduced =
    layoffChange?.to === protocolState.loadKg && layoffChange.localDate > lastActivityDate;
  const initialLoadKg = isAlreadyReduced ? layoffChange.from : protocolState.loadKg;
  const value = scaleLoad(initialLoadKg, 100 - percent);
  return changeVariable(protocolState, { variable: 'load', value, cause: 'layoff' });
}

function suggestLayoffReduction({ protocols, recentSessions, baseline, currentDate }) {
  const lastSessionDate = recentSessions[0]?.localDate ?? baseline.localDate;
  const lastActivityDate = getLaterDate(lastSessionDate, baseline.localDate);
  const dayCount = countDaysBetween(lastActivityDate, currentDate);
  if (dayCount < SHORT_LAYOFF.dayCount) return null;

  const isLongLayoff = dayCount >= LONG_LAYOFF.dayCount;
  const { percent } = isLongLayoff ? LONG_LAYOFF : SHORT_LAYOFF;
  const updates = protocols
    .map((protocol) => reduceLoadForLayoff(protocol, { percent, lastActivityDate }))
    .filter(({ change }) => change.to < change.from);
  if (updates.length === 0) return null;
  const causeKeys = [`layoff:${lastActivityDate}:${percent}`];
  return { kind: 'layoff', causeKeys, updates, dayCount, percent, isLongLayoff };
}

function isStrainedSession({ rpe, missedHangs, paramsSnapshot }) {
  return missedHangs > 0 || (rpe !== null && rpe > paramsSnapshot.targetRpe);
}

function isWithinTarget(session) {
  return session.status === 'completed' && session.rpe !== null && !isStrainedSession(session);
}

function suggestTweakRecovery(protocol, bodyWeightKg) {
  const { protocolState, preTweakLoadKg, latestChange, sessions } = protocol;
  const [lastSession] = sessions;
  if (!lastSession || preTweakLoadKg === null || protocolState.loadKg >= preTweakLoadKg) {
    return null;
  }
  // Accepting writes a newer change, which limits the suggestion to one step per session.
  const isLatestChangeHold =
    latestChange.sessionId === lastSession.id && latestChange.reason === 'hold';
  if (!isLatestChangeHold || !isWithinTarget(lastSession)) return null;

  const steppedLoadKg = roundLoad(protocolState.loadKg + calculateLoadStep(bodyWeightKg));
  const value = Math.min(steppedLoadKg, preTweakLoadKg);
  return {
    kind: 'tweakRecovery',
    causeKeys: [`tweakRecovery:${lastSession.date}`],
    updates: [changeVariable(protocolState, { variable: 'load', value, cause: 'tweakRecovery' })],
    protocolId: protocolState.protocolId,
    preTweakLoadKg,
  };
}

/**
 * Returns the latest long layoff since the baseline as `{ startDate, sessionCount }`, or null.
 * `sessionCount` counts the sessions completed after it.
 */
function findLongLayoff({ recentSessions, baseline, currentDate }) {
  const sessions = recentSessions.filter((session) => session.localDate >= baseline.localDate);
  const dates = [currentDate, ...sessions.map((session) => session.localDate)];
  // A full list omits older sessions, so its distance from the baseline is not a layoff.
  if (sessions.length < RECENT_SESSION_COUNT) dates.push(baseline.localDate);
  const layoffIndex = dates
    .slice(1)
    .findIndex((date, index) => countDaysBetween(date, dates[index]) >= LONG_LAYOFF.dayCount);
  if (layoffIndex === -1) return null;
  const laterSessions = sessions.slice(0, layoffIndex);
  return {
    startDate: dates[layoffIndex + 1],
    sessionCount: laterSessions.filter(({ status }) => status === 'completed').length,
  };
}

function isTrainingRegular({ recentSessions, currentDate }) {
  const isRecentlyCompleted = ({ status, localDate }) =>
    status === 'completed' && countDaysBetween(localDate, currentDate) <= REGULAR_TRAINING.dayCount;
  return recentSessions.filter(isRecentlyCompleted).length >= REGULAR_TRAINING.sessionCount;
}

function listRetestCauses(facts, baselineAgeDays) {
  const { baseline, protocols, baselineCrossingChange } = facts;
  const layoff = findLongLayoff(facts);
  if (layoff !== null && layoff.sessionCount < SESSIONS_BEFORE_RETEST) return [];

  const maxProtocol = protocols.find(({ protocolState }) => protocolState.protocolId === 'max');
  const baselineTotalKg = calculateTotalLoad(baseline.maxAddedKg, baseline.bodyWeightKg);
  const intervalCount = Math.floor(baselineAgeDays / RETEST_INTERVAL_DAYS);

  const causes = [];
  if (maxProtocol.protocolState.loadKg > baselineTotalKg) {
    causes.push({ cause: 'loadAboveBaseline', occurrence: baselineCrossingChange?.date });
  }
  if (layoff !== null) causes.push({ cause: 'longLayoff', occurrence: layoff.startDate });
  if (intervalCount > 0 && isTrainingRegular(facts)) {
    causes.push({ cause: 'baselineAge', occurrence: intervalCount });
  }
  return causes.map(({ cause, occurrence }) => ({
    cause,
    causeKey: `retest:${baseline.date}:${cause}:${occurrence}`,
  }));
}

function suggestRetest(facts) {
  const baselineAgeDays = countDaysBetween(facts.baseline.localDate, facts.currentDate);
  const causes = listRetestCauses(facts, baselineAgeDays);
  const unansweredCause = causes.find(({ causeKey }) => !facts.answeredKeys.has(causeKey));
  if (!unansweredCause) return null;
  return {
    kind: 'retest',
    // One answer covers every current cause, so a dismissed retest is not replaced by another.
    causeKeys: causes.map(({ causeKey }) => causeKey),
    updates: [],
    cause: unansweredCause.cause,
    weekCount: Math.floor(baselineAgeDays / DAYS_PER_WEEK),
  };
}

function suggestStallResponse({ protocolState, latestEffectiveChange, sessions }, bodyWeightKg) {
  const { protocolId, stallCount } = protocolState;
  if (stallCount < STALL_THRESHOLD || sessions.length === 0) return null;

  const strainedCount = sessions.slice(0, STALL_THRESHOLD).filter(isStrainedSession).length;
  const isDeload = strainedCount >= STALL_DELOAD.sessionCount;
  if (!isDeload && !isWithinTarget(sessions[0])) return null;
  const update = isDeload
    ? reduceLoad(protocolState, { percent: STALL_DELOAD.percent, cause: 'stallDeload' })
    : advanceProtocol(protocolState, { bodyWeightKg, cause: 'stallAdvance' });
  if (update === null || update.change.from === update.change.to) return null;

  const stallStart = latestEffectiveChange?.date ?? 'initial';
  const occurrence = Math.floor(stallCount / STALL_THRESHOLD);
  return {
    kind: update.cause,
    causeKeys: [`${update.cause}:${protocolId}:${stallStart}:${occurrence}`],
    updates: [update],
    protocolId,
    stallCount,
    strainedCount,
    percent: STALL_DELOAD.percent,
  };
}

function isSafeSuggestion(suggestion, { hasActiveTweak, restRecommendation }) {
  if (isProtocolHidden(suggestion.protocolId, restRecommendation)) return false;
  const isReduction = suggestion.kind === 'layoff' || suggestion.kind === 'stallDeload';
  return isReduction || (!hasActiveTweak && restRecommendation === null);
}

/**
 * Picks at most one suggestion for Today. `kind` is 'layoff', 'tweakRecovery', 'retest',
 * 'stallDeload' or 'stallAdvance'. Session lists are newest first. `facts` has `currentDate`,
 * `bodyWeightKg`, `baseline`, `recentSessions`, `baselineCrossingChange`, `hasActiveTweak`,
 * `restRecommendation`, the Set `answeredKeys`, and `protocols`: for each protocol,
 * `{ protocolState, sessions, latestChange, latestEffectiveChange, layoffChange, preTweakLoadKg }`.
 */
export function selectSuggestion(facts) {
  const { protocols, bodyWeightKg, answeredKeys } = facts;
  const candidates = [
    suggestLayoffReduction(facts),
    ...protocols.map((protocol) => suggestTweakRecovery(protocol, bodyWeightKg)),
    suggestRetest(facts),
    ...protocols.map((protocol) => suggestStallResponse(protocol, bodyWeightKg)),
  ];
  const isEligible = (suggestion) =>
    suggestion !== null &&
    isSafeSuggestion(suggestion, facts) &&
    suggestion.causeKeys.some((causeKey) => !answeredKeys.has(causeKey));
  return candidates.find(isEligible) ?? null;
}
