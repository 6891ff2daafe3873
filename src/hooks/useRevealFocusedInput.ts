import { type RefObject, useEffect, useRef } from 'react';
import { Keyboard, type ScrollView, TextInput, type View } from 'react-native';

/** Room above the focused input for its label, in points. */
const LABEL_CLEARANCE = 56;

/**
 * Scrolls the focused input to the top of `scrollRef` once the keyboard has taken
 * its space. Returns the ref to pass as the scroll view's `innerViewRef`.
 */
export function useRevealFocusedInput(scrollRef: RefObject<ScrollView | null>) {
  const contentRef = useRef<View>(null);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const scrollView = scrollRef.current;
      const content = contentRef.current;
      if (!scrollView || !content) {
        return;
      }
      // The measurement fails for an input on another screen, which must not scroll this one.
      TextInput.State.currentlyFocusedInput()?.measureLayout(content, (_x, y) =>
        scrollView.scrollTo({ y: Math.max(0, y - LABEL_CLEARANCE) }),
      );
    });
    return () => subscription.remove();
  }, [scrollRef]);
  // React Native types `innerViewRef` without the null that every ref holds before mount.
  return contentRef as RefObject<View>;
}
