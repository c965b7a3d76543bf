import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useState } from 'react';
import BaselineStats from '../components/baseline/BaselineStats';
import BaselineValuesCard from '../components/baseline/BaselineValuesCard';
import HangTags from '../components/baseline/HangTags';
import Band from '../components/ui/Band';
import Button from '../components/ui/Button';
import ConfirmSheet from '../components/ui/ConfirmSheet';
import Notice from '../components/ui/Notice';
import QueryFallback from '../components/ui/QueryFallback';
import Screen from '../components/ui/Screen';
import { ATTEMPT_TIMING } from '../domain/baselineTest';
import { calculateTotalLoad } from '../domain/loads';
import { useScreenQuery } from '../hooks/useScreenQuery';
import { useTrainingData } from '../hooks/useTrainingData';
import { useWriteAction } from '../hooks/useWriteAction';
import { loadBaselineDetail, removeBaselineTest } from '../services/baseline';
import { formatRelativeDate } from '../utils/formatTime';
import { formatTotalLoad } from '../utils/formatWeight';
import { t } from '../utils/i18n';
import { useShowToast } from '../utils/toast';

/** One stored baseline test. It can be deleted once a later test has replaced it. */
export default function BaselineDetailScreen({ navigation, route }) {
  const { baselineId } = route.params;
  const { currentDate, profile, baseline: activeBaseline } = useTrainingData();
  const query = useScreenQuery(loadBaselineDetail, { baselineId });
  const removeAction = useWriteAction(removeBaselineTest, { isSingleUse: true });
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const screenProps = { title: t('baselineTest.title'), onBack: navigation.goBack };

  if (!query.data?.baseline) {
    return (
      <Screen {...screenProps}>
        <QueryFallback query={query} />
      </Screen>
    );
  }

  const { baseline, previousBaseline } = query.data;
  const totalKg = calculateTotalLoad(baseline.maxAddedKg, baseline.bodyWeightKg);

  function deleteBaseline() {
    removeAction.execute({ baselineId }, () => {
      setIsConfirming(false);
      showToast({ tone: 'success', message: t('baselineDetail.deleted') });
      navigation.goBack();
    });
  }

  return (
    <Screen {...screenProps}>
      <Band
        overline={formatRelativeDate(baseline.localDate, currentDate)}
        title={formatTotalLoad(totalKg, profile.units)}
        drawing="hangboard"
      >
        <HangTags edgeMm={baseline.edgeMm} timing={ATTEMPT_TIMING} />
      </Band>
      <BaselineStats baseline={baseline} />
      <BaselineValuesCard
        baseline={baseline}
        previousBaseline={previousBaseline}
        units={profile.units}
        currentDate={currentDate}
      />
      {baseline.id === activeBaseline.id ? (
        <Notice
          title={t('baselineDetail.active.title')}
          message={t('baselineDetail.active.message')}
        />
      ) : (
        <Button
          label={t('baselineDetail.delete')}
          variant="dangerText"
          icon={faTrash}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <ConfirmSheet
          title={t('baselineDetail.confirm.title')}
          message={t('baselineDetail.confirm.message')}
          confirmLabel={t('common.delete')}
          isDestructive
          isBusy={removeAction.isPending}
          onConfirm={deleteBaseline}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
