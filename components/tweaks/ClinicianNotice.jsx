import { faUserDoctor } from '@fortawesome/free-solid-svg-icons/faUserDoctor';
import { t } from '../../utils/i18n';
import Notice from '../ui/Notice';

/** The advice for a tweak with warning signs. */
export default function ClinicianNotice() {
  return (
    <Notice
      tone="danger"
      icon={faUserDoctor}
      title={t('tweak.warningSigns.adviceTitle')}
      message={t('tweak.warningSigns.advice')}
    />
  );
}
