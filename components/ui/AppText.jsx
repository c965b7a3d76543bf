import { Text } from 'react-native';
import { MAX_FONT_SCALE, TEXT_STYLES } from '../../assets/theme/tokens';
import { usePalette } from '../../utils/theme';

/** All text. `variant` is a key of TEXT_STYLES and `color` is a palette key. */
export default function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...textProps
}) {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE[variant] ?? MAX_FONT_SCALE.text}
      style={[TEXT_STYLES[variant], { color: palette[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
