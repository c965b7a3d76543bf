import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useState } from 'react';
import LoadCutCard from '../components/tweaks/LoadCutCard';
import PainCard from '../components/tweaks/PainCard';
import PainChartCard from '../components/tweaks/PainChartCard';
import TweakAdvice from '../components/tweaks/TweakAdvice';
import TweakBand from '../components/tweaks/TweakBand';
import AppText from '../components/ui/AppText';
import Button from '../components/ui/Button';
import Card from '../components/ui/Card';
import ConfirmSheet from '../components/ui/ConfirmSheet';
import DiscardSheet from '../components/ui/DiscardSheet';
import QueryFallback from '../components/ui/QueryFallback';
import Screen from '../components/ui/Screen';
import { getLatestPain } from '../domain/tweaks';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useScreenQuery } from '../hooks/useScreenQuery';
import { useTrainingData } from '../hooks/useTrainingData';
import { useWriteAction } from '../hooks/useWriteAction';
import { editTweak, loadTweak, removeTweak, resolveTweak } from '../services/tweaks';
import { t } from '../utils/i18n';
import { useShowToast } from '../utils/toast';

function TweakPage({ navigation, tweak, changes }) {
  const { currentDate, profile, protocolStates, restRecommendation } = useTrainingData();
  const showToast = useShowToast();
  const [pain, setPain] = useState(getLatestPain(tweak));
  const [activeSheet, setActiveSheet] = useState(null);
  const editAction = useWriteAction(editTweak);
  const resolveAction = useWriteAction(resolveTweak, { isSingleUse: true });
  const removeAction = useWriteAction(removeTweak, { isSingleUse: true });

  const tweakId = tweak.id;
  const isActive = tweak.status === 'active';
  const hasUnsavedPain = pain !== getLatestPain(tweak);
  const isPainDue = hasUnsavedPain || tweak.painLog.at(-1).date < currentDate;
  const isNew = tweak.startedOn === currentDate;
  const guard = useDiscardGuard(hasUnsavedPain);

  function savePain() {
    editAction.execute({ tweakId, pain }, () =>
      showToast({ tone: 'success', message: t('tweak.detail.painSaved') }),
    );
  }

  function closeScreen(toastMessage) {
    setActiveSheet(null);
    showToast({ tone: 'success', message: toastMessage });
    guard.allowRemoval();
    navigation.goBack();
  }

  function confirmResolve() {
    const unsavedPain = hasUnsavedPain && pain !== null ? pain : undefined;
    resolveAction.execute({ tweakId, pain: unsavedPain }, () =>
      closeScreen(t('tweak.detail.resolveDone')),
    );
  }

  function confirmDelete() {
    removeAction.execute({ tweakId }, () => closeScreen(t('tweak.detail.deleteDone')));
  }

  const footer = isPainDue ? (
    <Button
      label={t('tweak.detail.savePain')}
      isBusy={editAction.isPending}
      isDisabled={pain === null}
      onPress={savePain}
    />
  ) : (
    <Button label={t('common.done')} onPress={navigation.goBack} />
  );
  const loadCutCard = changes.length > 0 && (
    <LoadCutCard
      changes={changes}
      // An instruction to hang must not follow the advice to rest.
      hasSetup={isActive && restRecommendation === null}
      protocolStates={protocolStates}
      profile={profile}
      onOpenSetupGuide={(loadKg) => navigation.navigate('SetupGuide', { loadKg })}
    />
  );

  return (
    <Screen title={t('tweak.detailTitle')} onBack={navigation.goBack} footer={isActive && footer}>
      <TweakBand tweak={tweak} currentDate={currentDate} />
      {isActive && (
        <TweakAdvice
          tweak={tweak}
          onClearWarningSigns={() => editAction.execute({ tweakId, hasWarningSigns: false })}
        />
      )}
      {isNew && loadCutCard}
      {isActive && <PainCard title={t('tweak.painTodayTitle')} pain={pain} onChange={setPain} />}
      {isActive && (
        <Button
          label={t('tweak.detail.resolve')}
          variant="secondary"
          icon={faCircleCheck}
          onPress={() => setActiveSheet('resolve')}
        />
      )}
      <PainChartCard painLog={tweak.painLog} currentDate={currentDate} />
      {!isNew && loadCutCard}
      {tweak.note.trim() !== '' && (
        <Card title={t('common.note')}>
          <AppText selectable>{tweak.note}</AppText>
        </Card>
      )}
      <Button
        label={t('tweak.detail.edit')}
        variant="secondary"
        icon={faPen}
        onPress={() => navigation.navigate('TweakEdit', { tweak })}
      />
      <Button
        label={t('tweak.detail.delete')}
        variant="dangerText"
        icon={faTrash}
        onPress={() => setActiveSheet('delete')}
      />
      {activeSheet === 'resolve' && (
        <ConfirmSheet
          title={t('tweak.detail.resolveTitle')}
          message={t('tweak.detail.resolveMessage')}
          confirmLabel={t('tweak.detail.resolveConfirm')}
          isBusy={resolveAction.isPending}
          onConfirm={confirmResolve}
          onCancel={() => setActiveSheet(null)}
        />
      )}
      {activeSheet === 'delete' && (
        <ConfirmSheet
          title={t('tweak.detail.deleteTitle')}
          message={t('tweak.detail.deleteMessage')}
          confirmLabel={t('common.delete')}
          isDestructive
          isBusy={removeAction.isPending}
          onConfirm={confirmDelete}
          onCancel={() => setActiveSheet(null)}
        />
      )}
      <DiscardSheet guard={guard} />
    </Screen>
  );
}

/** A tweak's pain log and load cut, with its daily pain update, resolve, edit and delete. */
export default function TweakDetailScreen({ navigation, route }) {
  const query = useScreenQuery(loadTweak, { tweakId: route.params.tweakId });
  if (query.data) return <TweakPage navigation={navigation} {...query.data} />;
  return (
    <Screen title={t('tweak.detailTitle')} onBack={navigation.goBack}>
      <QueryFallback query={query} />
    </Screen>
  );
}
