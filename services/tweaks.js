import { selectTweakChanges } from '../database/progressionChanges';
import { selectProtocolStates } from '../database/protocolStates';
import { deleteTweak, insertTweak, selectTweak, updateTweak } from '../database/tweaks';
import { reduceLoadForTweak } from '../domain/progression';
import { PROTOCOL_IDS } from '../domain/protocols';
import { createTweak, markTweakResolved, recordPain, recordWarningSigns } from '../domain/tweaks';
import { getCurrentTime } from './currentTime';
import { applyProtocolUpdates } from './steps/protocolUpdates';

/** Returns `{ tweak, changes }`, where `changes` are the load cuts it caused, or null. */
export function loadTweak({ database }, { tweakId }) {
  return database.read(async (connection) => {
    const tweak = await selectTweak(connection, tweakId);
    return tweak && { tweak, changes: await selectTweakChanges(connection, tweakId) };
  });
}

/**
 * Stores a new tweak from `{ hand, finger, location, pain, hasWarningSigns, note }` and cuts every
 * load once. Returns `{ tweak, changes }`.
 */
export function logTweak({ database, clock }, fields) {
  const time = getCurrentTime(clock);
  return database.write(async (connection) => {
    const tweak = await insertTweak(connection, createTweak(fields, time.localDate));
    const protocolStates = await selectProtocolStates(connection);
    const updates = PROTOCOL_IDS.map((protocolId) =>
      reduceLoadForTweak(protocolStates[protocolId]),
    );
    const changes = await applyProtocolUpdates(connection, updates, { time, tweakId: tweak.id });
    return { tweak, changes };
  });
}

function modifyTweak({ database, clock }, tweakId, transformTweak) {
  return database.write(async (connection) => {
    const tweak = await selectTweak(connection, tweakId);
    return updateTweak(connection, transformTweak(tweak, clock.getLocalDate()));
  });
}

/**
 * Stores any of a tweak's `hand`, `finger`, `location` and `note`, and today's `pain` and
 * `hasWarningSigns`. It changes no load.
 */
export function editTweak(context, { tweakId, pain, hasWarningSigns, ...fields }) {
  return modifyTweak(context, tweakId, (storedTweak, date) => {
    let tweak = { ...storedTweak, ...fields };
    if (pain !== undefined) tweak = recordPain(tweak, { date, pain });
    if (hasWarningSigns !== undefined) tweak = recordWarningSigns(tweak, { date, hasWarningSigns });
    return tweak;
  });
}

/** Resolves a tweak. An optional `pain` is recorded first, as today's value. */
export function resolveTweak(context, { tweakId, pain }) {
  return modifyTweak(context, tweakId, (storedTweak, date) => {
    const tweak = pain === undefined ? storedTweak : recordPain(storedTweak, { date, pain });
    return markTweakResolved(tweak, date);
  });
}

/** Deletes a tweak. The load cuts that it caused stay. */
export function removeTweak({ database }, { tweakId }) {
  return database.write((connection) => deleteTweak(connection, tweakId));
}
