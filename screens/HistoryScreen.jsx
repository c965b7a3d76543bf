import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../assets/theme/tokens';
import EmptyHistory from '../components/history/EmptyHistory';
import HistoryList from '../components/history/HistoryList';
import QueryFallback from '../components/ui/QueryFallback';
import Screen from '../components/ui/Screen';
import SegmentedControl from '../components/ui/SegmentedControl';
import { useHistory } from '../hooks/useHistory';
import { useOpenRecord } from '../hooks/useOpenRecord';
import { useTrainingData } from '../hooks/useTrainingData';
import { HISTORY_FILTERS } from '../services/history';
import { t } from '../utils/i18n';

const ENTRY_ROUTES_BY_FILTER = { checkIns: 'CheckIn', tweaks: 'TweakEntry' };

/** Every session, baseline test, check-in and tweak, newest first. */
export default function HistoryScreen({ navigation }) {
  const { currentDate, profile } = useTrainingData();
  const [filter, setFilter] = useState('all');
  const history = useHistory(filter);
  const openRecord = useOpenRecord();

  function renderFooter({ entries, nextEndDate, filter: loadedFilter }) {
    if (nextEndDate !== null) {
      const query = { hasFailed: history.hasNextPageFailed, retryQuery: history.loadNextPage };
      return <QueryFallback query={query} />;
    }
    const entryRoute = ENTRY_ROUTES_BY_FILTER[loadedFilter];
    if (entryRoute) {
      if (entries.length > 0) return null;
      return (
        <EmptyHistory filter={loadedFilter} onAction={() => navigation.navigate(entryRoute)} />
      );
    }
    // The other filters always list the baseline test, so their empty state stands under it.
    if (entries.some(({ kind }) => kind === 'session')) return null;
    return <EmptyHistory filter="sessions" onAction={navigation.popToTop} />;
  }

  return (
    <Screen title={t('history.title')} onBack={navigation.goBack} isScrollable={false}>
      <SegmentedControl
        label={t('history.filterLabel')}
        options={HISTORY_FILTERS.map((value) => ({ value, label: t(`history.filter.${value}`) }))}
        value={filter}
        onChange={setFilter}
        style={styles.filter}
      />
      {history.data ? (
        <HistoryList
          // Each filter starts at the top of its own list.
          key={history.data.filter}
          entries={history.data.entries}
          currentDate={currentDate}
          units={profile.units}
          footer={renderFooter(history.data)}
          onOpen={openRecord}
          onEndReached={history.loadNextPage}
        />
      ) : (
        <QueryFallback query={history} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { margin: SPACING.page, marginBottom: SPACING.compact },
});
