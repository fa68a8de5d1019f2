import { AXIS_HEIGHT, createGridLine, createLabel, type Chart, type ChartShape } from './chart';

type EvaluationPoint = { readonly date: string; readonly evaluation: number };

const EVALUATIONS = [1, 2, 3, 4, 5];
const HEIGHT = 140;
const PLOT_LEFT = 26;
const PLOT_PADDING = 8;

/** Plots evaluations from 1 to 5 against their YYYY-MM-DD dates. `points` may be in any order. */
export function buildEvaluationChart(
  points: readonly EvaluationPoint[],
  formatDate: (date: string) => string,
  width: number,
): Chart {
  const sortedPoints = [...points].sort(
    (left, right) => Date.parse(left.date) - Date.parse(right.date),
  );
  const firstDate = sortedPoints[0]?.date ?? '';
  const lastDate = sortedPoints.at(-1)?.date ?? '';
  const timeSpan = Date.parse(lastDate) - Date.parse(firstDate);
  const plotBottom = HEIGHT - AXIS_HEIGHT - PLOT_PADDING;
  const getX = (date: string): number => {
    const fraction = timeSpan > 0 ? (Date.parse(date) - Date.parse(firstDate)) / timeSpan : 0.5;
    return PLOT_LEFT + fraction * (width - PLOT_LEFT - PLOT_PADDING);
  };
  const getY = (evaluation: number): number =>
    plotBottom - ((evaluation - 1) / 4) * (plotBottom - PLOT_PADDING);
  const coordinates = sortedPoints.map(
    ({ date, evaluation }) => [getX(date), getY(evaluation)] as const,
  );

  const shapes: ChartShape[] = [
    ...EVALUATIONS.flatMap((value) => [
      createGridLine(getY(value), PLOT_LEFT - PLOT_PADDING, width),
      createLabel(0, getY(value) + 4, String(value), 'start'),
    ]),
    { kind: 'line', points: coordinates, strokeWidth: 2.5, isDashed: false, color: 'chartStrong' },
    ...coordinates.map(([x, y]): ChartShape => ({
      kind: 'circle',
      x,
      y,
      radius: 4.5,
      color: 'chartStrong',
    })),
  ];
  if (timeSpan > 0) {
    shapes.push(
      createLabel(PLOT_LEFT - PLOT_PADDING, HEIGHT - 4, formatDate(firstDate), 'start'),
      createLabel(width, HEIGHT - 4, formatDate(lastDate), 'end'),
    );
  } else if (firstDate) {
    shapes.push(createLabel(getX(firstDate), HEIGHT - 4, formatDate(firstDate), 'middle'));
  }
  return { width, height: HEIGHT, shapes };
}
