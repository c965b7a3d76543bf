import { StyleSheet, View } from 'react-native';
import { RADIUS, TONES } from '../../assets/theme/tokens';
import { usePalette } from '../../utils/theme';
import AppText from './AppText';
import Icon from './Icon';

/** A short read-only label in a pill. `tone` is a key of TONES. */
export default function Tag({ label, icon, tone = 'accent' }) {
  const palette = usePalette();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.tag, { backgroundColor: palette[background] }]}>
      {icon && <Icon icon={icon} size={14} color={foreground} />}
      <AppText variant="captionBold" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 11,
    paddingVertical: 4,
    borderRadius: RADIUS.card,
  },
  label: { flexShrink: 1 },
});
