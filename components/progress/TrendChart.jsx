import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { useState } from 'react';
import { RADIUS, SPACING } from '../../assets/theme/tokens';
import { joinPhrases } from '../../utils/formatRecordSummary';
import { formatRelativeDate } from '../../utils/formatTime';
import { t } from '../../utils/i18n';
import { createThemedStyles } from '../../utils/theme';
import LineChart from '../charts/LineChart';
import RecordSummary from '../history/RecordSummary';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';
import EmptyTrend from './EmptyTrend';

/**
 * A LineChart of points that each carry a `record`, above a button with the selected record's
 * values. `describeRecord(record)` returns them as `{ value, summary }`. The selection is state of
 * this component, so a tap renders nothing else.
 */
export default function TrendChart({
  points,
  currentDate,
  describeRecord,
  onOpenRecord,
  emptyMessage,
  emptyAction,
  ...chartProps
}) {
  const styles = useStyles();
  const [selectedRecordId, setSelectedRecordId] = useState(null);
  if (points.length === 0) return <EmptyTrend message={emptyMessage} action={emptyAction} />;

  function listLines({ date, record }) {
    const { value, summary } = describeRecord(record);
    return [joinPhrases([formatRelativeDate(date, currentDate), value]), summary];
  }

  const recordIndex = points.findIndex(({ record }) => record.id === selectedRecordId);
  const selectedIndex = recordIndex === -1 ? points.length - 1 : recordIndex;
  const selectedPoint = points[selectedIndex];
  const [title, summary] = listLines(selectedPoint);

  return (
    <>
      <LineChart
        {...chartProps}
        points={points}
        selectedIndex={selectedIndex}
        onSelect={(index) => setSelectedRecordId(points[index].record.id)}
        describePoint={(point) => listLines(point).join('. ')}
      />
      <Touchable
        label={`${title}. ${summary}`}
        accessibilityHint={t('progress.openRecord')}
        onPress={() => onOpenRecord(selectedPoint.record)}
        style={styles.selection}
      >
        <RecordSummary title={title} summary={summary} />
        <Icon icon={faChevronRight} size={14} color="textSecondary" />
      </Touchable>
    </>
  );
}

const useStyles = createThemedStyles((palette) => ({
  selection: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.compact,
    paddingHorizontal: SPACING.gap,
    paddingVertical: 10,
    borderRadius: RADIUS.control,
    backgroundColor: palette.surfaceMuted,
  },
}));
