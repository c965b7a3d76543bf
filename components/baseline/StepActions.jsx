import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, TARGET_SIZE } from '../../assets/theme/tokens';
import Button from '../ui/Button';

export const DOUBLE_TAP_WINDOW_MS = 350;

/**
 * The buttons of a step, from a list of Button props. Consecutive steps draw theirs in the same
 * position, so they ignore touches at first: a double tap must not answer two steps.
 */
export default function StepActions({ actions }) {
  const [isTouchable, setIsTouchable] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsTouchable(true), DOUBLE_TAP_WINDOW_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <View style={[styles.row, !isTouchable && styles.untouchable]}>
      {actions.map((action) => (
        <Button key={action.label} {...action} style={styles.button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.compact },
  untouchable: { pointerEvents: 'none' },
  button: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: TARGET_SIZE.mainAction,
    paddingHorizontal: SPACING.gap,
  },
});
