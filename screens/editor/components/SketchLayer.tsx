import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useAnimatedProps, useSharedValue, type SharedValue } from 'react-native-reanimated';

import { AnimatedPath, EMPTY_PATH } from '../../../components/board/AnimatedArrow';
import { CanvasLayer } from '../../../components/board/ShapeCanvas';
import { PITCH_COLORS } from '../../../constants/theme';
import { formatPoint } from '../../../domain/board/drawing/shapes';
import { locateTouch, NO_ZOOM } from '../../../domain/board/gestures/zoom';
import type { Viewport } from '../../../domain/board/pitchLayout';

type SketchLayerProps = {
  readonly viewport: Viewport;
  /** Path data in canvas units. Set it to '' to clear the sketch. */
  readonly sketch: SharedValue<string>;
};

/** A pen over the whole view, drawn on the UI thread. */
export function SketchLayer({ viewport, sketch }: SketchLayerProps): ReactElement {
  const strokeStart = useSharedValue('');
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('sketch-pan')
        .minDistance(2)
        .maxPointers(1)
        .onBegin((event) => {
          strokeStart.set(`M${formatPoint(locateTouch(viewport, NO_ZOOM, event))}`);
        })
        .onStart(() => {
          sketch.set(sketch.get() + strokeStart.get());
        })
        .onUpdate((event) => {
          // The sketch is empty here if it was cleared during the stroke.
          const command = sketch.get() === '' ? 'M' : 'L';
          sketch.set(sketch.get() + command + formatPoint(locateTouch(viewport, NO_ZOOM, event)));
        }),
    [viewport, sketch, strokeStart],
  );
  const pathProps = useAnimatedProps(() => ({ d: sketch.get() || EMPTY_PATH }));
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <CanvasLayer viewport={viewport}>
          <AnimatedPath
            animatedProps={pathProps}
            fill="none"
            stroke={PITCH_COLORS.selection}
            strokeWidth={3.5}
          />
        </CanvasLayer>
      </View>
    </GestureDetector>
  );
}
