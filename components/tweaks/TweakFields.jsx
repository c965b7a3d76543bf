import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { t } from '../../utils/i18n';
import Card from '../ui/Card';
import ListGroup from '../ui/ListGroup';
import NoteField from '../ui/NoteField';
import ToggleRow from '../ui/ToggleRow';
import ClinicianNotice from './ClinicianNotice';
import PainCard from './PainCard';
import TweakLocationFields from './TweakLocationFields';

/** The tweak form. It asks for `pain` and `hasWarningSigns` only when `values` has those fields. */
export default function TweakFields({ values, onChange }) {
  const changeFields = (fields) => onChange({ ...values, ...fields });
  return (
    <>
      <TweakLocationFields
        hand={values.hand}
        finger={values.finger}
        location={values.location}
        onChange={changeFields}
      />
      {'pain' in values && (
        <PainCard
          title={t('tweak.painTitle')}
          pain={values.pain}
          onChange={(pain) => changeFields({ pain })}
        />
      )}
      {'hasWarningSigns' in values && (
        <ListGroup>
          <ToggleRow
            icon={faTriangleExclamation}
            label={t('tweak.warningSigns.label')}
            description={t('tweak.warningSigns.description')}
            isOn={values.hasWarningSigns}
            onChange={(hasWarningSigns) => changeFields({ hasWarningSigns })}
          />
        </ListGroup>
      )}
      {values.hasWarningSigns && <ClinicianNotice />}
      <Card>
        <NoteField
          value={values.note}
          onChange={(note) => changeFields({ note })}
          placeholder={t('tweak.notePlaceholder')}
        />
      </Card>
    </>
  );
}
