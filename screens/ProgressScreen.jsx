import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../assets/theme/tokens';
import BaselineTrendCard from '../components/progress/BaselineTrendCard';
import ProtocolTrendCard from '../components/progress/ProtocolTrendCard';
import ReadinessTrendCard from '../components/progress/ReadinessTrendCard';
import IllustratedMessage from '../components/ui/IllustratedMessage';
import QueryFallback from '../components/ui/QueryFallback';
import Screen from '../components/ui/Screen';
import SegmentedControl from '../components/ui/SegmentedControl';
import { combineQueries } from '../hooks/combineQueries';
import { useOpenRecord } from '../hooks/useOpenRecord';
import { useScreenQuery } from '../hooks/useScreenQuery';
import { useTrainingData } from '../hooks/useTrainingData';
import { loadProgressOverview, loadProtocolTrend, PROGRESS_RANGE_IDS } from '../services/progress';
import { t } from '../utils/i18n';
import CalendarAndBests from './progress/CalendarAndBests';

/** Charts of strength, sessions and readiness, a month calendar, and the personal bests. */
export default function ProgressScreen({ navigation }) {
  const { currentDate, profile, baseline } = useTrainingData();
  const insets = useSafeAreaInsets();
  const openRecord = useOpenRecord();
  const [rangeId, setRangeId] = useState('threeMonths');
  const [protocolId, setProtocolId] = useState(null);
  // Two queries, so that a change of protocol does not read years of check-ins again.
  const overviewQuery = useScreenQuery(loadProgressOverview, { rangeId });
  const trendQuery = useScreenQuery(loadProtocolTrend, { rangeId, protocolId });
  const query = combineQueries([overviewQuery, trendQuery]);

  function renderCards([overview, trend]) {
    const allTimeAction = {
      label: t('progress.showAllTime'),
      onPress: () => setRangeId('allTime'),
    };
    const chartProps = {
      currentDate,
      units: profile.units,
      emptyAction: overview.dateRange.hasEarlierRecords ? allTimeAction : null,
    };
    const paddingBottom = insets.bottom + SPACING.gap;

    return (
      <ScrollView contentContainerStyle={[styles.cards, { paddingBottom }]}>
        <BaselineTrendCard
          {...chartProps}
          activeBaseline={baseline}
          baselineTests={overview.baselineTests}
          precedingTest={overview.precedingTest}
          dateRange={overview.dateRange}
          onOpenRecord={(record) => openRecord({ kind: 'baseline', record })}
        />
        {trend ? (
          <ProtocolTrendCard
            {...chartProps}
            trend={trend}
            onSelectProtocol={setProtocolId}
            onOpenRecord={(record) => openRecord({ kind: 'session', record })}
          />
        ) : (
          <IllustratedMessage
            drawing="chart"
            message={t('progress.empty')}
            actionLabel={t('progress.emptyAction')}
            onAction={navigation.popToTop}
          />
        )}
        {(trend !== null || overview.checkIns.length > 0) && (
          <ReadinessTrendCard
            currentDate={currentDate}
            emptyAction={{
              label: t('progress.readiness.emptyAction'),
              onPress: () => navigation.navigate('CheckIn'),
            }}
            checkIns={overview.checkIns}
            dateRange={overview.dateRange}
            onOpenRecord={(record) => openRecord({ kind: 'checkIn', record })}
          />
        )}
        <CalendarAndBests />
      </ScrollView>
    );
  }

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
      {query.data ? renderCards(query.data) : <QueryFallback query={query} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  range: { margin: SPACING.page, marginBottom: SPACING.compact },
  cards: { gap: SPACING.gap, paddingHorizontal: SPACING.page, paddingTop: 4 },
});
