import {useEffect, useRef} from 'react';
import {
  Keyboard,
  type TextInput,
  type TextInputSelectionChangeEvent,
} from 'react-native';

/**
 * Returns the props that keep a multiline input's caret in view after the keyboard shrinks it.
 * On iOS, React Native scrolls to the caret when the selection is set, but not after a resize.
 */
export function useVisibleCaret(initialText: string) {
  const ref = useRef<TextInput>(null);
  // iOS starts with the caret at the end, and reports no change for a tap there.
  const selectionRef = useRef({
    start: initialText.length,
    end: initialText.length,
  });

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (ref.current?.isFocused()) {
        const {start, end} = selectionRef.current;
        ref.current.setSelection(start, end);
      }
    });
    return () => subscription.remove();
  }, []);

  function onSelectionChange(event: TextInputSelectionChangeEvent) {
    selectionRef.current = event.nativeEvent.selection;
  }

  return {ref, onSelectionChange};
}
