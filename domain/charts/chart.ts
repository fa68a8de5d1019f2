import type { ColorName } from '../../constants/theme';

export type ChartShape =
  | {
      readonly kind: 'rect';
      readonly x: number;
      readonly y: number;
      readonly width: number;
      readonly height: number;
      readonly radius: number;
      readonly color: ColorName;
    }
  | {
      readonly kind: 'line';
      readonly points: readonly (readonly [x: number, y: number])[];
      readonly strokeWidth: number;
      readonly isDashed: boolean;
      readonly color: ColorName;
    }
  | {
      readonly kind: 'circle';
      readonly x: number;
      readonly y: number;
      readonly radius: number;
      readonly color: ColorName;
    }
  /** `y` is the text's baseline. */
  | {
      readonly kind: 'text';
      readonly x: number;
      readonly y: number;
      readonly text: string;
      readonly anchor: 'start' | 'middle' | 'end';
      readonly color: ColorName;
    };

/** Geometry that the app draws with react-native-svg, and exports write as SVG text. */
export type Chart = {
  readonly width: number;
  readonly height: number;
  readonly shapes: readonly ChartShape[];
};

export const CHART_FONT_SIZE = 12;
export const CHART_DASH_PATTERN = '4 4';
/** Height of the row of labels under a plot. */
export const AXIS_HEIGHT = 20;

export function createLabel(
  x: number,
  y: number,
  text: string,
  anchor: 'start' | 'middle' | 'end',
  color: ColorName = 'textSecondary',
): ChartShape {
  return { kind: 'text', x, y, text, anchor, color };
}

export function createGridLine(y: number, startX: number, endX: number): ChartShape {
  return {
    kind: 'line',
    points: [
      [startX, y],
      [endX, y],
    ],
    strokeWidth: 1,
    isDashed: false,
    color: 'divider',
  };
}
