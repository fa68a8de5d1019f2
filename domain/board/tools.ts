import { ARROW_STYLES, type ArrowStyle, type Board } from '../../schemas/board';
import type { NewBoardObject } from './editBoard';
import { findFreeNumber } from './objectEdits';

/** Each places an object with a tap. */
export type PlacementTool =
  | 'home'
  | 'away'
  | 'neutral'
  | 'homeKeeper'
  | 'awayKeeper'
  | 'ball'
  | 'cone'
  | 'goal'
  | 'miniGoal'
  | 'zone'
  | 'text';
export type Tool = 'move' | PlacementTool | ArrowStyle;

export function isArrowTool(tool: Tool): tool is ArrowStyle {
  'worklet';
  return ARROW_STYLES.some((style) => style === tool);
}

export function createToolObject(objects: Board['objects'], tool: PlacementTool): NewBoardObject {
  switch (tool) {
    case 'home':
    case 'away':
    case 'neutral':
      return { kind: 'player', team: tool, number: findFreeNumber(objects, tool) };
    case 'homeKeeper':
    case 'awayKeeper': {
      const team = tool === 'homeKeeper' ? 'home' : 'away';
      return {
        kind: 'player',
        team,
        number: findFreeNumber(objects, team, true),
        isGoalkeeper: true,
      };
    }
    case 'zone':
      return { kind: 'zone', width: 0.3, height: 0.2 };
    case 'ball':
    case 'cone':
    case 'goal':
    case 'miniGoal':
    case 'text':
      return { kind: tool };
  }
}
