import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CanvasLayer } from '../../../components/board/ShapeCanvas';
import { getFrame } from '../../../domain/board/boardQueries';
import { buildFrameShapes } from '../../../domain/board/drawing/frameShapes';
import type { TeamColors } from '../../../domain/board/drawing/objectShapes';
import { mergePaths } from '../../../domain/board/drawing/shapes';
import type { Viewport } from '../../../domain/board/pitchLayout';
import { isSamePoint } from '../../../domain/board/points';
import type { Board } from '../../../schemas/board';

type GhostLayerProps = TeamColors & {
  readonly board: Board;
  readonly frameIndex: number;
  readonly viewport: Viewport;
};

/** Shows faintly where the objects that have moved stood on the previous frame, with their arrows. */
export const GhostLayer = memo(function GhostLayer({
  board,
  frameIndex,
  viewport,
  ...colors
}: GhostLayerProps): ReactElement | null {
  const previousFrame = board.frames[frameIndex - 1];
  if (!previousFrame) return null;
  const { positions } = getFrame(board, frameIndex);
  const movedObjects = board.objects.filter(({ id }) => {
    const [previous, current] = [previousFrame.positions[id], positions[id]];
    return previous && current && !isSamePoint(previous, current);
  });
  const shapes = buildFrameShapes(movedObjects, previousFrame, {
    ...colors,
    layout: viewport.layout,
    tokenScale: 1,
  });
  return (
    <View style={styles.ghost}>
      <CanvasLayer viewport={viewport} shapes={mergePaths(shapes)} />
    </View>
  );
});

const styles = StyleSheet.create({
  ghost: { ...StyleSheet.absoluteFill, opacity: 0.28, pointerEvents: 'none' },
});
