import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { StyleSheet, View } from 'react-native';
import { VARIABLE_LIMITS } from '../../domain/limits';
import { calculateLoadStep, LOAD_ROUNDING_KG, roundLoad } from '../../domain/loads';
import { isLargeLoadIncrease } from '../../domain/nextStep';
import { formatVariableValue } from '../../utils/formatTraining';
import { formatCompactWeight, formatLoad } from '../../utils/formatWeight';
import { t } from '../../utils/i18n';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Notice from '../ui/Notice';
import NumberStepper from '../ui/NumberStepper';
import Tag from '../ui/Tag';
import WeightStepper from '../ui/WeightStepper';
import SetupLink from './SetupLink';

/**
 * Edits one variable of a protocol within its limits. A load is rounded as it is entered, so the
 * sentence under it always shows the value that will be stored. `value` is null while invalid.
 */
export default function VariableField({
  variable,
  value,
  storedValue,
  profile,
  onChange,
  onOpenSetupGuide,
}) {
  const { bodyWeightKg, units } = profile;
  const range = VARIABLE_LIMITS[variable];
  const storedText = formatVariableValue(variable, storedValue, units);
  const accessory = value !== storedValue && (
    <Tag label={t('adjustProtocol.previousValue', { value: storedText })} />
  );

  if (variable !== 'load') {
    const label = t(`variable.name.${variable}`);
    return (
      <Card title={label} subtitle={t('adjustProtocol.range', range)} accessory={accessory}>
        <NumberStepper
          label={label}
          value={value}
          onChange={onChange}
          range={range}
          unit={variable === 'hangSec' ? t('adjustProtocol.seconds') : undefined}
        />
      </Card>
    );
  }

  const step = formatCompactWeight(LOAD_ROUNDING_KG, units);
  return (
    <Card
      title={t('adjustProtocol.totalLoad')}
      subtitle={t('adjustProtocol.loadHint', { step })}
      accessory={accessory}
    >
      <WeightStepper
        label={t('adjustProtocol.totalLoad')}
        valueKg={value}
        onChange={(loadKg) => onChange(loadKg === null ? null : roundLoad(loadKg))}
        rangeKg={range}
        stepKg={LOAD_ROUNDING_KG}
        units={units}
      />
      {value !== null && (
        <View style={styles.setup}>
          <AppText color="textSecondary" align="center">
            {formatLoad(value, profile)}
          </AppText>
          <SetupLink loadKg={value} profile={profile} color="accent" onPress={onOpenSetupGuide} />
        </View>
      )}
      {value !== null && isLargeLoadIncrease(value - storedValue, bodyWeightKg) && (
        <Notice
          tone="warning"
          icon={faTriangleExclamation}
          title={t('adjustProtocol.largeIncrease.title')}
          message={t('adjustProtocol.largeIncrease.message', {
            step: formatCompactWeight(calculateLoadStep(bodyWeightKg), units),
          })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ setup: { alignItems: 'center' } });
