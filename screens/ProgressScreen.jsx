import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../assets/theme/tokens';
import BaselineTrendCard from '../components/progress/BaselineTrendCard';
import MonthCalendar from '../components/progress/MonthCalendar';
import PersonalBestsCard from '../components/progress/PersonalBestsCard';
import ProtocolTrendCard from '../components/progress/ProtocolTrendCard';
import ReadinessTrendCard from '../components/progress/ReadinessTrendCard';
import IllustratedMessage from '../components/ui/IllustratedMessage';
import QueryFallback from '../components/ui/QueryFallback';
import Screen from '../components/ui/Screen';
import SegmentedControl from '../components/ui/SegmentedControl';
import { getMonthStart } from '../domain/months';
import { useOpenRecord } from '../hooks/useOpenRecord';
import { useProgress } from '../hooks/useProgress';
import { useTrainingData } from '../hooks/useTrainingData';
import { PROGRESS_RANGE_IDS } from '../services/progress';
import { t } from '../utils/i18n';

/** Charts of strength, sessions and readiness, a month calendar, and the personal bests. */
export default function ProgressScreen({ navigation }) {
  const { currentDate, profile, baseline } = useTrainingData();
  const insets = useSafeAreaInsets();
  const openRecord = useOpenRecord();
  const [rangeId, setRangeId] = useState('threeMonths');
  const [protocolId, setProtocolId] = useState(null);
  const [monthStart, setMonthStart] = useState(getMonthStart(currentDate));
  const query = useProgress({ rangeId, protocolId, monthStart });

  function openBest({ kind, recordId }) {
    openRecord({ kind: kind === 'baseline' ? 'baseline' : 'session', record: { id: recordId } });
  }

  function renderCards({ overview, trend, month }) {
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
        <MonthCalendar month={month} currentDate={currentDate} onSelectMonth={setMonthStart} />
        <PersonalBestsCard
          personalBests={overview.personalBests}
          units={profile.units}
          onOpenBest={openBest}
        />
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
