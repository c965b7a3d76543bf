import { formatVisibleProtocolName } from '../../utils/formatDailyPlan';
import { formatSets } from '../../utils/formatTraining';
import { formatLoad } from '../../utils/formatWeight';
import { t } from '../../utils/i18n';
import AppText from '../ui/AppText';
import Band from '../ui/Band';
import Button from '../ui/Button';
import TagList from '../ui/TagList';
import NextSessionSummary from './NextSessionSummary';

/** Today's completed session and the next one. Children are the action that rates it. */
export default function DoneCard({ trainingData, onOpenSession, children }) {
  const { completedSession, unratedSession, restRecommendation, profile } = trainingData;
  const { protocolId, actualLoadKg, bodyWeightKg, paramsSnapshot, rpe } = completedSession;
  const name = formatVisibleProtocolName(protocolId, restRecommendation);
  const load = formatLoad(actualLoadKg, { bodyWeightKg, units: profile.units });

  return (
    <Band
      color="bandAccent"
      overline={rpe === null ? name : t('today.done.rated', { name, rpe })}
      title={t('today.done.title')}
      drawing="stopwatch"
    >
      <TagList labels={[load, formatSets(paramsSnapshot)]} />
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
