import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../../assets/theme/tokens';
import { createThemedStyles } from '../../utils/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** A full-width radio button for an option that needs a description. */
export default function ChoiceRow({ label, description, isSelected, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      label={label}
      accessibilityHint={description}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        {isSelected && <Icon icon={faCheck} size={14} color="onAccent" />}
      </View>
      <View style={styles.text}>
        <AppText variant="bodyBold">{label}</AppText>
        {description && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  selectedRow: { borderColor: palette.accent, backgroundColor: palette.accentMuted },
  indicator: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: palette.controlBorder,
  },
  selectedIndicator: { borderColor: palette.accent, backgroundColor: palette.accent },
  text: { flex: 1 },
}));
