import { AXIS_HEIGHT, createLabel, type Chart, type ChartShape } from './chart';

export type ShotInterval = {
  readonly endMinute: number;
  readonly shotCount: number;
  readonly shotOnTargetCount: number;
};

const PLOT_TOP = 16;
const PLOT_BOTTOM = 68;
const COLUMN_GAP = 8;
const EMPTY_COLUMN_HEIGHT = 3;
const MIN_RANGE_LABEL_WIDTH = 48;

/** One column of shots per interval of a match, with those on target in the strong colour. */
export function buildShotChart(intervals: readonly ShotInterval[], width: number): Chart {
  const maxCount = Math.max(1, ...intervals.map((interval) => interval.shotCount));
  const columnWidth = (width + COLUMN_GAP) / intervals.length - COLUMN_GAP;
  const hasRoomForRanges = columnWidth + COLUMN_GAP >= MIN_RANGE_LABEL_WIDTH;
  const shapes = intervals.flatMap(
    ({ endMinute, shotCount, shotOnTargetCount }, index): ChartShape[] => {
      const x = index * (columnWidth + COLUMN_GAP);
      const startMinute = (intervals[index - 1]?.endMinute ?? 0) + 1;
      const centerX = x + columnWidth / 2;
      const getHeight = (count: number): number => (count / maxCount) * (PLOT_BOTTOM - PLOT_TOP);
      const createColumn = (height: number, color: ChartShape['color']): ChartShape => ({
        kind: 'rect',
        x,
        y: PLOT_BOTTOM - height,
        width: columnWidth,
        height,
        radius: Math.min(6, height / 2),
        color,
      });
      const minuteLabel = createLabel(
        centerX,
        PLOT_BOTTOM + AXIS_HEIGHT - 4,
        hasRoomForRanges ? `${startMinute}–${endMinute}′` : `${endMinute}′`,
        'middle',
      );
      if (shotCount === 0) return [createColumn(EMPTY_COLUMN_HEIGHT, 'divider'), minuteLabel];
      return [
        createColumn(getHeight(shotCount), 'chartSoft'),
        createColumn(getHeight(shotOnTargetCount), 'chartStrong'),
        createLabel(
          centerX,
          PLOT_BOTTOM - getHeight(shotCount) - 4,
          String(shotCount),
          'middle',
          'textPrimary',
        ),
        minuteLabel,
      ];
    },
  );
  return { width, height: PLOT_BOTTOM + AXIS_HEIGHT, shapes };
}
