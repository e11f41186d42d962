import { useRef, type ReactNode } from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme';

/** A screen's padded, scrolling column. It keeps the focused field above the keyboard. */
export function ScreenScrollView({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);

  // The app's KeyboardAvoidingView shrinks this view, which can leave the field below its edge.
  function revealFocusedField({ nativeEvent }: LayoutChangeEvent) {
    if (!Keyboard.isVisible() || contentRef.current === null) {
      return;
    }
    const viewportHeight = nativeEvent.layout.height;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const minOffset = top + height + spacing.xl - viewportHeight;
        if (scrollOffsetRef.current < minOffset) {
          scrollViewRef.current?.scrollTo({ y: minOffset });
        }
      },
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedField}
      onScroll={({ nativeEvent }) => (scrollOffsetRef.current = nativeEvent.contentOffset.y)}
      scrollEventThrottle={100}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.content, { paddingBottom: bottom + spacing.lg }]}
      >
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
