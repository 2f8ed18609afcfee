import {useCallback, useEffect, useRef} from 'react';
import {Keyboard, TextInput, type ScrollView} from 'react-native';

/** Leaves room for the error or hint below a field. */
const FIELD_MARGIN = 48;

function scrollToFocusedField(scrollView: ScrollView | null) {
  if (!Keyboard.isVisible()) {
    return;
  }
  const viewport = scrollView?.getNativeScrollRef();
  const field = TextInput.State.currentlyFocusedInput();
  if (!field || !viewport?.contains(field)) {
    return;
  }
  const viewportRect = viewport.getBoundingClientRect();
  const fieldRect = field.getBoundingClientRect();
  // A field that is taller than the viewport keeps its top in view.
  const distance = Math.min(
    fieldRect.bottom + FIELD_MARGIN - viewportRect.bottom,
    fieldRect.top - viewportRect.top,
  );
  if (distance > 0) {
    scrollView?.scrollTo({y: viewport.scrollTop + distance, animated: false});
  }
}

/**
 * Returns props for a scroll view that shrinks above the keyboard, which keep the focused field
 * in view. iOS does not scroll when the frame of a scroll view changes.
 */
export function useFocusedFieldScroll() {
  const ref = useRef<ScrollView>(null);
  const onLayout = useCallback(() => scrollToFocusedField(ref.current), []);
  // The native frame can still be animating at the layout event, which limits how far it scrolls.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', onLayout);
    return () => subscription.remove();
  }, [onLayout]);
  return {ref, onLayout};
}
