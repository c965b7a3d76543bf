import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { formatDayPhrase } from '../../utils/formatDailyPlan';
import { formatProtocolName } from '../../utils/formatTraining';
import { t } from '../../utils/i18n';
import Notice from '../ui/Notice';

function getMessageKey({ precedingDate, session }, testDate) {
  if (precedingDate === session.date) return 'today.hardDays.sameDay';
  return precedingDate === testDate ? 'today.hardDays.afterTest' : 'today.hardDays.afterSession';
}

/** Points out two hard days in a row. `onMove` receives the later session. */
export default function HardDaysNotice({ trainingData, onMove }) {
  const { dailyPlan, baseline, currentDate } = trainingData;
  const { precedingDate, session } = dailyPlan.hardDayConflict;
  const message = t(getMessageKey(dailyPlan.hardDayConflict, baseline.localDate), {
    name: formatProtocolName(session.protocolId),
    firstDay: formatDayPhrase(precedingDate, currentDate),
    secondDay: formatDayPhrase(session.date, currentDate),
  });

  return (
    <Notice
      tone="warning"
      icon={faTriangleExclamation}
      title={t('today.hardDays.title')}
      message={message}
      onPress={() => onMove(session)}
    />
  );
}
