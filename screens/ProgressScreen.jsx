import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../assets/theme/tokens';
import QueryFallback from '../components/ui/QueryFallback';
import Screen from '../components/ui/Screen';
import SegmentedControl from '../components/ui/SegmentedControl';
import { useScreenQuery } from '../hooks/useScreenQuery';
import { loadUpperCharts, PROGRESS_RANGE_IDS } from '../services/progress';
import { t } from '../utils/i18n';
import ProgressCards from './progress/ProgressCards';

/** Charts of strength, sessions and readiness, a month calendar, and the personal bests. */
export default function ProgressScreen({ navigation }) {
  const [rangeId, setRangeId] = useState('threeMonths');
  const [protocolId, setProtocolId] = useState(null);
  const query = useScreenQuery(loadUpperCharts, { rangeId, protocolId });

  return (
    <Screen title={t('progress.title')} onBack={navigation.goBack} isScrollable={false}>
      <SegmentedControl
        label={t('progress.rangeLabel')}
        options={PROGRESS_RANGE_IDS.map((value) => ({
          value,
          label: t(`progress.range.${value}`),
        }))}
        value={rangeId}
        onChange={setRangeId}
        style={styles.range}
      />
      {query.data ? (
        <ProgressCards
          overview={query.data.overview}
          trend={query.data.trend}
          onSelectRange={setRangeId}
          onSelectProtocol={setProtocolId}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  range: { margin: SPACING.page, marginBottom: SPACING.compact },
});
