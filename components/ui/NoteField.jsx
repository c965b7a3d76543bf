import { TextInput, View } from 'react-native';
import { MAX_FONT_SCALE, RADIUS, SPACING, TEXT_STYLES } from '../../assets/theme/tokens';
import { isNoteValid, MAX_NOTE_LENGTH } from '../../domain/limits';
import { t } from '../../utils/i18n';
import { createThemedStyles, usePalette } from '../../utils/theme';
import AppText from './AppText';
import FieldError from './FieldError';

const COUNTER_THRESHOLD = MAX_NOTE_LENGTH * 0.8;

/**
 * A multi-line note. It has no `maxLength`, which would cut pasted text silently: it shows the
 * excess, and the form blocks saving with `isNoteValid`.
 */
export default function NoteField({ value, onChange, placeholder }) {
  const styles = useStyles();
  const palette = usePalette();
  const max = MAX_NOTE_LENGTH;
  const isValid = isNoteValid(value);

  return (
    <View style={styles.field}>
      <AppText variant="bodyBold">{t('common.note')}</AppText>
      <TextInput
        aria-label={t('common.note')}
        value={value}
        onChangeText={onChange}
        placeholder={placeholder}
        placeholderTextColor={palette.textSecondary}
        maxFontSizeMultiplier={MAX_FONT_SCALE.text}
        multiline
        style={styles.input}
      />
      {isValid && value.length >= COUNTER_THRESHOLD && (
        <AppText variant="caption" color="textSecondary" align="right">
          {t('field.noteLength', { length: value.length, max })}
        </AppText>
      )}
      {!isValid && (
        <FieldError message={t('field.noteTooLong', { max, excess: value.length - max })} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  field: { gap: 6 },
  input: {
    ...TEXT_STYLES.body,
    minHeight: 88,
    maxHeight: 132,
    padding: SPACING.gap,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.controlBorder,
    backgroundColor: palette.surface,
    color: palette.textPrimary,
    textAlignVertical: 'top',
  },
}));
