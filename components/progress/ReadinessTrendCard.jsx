import { useMemo } from 'react';
import { READINESS } from '../../domain/limits';
import { isReadinessLow, REST_READINESS_THRESHOLD } from '../../domain/readiness';
import { formatReadiness } from '../../utils/formatRecordSummary';
import { formatCheckInRatings } from '../../utils/formatTraining';
import { t } from '../../utils/i18n';
import Card from '../ui/Card';
import Tag from '../ui/Tag';
import TrendChart from './TrendChart';
import TrendHeader from './TrendHeader';

function createPoint(record) {
  return { date: record.date, value: record.readiness, record };
}

function describeCheckIn(checkIn) {
  return { value: formatReadiness(checkIn), summary: formatCheckInRatings(checkIn) };
}

function calculateMeanReadiness(checkIns) {
  return Math.round(checkIns.reduce((sum, { readiness }) => sum + readiness, 0) / checkIns.length);
}

/** The readiness of a date range's check-ins against the rest threshold. */
export default function ReadinessTrendCard({ checkIns, ...chartProps }) {
  const points = useMemo(() => checkIns.map(createPoint), [checkIns]);
  const lowDayCount = checkIns.filter(({ readiness }) => isReadinessLow(readiness)).length;

  return (
    <Card>
      <TrendHeader
        title={t('progress.readiness.title')}
        accessory={
          lowDayCount > 0 && (
            <Tag tone="warning" label={t('progress.readiness.lowDays', { count: lowDayCount })} />
          )
        }
        value={checkIns.length > 0 ? calculateMeanReadiness(checkIns) : undefined}
        unit={t('progress.readiness.unit')}
      />
      <TrendChart
        {...chartProps}
        label={t('progress.readiness.title')}
        points={points}
        valueRange={READINESS}
        threshold={{
          value: REST_READINESS_THRESHOLD,
          label: t('progress.readiness.threshold', { readiness: REST_READINESS_THRESHOLD }),
        }}
        describeRecord={describeCheckIn}
        emptyMessage={t('progress.readiness.empty')}
      />
    </Card>
  );
}
