import { faArrowsRotate } from '@fortawesome/free-solid-svg-icons/faArrowsRotate';
import { faCalendarDays } from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faVolumeHigh } from '@fortawesome/free-solid-svg-icons/faVolumeHigh';
import { countDaysBetween, DAYS_PER_WEEK, WEEKDAYS_FROM_MONDAY } from '../../domain/dates';
import { REST_PAIN_THRESHOLD } from '../../domain/readiness';
import { formatRelativeDate } from '../../utils/formatTime';
import { t } from '../../utils/i18n';
import Icon from '../ui/Icon';
import ListGroup from '../ui/ListGroup';
import ListRow from '../ui/ListRow';
import ToggleRow from '../ui/ToggleRow';

const MAX_LISTED_WEEKDAYS = 3;

function formatWeeklySchedule(weeklySchedule) {
  const weekdays = WEEKDAYS_FROM_MONDAY.filter((weekday) => weeklySchedule[weekday] !== null);
  if (weekdays.length > MAX_LISTED_WEEKDAYS) {
    return t('settings.trainingDays.count', { dayCount: weekdays.length });
  }
  return weekdays.map((weekday) => t(`date.shortWeekday.${weekday}`)).join(', ');
}

function formatBaselineAge(localDate, currentDate) {
  const dayCount = countDaysBetween(localDate, currentDate);
  const weekCount = Math.floor(dayCount / DAYS_PER_WEEK);
  if (weekCount > 1) return t('settings.retest.weeksAgo', { weekCount });
  if (dayCount > 1) return t('settings.retest.daysAgo', { dayCount });
  return formatRelativeDate(localDate, currentDate);
}

/** The Settings rows for training days, the retest and timer sounds. */
export default function TrainingSettings({
  trainingData,
  isRetestAvailable,
  onEditSchedule,
  onRetest,
  onChangeSound,
}) {
  const { profile, plan, baseline, restRecommendation, currentDate } = trainingData;
  return (
    <ListGroup title={t('settings.group.training')}>
      <ListRow
        icon={faCalendarDays}
        label={t('settings.trainingDays.label')}
        value={formatWeeklySchedule(plan.weeklySchedule)}
        onPress={onEditSchedule}
      />
      {isRetestAvailable ? (
        <ListRow
          icon={faArrowsRotate}
          label={t('settings.retest.label')}
          value={formatBaselineAge(baseline.localDate, currentDate)}
          onPress={onRetest}
        />
      ) : (
        <ListRow
          icon={faArrowsRotate}
          label={t('settings.retest.label')}
          description={t(`settings.retest.unavailable.${restRecommendation.reason}`, {
            threshold: REST_PAIN_THRESHOLD,
          })}
          accessory={<Icon icon={faLock} size={16} color="textSecondary" />}
          // `isDisabled` would fade the reason below a contrast of 4.5:1.
          disabled
        />
      )}
      <ToggleRow
        icon={faVolumeHigh}
        label={t('settings.timerSounds')}
        isOn={profile.isSoundEnabled}
        onChange={onChangeSound}
      />
    </ListGroup>
  );
}
