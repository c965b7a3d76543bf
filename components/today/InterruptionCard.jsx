import { faCirclePause } from '@fortawesome/free-solid-svg-icons/faCirclePause';
import { formatVisibleProtocolName } from '../../utils/formatDailyPlan';
import { t } from '../../utils/i18n';
import VariableChangeRow from '../protocols/VariableChangeRow';
import PromptCard from '../ui/PromptCard';

/** Reports the session that ended when the app was killed, and what that changed. */
export default function InterruptionCard({ trainingData, onRevert, onDismiss }) {
  const { interruption, restRecommendation, profile } = trainingData;
  const { session, change, canRevert } = interruption;
  const hasChanged = change !== null && change.from !== change.to;
  const message = t(hasChanged ? 'today.interruption.changed' : 'today.interruption.unchanged', {
    name: formatVisibleProtocolName(session.protocolId, restRecommendation),
    completedSets: session.completedSets,
    sets: session.paramsSnapshot.sets,
  });

  return (
    <PromptCard
      icon={faCirclePause}
      tone="warning"
      title={t('today.interruption.title')}
      message={message}
      acceptLabel={t('common.keepPreviousNumbers')}
      dismissLabel={t('today.interruption.dismiss')}
      onAccept={canRevert ? onRevert : undefined}
      onDismiss={onDismiss}
    >
      {hasChanged && <VariableChangeRow change={change} units={profile.units} />}
    </PromptCard>
  );
}
