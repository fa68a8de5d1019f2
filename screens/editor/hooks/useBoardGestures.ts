import { useCallback, useEffect, useMemo, useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { MIN_TOUCH_SIZE } from '../../../constants/theme';
import {
  extendDrag,
  resolveDragIntent,
  type Drag,
  type TouchContext,
} from '../../../domain/board/gestures/drags';
import { locateTouch } from '../../../domain/board/gestures/zoom';
import type { Viewport } from '../../../domain/board/pitchLayout';
import { useHapticFeedback } from '../../../hooks/useHapticFeedback';
import { useRunAction } from '../../../hooks/useRunAction';
import type { Point } from '../../../schemas/board';
import { applyDrag, applyTap } from '../../../state/editor/touchActions';
import { useEditorSession } from './useEditor';
import type { PinchZoom } from './usePinchZoom';

/** Points that a finger travels before its touch is a drag, not a tap. */
const DRAG_THRESHOLD = 6;

type BoardGestureOptions = {
  readonly viewport: Viewport;
  readonly context: TouchContext;
  readonly pinchZoom: PinchZoom;
  /** Present during playback, when a tap returns to editing and drags are ignored. */
  readonly onInterrupt: (() => void) | null;
  readonly onRequestText: (point: Point) => void;
};

/** A drag lives in the returned shared value, and reaches React only when it ends. */
export function useBoardGestures({
  viewport,
  context,
  pinchZoom: { zoom, createGestures: createZoomGestures },
  onInterrupt,
  onRequestText,
}: BoardGestureOptions): {
  readonly gesture: ComposedGesture;
  readonly drag: SharedValue<Drag | null>;
} {
  const session = useEditorSession();
  const runAction = useRunAction();
  const playHaptic = useHapticFeedback();
  const drag = useSharedValue<Drag | null>(null);
  const touchOrigin = useSharedValue<Point>({ x: 0, y: 0 });
  const isDragging = useSharedValue(false);
  const [finishedDragCount, setFinishedDragCount] = useState(0);
  const { layout } = viewport;

  // The preview outlives the gesture until the edit has rendered, so that nothing jumps back.
  useEffect(() => {
    scheduleOnUI(() => {
      if (!isDragging.get()) drag.set(null);
    });
  }, [finishedDragCount, drag, isDragging]);

  const finishDrag = useCallback(
    (finishedDrag: Drag) => {
      playHaptic('selection');
      void runAction(() => applyDrag(session, layout, finishedDrag));
      setFinishedDragCount((count) => count + 1);
    },
    [session, layout, runAction, playHaptic],
  );
  const finishTap = useCallback(
    (point: Point, radius: number) => {
      if (onInterrupt) return onInterrupt();
      playHaptic('selection');
      void runAction(() => {
        const textPoint = applyTap(session, layout, point, radius);
        if (textPoint) onRequestText(textPoint);
      });
    },
    [session, layout, runAction, playHaptic, onInterrupt, onRequestText],
  );

  const isEditable = onInterrupt === null;
  const gesture = useMemo(() => {
    const getTouchRadius = (): number => {
      'worklet';
      return MIN_TOUCH_SIZE / 2 / (viewport.scale * zoom.get().scale);
    };
    const cancelDrag = (): void => {
      'worklet';
      drag.set(null);
    };
    const pan = Gesture.Pan()
      .withTestId('board-pan')
      .enabled(isEditable)
      .minDistance(DRAG_THRESHOLD)
      .maxPointers(1)
      .onBegin((event) => {
        touchOrigin.set(locateTouch(viewport, zoom.get(), event));
      })
      .onStart((event) => {
        const origin = touchOrigin.get();
        const intent = resolveDragIntent(context, origin, getTouchRadius());
        isDragging.set(true);
        drag.set({
          intent,
          origin,
          point: locateTouch(viewport, zoom.get(), event),
          doubleArea: 0,
        });
      })
      .onUpdate((event) => {
        const current = drag.get();
        if (current) drag.set(extendDrag(current, locateTouch(viewport, zoom.get(), event)));
      })
      .onEnd((_event, isSuccess) => {
        const current = drag.get();
        isDragging.set(false);
        if (current && isSuccess) scheduleOnRN(finishDrag, current);
        else cancelDrag();
      });
    const tap = Gesture.Tap()
      .withTestId('board-tap')
      .maxDuration(1500)
      .maxDistance(2 * DRAG_THRESHOLD)
      .onEnd((event, isSuccess) => {
        if (isSuccess)
          scheduleOnRN(finishTap, locateTouch(viewport, zoom.get(), event), getTouchRadius());
      });
    // One finger of a pinch can start a drag first, which must not block the zoom.
    return Gesture.Race(Gesture.Simultaneous(pan, ...createZoomGestures(cancelDrag)), tap);
  }, [
    viewport,
    context,
    createZoomGestures,
    zoom,
    drag,
    touchOrigin,
    isDragging,
    isEditable,
    finishDrag,
    finishTap,
  ]);

  return { gesture, drag };
}
