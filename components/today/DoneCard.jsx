import { formatVisibleProtocolName } from '../../utils/formatDailyPlan';
import { formatSets } from '../../utils/formatTraining';
import { formatLoad } from '../../utils/formatWeight';
import { t } from '../../utils/i18n';
import AppText from '../ui/AppText';
import Band from '../ui/Band';
import Button from '../ui/Button';
import TagList from '../ui/TagList';
import NextSessionSummary from './NextSessionSummary';

function formatResultLabels({ actualLoadKg, bodyWeightKg, paramsSnapshot, rpe }, units) {
  const labels = [formatLoad(actualLoadKg, { bodyWeightKg, units }), formatSets(paramsSnapshot)];
  return rpe === null ? labels : [...labels, t('protocol.rpe', { rpe })];
}

/** Today's completed session and the next one. Children are the action that rates it. */
export default function DoneCard({ trainingData, onOpenSession, children }) {
  const { completedSession, unratedSession, restRecommendation, profile } = trainingData;

  return (
    <Band
      color="bandAccent"
      overline={formatVisibleProtocolName(completedSession.protocolId, restRecommendation)}
      title={t('today.done.title')}
      drawing="stopwatch"
    >
      <TagList labels={formatResultLabels(completedSession, profile.units)} />
      {unratedSession && <AppText color="onBand">{t('today.unrated.doneMessage')}</AppText>}
      {children}
      <NextSessionSummary trainingData={trainingData} />
      {!unratedSession && (
        <Button
          label={t('today.done.view')}
          variant="onBand"
          onPress={() => onOpenSession(completedSession.id)}
        />
      )}
    </Band>
  );
}
