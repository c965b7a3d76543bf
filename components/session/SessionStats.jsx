import { faStopwatch } from '@fortawesome/free-solid-svg-icons/faStopwatch';
import { calculateVolumeSec } from '../../domain/sessions';
import { formatClock } from '../../utils/formatTime';
import { t } from '../../utils/i18n';
import StatCards from '../ui/StatCards';

/** A session's time on the edge, beside `firstStat`. */
export default function SessionStats({ session, firstStat }) {
  const value = formatClock(calculateVolumeSec(session));
  return (
    <StatCards
      stats={[firstStat, { icon: faStopwatch, value, label: t('sessionResult.timeOnEdge') }]}
    />
  );
}
