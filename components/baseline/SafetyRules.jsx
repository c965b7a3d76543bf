import { faHand } from '@fortawesome/free-solid-svg-icons/faHand';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { faUserCheck } from '@fortawesome/free-solid-svg-icons/faUserCheck';
import { faWeightScale } from '@fortawesome/free-solid-svg-icons/faWeightScale';
import { t } from '../../utils/i18n';
import Card from '../ui/Card';
import ExplanationRow from '../ui/ExplanationRow';

const RULES = [
  { ruleId: 'adult', icon: faUserCheck, tone: 'accent' },
  { ruleId: 'painFree', icon: faHand, tone: 'accent' },
  { ruleId: 'assistance', icon: faWeightScale, tone: 'accent' },
  { ruleId: 'stop', icon: faTriangleExclamation, tone: 'warning' },
];

/** The conditions for taking the baseline test. */
export default function SafetyRules() {
  return (
    <Card>
      {RULES.map(({ ruleId, icon, tone }) => (
        <ExplanationRow
          key={ruleId}
          icon={icon}
          tone={tone}
          title={t(`baselineTest.safety.${ruleId}.title`)}
          description={t(`baselineTest.safety.${ruleId}.message`)}
        />
      ))}
    </Card>
  );
}
