import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../assets/theme/tokens';
import { WEEKDAYS_FROM_MONDAY } from '../../domain/dates';
import { listConsecutiveHardWeekdays } from '../../domain/schedule';
import { t } from '../../utils/i18n';
import FieldError from '../ui/FieldError';
import Notice from '../ui/Notice';
import WeekdayRow from './WeekdayRow';

function formatHardDays([weekday, nextWeekday]) {
  return t('schedule.hardDays', {
    first: t(`date.weekday.${weekday}`),
    second: t(`date.weekday.${nextWeekday}`),
  });
}

/**
 * Edits a Plan's `weeklySchedule`. It refuses to free the last training day, and warns under each
 * hard day that follows another.
 */
export default function WeeklyScheduleEditor({ weeklySchedule, onChange }) {
  const [refusedWeekday, setRefusedWeekday] = useState(null);
  const hardWeekdayPairs = listConsecutiveHardWeekdays(weeklySchedule);

  function changeWeekday(weekday, protocolId) {
    const nextSchedule = weeklySchedule.toSpliced(weekday, 1, protocolId);
    const hasTrainingDay = nextSchedule.some((entry) => entry !== null);
    setRefusedWeekday(hasTrainingDay ? null : weekday);
    if (hasTrainingDay) onChange(nextSchedule);
  }

  return (
    <View style={styles.list}>
      {WEEKDAYS_FROM_MONDAY.map((weekday) => {
        const hardPair = hardWeekdayPairs.find(([, nextWeekday]) => nextWeekday === weekday);
        return (
          <View key={weekday} style={styles.list}>
            <WeekdayRow
              weekday={weekday}
              protocolId={weeklySchedule[weekday]}
              onChange={(protocolId) => changeWeekday(weekday, protocolId)}
            />
            {weekday === refusedWeekday && <FieldError message={t('schedule.lastDay')} />}
            {hardPair && (
              <Notice
                tone="warning"
                icon={faTriangleExclamation}
                title={formatHardDays(hardPair)}
                message={t('schedule.recoveryAdvice')}
              />
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACING.compact } });
