import { useLayoutEffect, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_FONT_SCALE, SPACING, TARGET_SIZE } from '../../assets/theme/tokens';
import { createThemedStyles } from '../../utils/theme';
import AppText from '../ui/AppText';

/**
 * Scrolling content whose actions are visible without scrolling. `children(actionSlot)` renders the
 * content and places the slot. When the slot is below the initial viewport, the actions render in a
 * footer instead, under the optional `caption`. `renderActions({ isPinned })` may return null.
 */
export default function PinningScrollView({ renderActions, caption, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const frameRef = useRef(null);
  const contentRef = useRef(null);
  const slotRef = useRef(null);
  const [isSlotOffscreen, setIsSlotOffscreen] = useState(false);

  // Neither the frame's height nor the slot's top depends on the result, so this cannot loop.
  function measureSlot() {
    frameRef.current?.measure((frameLeft, frameTop, frameWidth, frameHeight) => {
      // A screen that another one covers can measure as empty.
      if (!frameHeight) return;
      slotRef.current?.measureLayout(contentRef.current, (slotLeft, slotTop) => {
        const slotBottom = slotTop + TARGET_SIZE.mainAction * Math.max(fontScale, 1);
        setIsSlotOffscreen(slotBottom + SPACING.compact > frameHeight - insets.bottom);
      });
    });
  }

  // A layout effect measures before paint, so the actions never appear to jump.
  useLayoutEffect(measureSlot);

  const actions = renderActions({ isPinned: isSlotOffscreen });
  const isPinned = actions !== null && isSlotOffscreen;
  const paddingBottom = insets.bottom + SPACING.gap;
  const actionSlot = actions && (
    <View ref={slotRef} collapsable={false} style={isPinned ? styles.emptySlot : styles.slot}>
      {!isPinned && actions}
    </View>
  );

  return (
    <View ref={frameRef} onLayout={measureSlot} style={styles.frame}>
      <ScrollView>
        <View
          ref={contentRef}
          onLayout={measureSlot}
          style={[styles.content, !isPinned && { paddingBottom }]}
        >
          {children(actionSlot)}
        </View>
      </ScrollView>
      {isPinned && (
        <View style={[styles.footer, { paddingBottom }]}>
          {caption && (
            <AppText
              variant="captionBold"
              align="center"
              maxFontSizeMultiplier={MAX_FONT_SCALE.title}
            >
              {caption}
            </AppText>
          )}
          {actions}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  frame: { flex: 1 },
  content: { gap: SPACING.gap, padding: SPACING.page },
  slot: { paddingTop: 4 },
  emptySlot: { marginBottom: -SPACING.compact },
  footer: {
    gap: SPACING.compact,
    paddingHorizontal: SPACING.page,
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: palette.border,
    backgroundColor: palette.surface,
  },
}));
