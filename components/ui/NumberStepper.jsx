import { faMinus } from '@fortawesome/free-solid-svg-icons/faMinus';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { SPACING, TARGET_SIZE, TEXT_STYLES } from '../../assets/theme/tokens';
import { clampToRange, isInRange } from '../../domain/limits';
import { parseDecimal, roundToStep } from '../../domain/units';
import { t } from '../../utils/i18n';
import { createThemedStyles, useIsNarrowScreen } from '../../utils/theme';
import AppText from './AppText';
import FieldError from './FieldError';
import RepeatButton from './RepeatButton';

const MAX_TEXT_LENGTH = 10;
// A TextInput does not size itself to its text. These widths are fractions of the font size.
const INPUT_WIDTH_EM = { character: 0.48, separator: 0.3, max: 2.9 };
// Removes binary floating-point error from repeated steps.
const VALUE_PRECISION = 0.01;

function calculateInputWidth(text, fontSize) {
  const characterCount = text.replace(/[.,]/, '').length;
  const widthEm = characterCount * INPUT_WIDTH_EM.character + INPUT_WIDTH_EM.separator;
  return Math.min(widthEm, INPUT_WIDTH_EM.max) * fontSize;
}

function validateNumber(number, { range, isInteger, example }) {
  if (number === null) return t('field.notANumber', { example });
  if (isInteger && !Number.isInteger(number)) return t('field.notAnInteger');
  return isInRange(number, range) ? null : t('field.outOfRange', range);
}

/**
 * A number with − and + buttons that can also be typed. While the typed text is invalid, it shows
 * the cause and calls `onChange(null)`, so that a form cannot save a stale value.
 */
export default function NumberStepper({
  label,
  value,
  onChange,
  range,
  step = 1,
  isInteger = true,
  unit,
  formatValue = String,
}) {
  const styles = useStyles();
  const { fontSize } = useIsNarrowScreen() ? TEXT_STYLES.display : TEXT_STYLES.numeral;
  const [typedText, setTypedText] = useState(null);
  const [lastValidValue, setLastValidValue] = useState(value ?? range.min);
  if (value !== null && value !== lastValidValue) setLastValidValue(value);

  const rules = { range, isInteger, example: formatValue(lastValidValue) };
  const text = typedText ?? (value === null ? '' : formatValue(value));
  const errorMessage = value === null ? validateNumber(parseDecimal(text), rules) : null;

  function handleChangeText(nextText) {
    const number = parseDecimal(nextText);
    setTypedText(nextText);
    onChange(validateNumber(number, rules) === null ? number : null);
  }

  function handleBlur() {
    if (value !== null) setTypedText(null);
  }

  function stepValue(direction) {
    setTypedText(null);
    onChange(clampToRange(roundToStep(lastValidValue + direction * step, VALUE_PRECISION), range));
  }

  return (
    <View style={styles.field}>
      <View style={styles.controls}>
        <RepeatButton
          label={t('field.decrease', { label })}
          icon={faMinus}
          isDisabled={value !== null && value <= range.min}
          onStep={() => stepValue(-1)}
        />
        <View style={styles.value}>
          <TextInput
            aria-label={label}
            accessibilityHint={unit}
            value={text}
            onChangeText={handleChangeText}
            onBlur={handleBlur}
            inputMode={isInteger ? 'numeric' : 'decimal'}
            enterKeyHint="done"
            maxLength={MAX_TEXT_LENGTH}
            // Android also selects all text at the first layout after focus. The first typed digit
            // changes the width, so the second digit would replace it.
            selectTextOnFocus={typedText === null}
            allowFontScaling={false}
            style={[
              styles.input,
              errorMessage && styles.invalidInput,
              { fontSize, width: calculateInputWidth(text, fontSize) },
            ]}
          />
          {unit && (
            <AppText variant="heading" color="textSecondary" allowFontScaling={false}>
              {unit}
            </AppText>
          )}
        </View>
        <RepeatButton
          label={t('field.increase', { label })}
          icon={faPlus}
          isDisabled={value !== null && value >= range.max}
          onStep={() => stepValue(1)}
        />
      </View>
      <FieldError message={errorMessage} align="center" />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  field: { gap: SPACING.compact },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  value: { flexDirection: 'row', alignItems: 'baseline', paddingHorizontal: 2 },
  input: {
    minWidth: TARGET_SIZE.minimum,
    minHeight: TARGET_SIZE.minimum,
    padding: 0,
    fontFamily: TEXT_STYLES.numeral.fontFamily,
    textAlign: 'center',
    color: palette.textPrimary,
  },
  invalidInput: { color: palette.danger },
}));
