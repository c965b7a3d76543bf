import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faPause } from '@fortawesome/free-solid-svg-icons/faPause';
import { faStopwatch } from '@fortawesome/free-solid-svg-icons/faStopwatch';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { FONT_FAMILY, MAX_FONT_SCALE, RADIUS, TONES } from '../../assets/theme/tokens';
import { getWeekday } from '../../domain/dates';
import { formatDatePattern } from '../../utils/formatTime';
import { t } from '../../utils/i18n';
import { usePalette } from '../../utils/theme';
import { getDayMark } from '../progress/calendarMarks';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';

const MARKER_SIZE = 38;

const WEEK_MARKS = {
  unscheduled: TONES.neutral,
  tested: { icon: faStopwatch, foreground: 'onBand', background: 'bandAccent' },
  paused: { icon: faPause, foreground: 'textSecondary', border: 'controlBorder' },
};

function getWeekMark(day) {
  const mark = WEEK_MARKS[day.status] ?? getDayMark(day);
  return day.status === 'trained' ? { ...mark, icon: faCheck } : mark;
}

/** One day of the week strip. Each `status` has its own icon, so colour never carries it alone. */
function DayMarker({ date, status, protocolId, isToday }) {
  const palette = usePalette();
  const mark = getWeekMark({ status, protocolId });
  const { icon, foreground, background = 'surface', border = background } = mark;
  // Seven columns must fit the narrowest phone, so the text is condensed and grows only a little.
  const textProps = { maxFontSizeMultiplier: MAX_FONT_SCALE.numeral, style: styles.text };

  return (
    <View style={styles.day}>
      <AppText color={isToday ? 'textPrimary' : 'textSecondary'} {...textProps}>
        {isToday ? t('date.today') : t(`date.shortWeekday.${getWeekday(date)}`)}
      </AppText>
      <View
        style={[
          styles.marker,
          { backgroundColor: palette[background], borderColor: palette[border] },
        ]}
      >
        {icon ? (
          <Icon icon={icon} size={16} color={foreground} />
        ) : (
          <AppText color={foreground} {...textProps}>
            {formatDatePattern(date, 'd')}
          </AppText>
        )}
      </View>
      {isToday && <View style={[styles.underline, { backgroundColor: palette.textPrimary }]} />}
    </View>
  );
}

export default memo(DayMarker);

const styles = StyleSheet.create({
  day: { alignItems: 'center', gap: 3 },
  text: { fontFamily: FONT_FAMILY.display, fontSize: 16, lineHeight: 19, letterSpacing: 0.2 },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2.5,
  },
  underline: { width: 16, height: 3, borderRadius: RADIUS.pill },
});
