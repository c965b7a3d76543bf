import { StyleSheet, Text } from 'react-native';
import { MAX_FONT_SCALE, TEXT_STYLES } from '../../assets/theme/tokens';
import { createThemedStyles } from '../../utils/theme';

/** Joins a number to its unit with a no-break space, so that a line never ends between them. */
function attachUnits(text) {
  return text.replace(/(\d) (kg|lb|mm|min|s)\b/g, '$1\u00A0$2');
}

/** All text. `variant` is a key of TEXT_STYLES and `color` is a palette key. */
export default function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  children,
  ...textProps
}) {
  const colorStyles = useColorStyles();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE[variant] ?? MAX_FONT_SCALE.text}
      style={[variantStyles[variant], colorStyles[color], align && { textAlign: align }, style]}
      {...textProps}
    >
      {typeof children === 'string' ? attachUnits(children) : children}
    </Text>
  );
}

const variantStyles = StyleSheet.create(TEXT_STYLES);

const useColorStyles = createThemedStyles((palette) =>
  Object.fromEntries(Object.entries(palette).map(([key, color]) => [key, { color }])),
);
