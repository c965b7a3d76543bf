import { StyleSheet } from 'react-native';
import { getWeekday } from '../../domain/dates';
import { isProtocolHidden } from '../../domain/readiness';
import { formatVisibleProtocolName } from '../../utils/formatDailyPlan';
import { t } from '../../utils/i18n';
import Touchable from '../ui/Touchable';
import DayMarker from './DayMarker';

/** Extends the statuses of `evaluateTrainingDay` with 'paused'. */
function getMarkerStatus({ status, plannedProtocolId }, restRecommendation) {
  const isHidden = isProtocolHidden(plannedProtocolId, restRecommendation);
  return status === 'planned' && isHidden ? 'paused' : status;
}

function describeDay({ date, status, protocolId }, restRecommendation) {
  return t(`today.week.${status}`, {
    weekday: t(`date.weekday.${getWeekday(date)}`),
    name: protocolId && formatVisibleProtocolName(protocolId, restRecommendation),
  });
}

/** Monday to Sunday as one button, because seven targets would each be too narrow. */
export default function WeekStrip({ trainingData, onPress }) {
  const { weekDays, currentDate, restRecommendation } = trainingData;
  const days = weekDays.map((day) => ({
    date: day.date,
    status: getMarkerStatus(day, restRecommendation),
    protocolId: day.completedSession?.protocolId ?? day.plannedProtocolId,
  }));
  const descriptions = days.map((day) => describeDay(day, restRecommendation));

  return (
    <Touchable
      label={t('today.week.label', { days: descriptions.join(' ') })}
      accessibilityHint={t('today.week.hint')}
      onPress={onPress}
      style={styles.strip}
    >
      {days.map((day) => (
        <DayMarker key={day.date} {...day} isToday={day.date === currentDate} />
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', justifyContent: 'space-between' },
});
