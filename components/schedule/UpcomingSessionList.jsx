import { PROTOCOL_THEMES } from '../../assets/theme/protocolThemes';
import { listPendingSessions } from '../../domain/dailyPlan';
import { countDaysBetween, DAYS_PER_WEEK } from '../../domain/dates';
import { findPrecedingHardDate } from '../../domain/hardDays';
import { isProtocolHidden } from '../../domain/readiness';
import { formatRelativeDate } from '../../utils/formatTime';
import { formatProtocolName } from '../../utils/formatTraining';
import { t } from '../../utils/i18n';
import ListGroup from '../ui/ListGroup';
import ListRow from '../ui/ListRow';

const LISTED_DAY_COUNT = 2 * DAYS_PER_WEEK;

/** The sessions still to be done in the next two weeks. `onSelect` receives the pressed one. */
export default function UpcomingSessionList({ calendar, restRecommendation, onSelect }) {
  const { currentDate } = calendar;
  const sessions = listPendingSessions(calendar).filter(
    ({ date }) => countDaysBetween(currentDate, date) < LISTED_DAY_COUNT,
  );

  function formatWarning(session) {
    if (isProtocolHidden(session.protocolId, restRecommendation)) {
      return t('schedule.upcoming.paused');
    }
    if (findPrecedingHardDate(calendar, session) === null) return undefined;
    return t('schedule.upcoming.afterHardDay');
  }

  return (
    <ListGroup title={t('schedule.upcoming.title')}>
      {sessions.map((session) => (
        <ListRow
          key={session.date}
          icon={PROTOCOL_THEMES[session.protocolId].icon}
          label={formatProtocolName(session.protocolId)}
          value={formatRelativeDate(session.date, currentDate)}
          description={formatWarning(session)}
          onPress={() => onSelect(session)}
        />
      ))}
    </ListGroup>
  );
}
