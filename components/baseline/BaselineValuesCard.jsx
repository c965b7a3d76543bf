import { calculateTotalLoad } from '../../domain/loads';
import { formatDate } from '../../utils/formatTime';
import { formatEdge } from '../../utils/formatTraining';
import { formatSignedWeight, formatWeight } from '../../utils/formatWeight';
import { t } from '../../utils/i18n';
import Card from '../ui/Card';
import Notice from '../ui/Notice';
import ValueRow from '../ui/ValueRow';

function formatValues({ bodyWeightKg, maxAddedKg, maxPctBW, edgeMm, repeaterReps }, units) {
  return {
    [t('baselineResult.added')]: formatSignedWeight(maxAddedKg, units),
    [t('onboarding.bodyWeight')]: formatWeight(bodyWeightKg, units),
    [t('baselineResult.total')]: formatWeight(calculateTotalLoad(maxAddedKg, bodyWeightKg), units),
    [t('baselineResult.strength')]: t('baselineResult.percent', { percent: maxPctBW }),
    [t('baselineResult.repeater')]: String(repeaterReps),
    [t('baselineResult.edge')]: formatEdge(edgeMm),
  };
}

/** Every value of a test, with its change since `previousBaseline` unless that is null. */
export default function BaselineValuesCard({ baseline, previousBaseline, units, currentDate }) {
  const previousValues = formatValues(previousBaseline ?? baseline, units);
  const subtitle =
    previousBaseline &&
    t('baselineResult.comparedWith', { date: formatDate(previousBaseline.localDate, currentDate) });

  return (
    <Card title={t('baselineResult.title')} subtitle={subtitle}>
      {Object.entries(formatValues(baseline, units)).map(([label, value]) => (
        <ValueRow
          key={label}
          label={label}
          value={value}
          previousValue={previousValues[label] === value ? undefined : previousValues[label]}
        />
      ))}
      {previousBaseline && previousBaseline.edgeMm !== baseline.edgeMm && (
        <Notice message={t('baselineResult.differentEdge')} />
      )}
    </Card>
  );
}
