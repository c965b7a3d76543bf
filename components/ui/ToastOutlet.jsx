import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ELEVATION, RADIUS, SPACING } from '../../assets/theme/tokens';
import { useToastState } from '../../utils/toast';
import Notice from './Notice';

const ICONS = { success: faCircleCheck, danger: faTriangleExclamation };

/**
 * Draws the current toast at the top, clear of the main action. A Modal covers the root outlet, so
 * each BottomSheet has its own, which takes over while it is open.
 */
export default function ToastOutlet({ isInModal = false }) {
  const { toast, modalCount, setModalCount } = useToastState();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!isInModal) return undefined;
    setModalCount((count) => count + 1);
    return () => setModalCount((count) => count - 1);
  }, [isInModal, setModalCount]);

  if (toast === null || (!isInModal && modalCount > 0)) return null;
  return (
    <View role="alert" style={[styles.toast, { top: insets.top + 4 }]}>
      <Notice tone={toast.tone} icon={ICONS[toast.tone]} title={toast.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACING.compact,
    right: SPACING.compact,
    borderRadius: RADIUS.card,
    boxShadow: ELEVATION.band,
    pointerEvents: 'none',
  },
});
