import {renderHook} from '@testing-library/react-native';
import {DeviceEventEmitter, TextInput} from 'react-native';
import {useFocusedInputScroll} from './useFocusedInputScroll';

/** Opens the keyboard below a viewport from y 100 to 400, and returns its `scrollTo`. */
function showKeyboard(inputBounds, isInViewport = true) {
  const scrollTo = jest.fn();
  const viewport = {
    scrollTop: 20,
    contains: () => isInViewport,
    getBoundingClientRect: () => ({top: 100, bottom: 400}),
  };
  TextInput.State = {
    currentlyFocusedInput: () => ({getBoundingClientRect: () => inputBounds}),
  };
  renderHook(() =>
    useFocusedInputScroll({
      current: {scrollTo, getNativeScrollRef: () => viewport},
    }),
  );
  DeviceEventEmitter.emit('keyboardDidShow', {});
  return scrollTo;
}

it('scrolls a hidden input and its message into view', () => {
  expect(showKeyboard({top: 500, bottom: 552})).toHaveBeenCalledWith({y: 220});
});

it('keeps the top of a tall input in view', () => {
  expect(showKeyboard({top: 150, bottom: 600})).toHaveBeenCalledWith({y: 70});
});

it('does not scroll to a visible input', () => {
  expect(showKeyboard({top: 150, bottom: 202})).not.toHaveBeenCalled();
});

it('ignores the input of another screen or sheet', () => {
  expect(showKeyboard({top: 500, bottom: 552}, false)).not.toHaveBeenCalled();
});
