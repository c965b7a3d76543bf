import { useState } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../../assets/theme/tokens';
import { PAIN } from '../../domain/limits';
import { REST_PAIN_THRESHOLD } from '../../domain/readiness';
import { formatRelativeDate } from '../../utils/formatTime';
import { t } from '../../utils/i18n';
import { createThemedStyles } from '../../utils/theme';
import LineChart from '../charts/LineChart';
import AppText from '../ui/AppText';
import Card from '../ui/Card';

/** A tweak's pain log against the rest threshold. */
export default function PainChartCard({ painLog, currentDate }) {
  const styles = useStyles();
  const [selectedIndex, setSelectedIndex] = useState(null);
  const points = painLog.map(({ date, pain }) => ({ date, value: pain }));
  const describePoint = ({ date, value }) =>
    t('tweak.detail.chartPoint', { date: formatRelativeDate(date, currentDate), pain: value });

  return (
    <Card title={t('tweak.detail.chartTitle')}>
      <LineChart
        label={t('tweak.detail.chartTitle')}
        points={points}
        valueRange={PAIN}
        threshold={{
          value: REST_PAIN_THRESHOLD,
          label: t('tweak.detail.chartThreshold', { threshold: REST_PAIN_THRESHOLD }),
        }}
        color="warning"
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
        describePoint={describePoint}
      />
      <View style={styles.selection}>
        <AppText variant="bodyBold">{describePoint(points.at(selectedIndex ?? -1))}</AppText>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((palette) => ({
  selection: {
    padding: SPACING.gap,
    borderRadius: RADIUS.control,
    backgroundColor: palette.surfaceMuted,
  },
}));
