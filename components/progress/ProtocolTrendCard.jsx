import { useMemo, useState } from 'react';
import { PROTOCOL_THEMES } from '../../assets/theme/protocolThemes';
import { calculateAddedLoad } from '../../domain/loads';
import { PROTOCOL_IDS, PROTOCOLS } from '../../domain/protocols';
import {
  formatCompletedSets,
  formatMissedHangs,
  formatReadiness,
  joinPhrases,
} from '../../utils/formatRecordSummary';
import { formatEdge, formatProtocolName } from '../../utils/formatTraining';
import { formatAddedLoad } from '../../utils/formatWeight';
import { t } from '../../utils/i18n';
import Card from '../ui/Card';
import SegmentedControl from '../ui/SegmentedControl';
import ChangeTag from './ChangeTag';
import MetricSelector from './MetricSelector';
import { createPointsByMetric, METRIC_IDS, SESSION_METRICS } from './sessionMetrics';
import TrendChart from './TrendChart';
import TrendHeader from './TrendHeader';

function createProtocolOption(protocolId) {
  return {
    value: protocolId,
    label: t(`protocol.shortName.${protocolId}`),
    accessibilityLabel: formatProtocolName(protocolId),
  };
}

function createRpeThreshold(protocolId) {
  const rpe = PROTOCOLS[protocolId].parameters.targetRpe;
  return { value: rpe, label: t('progress.rpeTarget', { rpe }) };
}

/** The plotted metric is the `value`, and the summary holds the session's other values. */
function describeSession(session, { metricId, units }) {
  const formatMetric = (id) => SESSION_METRICS[id].formatPhrase(session, units);
  const work = [
    formatCompletedSets(session),
    formatEdge(session.paramsSnapshot.edgeMm),
    formatAddedLoad(calculateAddedLoad(session.actualLoadKg, session.bodyWeightKg), units),
  ];
  const results = [
    ...METRIC_IDS.filter((id) => id !== metricId).map(formatMetric),
    formatMissedHangs(session),
    formatReadiness(session),
  ];
  return { value: formatMetric(metricId), summary: [work, results].map(joinPhrases).join('\n') };
}

/** The load, volume or RPE of one protocol's sessions. `trend` comes from `loadProtocolTrend`. */
export default function ProtocolTrendCard({ trend, units, onSelectProtocol, ...chartProps }) {
  const { protocolId, sessions, dateRange, tweakPeriods } = trend;
  const [metricId, setMetricId] = useState('load');
  const pointsByMetric = useMemo(() => createPointsByMetric(sessions, units), [sessions, units]);

  const points = pointsByMetric[metricId];
  const { valueRange, formatTick, formatChange } = SESSION_METRICS[metricId];
  const { lineColor } = PROTOCOL_THEMES[protocolId];
  const protocol = formatProtocolName(protocolId);
  const metric = t(`progress.metric.${metricId}.name`);

  return (
    <Card>
      <SegmentedControl
        label={t('progress.protocolLabel')}
        options={PROTOCOL_IDS.map(createProtocolOption)}
        value={protocolId}
        onChange={onSelectProtocol}
      />
      <MetricSelector
        pointsByMetric={pointsByMetric}
        selectedId={metricId}
        onSelect={setMetricId}
        units={units}
        color={lineColor}
      />
      <TrendHeader
        title={t(`progress.metric.${metricId}.title`, { unit: t(`unit.${units}`) })}
        accessory={
          formatChange && (
            <ChangeTag points={points} formatChange={(change) => formatChange(change, units)} />
          )
        }
      />
      <TrendChart
        {...chartProps}
        label={t('progress.metricChart', { protocol, metric })}
        points={points}
        dateRange={dateRange}
        valueRange={valueRange}
        formatTick={formatTick}
        threshold={metricId === 'rpe' ? createRpeThreshold(protocolId) : undefined}
        periods={metricId === 'load' ? tweakPeriods : undefined}
        periodLabel={t('progress.tweakPeriod')}
        color={lineColor}
        describeRecord={(session) => describeSession(session, { metricId, units })}
        emptyMessage={t(`progress.metric.${metricId}.empty`, { protocol })}
      />
    </Card>
  );
}
