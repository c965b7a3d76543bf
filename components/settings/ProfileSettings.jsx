import { faRuler } from '@fortawesome/free-solid-svg-icons/faRuler';
import { faWeightHanging } from '@fortawesome/free-solid-svg-icons/faWeightHanging';
import { faWeightScale } from '@fortawesome/free-solid-svg-icons/faWeightScale';
import { formatWeight } from '../../utils/formatWeight';
import { t } from '../../utils/i18n';
import ListGroup from '../ui/ListGroup';
import ListRow from '../ui/ListRow';

/** The Settings rows for body weight, units and equipment. */
export default function ProfileSettings({
  profile,
  onEditBodyWeight,
  onEditUnits,
  onEditEquipment,
}) {
  return (
    <ListGroup title={t('settings.group.profile')}>
      <ListRow
        icon={faWeightScale}
        label={t('settings.bodyWeight.label')}
        value={formatWeight(profile.bodyWeightKg, profile.units)}
        onPress={onEditBodyWeight}
      />
      <ListRow
        icon={faRuler}
        label={t('settings.units.label')}
        value={t(`unit.${profile.units}`)}
        onPress={onEditUnits}
      />
      <ListRow
        icon={faWeightHanging}
        label={t('settings.equipment.label')}
        value={t(`settings.equipment.${profile.assistMethod}`)}
        onPress={onEditEquipment}
      />
    </ListGroup>
  );
}
