import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useContext, useEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING, TARGET_SIZE } from '../../assets/theme/tokens';
import { t } from '../../utils/i18n';
import { createThemedStyles } from '../../utils/theme';
import AppText from './AppText';
import FormScrollView from './FormScrollView';
import Icon from './Icon';
import Row from './Row';
import { ScreenFocusContext } from './ScreenFocusContext';
import ToastOutlet from './ToastOutlet';
import Touchable from './Touchable';

/**
 * A sheet over the screen, open while it is mounted. iOS cannot present one Modal while another is
 * closing, so a flow with several steps changes the content of one sheet.
 */
export default function BottomSheet({ title, onClose, footer, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isScreenFocused = useContext(ScreenFocusContext);

  // KeyboardAvoidingView does not avoid a keyboard that was open before it mounted.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  function handleBackdropPress() {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else onClose();
  }

  // A reminder tap can cover the screen. iOS would keep its Modal on top of the new screen, and
  // Android would dismiss it and never show it again.
  if (!isScreenFocused) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.scrim}
      >
        <View
          testID="sheet-backdrop"
          onStartShouldSetResponder={() => true}
          onResponderRelease={handleBackdropPress}
          style={[styles.backdrop, { minHeight: insets.top + SPACING.page }]}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: insets.bottom + SPACING.gap }]}
        >
          <Row style={styles.header}>
            <AppText variant="title" role="heading" style={styles.title}>
              {title}
            </AppText>
            <Touchable label={t('common.close')} onPress={onClose} style={styles.closeButton}>
              <Icon icon={faXmark} />
            </Touchable>
          </Row>
          <FormScrollView contentStyle={styles.content}>{children}</FormScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
      <ToastOutlet isInModal />
    </Modal>
  );
}

const useStyles = createThemedStyles((palette) => ({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  backdrop: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.band,
    borderTopRightRadius: RADIUS.band,
    backgroundColor: palette.background,
    boxShadow: `0 -1px 0 ${palette.border}`,
  },
  header: { padding: SPACING.page, paddingBottom: SPACING.compact },
  title: { flex: 1 },
  closeButton: {
    alignSelf: 'flex-start',
    width: TARGET_SIZE.minimum,
    height: TARGET_SIZE.minimum,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.surfaceMuted,
  },
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.page, paddingBottom: SPACING.compact },
  // This gap keeps a confirm button clear of the footer button that opened the sheet.
  footer: { gap: SPACING.gap, paddingHorizontal: SPACING.page, paddingTop: SPACING.gap },
}));
