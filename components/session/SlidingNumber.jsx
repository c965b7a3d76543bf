import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { TEXT_STYLES } from '../../assets/theme/tokens';
import AppText from '../ui/AppText';

// The delay lets most of the screen transition finish first.
const DELAY_MS = 200;
const TIMING = { duration: 420, easing: Easing.out(Easing.back(1.4)) };

/** A numeral that slides into view on mount: upward for an increase, downward for a decrease. */
export default function SlidingNumber({ text, isIncrease }) {
  const isMotionReduced = useReducedMotion();
  const initialOffset = TEXT_STYLES.numeral.lineHeight * (isIncrease ? 1 : -1);
  const offset = useSharedValue(isMotionReduced ? 0 : initialOffset);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withDelay(DELAY_MS, withTiming(0, TIMING)));
  }, [offset]);

  return (
    <View style={styles.viewport}>
      <Animated.View style={animatedStyle}>
        <AppText variant="numeral" color="onBand">
          {text}
        </AppText>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ viewport: { overflow: 'hidden' } });
