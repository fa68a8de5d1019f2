import { useCallback, useMemo, useState } from 'react';
import { Gesture, type PinchGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { applyPinch, NO_ZOOM, type Zoom } from '../../../domain/board/gestures/zoom';
import type { Size } from '../../../domain/board/pitchLayout';

export type PinchZoom = {
  readonly gesture: PinchGesture;
  readonly zoom: SharedValue<Zoom>;
  /** The zoom at the end of the last pinch, for rendering. */
  readonly settledZoom: Zoom;
  resetZoom(): void;
};

/** Two fingers zoom and pan a view of `size`. */
export function usePinchZoom(size: Size): PinchZoom {
  const zoom = useSharedValue(NO_ZOOM);
  const pinchStart = useSharedValue({ zoom: NO_ZOOM, focus: { x: 0, y: 0 } });
  const [settledZoom, setSettledZoom] = useState(NO_ZOOM);
  const gesture = useMemo(
    () =>
      Gesture.Pinch()
        .withTestId('board-pinch')
        .onStart(({ focalX, focalY }) => {
          pinchStart.set({ zoom: zoom.get(), focus: { x: focalX, y: focalY } });
        })
        .onUpdate(({ focalX, focalY, scale, numberOfPointers }) => {
          // The focus jumps to the remaining finger when the first one lifts.
          if (numberOfPointers < 2) return;
          const start = pinchStart.get();
          zoom.set(applyPinch(start.zoom, start.focus, { x: focalX, y: focalY }, scale, size));
        })
        .onEnd(() => {
          scheduleOnRN(setSettledZoom, zoom.get());
        }),
    [zoom, pinchStart, size],
  );
  const resetZoom = useCallback(() => {
    zoom.set(NO_ZOOM);
    setSettledZoom(NO_ZOOM);
  }, [zoom]);
  return { gesture, zoom, settledZoom, resetZoom };
}
