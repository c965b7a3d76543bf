import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { t } from '../../utils/i18n';
import Notice from '../ui/Notice';

/** The reminder to stop on sharp pain. Pressing it calls `onStop`. */
export default function PainNotice({ onStop }) {
  return (
    <Notice
      tone="warning"
      icon={faTriangleExclamation}
      title={t('baselineTest.pain.title')}
      message={t('baselineTest.pain.message')}
      onPress={onStop}
    />
  );
}
