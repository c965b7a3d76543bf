import { upsertAnsweredSuggestion } from '../database/answeredSuggestions';
import { getCurrentTime } from './currentTime';
import { applyProtocolUpdates } from './steps/protocolUpdates';
import { readTrainingData } from './trainingData';

async function markCausesAnswered(connection, causeKeys) {
  for (const causeKey of causeKeys) await upsertAnsweredSuggestion(connection, causeKey);
}

/** Applies the current suggestion. `causeKeys` confirm that it is the one the climber saw. */
export function acceptSuggestion({ database, clock }, { causeKeys }) {
  const time = getCurrentTime(clock);
  return database.write(async (connection) => {
    const { suggestion } = await readTrainingData(connection, time.localDate);
    if (suggestion?.causeKeys.join() !== causeKeys.join()) {
      throw new RangeError(`causeKeys ${causeKeys.join()} do not match the current suggestion`);
    }
    await markCausesAnswered(connection, causeKeys);
    return applyProtocolUpdates(connection, suggestion.updates, { time });
  });
}

export function dismissSuggestion({ database }, { causeKeys }) {
  return database.write((connection) => markCausesAnswered(connection, causeKeys));
}
