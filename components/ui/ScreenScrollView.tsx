import { createContext, useMemo, type ReactElement } from 'react';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewProps,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import {
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
  type AnimatedRef,
  type SharedValue,
} from 'react-native-reanimated';

type ScreenScroll = {
  readonly scrollViewRef: AnimatedRef<KeyboardAwareScrollViewRef>;
  readonly scrollOffset: SharedValue<number>;
};

/** Null outside a scrolling screen. */
export const ScreenScrollContext = createContext<ScreenScroll | null>(null);

/** The scroll view of a screen, which a drag inside it can scroll from the UI thread. */
export function ScreenScrollView(
  props: Omit<KeyboardAwareScrollViewProps, 'onScroll'>,
): ReactElement {
  const scrollViewRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => {
    scrollOffset.set(event.contentOffset.y);
  });
  const screenScroll = useMemo(
    () => ({ scrollViewRef, scrollOffset }),
    [scrollViewRef, scrollOffset],
  );
  return (
    <ScreenScrollContext value={screenScroll}>
      <KeyboardAwareScrollView ref={scrollViewRef} onScroll={handleScroll} {...props} />
    </ScreenScrollContext>
  );
}
