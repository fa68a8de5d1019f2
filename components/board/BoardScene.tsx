import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import {
  getFrame,
  listVisibleObjects,
  type PositionedObject,
} from '../../domain/board/boardQueries';
import { previewArrow, type DragPreview } from '../../domain/board/dragPreview';
import {
  buildArrowShapes,
  listArrows,
  traceArrow,
  type Arrow,
} from '../../domain/board/drawing/arrowShapes';
import { isBelowArrows } from '../../domain/board/drawing/frameShapes';
import type { TeamColors } from '../../domain/board/drawing/objectShapes';
import { buildTrack, type Timeline } from '../../domain/board/timeline';
import type { Board } from '../../schemas/board';
import { AnimatedArrow } from './AnimatedArrow';
import { ObjectSprite, type ObjectSpriteProps } from './ObjectSprite';
import { PitchView } from './PitchView';
import { CanvasLayer } from './ShapeCanvas';
import type { Playback } from './usePlayback';

type DraggableArrowProps = {
  readonly arrow: Arrow;
  readonly preview: DerivedValue<DragPreview | null>;
};

function DraggableArrow({ arrow, preview }: DraggableArrowProps): ReactElement {
  const savedPaths = useMemo(() => traceArrow(arrow, 1), [arrow]);
  const paths = useDerivedValue(() => {
    const shownArrow = previewArrow(arrow, preview.get());
    return shownArrow === arrow ? savedPaths : traceArrow(shownArrow, 1);
  });
  return <AnimatedArrow paths={paths} style={arrow.style} color={arrow.color} />;
}

type BoardSceneProps = Pick<
  ObjectSpriteProps,
  'viewport' | 'resolution' | 'preview' | 'getAccessibilityProps'
> & {
  readonly objects: Board['objects'];
  readonly timeline: Timeline;
  readonly colors: TeamColors;
  readonly playback: Playback;
  /** Drawn on the grass, below every object. */
  readonly underlay?: ReactNode;
  readonly children?: ReactNode;
};

/** The pitch and a board on it, at the playback's playhead. */
export function BoardScene({
  objects,
  timeline,
  colors,
  playback,
  underlay,
  children,
  ...spriteProps
}: BoardSceneProps): ReactElement {
  const { viewport, preview } = spriteProps;
  const { layout } = viewport;
  const frame = getFrame(timeline, playback.frameIndex);
  const arrows = useMemo(() => listArrows(objects, frame, layout), [objects, frame, layout]);
  const tracksById = useMemo(
    () => new Map(objects.map(({ id }) => [id, buildTrack(timeline, layout, id)])),
    [objects, timeline, layout],
  );
  const sprites = listVisibleObjects(objects, frame).filter(
    ({ object }) => object.kind !== 'arrow',
  );
  const renderSprite = ({ object, position }: PositionedObject): ReactElement => (
    <ObjectSprite
      key={object.id}
      object={object}
      rotation={position.rotation}
      track={tracksById.get(object.id) ?? []}
      playhead={playback.playhead}
      homeColor={colors.homeColor}
      awayColor={colors.awayColor}
      {...spriteProps}
    />
  );
  return (
    <PitchView viewport={viewport}>
      {underlay}
      {sprites.filter(({ object }) => isBelowArrows(object)).map(renderSprite)}
      {preview && playback.status === 'stopped' ? (
        <CanvasLayer viewport={viewport}>
          {arrows.map((arrow) => (
            <DraggableArrow key={arrow.objectId} arrow={arrow} preview={preview} />
          ))}
        </CanvasLayer>
      ) : (
        <CanvasLayer
          viewport={viewport}
          shapes={arrows.flatMap((arrow) => buildArrowShapes(arrow))}
        />
      )}
      {sprites.filter(({ object }) => !isBelowArrows(object)).map(renderSprite)}
      {children}
    </PitchView>
  );
}
