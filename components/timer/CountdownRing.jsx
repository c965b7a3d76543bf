import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, G } from 'react-native-svg';
import { usePalette } from '../../utils/theme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const CIRCLE = { cx: 50, cy: 50, r: 47.5, strokeWidth: 4.4, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;

/**
 * The remaining part of the current phase. One animation per phase runs on the UI thread. Under
 * reduced motion the ring steps once a second instead.
 */
export default function CountdownRing({ timer, size, colors }) {
  const palette = usePalette();
  const isMotionReduced = useReducedMotion();
  const { status, revision, segmentIndex, phase, remainingMs, durationMs } = timer;
  const fraction = useSharedValue(remainingMs / durationMs);

  const restartAnimation = useEffectEvent(() => {
    fraction.set(remainingMs / durationMs);
    if (status !== 'running' || isMotionReduced) return;
    fraction.set(withTiming(0, { duration: remainingMs, easing: Easing.linear }));
  });
  const steppedRemainingMs = isMotionReduced ? remainingMs : null;
  useEffect(() => restartAnimation(), [revision, segmentIndex, phase, steppedRemainingMs]);

  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - fraction.get()),
  }));

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100" style={styles.ring}>
      <Circle {...CIRCLE} stroke={palette[colors.track]} />
      <G transform="rotate(-90 50 50)">
        <AnimatedCircle
          {...CIRCLE}
          stroke={palette[colors.ring]}
          strokeLinecap="round"
          strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
          animatedProps={animatedProps}
        />
      </G>
    </Svg>
  );
}

const styles = StyleSheet.create({ ring: { position: 'absolute' } });
