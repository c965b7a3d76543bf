import { selectAnsweredCauseKeys } from '../../database/answeredSuggestions';
import {
  selectLatestChange,
  selectLatestEffectiveChange,
  selectLatestLayoffChange,
  selectLoadCrossingChange,
  selectPreTweakLoad,
} from '../../database/progressionChanges';
import { selectProtocolSessions, selectRecentSessions } from '../../database/sessions';
import { calculateTotalLoad } from '../../domain/loads';
import { PROTOCOL_IDS } from '../../domain/protocols';
import { RECENT_SESSION_COUNT, STALL_THRESHOLD } from '../../domain/suggestions';

async function readProtocolFacts(connection, protocolState) {
  const { protocolId } = protocolState;
  return {
    protocolState,
    sessions: await selectProtocolSessions(connection, { protocolId, limit: STALL_THRESHOLD }),
    latestChange: await selectLatestChange(connection, protocolId),
    latestEffectiveChange: await selectLatestEffectiveChange(connection, protocolId),
    layoffChange: await selectLatestLayoffChange(connection, protocolId),
    preTweakLoadKg: await selectPreTweakLoad(connection, protocolId),
  };
}

async function readBaselineCrossingChange(connection, { baseline, protocolStates }) {
  const loadKg = calculateTotalLoad(baseline.maxAddedKg, baseline.bodyWeightKg);
  if (protocolStates.max.loadKg <= loadKg) return null;
  return selectLoadCrossingChange(connection, { protocolId: 'max', loadKg });
}

/** Completes the loaded training data into the `facts` of `selectSuggestion`. */
export async function readSuggestionFacts(connection, trainingData) {
  const protocols = [];
  for (const protocolId of PROTOCOL_IDS) {
    protocols.push(await readProtocolFacts(connection, trainingData.protocolStates[protocolId]));
  }
  return {
    protocols,
    currentDate: trainingData.currentDate,
    bodyWeightKg: trainingData.profile.bodyWeightKg,
    baseline: trainingData.baseline,
    hasActiveTweak: trainingData.activeTweaks.length > 0,
    restRecommendation: trainingData.restRecommendation,
    recentSessions: await selectRecentSessions(connection, RECENT_SESSION_COUNT),
    baselineCrossingChange: await readBaselineCrossingChange(connection, trainingData),
    answeredKeys: new Set(await selectAnsweredCauseKeys(connection)),
  };
}
