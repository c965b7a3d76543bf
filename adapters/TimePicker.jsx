import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useContext } from 'react';
import { Platform, Pressable, Text } from 'react-native';
import { MAX_FONT_SCALE, RADIUS, SPACING, TEXT_STYLES } from '../assets/theme/tokens';
import { t } from '../utils/i18n';
import { createThemedStyles, ThemeContext } from '../utils/theme';
import { useShowToast } from '../utils/toast';

// The pickers exchange timestamps. Both sides read them in UTC, because Hermes can keep an old time
// zone after travel, and would then shift the chosen time.
const PICKER_OPTIONS = { mode: 'time', timeZoneName: 'UTC' };

function convertToDate(timeHHmm) {
  return new Date(`2000-01-01T${timeHHmm}:00Z`);
}

function convertToTime(date) {
  return date.toISOString().slice(11, 16);
}

/** Picks an `HH:mm` time: inline wheels on iOS, a field that opens the clock dialog on Android. */
export default function TimePicker({ value, onChange }) {
  const styles = useStyles();
  const theme = useContext(ThemeContext);
  const showToast = useShowToast();
  const pickerProps = {
    ...PICKER_OPTIONS,
    value: convertToDate(value),
    onValueChange: (event, date) => onChange(convertToTime(date)),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        accessibilityLabel={t('timePicker.label', { time: value })}
        display="spinner"
        themeVariant={theme}
        style={styles.wheels}
      />
    );
  }

  function openDialog() {
    DateTimePickerAndroid.open({
      ...pickerProps,
      onError: () => showToast({ tone: 'danger', message: t('timePicker.openFailed') }),
    });
  }

  return (
    <Pressable
      role="button"
      aria-label={t('timePicker.label', { time: value })}
      accessibilityHint={t('timePicker.change')}
      onPress={openDialog}
      style={({ pressed }) => [styles.field, pressed && styles.pressedField]}
    >
      <Text maxFontSizeMultiplier={MAX_FONT_SCALE.numeral} style={styles.time}>
        {value}
      </Text>
      <Text maxFontSizeMultiplier={MAX_FONT_SCALE.text} style={styles.action}>
        {t('timePicker.change')}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  wheels: { alignSelf: 'center' },
  field: {
    alignItems: 'center',
    padding: SPACING.page,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.controlBorder,
    backgroundColor: palette.surface,
  },
  pressedField: { backgroundColor: palette.accentMuted },
  time: { ...TEXT_STYLES.numeral, color: palette.textPrimary },
  action: { ...TEXT_STYLES.bodyBold, color: palette.accent },
}));
