import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { describeObject } from '../../domain/board/describeObject';
import type { DragPreview } from '../../domain/board/dragPreview';
import { buildObjectShapes, type TeamColors } from '../../domain/board/drawing/objectShapes';
import { centerBounds, measureSprite } from '../../domain/board/drawing/objectSizes';
import type { Viewport } from '../../domain/board/pitchLayout';
import { sampleTrack, type Track } from '../../domain/board/timeline';
import type { BoardObject } from '../../schemas/board';
import { ShapeCanvas } from './ShapeCanvas';

const ORIGIN = { x: 0, y: 0 };

type ObjectImageProps = TeamColors & {
  readonly object: BoardObject;
  readonly rotation: number;
  readonly viewport: Viewport;
  /** Draws the image at this multiple of its size, since a zoom only stretches its pixels. */
  readonly resolution?: number;
};

const ObjectImage = memo(function ObjectImage({
  object,
  rotation,
  viewport: { layout, scale },
  resolution = 1,
  ...colors
}: ObjectImageProps): ReactElement {
  const size = measureSprite(object, layout, rotation);
  const [width, height] = [size.width * scale, size.height * scale];
  // A zone can be as large as the pitch.
  const factor = object.kind === 'zone' ? 1 : resolution;
  const reduction = {
    marginHorizontal: (width * (1 - factor)) / 2,
    marginVertical: (height * (1 - factor)) / 2,
    transform: [{ scale: 1 / factor }],
  };
  return (
    <View style={factor > 1 && reduction}>
      <ShapeCanvas
        width={width * factor}
        height={height * factor}
        bounds={centerBounds(ORIGIN, size)}
        shapes={buildObjectShapes(object, { ...ORIGIN, rotation }, { ...colors, layout })}
      />
    </View>
  );
});

export type ObjectSpriteProps = ObjectImageProps & {
  readonly track: Track;
  readonly playhead: DerivedValue<number>;
  readonly preview?: DerivedValue<DragPreview | null>;
  readonly getAccessibilityProps?: (objectId: string) => AccessibilityProps;
};

/** The image is drawn once and moved by a transform, since Android redraws a whole Svg on change. */
export const ObjectSprite = memo(function ObjectSprite({
  track,
  playhead,
  preview,
  getAccessibilityProps,
  ...imageProps
}: ObjectSpriteProps): ReactElement {
  const { t } = useTranslation();
  const { object, rotation, viewport } = imageProps;
  const { id } = object;
  const { layout, scale, offset } = viewport;
  const { width, height } = measureSprite(object, layout, rotation);
  const animatedStyle = useAnimatedStyle(() => {
    const point = preview?.get()?.pointsByObjectId[id] ?? sampleTrack(track, playhead.get());
    const { x, y } = point ?? ORIGIN;
    return {
      opacity: point ? 1 : 0,
      transform: [
        { translateX: offset.x + (x - width / 2) * scale },
        { translateY: offset.y + (y - height / 2) * scale },
      ],
    };
  });
  return (
    <Animated.View
      accessible
      accessibilityLabel={describeObject(t, object)}
      style={[styles.sprite, animatedStyle]}
      {...getAccessibilityProps?.(id)}
    >
      <ObjectImage {...imageProps} />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  sprite: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
});
