// The sample climber and the steps that scenarios and tests build data from, through the services.

import { DAYS_PER_WEEK, getWeekday } from '../../domain/dates';
import { DEFAULT_WEEKLY_SCHEDULE } from '../../domain/schedule';
import { saveBaselineTest } from '../../services/baseline';
import { saveProfile } from '../../services/profile';
import { beginSession, endSession, rateSession } from '../../services/sessions';
import { logTweak } from '../../services/tweaks';
import { createOffsetClock } from '../offsetClock';

export const SAMPLE_PROFILE = {
  bodyWeightKg: 70,
  units: 'kg',
  edgesMm: [15, 20, 30],
  yearsClimbing: 4,
  maxGrade: 'V6',
};

export const SAMPLE_BASELINE = { edgeMm: 20, maxAddedKg: 14, repeaterReps: 14 };

export const SAMPLE_TWEAK = {
  hand: 'L',
  finger: 'ring',
  location: 'A2',
  pain: 5,
  hasWarningSigns: false,
  note: '',
};

/** Returns a service context whose clock is `dayOffset` days from that of `context`. */
export function shiftContext(context, dayOffset) {
  return { ...context, clock: createOffsetClock(context.clock, dayOffset) };
}

/** Rotates the default week so that `protocolId` falls on `date`. */
function createScheduleWithProtocolOn(protocolId, date) {
  const rotation = DEFAULT_WEEKLY_SCHEDULE.indexOf(protocolId) - getWeekday(date) + DAYS_PER_WEEK;
  return DEFAULT_WEEKLY_SCHEDULE.map(
    (_, weekday) => DEFAULT_WEEKLY_SCHEDULE[(weekday + rotation) % DAYS_PER_WEEK],
  );
}

/** Stores the sample climber, tested `ageDays` ago, with `dueProtocolId` scheduled for today. */
export async function createSamplePlan(context, options = {}) {
  const { ageDays = 2, dueProtocolId = 'max', profile, baseline } = options;
  const weeklySchedule = createScheduleWithProtocolOn(dueProtocolId, context.clock.getLocalDate());
  const testDayContext = shiftContext(context, -ageDays);
  await saveProfile(testDayContext, { ...SAMPLE_PROFILE, ...profile });
  await saveBaselineTest(testDayContext, { ...SAMPLE_BASELINE, weeklySchedule, ...baseline });
}

/** Runs a session, by default with all its sets. Other fields, such as `rpe`, then rate it. */
export async function runSession(context, { protocolId, plannedDate, completedSets, ...rating }) {
  const { id: sessionId, paramsSnapshot } = await beginSession(context, {
    protocolId,
    plannedDate,
  });
  await endSession(context, { sessionId, completedSets: completedSets ?? paramsSnapshot.sets });
  await rateSession(context, { sessionId, ...rating });
  return sessionId;
}

/** Returns the id of the new tweak. */
export async function logSampleTweak(context, fields) {
  const { tweak } = await logTweak(context, { ...SAMPLE_TWEAK, ...fields });
  return tweak.id;
}
