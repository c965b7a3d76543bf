import { View } from 'react-native';
import { SPACING } from '../../assets/theme/tokens';
import { t } from '../../utils/i18n';
import { createThemedStyles, usePalette } from '../../utils/theme';
import AppText from '../ui/AppText';
import Touchable from '../ui/Touchable';
import { METRIC_IDS, SESSION_METRICS } from './sessionMetrics';

/** Shows the latest load, volume and RPE, and selects which of them the chart plots. */
export default function MetricSelector({ pointsByMetric, selectedId, onSelect, units, color }) {
  const styles = useStyles();
  const palette = usePalette();

  return (
    <View role="radiogroup" aria-label={t('progress.metricLabel')} style={styles.selector}>
      {METRIC_IDS.map((metricId) => {
        const isSelected = metricId === selectedId;
        const metric = t(`progress.metric.${metricId}.name`);
        const session = pointsByMetric[metricId].at(-1)?.record;
        const value = session && SESSION_METRICS[metricId].formatFigure(session, units);
        return (
          <Touchable
            key={metricId}
            role="radio"
            label={session ? t('progress.latestValue', { metric, value }) : metric}
            aria-checked={isSelected}
            onPress={() => onSelect(metricId)}
            style={[styles.option, isSelected && { borderBottomColor: palette[color] }]}
          >
            <AppText variant="captionBold" color={isSelected ? color : 'textSecondary'}>
              {metric}
            </AppText>
            <AppText variant="title" color={isSelected ? 'textPrimary' : 'textSecondary'}>
              {value ?? t('recordSummary.noValue')}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  selector: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderBottomWidth: 1,
    borderBottomColor: palette.border,
  },
  option: {
    flexGrow: 1,
    minWidth: '25%',
    alignItems: 'center',
    paddingHorizontal: SPACING.compact,
    paddingVertical: 4,
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
}));
