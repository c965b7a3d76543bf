import { getVariableValue } from '../../domain/protocols';
import { formatChangeCause, formatSessionOutcome } from '../../utils/formatSessionOutcome';
import { t } from '../../utils/i18n';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Card from '../ui/Card';

/** False when a later change has replaced what the session did, so explaining it would mislead. */
function isOutcomeInEffect({ change, laterChange, protocolState }) {
  if (laterChange === null) return true;
  if (change === null || change.from === change.to) return false;
  // A tweak's cut starts from the load that the session set, so both explain the result.
  if (laterChange.cause === 'newTweak' && change.variable === 'load') {
    return laterChange.from === change.to;
  }
  return getVariableValue(protocolState, change.variable) === change.to;
}

/** Why the next session is as shown, and the way to revert. `result` is from `loadSessionResult`. */
export default function ResultExplanation({ result, isReverting, onRevert }) {
  const { session, change, laterChange, canRevert } = result;
  return (
    <Card title={t('common.why')}>
      {isOutcomeInEffect(result) && (
        <AppText color="textSecondary">{formatSessionOutcome(session, change)}</AppText>
      )}
      {laterChange && <AppText color="textSecondary">{formatChangeCause(laterChange)}</AppText>}
      {canRevert && (
        <Button
          label={t('common.keepPreviousNumbers')}
          variant="secondary"
          isBusy={isReverting}
          onPress={onRevert}
        />
      )}
    </Card>
  );
}
