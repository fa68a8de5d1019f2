import { memo, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { buildPitchShapes } from '../../domain/board/drawing/pitchShapes';
import type { Viewport } from '../../domain/board/pitchLayout';
import { CanvasLayer, getViewportBounds } from './ShapeCanvas';

type PitchViewProps = {
  /** From fitViewport. Position children absolutely at toViewPoint(viewport, point). */
  readonly viewport: Viewport;
  readonly style?: StyleProp<ViewStyle>;
  readonly children?: ReactNode;
};

const PitchLayer = memo(function PitchLayer({ viewport }: PitchViewProps): ReactElement {
  const shapes = buildPitchShapes(viewport.layout, getViewportBounds(viewport));
  return <CanvasLayer viewport={viewport} shapes={shapes} />;
});

/** Grass that fills the viewport's size, with the markings centred on it. */
export function PitchView({ viewport, style, children }: PitchViewProps): ReactElement {
  return (
    <View style={[viewport.size, { overflow: 'hidden' }, style]}>
      <PitchLayer viewport={viewport} />
      {children}
    </View>
  );
}
