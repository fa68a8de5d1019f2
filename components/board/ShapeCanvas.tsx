import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Text } from 'react-native-svg';

import { FONT_FAMILIES } from '../../constants/theme';
import { formatViewBox, type Shape } from '../../domain/board/drawing/shapes';
import type { Size, Viewport } from '../../domain/board/pitchLayout';
import type { Bounds } from '../../domain/board/points';

function renderShape(shape: Shape, index: number): ReactElement {
  if (shape.type === 'path') {
    const { type, ...pathProps } = shape;
    return <Path key={index} fill="none" {...pathProps} />;
  }
  const { type, text, font, ...textProps } = shape;
  return (
    <Text key={index} textAnchor="middle" fontFamily={FONT_FAMILIES[font]} {...textProps}>
      {text}
    </Text>
  );
}

type ShapeCanvasProps = Size & {
  /** The part of the canvas that fills the view. */
  readonly bounds: Bounds;
  readonly shapes?: readonly Shape[];
  readonly children?: ReactNode;
};

export function ShapeCanvas({
  width,
  height,
  bounds,
  shapes = [],
  children,
}: ShapeCanvasProps): ReactElement {
  return (
    <Svg width={width} height={height} viewBox={formatViewBox(bounds)}>
      <G strokeLinecap="round" strokeLinejoin="round">
        {shapes.map(renderShape)}
        {children}
      </G>
    </Svg>
  );
}

/** Returns the part of the canvas that the viewport's whole view shows. */
export function getViewportBounds({ size, scale, offset }: Viewport): Bounds {
  return {
    x: -offset.x / scale,
    y: -offset.y / scale,
    width: size.width / scale,
    height: size.height / scale,
  };
}

type CanvasLayerProps = Pick<ShapeCanvasProps, 'shapes' | 'children'> & {
  readonly viewport: Viewport;
};

/** Covers the viewport's view, and draws in canvas units. */
export function CanvasLayer({ viewport, ...canvasProps }: CanvasLayerProps): ReactElement {
  return (
    <View style={styles.layer}>
      <ShapeCanvas {...viewport.size} bounds={getViewportBounds(viewport)} {...canvasProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
});
