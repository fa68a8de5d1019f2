import { useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import {
  fitViewport,
  type PitchSettings,
  type Size,
  type Viewport,
} from '../../../domain/board/pitchLayout';

/** Fits the pitch to the view that receives onLayout. The viewport is null until that is measured. */
export function useViewport({ pitch, markings }: PitchSettings): {
  readonly viewport: Viewport | null;
  readonly onLayout: (event: LayoutChangeEvent) => void;
} {
  const [{ width, height }, setSize] = useState<Size>({ width: 0, height: 0 });
  const viewport = useMemo(
    () => (width > 0 && height > 0 ? fitViewport({ pitch, markings }, { width, height }) : null),
    [pitch, markings, width, height],
  );
  return {
    viewport,
    onLayout({ nativeEvent: { layout } }) {
      // A covered screen can report a size of 0, which must not unmount the board.
      if (layout.width > 0 && layout.height > 0) setSize(layout);
    },
  };
}
