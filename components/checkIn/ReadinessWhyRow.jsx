import { faCircleQuestion } from '@fortawesome/free-solid-svg-icons/faCircleQuestion';
import { t } from '../../utils/i18n';
import ListRow from '../ui/ListRow';

/** The ListGroup row that leads to the explanation of readiness. */
export default function ReadinessWhyRow({ onPress }) {
  return <ListRow icon={faCircleQuestion} label={t('checkIn.why')} onPress={onPress} />;
}
