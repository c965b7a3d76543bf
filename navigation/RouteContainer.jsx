import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenFocusContext } from '../components/ui/ScreenFocusContext';

const TOUCH_LOCK_DURATION_MS = 300;

/**
 * Wraps each screen of the stack, and ignores touches at the start of a transition. Android would
 * otherwise deliver the second tap of a double tap on Back or Save to the screen that appears.
 */
export default function RouteContainer({ children }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [isLocked, setIsLocked] = useState(false);

  useEffect(() => navigation.addListener('transitionStart', () => setIsLocked(true)), [navigation]);

  // A timeout releases the lock even after an interrupted transition, which has no end event.
  useEffect(() => {
    if (!isLocked) return undefined;
    const timeoutId = setTimeout(() => setIsLocked(false), TOUCH_LOCK_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isLocked]);

  return (
    <View collapsable={false} style={[styles.container, isLocked && styles.locked]}>
      <ScreenFocusContext value={isFocused}>{children}</ScreenFocusContext>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  locked: { pointerEvents: 'none' },
});
