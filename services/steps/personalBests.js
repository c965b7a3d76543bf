import { selectBaselineTests } from '../../database/baselineTests';
import {
  selectFirstCompletedSession,
  selectHeaviestSession,
  selectHeaviestSessions,
  selectHighestVolumeSession,
} from '../../database/personalBests';
import {
  createLoadBest,
  createVolumeBest,
  listBaselineBests,
  listNewBests,
} from '../../domain/personalBests';
import { PROTOCOL_IDS } from '../../domain/protocols';

/** Returns the bests that `session` set against earlier ones. A protocol's first sets none. */
export async function readNewBests(connection, session) {
  if (session.status !== 'completed') return [];
  const { id: beforeId, protocolId } = session;
  const { edgeMm } = session.paramsSnapshot;
  const firstSession = await selectFirstCompletedSession(connection, protocolId);
  if (firstSession.id === session.id) return [];

  return listNewBests(session, {
    heaviestSession: await selectHeaviestSession(connection, { protocolId, edgeMm, beforeId }),
    highestVolumeSession: await selectHighestVolumeSession(connection, { beforeId }),
  });
}

/** Returns every current best: the baselines, the loads in protocol order, then the volume. */
export async function readPersonalBests(connection) {
  const baselineBests = listBaselineBests(await selectBaselineTests(connection));
  const heaviestSessions = await selectHeaviestSessions(connection);
  const loadBests = PROTOCOL_IDS.flatMap((protocolId) =>
    heaviestSessions.filter((session) => session.protocolId === protocolId).map(createLoadBest),
  );
  const highestVolumeSession = await selectHighestVolumeSession(connection);
  const volumeBests = highestVolumeSession ? [createVolumeBest(highestVolumeSession)] : [];
  return [...baselineBests, ...loadBests, ...volumeBests];
}
