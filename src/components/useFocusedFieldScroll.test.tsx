import {renderHook} from '@testing-library/react-native';
import {Keyboard, TextInput} from 'react-native';

import {useFocusedFieldScroll} from './useFocusedFieldScroll';

/** Shrinks a viewport that is scrolled by 50 to the window range 100 to 400. Returns `scrollTo`. */
function shrinkViewport(fieldRect, {isFieldInside = true} = {}) {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  TextInput.State = {
    currentlyFocusedInput: () => ({getBoundingClientRect: () => fieldRect}),
  };
  const scrollTo = jest.fn();
  const {ref, onLayout} = renderHook(useFocusedFieldScroll).result.current;
  ref.current = {
    scrollTo,
    getNativeScrollRef: () => ({
      scrollTop: 50,
      contains: () => isFieldInside,
      getBoundingClientRect: () => ({top: 100, bottom: 400}),
    }),
  };
  onLayout();
  return scrollTo;
}

test('scrolls a covered field and its margin above the keyboard', () => {
  const scrollTo = shrinkViewport({top: 500, bottom: 552});

  expect(scrollTo).toHaveBeenCalledWith({y: 250, animated: false});
});

test('keeps the top of a field that is taller than the viewport in view', () => {
  const scrollTo = shrinkViewport({top: 300, bottom: 900});

  expect(scrollTo).toHaveBeenCalledWith({y: 250, animated: false});
});

test('does not scroll when the field is visible', () => {
  expect(shrinkViewport({top: 150, bottom: 202})).not.toHaveBeenCalled();
});

test('does not scroll for a field in another scroll view', () => {
  const scrollTo = shrinkViewport(
    {top: 500, bottom: 552},
    {isFieldInside: false},
  );

  expect(scrollTo).not.toHaveBeenCalled();
});
