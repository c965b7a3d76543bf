import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../assets/theme/tokens';
import { createThemedStyles } from '../../utils/theme';
import FormScrollView from './FormScrollView';
import ScreenHeader from './ScreenHeader';

/**
 * The frame of a screen: header, scrolling content, and a `footer` pinned above the safe area and
 * the keyboard. With `isScrollable={false}` the children fill it and handle their own insets.
 */
export default function Screen({
  title,
  detail,
  onBack,
  footer,
  isScrollable = true,
  scrollRef,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = insets.bottom + SPACING.gap;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which the footer already leaves free.
      keyboardVerticalOffset={-insets.bottom}
      onAccessibilityEscape={onBack}
      style={styles.screen}
    >
      <ScreenHeader title={title} detail={detail} onBack={onBack} />
      {isScrollable ? (
        <FormScrollView
          ref={scrollRef}
          contentStyle={[styles.content, !footer && { paddingBottom }]}
        >
          {children}
        </FormScrollView>
      ) : (
        <View style={styles.screen}>{children}</View>
      )}
      {footer && <View style={[styles.footer, { paddingBottom }]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  content: { gap: SPACING.gap, padding: SPACING.page },
  footer: {
    gap: SPACING.compact,
    paddingHorizontal: SPACING.page,
    paddingTop: SPACING.gap,
    borderTopWidth: 1,
    borderTopColor: palette.border,
    backgroundColor: palette.surface,
  },
}));
