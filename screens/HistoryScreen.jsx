import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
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

const FORM_ROUTES_BY_FILTER = { checkIns: 'CheckIn', tweaks: 'TweakEntry' };

/** Every session, baseline test, check-in and tweak, newest first. */
export default function HistoryScreen({ navigation }) {
  const { currentDate, profile } = useTrainingData();
  const [filter, setFilter] = useState('all');
  const history = useHistory(filter);
  const openRecord = useOpenRecord();

  function renderFooter({ entries, nextEndDate }) {
    if (nextEndDate !== null) {
      const query = { hasFailed: history.hasNextPageFailed, retryQuery: history.loadNextPage };
      return <QueryFallback query={query} />;
    }
    // A list of sessions always has a baseline test, so its empty state stands under that.
    const kinds = new Set(entries.map(({ kind }) => kind));
    if (kinds.has('session') || !kinds.has('baseline')) return null;
    return <EmptyHistory filter="sessions" onAction={navigation.popToTop} />;
  }

  function renderEntries(data) {
    if (data.entries.length === 0 && data.nextEndDate === null) {
      const openForm = () => navigation.navigate(FORM_ROUTES_BY_FILTER[data.filter]);
      return (
        <ScrollView contentContainerStyle={styles.empty}>
          <EmptyHistory filter={data.filter} onAction={openForm} />
        </ScrollView>
      );
    }
    return (
      <HistoryList
        // Each filter starts at the top of its own list.
        key={data.filter}
        entries={data.entries}
        currentDate={currentDate}
        units={profile.units}
        footer={renderFooter(data)}
        onOpen={openRecord}
        onEndReached={history.loadNextPage}
      />
    );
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
      {history.data ? renderEntries(history.data) : <QueryFallback query={history} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { margin: SPACING.page, marginBottom: SPACING.compact },
  empty: { flexGrow: 1, paddingBottom: 48 },
});
