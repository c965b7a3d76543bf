import { BODY_WEIGHT_KG } from '../../domain/limits';
import { t } from '../../utils/i18n';
import Card from '../ui/Card';
import WeightStepper from '../ui/WeightStepper';

/** Edits body weight. `bodyWeightKg` is null while the typed text is invalid. */
export default function BodyWeightCard({ bodyWeightKg, units, accessory, onChange }) {
  return (
    <Card title={t('onboarding.bodyWeight')} accessory={accessory}>
      <WeightStepper
        label={t('onboarding.bodyWeight')}
        valueKg={bodyWeightKg}
        rangeKg={BODY_WEIGHT_KG}
        units={units}
        onChange={onChange}
      />
    </Card>
  );
}
