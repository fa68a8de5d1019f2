import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { AnimatedArrow, AnimatedPath, EMPTY_PATH } from '../../../components/board/AnimatedArrow';
import { CanvasLayer } from '../../../components/board/ShapeCanvas';
import { PITCH_COLORS } from '../../../constants/theme';
import { traceArrow } from '../../../domain/board/drawing/arrowShapes';
import { traceCircle, tracePolyline, traceRectangle } from '../../../domain/board/drawing/shapes';
import {
  getDragCurve,
  getMoveOffset,
  type Drag,
  type TouchContext,
} from '../../../domain/board/gestures/drags';
import type { HitTarget } from '../../../domain/board/gestures/hitTargets';
import type { Viewport } from '../../../domain/board/pitchLayout';
import { computeBounds, subtractPoints } from '../../../domain/board/points';
import { isArrowTool } from '../../../domain/board/tools';

/** Canvas units. */
const OUTLINE_GAP = 7;
const HANDLE_RADIUS = 6.5;

function traceOutline({ role, anchor, points, bounds }: HitTarget): string {
  'worklet';
  if (role === 'arrow' || role === 'movement') return tracePolyline(points);
  if (points.length === 1 && role !== 'zone')
    return traceCircle(anchor, bounds.width / 2 + OUTLINE_GAP);
  const gap = role === 'zone' ? 0 : OUTLINE_GAP;
  const corner = subtractPoints(bounds, { x: gap, y: gap });
  return traceRectangle(
    { ...corner, width: bounds.width + 2 * gap, height: bounds.height + 2 * gap },
    6,
  );
}

type SelectionLayerProps = {
  readonly viewport: Viewport;
  readonly context: TouchContext;
  readonly drag: SharedValue<Drag | null>;
};

/** Draws the selection's outlines and handles, and the arrow or rectangle being dragged out. */
export function SelectionLayer({ viewport, context, drag }: SelectionLayerProps): ReactElement {
  const { tool, layout, selectedTargets, handles } = context;
  const outlineProps = useAnimatedProps(() => {
    const intent = drag.get()?.intent;
    const idleTargets = intent ? [] : selectedTargets;
    const targets = intent?.type === 'move' ? intent.targets : idleTargets;
    return { d: targets.map((target) => traceOutline(target)).join('') || EMPTY_PATH };
  });
  // A move translates the layer, since Android allocates a bitmap of its size for each redraw.
  const moveStyle = useAnimatedStyle(() => {
    const current = drag.get();
    const { x, y } =
      current?.intent.type === 'move'
        ? getMoveOffset(current, current.intent.targets, layout)
        : { x: 0, y: 0 };
    return { transform: [{ translateX: x * viewport.scale }, { translateY: y * viewport.scale }] };
  });
  const handleProps = useAnimatedProps(() => ({
    d:
      (!drag.get() && handles.map(({ point }) => traceCircle(point, HANDLE_RADIUS)).join('')) ||
      EMPTY_PATH,
  }));
  const rectangleProps = useAnimatedProps(() => {
    const current = drag.get();
    if (!current || !['drawZone', 'resizeZone', 'select'].includes(current.intent.type))
      return { d: EMPTY_PATH };
    const { start, end } = getDragCurve(current, layout);
    return { d: traceRectangle(computeBounds([start, end]), 6) };
  });
  const arrowPaths = useDerivedValue(() => {
    const current = drag.get();
    if (current?.intent.type !== 'drawArrow') return { line: EMPTY_PATH, head: EMPTY_PATH };
    return traceArrow(
      { ...getDragCurve(current, layout), style: current.intent.style, startInset: 0 },
      1,
    );
  });
  const arrowStyle = isArrowTool(tool) ? tool : 'pass';
  const { selection, line } = PITCH_COLORS;
  return (
    <Animated.View style={[styles.layer, moveStyle]}>
      <CanvasLayer viewport={viewport}>
        <AnimatedPath
          animatedProps={outlineProps}
          fill="none"
          stroke={selection}
          strokeWidth={2.5}
        />
        <AnimatedPath
          animatedProps={handleProps}
          fill={line}
          stroke={selection}
          strokeWidth={2.5}
        />
        <AnimatedPath
          animatedProps={rectangleProps}
          fill={line}
          fillOpacity={0.14}
          stroke={selection}
          strokeWidth={1.5}
          strokeDasharray="4 4"
        />
        <AnimatedArrow key={arrowStyle} paths={arrowPaths} style={arrowStyle} color={selection} />
      </CanvasLayer>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
