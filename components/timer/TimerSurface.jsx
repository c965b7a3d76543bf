import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Easing, ReduceMotion, useSharedValue, withTiming } from 'react-native-reanimated';
import { usePalette } from '../../utils/theme';
import LongPressProgress from './LongPressProgress';

const LONG_PRESS_MS = 1200;
// The second tap of a double tap on Start lands on this surface, so taps count after this delay.
const TAP_ENABLE_DELAY_MS = 700;
// A tired finger slides, so a press tolerates this much movement. More to the left is a swipe.
const MAX_PRESS_DISTANCE = 48;

// The progress is information, so it also runs under reduced motion.
const LONG_PRESS_TIMING = {
  duration: LONG_PRESS_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

function createGesture({ onTap, onLongPress, onSwipeLeft, longPressProgress, isTapEnabled }) {
  const swipeGesture = Gesture.Pan()
    .withTestId('timer-swipe')
    .runOnJS(true)
    .activeOffsetX(-MAX_PRESS_DISTANCE)
    .onStart(() => onSwipeLeft());
  const longPressGesture = Gesture.LongPress()
    .withTestId('timer-long-press')
    .runOnJS(true)
    .minDuration(LONG_PRESS_MS)
    .maxDistance(MAX_PRESS_DISTANCE)
    .onBegin(() => longPressProgress.set(withTiming(1, LONG_PRESS_TIMING)))
    .onStart(() => onLongPress())
    .onFinalize(() => longPressProgress.set(0));
  const tapGesture = Gesture.Tap()
    .withTestId('timer-tap')
    .runOnJS(true)
    .maxDuration(LONG_PRESS_MS)
    .maxDistance(MAX_PRESS_DISTANCE)
    .onStart(() => {
      if (isTapEnabled.get()) onTap();
    });
  return Gesture.Race(swipeGesture, Gesture.Exclusive(longPressGesture, tapGesture));
}

/**
 * The full-screen target of the timer's gestures. A screen reader finds it as one button with the
 * same actions. `labels` has `tap`, `longPress`, `longPressProgress` and, if it applies, `swipe`.
 */
export default function TimerSurface({ color, labels, onTap, onLongPress, onSwipeLeft, children }) {
  const palette = usePalette();
  const longPressProgress = useSharedValue(0);
  const isTapEnabled = useSharedValue(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => isTapEnabled.set(true), TAP_ENABLE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isTapEnabled]);

  const gesture = useMemo(
    () => createGesture({ onTap, onLongPress, onSwipeLeft, longPressProgress, isTapEnabled }),
    [onTap, onLongPress, onSwipeLeft, longPressProgress, isTapEnabled],
  );

  const handlersByActionName = { activate: onTap, skip: onSwipeLeft, end: onLongPress };
  const accessibilityActions = [
    { name: 'activate', label: labels.tap },
    { name: 'skip', label: labels.swipe },
    { name: 'end', label: labels.longPress },
  ].filter((action) => action.label);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[styles.surface, { backgroundColor: palette[color] }]}>
        <View
          accessible
          role="button"
          aria-label={labels.tap}
          accessibilityActions={accessibilityActions}
          onAccessibilityAction={({ nativeEvent }) =>
            handlersByActionName[nativeEvent.actionName]()
          }
          // VoiceOver's double tap sends this event instead of the 'activate' action.
          onAccessibilityTap={onTap}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.content}>{children}</View>
        <LongPressProgress progress={longPressProgress} label={labels.longPressProgress} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1 },
  content: { flex: 1, pointerEvents: 'none' },
});
