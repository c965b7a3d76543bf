import { View } from 'react-native';
import { RADIUS } from '../../assets/theme/tokens';
import { PROTOCOL_IDS } from '../../domain/protocols';
import { t } from '../../utils/i18n';
import { createThemedStyles, usePalette } from '../../utils/theme';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import { getDayMark, getMarkStyle } from './calendarMarks';

// The other statuses appear in the legend only in a month that has them.
const PERMANENT_STATUSES = ['trained', 'rested', 'missed'];

const MARKS_BY_STATUS = {
  trained: PROTOCOL_IDS.map((protocolId) => getDayMark({ status: 'trained', protocolId })),
  rested: [getDayMark({ status: 'rested' })],
  missed: [getDayMark({ status: 'missed' })],
  tested: [getDayMark({ status: 'tested' })],
  planned: [{ border: 'textSecondary' }],
};

/** Explains the calendar's marks, and counts the `days` that have each. */
export default function CalendarLegend({ days }) {
  const styles = useStyles();
  const palette = usePalette();

  const statuses = Object.keys(MARKS_BY_STATUS).filter(
    (status) => PERMANENT_STATUSES.includes(status) || days.some((day) => day.status === status),
  );

  function renderCount(name, isCounted) {
    return (
      <AppText variant="caption" color="textSecondary" style={styles.label}>
        {t('calendar.count', { name, dayCount: days.filter(isCounted).length })}
      </AppText>
    );
  }

  return (
    <Row style={styles.legend}>
      {statuses.map((status) => (
        <Row key={status} style={styles.item}>
          {MARKS_BY_STATUS[status].map((mark, index) => (
            <View key={index} style={[styles.swatch, getMarkStyle(mark, palette)]}>
              {mark.icon && <Icon icon={mark.icon} size={12} color={mark.foreground} />}
            </View>
          ))}
          {renderCount(t(`calendar.status.${status}`), (day) => day.status === status)}
        </Row>
      ))}
      <Row style={styles.item}>
        <View style={styles.dot} />
        {renderCount(t('calendar.checkedIn'), (day) => day.hasCheckIn)}
      </Row>
    </Row>
  );
}

const useStyles = createThemedStyles((palette) => ({
  legend: {
    flexWrap: 'wrap',
    rowGap: 6,
    paddingTop: 12,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
  item: { maxWidth: '100%', gap: 2 },
  swatch: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
  },
  dot: { width: 5, height: 5, borderRadius: RADIUS.pill, backgroundColor: palette.textSecondary },
  label: { flexShrink: 1, marginLeft: 3 },
}));
