import { isChangeExplainedBySession } from '../domain/sessionReview';
import { t } from './i18n';

function getOutcomeKey(session, change) {
  if (change?.cause === 'unrated') return 'unrated';
  if (!isChangeExplainedBySession(session, change)) return 'editedLater';
  if (change === null) return session.status === 'completed' ? 'awaitingRpe' : 'abandonedLate';
  const isAtMinimum = change.reason === 'regress' && change.from === change.to;
  return isAtMinimum ? `atMinimum.${change.cause}` : change.cause;
}

/** Explains with the session's own figures why it made `change`, or none when that is null. */
export function formatSessionOutcome(session, change) {
  const { rpe, completedSets, missedHangs } = session;
  const { targetRpe, sets } = session.paramsSnapshot;
  const figures = { rpe, targetRpe, completedSets, sets, missedHangs };
  return t(`sessionOutcome.${getOutcomeKey(session, change)}`, figures);
}

/** Gives the reason for any ProgressionChange in one short sentence. */
export function formatChangeCause({ cause }) {
  return t(`changeCause.${cause}`);
}
