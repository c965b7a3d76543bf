import { View } from 'react-native';
import { RADIUS, SPACING } from '../../assets/theme/tokens';
import { LOG_TABLE_NAMES } from '../../domain/logTables';
import { formatRecordCount } from '../../utils/formatBackup';
import { t } from '../../utils/i18n';
import { createThemedStyles } from '../../utils/theme';
import AppText from '../ui/AppText';

/** The size of a log, for a Band. Without `counts`, while loading or unreadable, it shows dashes. */
export default function RecordCounts({ counts }) {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {LOG_TABLE_NAMES.map((tableName) => {
        const label = t(`logTable.${tableName}`);
        const value = counts ? formatRecordCount(counts[tableName]) : '–';
        return (
          <View
            key={tableName}
            accessible
            role="group"
            aria-label={`${label}: ${value}`}
            style={styles.cell}
          >
            <AppText variant="title" color="onBand">
              {value}
            </AppText>
            <AppText variant="captionBold" color="onBand" style={styles.label}>
              {t(`logTable.countLabel.${tableName}`, { count: counts?.[tableName] ?? 0 })}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.compact, marginTop: 2 },
  cell: {
    flexGrow: 1,
    minWidth: '48%',
    maxWidth: '100%',
    paddingHorizontal: SPACING.gap,
    paddingTop: 6,
    paddingBottom: SPACING.compact,
    borderRadius: RADIUS.control,
    backgroundColor: palette.bandInset,
  },
  label: { marginTop: -2 },
}));
