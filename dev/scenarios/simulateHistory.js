// Simulates years of training in memory with the domain rules. The services would need about
// 50,000 statements for ten years, which takes minutes on a phone.

import { replaceAllRecords, selectAllRecords } from '../../database/allRecords';
import { addDays, countDaysBetween, getWeekday, listDates } from '../../domain/dates';
import { calculateSetup } from '../../domain/equipment';
import { clampToRange, FINGERS, HANDS, RPE, TWEAK_LOCATIONS } from '../../domain/limits';
import { calculateAddedLoad, calculatePercentOfBodyWeight, roundLoad } from '../../domain/loads';
import {
  calculateProgression,
  listRetestUpdates,
  reduceLoadForTweak,
} from '../../domain/progression';
import { createProtocolStates, indexByProtocolId, PROTOCOLS } from '../../domain/protocols';
import { calculateReadiness, getRestRecommendation } from '../../domain/readiness';
import { createTweak, getLatestPain, markTweakResolved, recordPain } from '../../domain/tweaks';
import { createSamplePlan } from './actions';

const RETEST_INTERVAL_DAYS = 70;
const STRENGTH_GAIN = { limit: 0.35, halfTimeDays: 400 };
const DAILY_PROBABILITY = { newTweak: 1 / 130, painDecrease: 0.35, exhaustion: 0.04 };
const NOTES = ['', '', '', '', 'Felt solid.', 'Humid, had to chalk every set.', 'Thin skin today.'];

/** A Park–Miller generator, so that a seed always gives the same history. */
function createRandom(seed) {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  function getFraction() {
    state = (state * 48_271) % modulus;
    return state / modulus;
  }
  return {
    getBoolean: (probability) => getFraction() < probability,
    pickItem: (items) => items[Math.floor(getFraction() * items.length)],
  };
}

function appendRecord(records, fields) {
  const record = { ...fields, id: records.length + 1 };
  records.push(record);
  return record;
}

function applyUpdate({ records, protocolStates, time }, update, references) {
  const { protocolId } = update.protocolState;
  protocolStates[protocolId] = update.protocolState;
  const fields = { ...update.change, ...time, cause: update.cause, protocolId };
  appendRecord(records.ProgressionChange, {
    ...fields,
    sessionId: null,
    tweakId: null,
    ...references,
  });
}

function simulateCheckIn({ records, random, time }) {
  const ratings = random.getBoolean(DAILY_PROBABILITY.exhaustion)
    ? { soreness: 4, sleep: 2, energy: random.pickItem([2, 3]) }
    : {
        soreness: random.pickItem([1, 1, 2, 2, 3]),
        sleep: random.pickItem([3, 4, 4, 5]),
        energy: random.pickItem([3, 4, 4, 5]),
      };
  const readiness = calculateReadiness(ratings);
  return appendRecord(records.CheckIn, { ...ratings, readiness, date: time.localDate });
}

function simulateNewTweak(day) {
  const { records, protocolStates, random, time } = day;
  const fields = {
    hand: random.pickItem(HANDS),
    finger: random.pickItem(FINGERS),
    location: random.pickItem(TWEAK_LOCATIONS),
    pain: random.pickItem([3, 4, 5]),
    hasWarningSigns: false,
    note: 'Foot slipped on a small crimp.',
  };
  const tweak = appendRecord(records.Tweak, createTweak(fields, time.localDate));
  for (const protocolState of Object.values(protocolStates)) {
    applyUpdate(day, reduceLoadForTweak(protocolState), { tweakId: tweak.id });
  }
}

function simulatePainDecrease({ time }, tweak) {
  const pain = getLatestPain(tweak) - 1;
  Object.assign(tweak, recordPain(tweak, { date: time.localDate, pain }));
  if (pain === 0) Object.assign(tweak, markTweakResolved(tweak, time.localDate));
}

function simulateRetest(day) {
  const { records, protocolStates, strengthKg, time } = day;
  const { bodyWeightKg } = records.Profile[0];
  const baseline = appendRecord(records.BaselineTest, {
    ...records.BaselineTest.at(-1),
    ...time,
    maxAddedKg: calculateAddedLoad(strengthKg, bodyWeightKg),
    maxPctBW: calculatePercentOfBodyWeight(strengthKg, bodyWeightKg),
  });
  const previousPlan = records.Plan.at(-1);
  const startsOn = addDays(time.localDate, 1);
  appendRecord(records.Plan, {
    ...previousPlan,
    baselineId: baseline.id,
    createdAt: time.date,
    startsOn,
  });
  previousPlan.active = false;
  for (const retestedState of Object.values(createProtocolStates(baseline))) {
    const updates = listRetestUpdates(protocolStates[retestedState.protocolId], retestedState);
    updates.forEach((update) => applyUpdate(day, update));
  }
}

function estimateRpe({ strengthKg, random }, protocolState) {
  const { baselinePercent, parameters } = PROTOCOLS[protocolState.protocolId];
  const calculateVolume = ({ sets, reps, hangSec }) => sets * reps * hangSec;
  const extraLoad = protocolState.loadKg / ((strengthKg * baselinePercent) / 100) - 1;
  const extraVolume = calculateVolume(protocolState) / calculateVolume(parameters) - 1;
  const offset = extraLoad * 16 + extraVolume * 1.5 + random.pickItem([-3, -2, -2, -1]);
  return clampToRange(Math.round(protocolState.targetRpe + offset), RPE);
}

function simulateSession(day, protocolId) {
  const { records, protocolStates, random, time } = day;
  const [profile] = records.Profile;
  const protocolState = protocolStates[protocolId];
  const { totalKg } = calculateSetup(protocolState.loadKg, profile);
  const session = appendRecord(records.Session, {
    ...time,
    plannedDate: time.localDate,
    protocolId,
    paramsSnapshot: protocolState,
    bodyWeightKg: profile.bodyWeightKg,
    setupLoadKg: totalKg,
    actualLoadKg: totalKg,
    completedSets: protocolState.sets,
    missedHangs: 0,
    rpe: estimateRpe(day, protocolState),
    status: 'completed',
    overrideReadiness: false,
    hasInterruptionNotice: false,
    note: random.pickItem(NOTES),
  });
  const lastChange = records.ProgressionChange.findLast(
    (change) => change.protocolId === protocolId && change.reason !== 'hold',
  );
  const lastChangedVariable = lastChange?.variable ?? null;
  const update = calculateProgression({ protocolState, session, lastChangedVariable });
  applyUpdate(day, update, { sessionId: session.id });
}

function simulateDay(day) {
  const { records, random, adherence, time } = day;
  const listActiveTweaks = () => records.Tweak.filter(({ status }) => status === 'active');

  const checkIn = random.getBoolean(adherence) ? simulateCheckIn(day) : null;
  const [tweak] = listActiveTweaks();
  if (!tweak && random.getBoolean(DAILY_PROBABILITY.newTweak)) simulateNewTweak(day);
  if (tweak && random.getBoolean(DAILY_PROBABILITY.painDecrease)) simulatePainDecrease(day, tweak);
  if (getRestRecommendation({ checkIn, activeTweaks: listActiveTweaks() })) return;

  const protocolId = records.Plan.at(-1).weeklySchedule[getWeekday(time.localDate)];
  const baselineAgeDays = countDaysBetween(records.BaselineTest.at(-1).localDate, time.localDate);
  if (protocolId === null && baselineAgeDays >= RETEST_INTERVAL_DAYS) simulateRetest(day);
  if (protocolId !== null && random.getBoolean(adherence)) simulateSession(day, protocolId);
}

/**
 * Stores a history that began `dayCount` days ago and ended yesterday. `adherence` is the share of
 * check-ins and sessions that were done. Other options go to `createSamplePlan`.
 */
export async function simulateHistory(context, options) {
  const { dayCount, seed = 20, adherence = 0.95, ...planOptions } = options;
  await createSamplePlan(context, { ...planOptions, ageDays: dayCount });
  const records = await context.database.read(selectAllRecords);
  const protocolStates = indexByProtocolId(records.ProtocolState);
  const [firstTest] = records.BaselineTest;
  const random = createRandom(seed);

  listDates(addDays(firstTest.localDate, 1), dayCount - 1).forEach((localDate, dayIndex) => {
    const gain = (STRENGTH_GAIN.limit * dayIndex) / (dayIndex + STRENGTH_GAIN.halfTimeDays);
    const strengthKg = roundLoad((firstTest.bodyWeightKg + firstTest.maxAddedKg) * (1 + gain));
    const time = { date: `${localDate}T12:00:00.000Z`, localDate };
    simulateDay({ records, protocolStates, random, adherence, strengthKg, time });
  });

  // A history ends without an active tweak, so that today is a training day for every seed.
  const lastDate = addDays(firstTest.localDate, dayCount - 1);
  records.Tweak = records.Tweak.map((tweak) =>
    tweak.status === 'active' ? markTweakResolved(tweak, lastDate) : tweak,
  );
  records.ProtocolState = Object.values(protocolStates);
  await context.database.write((connection) => replaceAllRecords(connection, records));
}
