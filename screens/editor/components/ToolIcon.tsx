import type { ReactElement } from 'react';

import { ShapeCanvas } from '../../../components/board/ShapeCanvas';
import { Icon } from '../../../components/ui/Icon';
import { PITCH_COLORS, type ColorName } from '../../../constants/theme';
import { buildArrowShapes } from '../../../domain/board/drawing/arrowShapes';
import { buildObjectShapes, type TeamColors } from '../../../domain/board/drawing/objectShapes';
import { centerBounds } from '../../../domain/board/drawing/objectSizes';
import { traceRectangle, type Shape } from '../../../domain/board/drawing/shapes';
import { createPitchLayout } from '../../../domain/board/pitchLayout';
import { createToolObject, isArrowTool, type Tool } from '../../../domain/board/tools';
import { useThemeColors } from '../../../hooks/useTheme';

const ICON_SIZE = 26;
const CENTER = { x: 0, y: 0, rotation: 0 };
const LAYOUT = createPitchLayout({ pitch: 'full', markings: '11v11' });
const FONT_ICONS = {
  move: 'hand-left-outline',
  formation: 'people-outline',
  text: 'text-outline',
} as const;
/** Canvas units that the icon shows, for the tools that differ from the default of 36. */
const VIEW_SIZES: Partial<Record<Tool, number>> = { ball: 20, cone: 21, goal: 58, miniGoal: 44 };

type DrawnTool = Exclude<Tool, keyof typeof FONT_ICONS>;

function buildIconShapes(
  tool: DrawnTool,
  colors: TeamColors,
  inkColor: string,
  outlineColor: string,
): Shape[] {
  if (isArrowTool(tool)) {
    const line = { start: { x: -14, y: 14 }, end: { x: 15, y: -15 }, bend: 0, startInset: 0 };
    return buildArrowShapes({ ...line, style: tool, color: inkColor }, 1.2);
  }
  if (tool === 'zone') {
    const d = traceRectangle(centerBounds(CENTER, { width: 28, height: 28 }), 5);
    const fill = PITCH_COLORS.selection;
    return [
      {
        type: 'path',
        d,
        fill,
        fillOpacity: 0.4,
        stroke: inkColor,
        strokeWidth: 2,
        strokeDasharray: '4 5',
      },
    ];
  }
  const isGoal = tool === 'goal' || tool === 'miniGoal';
  const object = { ...createToolObject([], tool), id: '1', ...(isGoal && { color: inkColor }) };
  const shapes = buildObjectShapes(object, CENTER, {
    ...colors,
    layout: LAYOUT,
    tokenScale: isGoal ? 1.5 : 1,
  });
  // A white outline would vanish on the toolbar.
  return shapes.map((shape) =>
    shape.type === 'path' && shape.stroke === PITCH_COLORS.line
      ? { ...shape, stroke: outlineColor, strokeOpacity: 0.6, strokeWidth: 0.8 }
      : shape,
  );
}

type ToolIconProps = TeamColors & { readonly tool: Tool | 'formation'; readonly color: ColorName };

/** Shows what the tool draws. */
export function ToolIcon({ tool, color, ...teamColors }: ToolIconProps): ReactElement {
  const colors = useThemeColors();
  if (tool === 'move' || tool === 'formation' || tool === 'text')
    return <Icon name={FONT_ICONS[tool]} size={23} color={color} />;
  const viewSize = VIEW_SIZES[tool] ?? 36;
  return (
    <ShapeCanvas
      width={ICON_SIZE}
      height={ICON_SIZE}
      bounds={centerBounds(CENTER, { width: viewSize, height: viewSize })}
      shapes={buildIconShapes(tool, teamColors, colors[color], colors.outline)}
    />
  );
}
