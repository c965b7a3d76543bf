import { getWeightStepKg } from '../../domain/equipment';
import { convertFromKg, convertRangeFromKg, convertToKg } from '../../domain/units';
import { formatDecimal } from '../../utils/formatWeight';
import { t } from '../../utils/i18n';
import NumberStepper from './NumberStepper';

/** A NumberStepper that shows `units` and takes and reports kg. `valueKg` is null while invalid. */
export default function WeightStepper({
  label,
  valueKg,
  onChange,
  rangeKg,
  units,
  stepKg = getWeightStepKg({ weightStepKg: null, units }),
}) {
  return (
    <NumberStepper
      // Typed text belongs to the units it was typed in.
      key={units}
      label={label}
      value={valueKg === null ? null : convertFromKg(valueKg, units)}
      onChange={(weight) => onChange(weight === null ? null : convertToKg(weight, units))}
      range={convertRangeFromKg(rangeKg, units)}
      step={convertFromKg(stepKg, units)}
      isInteger={false}
      unit={t(`unit.${units}`)}
      formatValue={formatDecimal}
    />
  );
}
