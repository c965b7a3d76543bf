import { previewNextStep } from '../../domain/nextStep';
import { RPE_MARGIN } from '../../domain/progression';
import { t } from '../../utils/i18n';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Tag from '../ui/Tag';
import VariableChangeRow from './VariableChangeRow';

/** The variable that a protocol advances next, and what earns that step. */
export default function NextStepCard({ protocolState, profile }) {
  const { targetRpe, stallCount } = protocolState;
  const change = previewNextStep(protocolState, profile.bodyWeightKg);
  return (
    <Card
      title={t('nextStep.title')}
      accessory={
        stallCount > 0 && (
          <Tag tone="neutral" label={t('nextStep.stallCount', { count: stallCount })} />
        )
      }
    >
      {change && <VariableChangeRow change={change} units={profile.units} />}
      <AppText color="textSecondary">
        {change
          ? t('nextStep.condition', { rpe: targetRpe - RPE_MARGIN })
          : t('nextStep.atMaximum')}
      </AppText>
    </Card>
  );
}
