import EquipmentFields from '../../components/equipment/EquipmentFields';
import { t } from '../../utils/i18n';
import StepScreen from './StepScreen';

/** Asks a new climber about their equipment. */
export default function EquipmentStep({ test }) {
  const actions = [{ label: t('common.continue'), onPress: () => test.openStep('warmUpSetup') }];
  return (
    <StepScreen draft={test.draft} actions={actions}>
      <EquipmentFields
        profile={test.profile}
        onChange={test.editProfile}
        onOpenSetupGuide={test.openSetupGuide}
      />
    </StepScreen>
  );
}
