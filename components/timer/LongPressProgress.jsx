import { View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { RADIUS, SPACING } from '../../assets/theme/tokens';
import { createThemedStyles } from '../../utils/theme';
import AppText from '../ui/AppText';

// The overlay stays invisible for the length of a tap.
const FADE_IN_PROGRESS_RANGE = [0.18, 0.3];

/** Covers the timer during a long-press. `progress` is a shared value from 0 to 1. */
export default function LongPressProgress({ progress, label }) {
  const styles = useStyles();
  const overlayStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), FADE_IN_PROGRESS_RANGE, [0, 1], 'clamp'),
  }));
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));

  return (
    <Animated.View aria-hidden style={[styles.overlay, overlayStyle]}>
      <View style={styles.card}>
        <AppText variant="title" align="center">
          {label}
        </AppText>
        <View style={styles.track}>
          <Animated.View style={[styles.fill, fillStyle]} />
        </View>
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    backgroundColor: palette.scrim,
    pointerEvents: 'none',
  },
  // The card is high on the screen, where the pressing hand does not cover it.
  card: {
    top: '16%',
    gap: SPACING.page,
    marginHorizontal: SPACING.page,
    padding: 24,
    borderRadius: RADIUS.band,
    backgroundColor: palette.surface,
  },
  track: {
    height: 16,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.border,
    overflow: 'hidden',
  },
  fill: { flex: 1, backgroundColor: palette.accent, transformOrigin: 'left' },
}));
