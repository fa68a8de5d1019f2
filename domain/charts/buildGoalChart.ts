import type { Score } from '../../schemas/matchSummary';
import { createGridLine, createLabel, type Chart, type ChartShape } from './chart';

const HEIGHT = 132;
const LABEL_HEIGHT = 16;
const MAX_COLUMN_WIDTH = 28;
const MIN_LABELLED_STEP = 14;

/** One column per match: goals scored rise above the axis, and goals conceded hang below it. */
export function buildGoalChart(scores: readonly Score[], width: number): Chart {
  const maxGoalsFor = Math.max(1, ...scores.map((score) => score.goalsFor));
  const maxGoalsAgainst = Math.max(1, ...scores.map((score) => score.goalsAgainst));
  const goalHeight = (HEIGHT - 2 * LABEL_HEIGHT) / (maxGoalsFor + maxGoalsAgainst);
  const axisY = LABEL_HEIGHT + maxGoalsFor * goalHeight;
  const step = width / scores.length;
  const columnWidth = Math.min(MAX_COLUMN_WIDTH, step * 0.7);

  const createColumn = (index: number, goalCount: number, isScored: boolean): ChartShape[] => {
    if (goalCount === 0) return [];
    const centerX = (index + 0.5) * step;
    const height = goalCount * goalHeight - 1;
    const y = isScored ? axisY - height - 1 : axisY + 1;
    const column: ChartShape = {
      kind: 'rect',
      x: centerX - columnWidth / 2,
      y,
      width: columnWidth,
      height,
      radius: Math.min(4, columnWidth / 2),
      color: isScored ? 'chartStrong' : 'outline',
    };
    const label = createLabel(
      centerX,
      isScored ? y - 4 : y + height + 13,
      String(goalCount),
      'middle',
    );
    return step < MIN_LABELLED_STEP ? [column] : [column, label];
  };
  const columns = scores.flatMap(({ goalsFor, goalsAgainst }, index) => [
    ...createColumn(index, goalsFor, true),
    ...createColumn(index, goalsAgainst, false),
  ]);
  return { width, height: HEIGHT, shapes: [createGridLine(axisY, 0, width), ...columns] };
}
