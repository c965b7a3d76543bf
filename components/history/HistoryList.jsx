import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../assets/theme/tokens';
import HistoryRow from './HistoryRow';

// With this feature on, a record that is added at the top would stay scrolled out of view.
const VISIBLE_CONTENT_POSITION = { disabled: true };
// By default FlashList fills the first screen two rows at a time, with a layout pass for each pair.
const FIRST_DRAW = { initialDrawBatchSize: 10 };

function getItemKey({ entry }) {
  return `${entry.kind}-${entry.record.id}`;
}

function getItemType({ isFirstOfDay }) {
  return isFirstOfDay ? 'rowWithHeading' : 'row';
}

/** History entries grouped by day. It calls `onEndReached` one screen before its end. */
export default function HistoryList({ entries, currentDate, units, footer, onOpen, onEndReached }) {
  const insets = useSafeAreaInsets();
  const items = useMemo(
    () =>
      entries.map((entry, index) => ({
        entry,
        isFirstOfDay: entry.date !== entries[index - 1]?.date,
      })),
    [entries],
  );
  const renderItem = useCallback(
    ({ item }) => <HistoryRow {...item} currentDate={currentDate} units={units} onOpen={onOpen} />,
    [currentDate, units, onOpen],
  );

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
      overrideProps={FIRST_DRAW}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      ListFooterComponent={footer}
      contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.gap }}
    />
  );
}
