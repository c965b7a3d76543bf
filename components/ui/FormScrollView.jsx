import { useEffect, useImperativeHandle, useRef } from 'react';
import { Keyboard, ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { SPACING } from '../../assets/theme/tokens';

// Leaves room under the focused field for its error message.
const FIELD_MARGIN = 44;

/**
 * A ScrollView that scrolls its focused field into view when the keyboard opens. Its `ref` has
 * `revealView(view)`, which scrolls a descendant View to the top.
 */
export default function FormScrollView({ ref, contentStyle, children, ...scrollViewProps }) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const viewportHeightRef = useRef(0);

  useImperativeHandle(ref, () => ({
    revealView(view) {
      view?.measureLayout(contentRef.current, (left, top) => {
        scrollViewRef.current?.scrollTo({ y: Math.max(top - SPACING.page, 0) });
      });
    },
  }));

  function revealFocusedField() {
    const field = TextInput.State.currentlyFocusedInput();
    if (!field || !contentRef.current?.contains(field)) return;
    field.measureLayout(contentRef.current, (left, top, width, height) => {
      const offset = Math.min(top, top + height + FIELD_MARGIN - viewportHeightRef.current);
      scrollViewRef.current?.scrollTo({ y: Math.max(offset, 0) });
    });
  }

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedField);
    return () => subscription.remove();
  }, []);

  function handleLayout(event) {
    viewportHeightRef.current = event.nativeEvent.layout.height;
    // On Android, KeyboardAvoidingView shrinks the viewport only after keyboardDidShow.
    if (Keyboard.isVisible()) revealFocusedField();
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
      onLayout={handleLayout}
      {...scrollViewProps}
    >
      <View ref={contentRef} collapsable={false} style={[styles.container, contentStyle]}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1 } });
