import { shortenText } from '../text/shortenText';
import { createLabel, type Chart, type ChartShape } from './chart';

export type PlayingTimeBar = {
  readonly name: string;
  readonly minutes: number;
  readonly isLow: boolean;
};

const ROW_HEIGHT = 24;
const BAR_HEIGHT = 12;
const NAME_WIDTH = 100;
const VALUE_WIDTH = 46;
const MAX_NAME_LENGTH = 13;

/** One bar of minutes per player, and a dashed line at thresholdMinutes, which low bars fall short of. */
export function buildPlayingTimeChart(
  bars: readonly PlayingTimeBar[],
  thresholdMinutes: number,
  width: number,
): Chart {
  const height = bars.length * ROW_HEIGHT;
  const maxMinutes = Math.max(1, ...bars.map((bar) => bar.minutes));
  const getLength = (minutes: number): number =>
    (minutes / maxMinutes) * (width - NAME_WIDTH - VALUE_WIDTH);
  const rows = bars.flatMap(({ name, minutes, isLow }, index): ChartShape[] => {
    const centerY = (index + 0.5) * ROW_HEIGHT;
    const textColor = isLow ? 'accentText' : 'textPrimary';
    return [
      createLabel(0, centerY + 4, shortenText(name, MAX_NAME_LENGTH), 'start', textColor),
      {
        kind: 'rect',
        x: NAME_WIDTH,
        y: centerY - BAR_HEIGHT / 2,
        width: Math.max(3, getLength(minutes)),
        height: BAR_HEIGHT,
        radius: 4,
        color: isLow ? 'primary' : 'chartStrong',
      },
      createLabel(width, centerY + 4, `${minutes}′`, 'end', textColor),
    ];
  });
  const thresholdX = NAME_WIDTH + getLength(thresholdMinutes);
  const threshold: ChartShape = {
    kind: 'line',
    points: [
      [thresholdX, 0],
      [thresholdX, height],
    ],
    strokeWidth: 1.5,
    isDashed: true,
    color: 'textPrimary',
  };
  return { width, height, shapes: [...rows, threshold] };
}
