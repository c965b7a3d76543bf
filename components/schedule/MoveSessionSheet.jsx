import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../assets/theme/tokens';
import { findPrecedingHardDate, isMoveNextToHardDay } from '../../domain/hardDays';
import { listMoveTargets, MAX_MOVE_DAYS } from '../../domain/schedule';
import { formatDayPhrase } from '../../utils/formatDailyPlan';
import { formatDate, formatRelativeDate } from '../../utils/formatTime';
import { t } from '../../utils/i18n';
import BottomSheet from '../ui/BottomSheet';
import ChoiceRow from '../ui/ChoiceRow';
import ConfirmSheet from '../ui/ConfirmSheet';
import IllustratedMessage from '../ui/IllustratedMessage';

/** A hard session is not offered a date that already has a hard session or a baseline test. */
function listOfferedDates(calendar, session) {
  return listMoveTargets(calendar.schedule, { ...calendar, plannedDate: session.date }).filter(
    (date) => findPrecedingHardDate(calendar, { ...session, date }) !== date,
  );
}

/**
 * Picks a free day for the session of `sessionMove`, the result of `useSessionMove`. It preselects a
 * later day, if possible one that is not next to a hard day.
 */
export default function MoveSessionSheet({ sessionMove, sessionName }) {
  const { session, calendar, isPending, confirmMove, cancelMove } = sessionMove;
  const { currentDate } = calendar;
  const [selectedDate, setSelectedDate] = useState(null);
  const title = t('schedule.move.title', { name: sessionName });
  const targetDates = listOfferedDates(calendar, session);

  if (targetDates.length === 0) {
    const message = t('schedule.move.noTargets', { dayCount: MAX_MOVE_DAYS });
    return (
      <BottomSheet title={title} onClose={cancelMove}>
        <IllustratedMessage drawing="calendar" message={message} />
      </BottomSheet>
    );
  }

  const hasConflict = (targetDate) => isMoveNextToHardDay(calendar, { session, targetDate });
  const laterDates = targetDates.filter((date) => date > session.date);
  const recommendedDate = laterDates.find((date) => !hasConflict(date)) ?? laterDates[0];
  const targetDate = selectedDate ?? recommendedDate ?? targetDates[0];

  return (
    <ConfirmSheet
      title={title}
      message={t('schedule.move.message', { day: formatDayPhrase(session.date, currentDate) })}
      confirmLabel={t('schedule.move.confirm', { date: formatDate(targetDate) })}
      isBusy={isPending}
      onConfirm={() => confirmMove(targetDate)}
      onCancel={cancelMove}
    >
      <View role="radiogroup" aria-label={t('schedule.move.targets')} style={styles.options}>
        {targetDates.map((date) => (
          <ChoiceRow
            key={date}
            label={formatRelativeDate(date, currentDate)}
            description={hasConflict(date) ? t('schedule.move.nextToHardDay') : undefined}
            isSelected={date === targetDate}
            onPress={() => setSelectedDate(date)}
          />
        ))}
      </View>
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({ options: { gap: SPACING.compact } });
