import { memo, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { READINESS } from '../../domain/limits';
import { isReadinessLow } from '../../domain/readiness';
import { t } from '../../utils/i18n';
import { usePalette } from '../../utils/theme';
import AppText from '../ui/AppText';

const SIZE = 60;
const STROKE_WIDTH = 6;
const CIRCLE_RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE_RADIUS;
const CIRCLE = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: CIRCLE_RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** A readiness score inside a ring that fills to it. A null `readiness` leaves the ring empty. */
function ReadinessRing({ readiness }) {
  const palette = usePalette();
  const hasScore = readiness !== null;
  const targetOffset = CIRCUMFERENCE * (1 - (readiness ?? 0) / READINESS.max);
  const dashOffset = useSharedValue(targetOffset);
  const arcProps = useAnimatedProps(() => ({ strokeDashoffset: dashOffset.get() }));

  // withTiming jumps to its target when the system asks for reduced motion.
  useEffect(() => dashOffset.set(withTiming(targetOffset)), [dashOffset, targetOffset]);

  return (
    <View
      accessible
      role="img"
      aria-label={hasScore ? t('checkIn.score', { readiness }) : t('checkIn.noScore')}
      style={styles.ring}
    >
      <View style={styles.circles}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE} stroke={palette.border} />
          {hasScore && (
            <AnimatedCircle
              {...CIRCLE}
              stroke={isReadinessLow(readiness) ? palette.warning : palette.success}
              strokeLinecap="round"
              strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      <AppText
        variant="heading"
        color={hasScore ? 'textPrimary' : 'textSecondary'}
        allowFontScaling={false}
      >
        {readiness ?? '–'}
      </AppText>
    </View>
  );
}

export default memo(ReadinessRing);

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  circles: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
