import { StyleSheet, View } from 'react-native';
import { RADIUS, TONES } from '../../assets/theme/tokens';
import { usePalette } from '../../utils/theme';
import Icon from './Icon';

/** An icon on a rounded square: tinted by `tone`, or white on the palette key `bandColor`. */
export default function IconBadge({ icon, tone = 'accent', bandColor }) {
  const palette = usePalette();
  const { foreground, background } = bandColor
    ? { foreground: 'onBand', background: bandColor }
    : TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: palette[background] }]}>
      <Icon icon={icon} size={21} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});
