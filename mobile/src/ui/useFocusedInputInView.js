import { useEffect, useRef } from 'react';
import { Keyboard, TextInput } from 'react-native';
import { space } from './theme';

/**
 * Props for a ScrollView that the keyboard shortens, so that the field being typed in stays in sight.
 * Android does this itself; iOS does not for a multi-line field, or for one behind a footer.
 */
export function useFocusedInputInView() {
  const ref = useRef(null);
  const view = useRef({ offset: 0, height: 0 });

  useEffect(() => {
    function reveal(_left, top, _width, height) {
      const offset = Math.min(top, top + height + space.l - view.current.height);
      if (offset > view.current.offset) ref.current.scrollTo({ y: offset });
    }
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      // Measuring fails for a field of another screen, which then scrolls nothing here.
      TextInput.State.currentlyFocusedInput()?.measureLayout(ref.current.getInnerViewRef(), reveal),
    );
    return () => subscription.remove();
  }, []);

  return {
    ref,
    onLayout: ({ nativeEvent }) => (view.current.height = nativeEvent.layout.height),
    onScroll: ({ nativeEvent }) => (view.current.offset = nativeEvent.contentOffset.y),
    scrollEventThrottle: 16,
  };
}
