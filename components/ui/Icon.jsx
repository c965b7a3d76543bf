import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../../utils/theme';

// Font Awesome paths extend up to 32 units past each side of their nominal canvas.
const CANVAS_OVERFLOW = 32;

/** A decorative Font Awesome icon. `color` is a palette key. */
export default function Icon({ icon, size = 18, color = 'textPrimary' }) {
  const palette = usePalette();
  const [width, height, , , pathData] = icon.icon;
  const viewBox = [
    -CANVAS_OVERFLOW,
    -CANVAS_OVERFLOW,
    width + 2 * CANVAS_OVERFLOW,
    height + 2 * CANVAS_OVERFLOW,
  ];
  return (
    <Svg aria-hidden width={size} height={size} viewBox={viewBox.join(' ')} style={styles.icon}>
      <Path d={pathData} fill={palette[color]} />
    </Svg>
  );
}

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
