import { useState } from 'react';
import DuplicateTweakSheet from '../components/tweaks/DuplicateTweakSheet';
import TweakFields from '../components/tweaks/TweakFields';
import Button from '../components/ui/Button';
import DiscardSheet from '../components/ui/DiscardSheet';
import FieldError from '../components/ui/FieldError';
import Notice from '../components/ui/Notice';
import Screen from '../components/ui/Screen';
import { isNoteValid } from '../domain/limits';
import { TWEAK_REDUCTION_PERCENT } from '../domain/progression';
import { REST_PAIN_THRESHOLD } from '../domain/readiness';
import { findTweakAtLocation } from '../domain/tweaks';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useTrainingData } from '../hooks/useTrainingData';
import { useWriteAction } from '../hooks/useWriteAction';
import { editTweak, logTweak } from '../services/tweaks';
import { t } from '../utils/i18n';

const INITIAL_VALUES = {
  hand: 'L',
  finger: null,
  location: null,
  // An untouched value errs towards rest.
  pain: REST_PAIN_THRESHOLD,
  hasWarningSigns: false,
  note: '',
};

/** A pain update keeps the tweak's note and warning signs, and adds those of the form. */
function createPainUpdate(tweak, values) {
  return {
    tweakId: tweak.id,
    pain: values.pain,
    hasWarningSigns: tweak.hasWarningSigns || values.hasWarningSigns,
    note: [tweak.note, values.note].filter(Boolean).join('\n'),
  };
}

/** Logs a new tweak, then opens its page, which shows the load cut. */
export default function TweakEntryScreen({ navigation }) {
  const { activeTweaks } = useTrainingData();
  const [values, setValues] = useState(INITIAL_VALUES);
  const [hasAttemptedSave, setHasAttemptedSave] = useState(false);
  const [duplicateTweak, setDuplicateTweak] = useState(null);
  const guard = useDiscardGuard(values !== INITIAL_VALUES);
  const logAction = useWriteAction(logTweak, { isSingleUse: true });
  const editAction = useWriteAction(editTweak, { isSingleUse: true });

  const hasLocation = values.finger !== null && values.location !== null;
  const painUpdate = duplicateTweak && createPainUpdate(duplicateTweak, values);

  function openTweak(tweak) {
    setDuplicateTweak(null);
    guard.allowRemoval();
    navigation.replace('TweakDetail', { tweakId: tweak.id });
  }

  function logNewTweak() {
    logAction.execute(values, ({ tweak }) => openTweak(tweak));
  }

  function handleSave() {
    setHasAttemptedSave(true);
    if (!hasLocation) return;
    const activeTweak = findTweakAtLocation(activeTweaks, values);
    if (activeTweak) setDuplicateTweak(activeTweak);
    else logNewTweak();
  }

  const footer = (
    <>
      {hasAttemptedSave && !hasLocation && (
        <FieldError message={t('tweak.locationMissing')} align="center" />
      )}
      <Button
        label={t('tweak.save')}
        isBusy={logAction.isPending}
        isDisabled={values.pain === null || !isNoteValid(values.note)}
        onPress={handleSave}
      />
    </>
  );

  return (
    <Screen title={t('tweak.newTitle')} onBack={navigation.goBack} footer={footer}>
      <TweakFields values={values} onChange={setValues} />
      <Notice message={t('tweak.loadCutPreview', { percent: TWEAK_REDUCTION_PERCENT })} />
      {duplicateTweak && (
        <DuplicateTweakSheet
          tweak={duplicateTweak}
          canMergeNotes={isNoteValid(painUpdate.note)}
          isBusy={logAction.isPending || editAction.isPending}
          onUpdatePain={() => editAction.execute(painUpdate, openTweak)}
          onLogNewInjury={logNewTweak}
          onClose={() => setDuplicateTweak(null)}
        />
      )}
      <DiscardSheet guard={guard} />
    </Screen>
  );
}
