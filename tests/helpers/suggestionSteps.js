import { runSession, shiftContext } from '../../dev/scenarios/actions';
import { adjustProtocol } from '../../services/adjustments';
import { loadTrainingData } from '../../services/trainingData';

export async function loadSuggestion(context, dayOffset = 0) {
  return (await loadTrainingData(shiftContext(context, dayOffset))).suggestion;
}

export async function answerSuggestion(context, service, dayOffset = 0) {
  await service(shiftContext(context, dayOffset), await loadSuggestion(context, dayOffset));
}

export async function runEasySessions(context, dayOffsets) {
  for (const dayOffset of dayOffsets) {
    await runSession(shiftContext(context, dayOffset), { protocolId: 'capacity', rpe: 3 });
  }
}

export function setMaxLoad(context, load) {
  return adjustProtocol(context, { protocolId: 'max', values: { load } });
}
