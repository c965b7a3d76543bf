import { faRepeat } from '@fortawesome/free-solid-svg-icons/faRepeat';
import { faWeightHanging } from '@fortawesome/free-solid-svg-icons/faWeightHanging';
import { t } from '../../utils/i18n';
import StatCards from '../ui/StatCards';

/** The two headline figures of a baseline test. */
export default function BaselineStats({ baseline }) {
  const stats = [
    {
      icon: faWeightHanging,
      value: t('baselineResult.percent', { percent: baseline.maxPctBW }),
      label: t('baselineResult.ofBodyWeight'),
    },
    {
      icon: faRepeat,
      value: baseline.repeaterReps,
      label: t('baselineResult.repeaterReps', { count: baseline.repeaterReps }),
    },
  ];
  return <StatCards stats={stats} />;
}
