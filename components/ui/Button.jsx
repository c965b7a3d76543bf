import { ActivityIndicator } from 'react-native';
import { RADIUS, SPACING, TARGET_SIZE } from '../../assets/theme/tokens';
import { createThemedStyles, usePalette } from '../../utils/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const CONTENT_COLORS = {
  primary: 'onAction',
  secondary: 'accent',
  onBand: 'onBand',
  danger: 'onAccent',
  text: 'accent',
  dangerText: 'danger',
  onBandText: 'onBand',
};

/** A pill button. `variant` is a key of CONTENT_COLORS. A busy button ignores presses. */
export default function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  isBusy = false,
  isDisabled = false,
  style,
}) {
  const styles = useStyles();
  const palette = usePalette();
  const color = CONTENT_COLORS[variant];
  const isMainAction = variant === 'primary' || variant === 'danger';

  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isBusy}
      isDisabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[styles.button, isMainAction && styles.mainAction, styles[variant], style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette[color]} />}
      {icon && !isBusy && <Icon icon={icon} color={color} />}
      <AppText variant={isMainAction ? 'button' : 'bodyBold'} color={color} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon icon={trailingIcon} color={color} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.compact,
    minHeight: TARGET_SIZE.minimum,
    paddingHorizontal: 18,
    paddingVertical: SPACING.compact,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  mainAction: { minHeight: TARGET_SIZE.mainAction },
  primary: { backgroundColor: palette.action, boxShadow: `inset 0 -3px 0 ${palette.actionEdge}` },
  secondary: { minHeight: 52, borderWidth: 1.5, borderColor: palette.accent },
  onBand: { minHeight: 52, borderWidth: 1.5, borderColor: palette.onBand },
  danger: { backgroundColor: palette.danger },
}));
