import { View } from 'react-native';
import { RADIUS } from '../../assets/theme/tokens';
import { createThemedStyles } from '../../utils/theme';
import ListRow from './ListRow';

/** A ListRow that is one large switch, so that it needs no precise tap. */
export default function ToggleRow({ isOn, onChange, ...rowProps }) {
  const styles = useStyles();
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      accessory={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      }
      {...rowProps}
    />
  );
}

const useStyles = createThemedStyles((palette) => ({
  track: {
    width: 52,
    padding: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.controlBorder,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.accent },
  thumb: { width: 26, height: 26, borderRadius: RADIUS.pill, backgroundColor: palette.onAccent },
}));
