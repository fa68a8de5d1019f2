import { useCallback, useState } from 'react';
import { Gesture, type GestureType } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { NO_ZOOM, panZoom, scaleZoom, type Zoom } from '../../../domain/board/gestures/zoom';
import type { Size } from '../../../domain/board/pitchLayout';

export type PinchZoom = {
  readonly zoom: SharedValue<Zoom>;
  /** The zoom at the end of the last gesture, for rendering. */
  readonly settledZoom: Zoom;
  /**
   * Returns gestures to compose as simultaneous. They are new on each call, since composition
   * modifies a gesture. onZoom is a worklet that runs on every change.
   */
  createGestures(onZoom: () => void): GestureType[];
  resetZoom(): void;
};

/** Two fingers zoom and pan a view of `size`. */
export function usePinchZoom(size: Size): PinchZoom {
  const zoom = useSharedValue(NO_ZOOM);
  const [settledZoom, setSettledZoom] = useState(NO_ZOOM);
  const createGestures = useCallback(
    (onZoom: () => void) => {
      const settleZoom = (): void => {
        'worklet';
        scheduleOnRN(setSettledZoom, zoom.get());
      };
      const pinch = Gesture.Pinch()
        .withTestId('board-pinch')
        .onChange(({ focalX, focalY, scaleChange, numberOfPointers }) => {
          onZoom();
          // The focus jumps to the remaining finger when the first one lifts.
          if (numberOfPointers < 2) return;
          zoom.set(scaleZoom(zoom.get(), { x: focalX, y: focalY }, scaleChange, size));
        })
        .onEnd(settleZoom);
      // A pinch does not activate while the distance between the fingers stays the same.
      const pan = Gesture.Pan()
        .withTestId('board-zoom-pan')
        .minPointers(2)
        .averageTouches(true)
        .onChange(({ changeX, changeY }) => {
          onZoom();
          zoom.set(panZoom(zoom.get(), { x: changeX, y: changeY }, size));
        })
        .onEnd(settleZoom);
      return [pinch, pan];
    },
    [zoom, size],
  );
  const resetZoom = useCallback(() => {
    zoom.set(NO_ZOOM);
    setSettledZoom(NO_ZOOM);
  }, [zoom]);
  return { zoom, settledZoom, createGestures, resetZoom };
}
