import {useEffect, type RefObject} from 'react';
import {Keyboard, TextInput, type ScrollView} from 'react-native';
import {useTextScale} from 'theme/textScale';

/** Points below an input that hold its hint or error, at normal text size. */
const MESSAGE_HEIGHT = 48;

/**
 * Scrolls the focused input into view after the keyboard has opened.
 * KeyboardAvoidingView only shortens the scroll view, which can hide the input.
 */
export function useFocusedInputScroll(
  scrollRef: RefObject<ScrollView | null>,
): void {
  const messageHeight = MESSAGE_HEIGHT * useTextScale();
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const viewport = scrollRef.current?.getNativeScrollRef();
      const input = TextInput.State.currentlyFocusedInput();
      if (!input || !viewport?.contains(input)) {
        return;
      }
      const inputBounds = input.getBoundingClientRect();
      const viewportBounds = viewport.getBoundingClientRect();
      const distance = Math.min(
        inputBounds.bottom + messageHeight - viewportBounds.bottom,
        inputBounds.top - viewportBounds.top,
      );
      if (distance > 0) {
        scrollRef.current?.scrollTo({y: viewport.scrollTop + distance});
      }
    });
    return () => subscription.remove();
  }, [scrollRef, messageHeight]);
}
