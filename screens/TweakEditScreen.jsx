import { useState } from 'react';
import TweakFields from '../components/tweaks/TweakFields';
import Button from '../components/ui/Button';
import DiscardSheet from '../components/ui/DiscardSheet';
import Screen from '../components/ui/Screen';
import { isNoteValid } from '../domain/limits';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useWriteAction } from '../hooks/useWriteAction';
import { editTweak } from '../services/tweaks';
import { t } from '../utils/i18n';

function pickEditableValues({ hand, finger, location, note, status, hasWarningSigns }) {
  const values = { hand, finger, location, note };
  return status === 'active' ? { ...values, hasWarningSigns } : values;
}

/** Corrects the location, note and warning signs of the `tweak` in the route's params. */
export default function TweakEditScreen({ navigation, route }) {
  const { tweak } = route.params;
  const [values, setValues] = useState(() => pickEditableValues(tweak));
  const guard = useDiscardGuard(
    Object.keys(values).some((field) => values[field] !== tweak[field]),
  );
  const editAction = useWriteAction(editTweak, { isSingleUse: true });

  function handleSave() {
    editAction.execute({ tweakId: tweak.id, ...values }, () => {
      guard.allowRemoval();
      navigation.goBack();
    });
  }

  const footer = (
    <Button
      label={t('tweak.save')}
      isBusy={editAction.isPending}
      isDisabled={!isNoteValid(values.note)}
      onPress={handleSave}
    />
  );

  return (
    <Screen title={t('tweak.editTitle')} onBack={navigation.goBack} footer={footer}>
      <TweakFields values={values} onChange={setValues} />
      <DiscardSheet guard={guard} />
    </Screen>
  );
}
