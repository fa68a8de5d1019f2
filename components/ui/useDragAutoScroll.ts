import { sum } from 'es-toolkit/math';
import { use, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import {
  scrollTo,
  useFrameCallback,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { advanceAutoScroll, type DragLayout } from '../../domain/lists/reordering';
import type { RowDrag } from './ReorderableRow';
import { ScreenScrollContext } from './ScreenScrollView';

type DragAutoScroll = {
  readonly listRef: RefObject<View | null>;
  /** How far the screen has scrolled since the drag began. */
  readonly scrolledDistance: SharedValue<number>;
  readonly startAutoScroll: (fromIndex: number) => void;
  readonly stopAutoScroll: () => void;
};

/** Scrolls the enclosing screen while pointerDrag holds a row at its top or bottom edge. */
export function useDragAutoScroll(
  pointerDrag: SharedValue<RowDrag | null>,
  heights: readonly number[],
): DragAutoScroll {
  const { scrollViewRef, scrollOffset } = use(ScreenScrollContext) ?? {};
  const listRef = useRef<View>(null);
  const dragStart = useSharedValue<(DragLayout & { readonly offset: number }) | null>(null);
  const scrolledDistance = useSharedValue(0);

  const frameCallback = useFrameCallback(({ timeSincePreviousFrame }) => {
    const start = dragStart.get();
    const drag = pointerDrag.get();
    if (!start || !drag || !scrollViewRef) return;
    const distance = advanceAutoScroll(
      start,
      drag.offset,
      scrolledDistance.get(),
      timeSincePreviousFrame ?? 0,
    );
    if (distance === scrolledDistance.get()) return;
    scrolledDistance.set(distance);
    scrollTo(scrollViewRef, 0, start.offset + distance, false);
  }, false);

  function startAutoScroll(fromIndex: number): void {
    scrollViewRef?.current?.getNativeScrollRef()?.measureInWindow((_x, top, _width, height) =>
      listRef.current?.measureInWindow((_listX, listTop) => {
        const getRowTop = (index: number): number => listTop + sum(heights.slice(0, index));
        dragStart.set({
          row: { top: getRowTop(fromIndex), bottom: getRowTop(fromIndex + 1) },
          list: { top: listTop, bottom: getRowTop(heights.length) },
          viewport: { top, bottom: top + height },
          offset: scrollOffset?.get() ?? 0,
        });
        frameCallback.setActive(true);
      }),
    );
  }

  return {
    listRef,
    scrolledDistance,
    startAutoScroll,
    stopAutoScroll: () => frameCallback.setActive(false),
  };
}
