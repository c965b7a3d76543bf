import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { StyleSheet, View } from 'react-native';
import { MAX_FONT_SCALE } from '../../assets/theme/tokens';
import { DAYS_PER_WEEK, getWeekday, WEEKDAYS_FROM_MONDAY } from '../../domain/dates';
import { getNextMonthStart, getPreviousMonthStart } from '../../domain/months';
import { formatDatePattern } from '../../utils/formatTime';
import { t } from '../../utils/i18n';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Row from '../ui/Row';
import CalendarDay from './CalendarDay';
import CalendarLegend from './CalendarLegend';
import MonthButton from './MonthButton';

/** Returns rows from Monday to Sunday, with null for the days of other months. */
function listWeeks(days) {
  const offset = WEEKDAYS_FROM_MONDAY.indexOf(getWeekday(days[0].date));
  const weekCount = Math.ceil((offset + days.length) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    WEEKDAYS_FROM_MONDAY.map(
      (_, columnIndex) => days[weekIndex * DAYS_PER_WEEK + columnIndex - offset] ?? null,
    ),
  );
}

/** The training and check-ins of one month. `month` comes from `loadCalendarMonth`. */
export default function MonthCalendar({ month, currentDate, onSelectMonth }) {
  const { monthStart, days } = month;

  return (
    <Card>
      <Row style={styles.header}>
        <View aria-live="polite" style={styles.title}>
          <AppText variant="heading" role="heading">
            {formatDatePattern(monthStart, 'MMMM yyyy')}
          </AppText>
        </View>
        <MonthButton
          icon={faChevronLeft}
          label={t('calendar.previousMonth')}
          isDisabled={!month.hasPreviousMonth}
          onPress={() => onSelectMonth(getPreviousMonthStart(monthStart))}
        />
        <MonthButton
          icon={faChevronRight}
          label={t('calendar.nextMonth')}
          isDisabled={!month.hasNextMonth}
          onPress={() => onSelectMonth(getNextMonthStart(monthStart))}
        />
      </Row>
      <View style={styles.grid}>
        <View aria-hidden style={styles.week}>
          {WEEKDAYS_FROM_MONDAY.map((weekday) => (
            <AppText
              key={weekday}
              variant="overline"
              color="textSecondary"
              align="center"
              maxFontSizeMultiplier={MAX_FONT_SCALE.heading}
              style={styles.column}
            >
              {t(`date.shortWeekday.${weekday}`).charAt(0)}
            </AppText>
          ))}
        </View>
        {listWeeks(days).map((week, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {week.map((day, columnIndex) => (
              <View key={columnIndex} style={styles.column}>
                {day && <CalendarDay day={day} currentDate={currentDate} />}
              </View>
            ))}
          </View>
        ))}
      </View>
      <CalendarLegend days={days} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { gap: 6 },
  title: { flex: 1 },
  grid: { gap: 4 },
  week: { flexDirection: 'row', gap: 3 },
  column: { flex: 1 },
});
