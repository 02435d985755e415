import { useEffect, useRef } from 'react';
import { Keyboard, ScrollView, StyleSheet, TextInput } from 'react-native';
import { SPACING } from './theme.js';

const INPUT_CLEARANCE = 36;

export const SCROLL_CONTENT_STYLE = {
  flexGrow: 1,
  gap: SPACING.gap,
  paddingHorizontal: SPACING.screen,
  paddingBottom: SPACING.gap,
};

/** The padded, scrolling middle of a screen. */
export function ScrollContent({ style, contentStyle, children }) {
  const scrollViewRef = useRef(null);
  const visibleHeightRef = useRef(0);

  // The bottom bar rises with the keyboard and shrinks this view, which can hide the focused input.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const contentView = scrollViewRef.current?.getInnerViewRef();
      const input = TextInput.State.currentlyFocusedInput();
      if (!input || !contentView?.contains(input)) {
        return;
      }
      input.measureLayout(contentView, (left, top, width, height) => {
        const offset = top + height + INPUT_CLEARANCE - visibleHeightRef.current;
        if (offset > 0) {
          scrollViewRef.current.scrollTo({ y: offset });
        }
      });
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={(event) => {
        visibleHeightRef.current = event.nativeEvent.layout.height;
      }}
      style={style}
      contentContainerStyle={[styles.content, contentStyle]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: SCROLL_CONTENT_STYLE });
