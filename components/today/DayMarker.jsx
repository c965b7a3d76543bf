import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faMoon } from '@fortawesome/free-solid-svg-icons/faMoon';
import { faPause } from '@fortawesome/free-solid-svg-icons/faPause';
import { faStopwatch } from '@fortawesome/free-solid-svg-icons/faStopwatch';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { PROTOCOL_THEMES } from '../../assets/theme/protocolThemes';
import { FONT_FAMILY, MAX_FONT_SCALE, RADIUS } from '../../assets/theme/tokens';
import { getWeekday } from '../../domain/dates';
import { formatDatePattern } from '../../utils/formatTime';
import { t } from '../../utils/i18n';
import { usePalette } from '../../utils/theme';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';

const MARKER_SIZE = 38;

const APPEARANCES = {
  unscheduled: { fill: 'surfaceMuted', content: 'textSecondary' },
  tested: { icon: faStopwatch, fill: 'bandAccent', content: 'onBand' },
  rested: { icon: faMoon, fill: 'bandNeutral', content: 'onBand' },
  missed: { icon: faXmark, fill: 'dangerMuted', content: 'danger' },
  paused: { icon: faPause, fill: 'surface', outline: 'controlBorder', content: 'textSecondary' },
};

function getAppearance(status, protocolId) {
  if (status in APPEARANCES) return APPEARANCES[status];
  const { icon, bandColor, lineColor } = PROTOCOL_THEMES[protocolId];
  if (status === 'trained') return { icon: faCheck, fill: bandColor, content: 'onBand' };
  return { icon, fill: 'surface', outline: lineColor, content: 'textPrimary' };
}

/** One day of the week strip. Each `status` has its own icon, so colour never carries it alone. */
function DayMarker({ date, status, protocolId, isToday }) {
  const palette = usePalette();
  const { icon, fill, outline = fill, content } = getAppearance(status, protocolId);
  // Seven columns must fit the narrowest phone, so the text is condensed and grows only a little.
  const textProps = { maxFontSizeMultiplier: MAX_FONT_SCALE.numeral, style: styles.text };

  return (
    <View style={styles.day}>
      <AppText color={isToday ? 'textPrimary' : 'textSecondary'} {...textProps}>
        {isToday ? t('date.today') : t(`date.shortWeekday.${getWeekday(date)}`)}
      </AppText>
      <View
        style={[styles.marker, { backgroundColor: palette[fill], borderColor: palette[outline] }]}
      >
        {icon ? (
          <Icon icon={icon} size={16} color={content} />
        ) : (
          <AppText color={content} {...textProps}>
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
