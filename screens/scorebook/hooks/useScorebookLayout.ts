import { clamp } from 'es-toolkit/math';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_SIZE, SPACING } from '../../../constants/theme';

/** The grid and the bars have fixed heights, so their text grows no further than this. */
export const MAX_FONT_SCALE = 1.3;
export const SIDE_PANEL_WIDTH = 190;

const MAX_PHONE_LANDSCAPE_HEIGHT = 500;
const MIN_TABLET_WIDTH = 700;
const MAX_ROW_HEIGHT = 60;
/** The scoreboard, the column headings, one prompt and the action bar. */
const RESERVED_HEIGHT = 290;

/** True on a phone in landscape, where the actions sit beside the grid. */
export function useIsLandscape(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height && height < MAX_PHONE_LANDSCAPE_HEIGHT;
}

type GridMetrics = {
  readonly nameWidth: number;
  readonly cellWidth: number;
  readonly rowHeight: number;
};

/** Depends on the window alone, so that no cell moves under the thumb when a prompt appears. */
export function useGridMetrics(columnCount: number, rowCount: number): GridMetrics {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const panelWidth = useIsLandscape() ? SIDE_PANEL_WIDTH : 0;
  const scale = clamp(fontScale, 1, MAX_FONT_SCALE);
  const minSize = Math.round(MIN_TOUCH_SIZE * scale);
  const gridWidth = width - insets.left - insets.right - panelWidth - SPACING.sm;
  const gridHeight = height - insets.top - insets.bottom - RESERVED_HEIGHT;
  const nameWidth = Math.round((gridWidth >= MIN_TABLET_WIDTH ? 190 : 110) * scale);
  return {
    nameWidth,
    cellWidth: Math.max(minSize, Math.floor((gridWidth - nameWidth) / columnCount)),
    rowHeight: clamp(Math.floor(gridHeight / rowCount), minSize, MAX_ROW_HEIGHT),
  };
}
