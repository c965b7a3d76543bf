import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import ReadinessTrendCard from '../../components/progress/ReadinessTrendCard';
import QueryFallback from '../../components/ui/QueryFallback';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { useScreenQuery } from '../../hooks/useScreenQuery';
import { useTrainingData } from '../../hooks/useTrainingData';
import { loadReadinessTrend } from '../../services/progress';
import { t } from '../../utils/i18n';

/** The readiness chart. It has the longest series, so the charts above it do not wait for it. */
function ReadinessSection({ dateRange, hasEmptyState }) {
  const navigation = useNavigation();
  const { currentDate } = useTrainingData();
  const openRecord = useOpenRecord();
  const query = useScreenQuery(loadReadinessTrend, { dateRange });
  if (!query.data) return query.hasFailed ? <QueryFallback query={query} /> : null;
  if (query.data.checkIns.length === 0 && !hasEmptyState) return null;

  return (
    <ReadinessTrendCard
      {...query.data}
      currentDate={currentDate}
      emptyAction={{
        label: t('progress.readiness.emptyAction'),
        onPress: () => navigation.navigate('CheckIn'),
      }}
      onOpenRecord={(record) => openRecord({ kind: 'checkIn', record })}
    />
  );
}

export default memo(ReadinessSection);
