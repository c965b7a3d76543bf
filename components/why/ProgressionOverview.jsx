import { faArrowDown } from '@fortawesome/free-solid-svg-icons/faArrowDown';
import { faArrowUp } from '@fortawesome/free-solid-svg-icons/faArrowUp';
import { faBandage } from '@fortawesome/free-solid-svg-icons/faBandage';
import { faEquals } from '@fortawesome/free-solid-svg-icons/faEquals';
import { previewNextStep } from '../../domain/nextStep';
import { RPE_MARGIN, TWEAK_REDUCTION_PERCENT } from '../../domain/progression';
import { PROTOCOL_IDS } from '../../domain/protocols';
import { formatProtocolName } from '../../utils/formatTraining';
import { t } from '../../utils/i18n';
import VariableChangeRow from '../protocols/VariableChangeRow';
import Card from '../ui/Card';
import ValueRow from '../ui/ValueRow';
import MethodOverview from './MethodOverview';

const RULES = [
  { id: 'advance', icon: faArrowUp, tone: 'success', values: { margin: RPE_MARGIN } },
  { id: 'hold', icon: faEquals, tone: 'neutral' },
  { id: 'regress', icon: faArrowDown, tone: 'warning', values: { margin: RPE_MARGIN } },
  { id: 'tweak', icon: faBandage, tone: 'warning', values: { percent: TWEAK_REDUCTION_PERCENT } },
];

/** How an RPE changes the plan, with the climber's next step in each protocol. */
export default function ProgressionOverview({ protocolStates, profile }) {
  function renderNextStep(protocolId) {
    const label = formatProtocolName(protocolId);
    const change = previewNextStep(protocolStates[protocolId], profile.bodyWeightKg);
    if (change === null) {
      return <ValueRow key={protocolId} label={label} value={t('why.progression.atMaximum')} />;
    }
    return (
      <VariableChangeRow key={protocolId} label={label} change={change} units={profile.units} />
    );
  }

  return (
    <>
      <MethodOverview topic="progression" color="bandProgress" drawing="chart" rules={RULES} />
      <Card title={t('why.numbersTitle')} subtitle={t('why.progression.numbersSubtitle')}>
        {PROTOCOL_IDS.map(renderNextStep)}
      </Card>
    </>
  );
}
