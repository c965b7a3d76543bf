import { faArrowRight } from '@fortawesome/free-solid-svg-icons/faArrowRight';
import { StyleSheet } from 'react-native';
import { formatVariableValue } from '../../utils/formatTraining';
import { formatWeightValue } from '../../utils/formatWeight';
import { t } from '../../utils/i18n';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import SlidingNumber from './SlidingNumber';

function formatDescription({ variable, from, to }, units) {
  const label = t(`variable.name.${variable}`);
  const value = formatVariableValue(variable, to, units);
  if (from === to) return `${label}: ${value}`;
  return t('change.fromTo', { label, from: formatVariableValue(variable, from, units), to: value });
}

/** A `{ variable, from, to }` change in large numerals on a Band, or one value when both are equal. */
export default function ResultFigure({ change, units }) {
  const { variable, from, to } = change;
  const formatNumber = (value) => (variable === 'load' ? formatWeightValue(value, units) : value);

  return (
    <Row
      accessible
      role="group"
      aria-label={formatDescription(change, units)}
      style={styles.figure}
    >
      {from !== to && (
        <Row style={styles.previous}>
          <AppText variant="numeral" color="onBand" style={styles.previousNumber}>
            {formatNumber(from)}
          </AppText>
          <Icon icon={faArrowRight} size={26} color="action" />
        </Row>
      )}
      <Row style={styles.next}>
        {from === to ? (
          <AppText variant="numeral" color="onBand">
            {formatNumber(to)}
          </AppText>
        ) : (
          <SlidingNumber key={to} text={formatNumber(to)} isIncrease={to > from} />
        )}
        <AppText variant="heading" color="onBand" style={styles.unit}>
          {t(`sessionResult.unit.${variable}`, { unit: t(`unit.${units}`) })}
        </AppText>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  figure: { flexWrap: 'wrap', columnGap: 10, rowGap: 0 },
  previous: { gap: 10 },
  previousNumber: { opacity: 0.75 },
  next: { flexShrink: 1, alignItems: 'flex-end', gap: 6 },
  unit: { flexShrink: 1, marginBottom: 4 },
});
