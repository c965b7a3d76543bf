import { useState } from 'react';
import EquipmentFields from '../components/equipment/EquipmentFields';
import Button from '../components/ui/Button';
import DiscardSheet from '../components/ui/DiscardSheet';
import Screen from '../components/ui/Screen';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useTrainingData } from '../hooks/useTrainingData';
import { useWriteAction } from '../hooks/useWriteAction';
import { saveProfile } from '../services/profile';
import { t } from '../utils/i18n';
import { useShowToast } from '../utils/toast';

/** Edits how the climber removes weight and their smallest weight step. */
export default function EquipmentScreen({ navigation }) {
  const { profile } = useTrainingData();
  const showToast = useShowToast();
  const saveAction = useWriteAction(saveProfile, { isSingleUse: true });
  const [changes, setChanges] = useState({});
  const editedProfile = { ...profile, ...changes };
  const guard = useDiscardGuard(
    Object.keys(changes).some((field) => changes[field] !== profile[field]),
  );

  function saveEquipment() {
    saveAction.execute(changes, () => {
      showToast({ tone: 'success', message: t('equipment.saved') });
      guard.allowRemoval();
      navigation.goBack();
    });
  }

  return (
    <Screen
      title={t('equipment.title')}
      onBack={navigation.goBack}
      footer={
        <Button label={t('common.save')} isBusy={saveAction.isPending} onPress={saveEquipment} />
      }
    >
      <EquipmentFields
        profile={editedProfile}
        onChange={(fields) => setChanges({ ...changes, ...fields })}
        onOpenSetupGuide={() => navigation.navigate('SetupGuide', { profile: editedProfile })}
      />
      <DiscardSheet guard={guard} />
    </Screen>
  );
}
