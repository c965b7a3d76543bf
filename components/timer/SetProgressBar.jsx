import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../assets/theme/tokens';
import { usePalette } from '../../utils/theme';

/** One bar per set, filled to its entry in `fractions`. `colors` holds palette keys. */
export default function SetProgressBar({ fractions, colors }) {
  const palette = usePalette();
  return (
    <View aria-hidden style={styles.row}>
      {fractions.map((fraction, setIndex) => (
        <View key={setIndex} style={[styles.track, { backgroundColor: palette[colors.track] }]}>
          <View style={{ width: `${fraction * 100}%`, backgroundColor: palette[colors.text] }} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  track: {
    flex: 1,
    flexDirection: 'row',
    height: 8,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
});
