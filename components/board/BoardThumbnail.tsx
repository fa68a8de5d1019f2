import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { PITCH_COLORS, RADIUS } from '../../constants/theme';
import { parseBoardOrEmpty, parseFirstFrame } from '../../domain/board/boardCodec';
import { getFrame } from '../../domain/board/boardQueries';
import { buildThumbnail, type ThumbnailOptions } from '../../domain/board/drawing/buildThumbnail';
import type { Size } from '../../domain/board/pitchLayout';
import type { TacticDrawing } from '../../domain/board/TacticDrawing';
import type { Board, Frame } from '../../schemas/board';
import { ShapeCanvas } from './ShapeCanvas';

type FrameImageProps = ThumbnailOptions & {
  readonly objects: Board['objects'];
  readonly frame: Frame;
};

const FrameImage = memo(function FrameImage({
  objects,
  frame,
  ...options
}: FrameImageProps): ReactElement {
  const thumbnail = buildThumbnail(objects, frame, options);
  return <ShapeCanvas width={options.width} height={options.height} {...thumbnail} />;
});

type BoardThumbnailProps = Size & {
  readonly tactic: TacticDrawing;
  readonly frameIndex?: number;
  /** False shows the whole pitch instead of the action. */
  readonly isCropped?: boolean;
  readonly style?: StyleProp<ViewStyle>;
};

/** A still, decorative image of one frame. An unreadable board shows the empty pitch. */
export function BoardThumbnail({
  tactic,
  width,
  height,
  frameIndex = 0,
  isCropped = true,
  style,
}: BoardThumbnailProps): ReactElement {
  const board = frameIndex === 0 ? parseFirstFrame(tactic.board) : parseBoardOrEmpty(tactic.board);
  return (
    <View aria-hidden style={[styles.thumbnail, { width, height }, style]}>
      <FrameImage
        objects={board.objects}
        frame={getFrame(board, Math.min(frameIndex, board.frames.length - 1))}
        pitch={tactic.pitch}
        markings={tactic.markings}
        homeColor={tactic.homeColor}
        awayColor={tactic.awayColor}
        width={width}
        height={height}
        isCropped={isCropped}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    borderRadius: RADIUS.thumbnail,
    backgroundColor: PITCH_COLORS.grass,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
