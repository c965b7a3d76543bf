import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { PROTOCOL_THEMES } from '../../assets/theme/protocolThemes';
import { RADIUS, TARGET_SIZE } from '../../assets/theme/tokens';
import { PROTOCOL_IDS } from '../../domain/protocols';
import { formatProtocolName } from '../../utils/formatTraining';
import { t } from '../../utils/i18n';
import { usePalette } from '../../utils/theme';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import SegmentedControl from '../ui/SegmentedControl';

// Below this screen width, the day and its four options do not fit side by side.
const MIN_ROW_LAYOUT_WIDTH = 320;

function listOptions(weekdayName) {
  const createOption = (value, label, choice) => ({
    value,
    label,
    accessibilityLabel: t('schedule.option', { weekday: weekdayName, choice }),
  });
  return [
    createOption(null, t('schedule.dayOff'), t('schedule.dayOff')),
    ...PROTOCOL_IDS.map((protocolId) =>
      createOption(
        protocolId,
        t(`protocol.shortName.${protocolId}`),
        formatProtocolName(protocolId),
      ),
    ),
  ];
}

/** Selects the protocol of one weekday. A null `protocolId` is a day off. */
export default function WeekdayRow({ weekday, protocolId, onChange }) {
  const palette = usePalette();
  const { width, fontScale } = useWindowDimensions();
  const isRowLayout = width / fontScale >= MIN_ROW_LAYOUT_WIDTH;
  const theme = PROTOCOL_THEMES[protocolId];
  const weekdayName = t(`date.weekday.${weekday}`);

  return (
    <View style={isRowLayout ? styles.row : styles.column}>
      <View
        aria-hidden
        style={[styles.day, theme && { backgroundColor: palette[theme.bandColor] }]}
      >
        {theme && <Icon icon={theme.icon} size={15} color="onBand" />}
        <AppText variant="captionBold" color={theme ? 'onBand' : 'textSecondary'}>
          {t(`date.shortWeekday.${weekday}`)}
        </AppText>
      </View>
      <SegmentedControl
        label={weekdayName}
        options={listOptions(weekdayName)}
        value={protocolId}
        onChange={onChange}
        style={isRowLayout ? styles.rowControl : styles.columnControl}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  column: { alignItems: 'flex-start', gap: 6 },
  day: {
    minWidth: TARGET_SIZE.minimum,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 4,
    borderRadius: RADIUS.control,
  },
  rowControl: { flex: 1 },
  columnControl: { alignSelf: 'stretch' },
});
