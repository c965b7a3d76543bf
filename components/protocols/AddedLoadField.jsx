import { useState } from 'react';
import { getWeightStepKg } from '../../domain/equipment';
import { clampToRange } from '../../domain/limits';
import { calculateAddedLoad, calculateTotalLoad } from '../../domain/loads';
import { t } from '../../utils/i18n';
import SegmentedControl from '../ui/SegmentedControl';
import WeightStepper from '../ui/WeightStepper';

const SIGNS_BY_DIRECTION = { added: 1, removed: -1 };

/**
 * Edits a total load as the weight added to or removed from `profile.bodyWeightKg`, because the
 * decimal keypad has no minus key. `totalKg` is null while the typed text is invalid. A field that
 * mounts in that state takes its direction from `fallbackTotalKg`.
 */
export default function AddedLoadField({
  totalKg,
  fallbackTotalKg,
  onChange,
  totalRangeKg,
  profile,
}) {
  const { bodyWeightKg, units } = profile;
  const addedKg = totalKg === null ? null : calculateAddedLoad(totalKg, bodyWeightKg);
  const magnitudeKg = addedKg === null ? null : Math.abs(addedKg);
  const isAssisted = (totalKg ?? fallbackTotalKg) < bodyWeightKg;
  // Zero has no sign, so the direction is state of its own.
  const [direction, setDirection] = useState(isAssisted ? 'removed' : 'added');
  const limitKg = direction === 'added' ? totalRangeKg.max : totalRangeKg.min;

  function reportLoad(nextMagnitudeKg, nextDirection) {
    setDirection(nextDirection);
    if (nextMagnitudeKg === null) {
      onChange(null);
      return;
    }
    const nextAddedKg = nextMagnitudeKg * SIGNS_BY_DIRECTION[nextDirection];
    onChange(clampToRange(calculateTotalLoad(nextAddedKg, bodyWeightKg), totalRangeKg));
  }

  return (
    <>
      <SegmentedControl
        label={t('addedLoadField.direction')}
        options={Object.keys(SIGNS_BY_DIRECTION).map((value) => ({
          value,
          label: t(`addedLoadField.option.${value}`),
        }))}
        value={direction}
        onChange={(nextDirection) => reportLoad(magnitudeKg, nextDirection)}
      />
      <WeightStepper
        // Typed text was validated against the range of its direction.
        key={direction}
        label={t(`addedLoadField.label.${direction}`)}
        valueKg={magnitudeKg}
        onChange={(nextMagnitudeKg) => reportLoad(nextMagnitudeKg, direction)}
        rangeKg={{ min: 0, max: Math.abs(calculateAddedLoad(limitKg, bodyWeightKg)) }}
        stepKg={getWeightStepKg(profile)}
        units={units}
      />
    </>
  );
}
