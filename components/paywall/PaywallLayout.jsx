import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../assets/theme/tokens';
import { createThemedStyles } from '../../utils/theme';

/**
 * The frame of the Paywall. The footer rests at the bottom but scrolls with the page, because with
 * large text its billing terms alone are higher than a small screen. Spare height goes to the hero,
 * and with `isContentFlexible` also to the children.
 */
export default function PaywallLayout({ hero, footer, isContentFlexible, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <ScrollView bounces={false} contentContainerStyle={styles.page}>
        {hero}
        <View style={[styles.content, isContentFlexible && styles.flexibleContent]}>
          {children}
        </View>
        <View style={[styles.footer, { paddingBottom: insets.bottom }]}>{footer}</View>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.header },
  page: { flexGrow: 1, backgroundColor: palette.background },
  content: { paddingHorizontal: SPACING.page, paddingVertical: SPACING.gap },
  flexibleContent: { flexGrow: 1 },
  footer: {
    gap: SPACING.compact,
    paddingHorizontal: SPACING.page,
    paddingTop: SPACING.gap,
    backgroundColor: palette.surface,
    boxShadow: `0 -1px 0 ${palette.border}`,
  },
}));
