import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Polyline, Rect, Text } from 'react-native-svg';

import { FONT_FAMILIES } from '../../constants/theme';
import {
  CHART_DASH_PATTERN,
  CHART_FONT_SIZE,
  type Chart,
  type ChartShape,
} from '../../domain/charts/chart';
import { useThemeColors } from '../../hooks/useTheme';

/** The content width of a card on a common phone, used until the first layout. */
const INITIAL_WIDTH = 316;

function renderShape(shape: ChartShape, color: string, key: number): ReactElement {
  switch (shape.kind) {
    case 'rect':
      return (
        <Rect
          key={key}
          x={shape.x}
          y={shape.y}
          width={shape.width}
          height={shape.height}
          rx={shape.radius}
          fill={color}
        />
      );
    case 'line':
      return (
        <Polyline
          key={key}
          points={shape.points.join(' ')}
          fill="none"
          stroke={color}
          strokeWidth={shape.strokeWidth}
          strokeLinejoin="round"
          strokeDasharray={shape.isDashed ? CHART_DASH_PATTERN : undefined}
        />
      );
    case 'circle':
      return <Circle key={key} cx={shape.x} cy={shape.y} r={shape.radius} fill={color} />;
    case 'text':
      return (
        <Text
          key={key}
          x={shape.x}
          y={shape.y}
          textAnchor={shape.anchor}
          fill={color}
          fontSize={CHART_FONT_SIZE}
          fontFamily={FONT_FAMILIES.semiBold}
        >
          {shape.text}
        </Text>
      );
  }
}

type ChartViewProps = {
  readonly buildChart: (width: number) => Chart;
  /** Says what the chart shows, for screen readers. */
  readonly label: string;
};

/** Draws a chart at the width of its parent. */
export function ChartView({ buildChart, label }: ChartViewProps): ReactElement {
  const colors = useThemeColors();
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const { height, shapes } = buildChart(width);
  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={label}
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || INITIAL_WIDTH)}
    >
      <Svg width={width} height={height}>
        {shapes.map((shape, index) => renderShape(shape, colors[shape.color], index))}
      </Svg>
    </View>
  );
}
