import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../assets/theme/tokens';
import BaselineTrendCard from '../../components/progress/BaselineTrendCard';
import ProtocolTrendCard from '../../components/progress/ProtocolTrendCard';
import IllustratedMessage from '../../components/ui/IllustratedMessage';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { useTrainingData } from '../../hooks/useTrainingData';
import { t } from '../../utils/i18n';
import CalendarAndBests from './CalendarAndBests';
import ReadinessSection from './ReadinessSection';

/** The cards of Progress. They render when their data arrives, and not when its query starts. */
function ProgressCards({ overview, trend, onSelectRange, onSelectProtocol }) {
  const navigation = useNavigation();
  const { currentDate, profile, baseline } = useTrainingData();
  const insets = useSafeAreaInsets();
  const openRecord = useOpenRecord();

  const allTimeAction = {
    label: t('progress.showAllTime'),
    onPress: () => onSelectRange('allTime'),
  };
  const chartProps = {
    currentDate,
    units: profile.units,
    emptyAction: overview.dateRange.hasEarlierRecords ? allTimeAction : null,
  };

  return (
    <ScrollView
      contentContainerStyle={[styles.cards, { paddingBottom: insets.bottom + SPACING.gap }]}
    >
      <BaselineTrendCard
        {...chartProps}
        {...overview}
        activeBaseline={baseline}
        onOpenRecord={(record) => openRecord({ kind: 'baseline', record })}
      />
      {trend ? (
        <ProtocolTrendCard
          {...chartProps}
          trend={trend}
          onSelectProtocol={onSelectProtocol}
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
      <ReadinessSection dateRange={overview.dateRange} hasEmptyState={trend !== null} />
      <CalendarAndBests />
    </ScrollView>
  );
}

export default memo(ProgressCards);

const styles = StyleSheet.create({
  cards: { gap: SPACING.gap, paddingHorizontal: SPACING.page, paddingTop: 4 },
});
