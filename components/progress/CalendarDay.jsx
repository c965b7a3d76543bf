import { View } from 'react-native';
import { MAX_FONT_SCALE, RADIUS } from '../../assets/theme/tokens';
import { formatRelativeDate } from '../../utils/formatTime';
import { formatProtocolName } from '../../utils/formatTraining';
import { t } from '../../utils/i18n';
import { createThemedStyles, usePalette } from '../../utils/theme';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import { getDayMark, getMarkStyle } from './calendarMarks';

function formatDayLabel({ date, status, protocolId, hasCheckIn }, currentDate) {
  const phrases = [
    formatRelativeDate(date, currentDate),
    status !== 'unscheduled' && t(`calendar.status.${status}`),
    protocolId && formatProtocolName(protocolId),
    hasCheckIn && t('calendar.checkedIn'),
  ];
  return phrases.filter(Boolean).join(', ');
}

/** One day of the month: its number, the icon of its status, and a dot for a check-in. */
export default function CalendarDay({ day, currentDate }) {
  const styles = useStyles();
  const palette = usePalette();
  const mark = getDayMark(day);

  return (
    <View
      accessible
      role="group"
      aria-label={formatDayLabel(day, currentDate)}
      style={[styles.day, getMarkStyle(mark, palette), day.date === currentDate && styles.today]}
    >
      <AppText
        variant="captionBold"
        color={mark.foreground}
        maxFontSizeMultiplier={MAX_FONT_SCALE.heading}
      >
        {Number(day.date.slice(-2))}
      </AppText>
      <View style={styles.symbols}>
        {mark.icon && <Icon icon={mark.icon} size={14} color={mark.foreground} />}
        {day.hasCheckIn && (
          <View style={[styles.dot, { backgroundColor: palette[mark.foreground] }]} />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  day: { alignItems: 'center', paddingVertical: 3, borderRadius: 11 },
  today: { outlineWidth: 2, outlineStyle: 'solid', outlineColor: palette.textPrimary },
  symbols: { flexDirection: 'row', alignItems: 'center', gap: 2, height: 16 },
  dot: { width: 5, height: 5, borderRadius: RADIUS.pill },
}));
