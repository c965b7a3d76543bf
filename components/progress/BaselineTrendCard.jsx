import { calculateTotalLoad } from '../../domain/loads';
import { roundToStep } from '../../domain/units';
import { formatPercent, joinPhrases } from '../../utils/formatRecordSummary';
import { formatDate } from '../../utils/formatTime';
import { formatEdge } from '../../utils/formatTraining';
import { formatLoad, formatSigned } from '../../utils/formatWeight';
import { t } from '../../utils/i18n';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import ChangeTag from './ChangeTag';
import TrendChart from './TrendChart';
import TrendHeader from './TrendHeader';

function createPoint(record) {
  return { date: record.localDate, value: record.maxPctBW, segmentKey: record.edgeMm, record };
}

function formatChange(change) {
  return formatSigned(roundToStep(change, 0.1));
}

function describeTest({ maxPctBW, maxAddedKg, bodyWeightKg, edgeMm }, units) {
  const load = formatLoad(calculateTotalLoad(maxAddedKg, bodyWeightKg), { bodyWeightKg, units });
  return { value: formatPercent(maxPctBW), summary: joinPhrases([load, formatEdge(edgeMm)]) };
}

/**
 * The current baseline as a percentage of body weight, and the tests of a date range. Tests are
 * months apart, so the line and the change start from `precedingTest`, the last one before it.
 */
export default function BaselineTrendCard({
  activeBaseline,
  baselineTests,
  precedingTest,
  units,
  currentDate,
  ...chartProps
}) {
  const points = baselineTests.map(createPoint);
  const precedingPoint = precedingTest && createPoint(precedingTest);
  const comparedPoints = precedingPoint ? [precedingPoint, ...points] : points;
  const hasSeveralEdges = new Set(comparedPoints.map(({ record }) => record.edgeMm)).size > 1;
  const lastTestDate = formatDate(activeBaseline.localDate, currentDate);

  return (
    <Card>
      <TrendHeader
        title={t('progress.baseline.title')}
        accessory={<ChangeTag points={comparedPoints} formatChange={formatChange} />}
        value={formatPercent(activeBaseline.maxPctBW)}
        unit={t('progress.baseline.unit')}
      />
      <TrendChart
        {...chartProps}
        label={t('progress.baseline.title')}
        points={points}
        precedingPoint={precedingPoint}
        currentDate={currentDate}
        describeRecord={(baselineTest) => describeTest(baselineTest, units)}
        emptyMessage={t('progress.baseline.empty', { date: lastTestDate })}
      />
      {hasSeveralEdges && (
        <AppText variant="caption" color="textSecondary">
          {t('progress.baseline.edgeChange')}
        </AppText>
      )}
    </Card>
  );
}
