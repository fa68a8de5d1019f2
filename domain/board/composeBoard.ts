import type { ArrowStyle, Board, BoardTeam, Point, Position } from '../../schemas/board';
import { createEmptyBoard } from './boardCodec';
import { getFrame } from './boardQueries';
import { editBoard, insertObject, updatePosition, type NewBoardObject } from './editBoard';
import { addFrame, setFrameDuration } from './frameEdits';
import { getPointAtFeet, setMovement } from './movementEdits';
import { measureZone } from './objectEdits';
import { createPitchLayout, type PitchLayout, type PitchSettings } from './pitchLayout';

/** [x, y] in percent of the visible pitch: [0, 0] is the top left corner flag. */
export type Percent = readonly [x: number, y: number];
/** A point, or a player's key: "h9" is home 9, "a4" away 4, "n1" neutral 1. */
type Target = Percent | string;
type PlayersByNumber = Readonly<Record<number, Percent>>;

/** The mover is a player's key, "ball", or "ball2" and so on. A 'shift' draws no arrow. */
export type ScriptMove = readonly [
  mover: string,
  style: ArrowStyle | 'shift',
  target: Target,
  bend?: number,
];

export type BoardScript = {
  /** Number 1 of home and away is the goalkeeper. */
  readonly home?: PlayersByNumber;
  readonly away?: PlayersByNumber;
  readonly neutral?: PlayersByNumber;
  /** A player's key puts the ball at that player's feet. */
  readonly balls?: readonly Target[];
  readonly cones?: readonly Percent[];
  /** [x, y, rotation]. At rotation 0 a goal opens downward; at 90, to the left. */
  readonly goals?: readonly (readonly [number, number, number])[];
  readonly miniGoals?: readonly (readonly [number, number, number])[];
  /** Two opposite corners. */
  readonly zones?: readonly (readonly [Percent, Percent])[];
  readonly texts?: readonly (readonly [text: string, center: Percent])[];
  /** One frame per step, and a last frame with the outcome. A ball finds its target's new position. */
  readonly steps?: readonly {
    readonly moves: readonly ScriptMove[];
    readonly durationMs?: number;
  }[];
};

type Composition = { readonly layout: PitchLayout; readonly idsByKey: Map<string, string> };

const TEAMS: readonly BoardTeam[] = ['home', 'away', 'neutral'];
const PITCH_CENTER: Point = { x: 0.5, y: 0.5 };

function toPoint([x, y]: readonly [number, number, ...number[]]): Point {
  return { x: x / 100, y: y / 100 };
}

function resolveKey(
  board: Board,
  frameIndex: number,
  { idsByKey }: Composition,
  key: string,
): { readonly id: string; readonly position: Position } {
  const id = idsByKey.get(key) ?? '';
  const position = getFrame(board, frameIndex).positions[id];
  if (!position) throw new Error(`key "${key}" names no player or ball of the script`);
  return { id, position };
}

function insertScriptObjects(script: BoardScript, composition: Composition): Board {
  return editBoard(createEmptyBoard(), (draft) => {
    const insert = (object: NewBoardObject, point: Point, rotation = 0): string =>
      insertObject(draft, 0, object, { ...point, rotation });
    for (const team of TEAMS) {
      for (const [key, percent] of Object.entries(script[team] ?? {})) {
        const number = Number(key);
        const role = number === 1 && team !== 'neutral' && { isGoalkeeper: true };
        const id = insert({ kind: 'player', team, number, ...role }, toPoint(percent));
        composition.idsByKey.set(`${team[0]}${number}`, id);
      }
    }
    script.balls?.forEach((target, index) => {
      const point =
        typeof target === 'string'
          ? getPointAtFeet(
              composition.layout,
              resolveKey(draft, 0, composition, target).position,
              PITCH_CENTER,
            )
          : toPoint(target);
      const key = index === 0 ? 'ball' : `ball${index + 1}`;
      composition.idsByKey.set(key, insert({ kind: 'ball' }, point));
    });
    script.cones?.forEach((cone) => insert({ kind: 'cone' }, toPoint(cone)));
    script.goals?.forEach((goal) => insert({ kind: 'goal' }, toPoint(goal), goal[2]));
    script.miniGoals?.forEach((goal) => insert({ kind: 'miniGoal' }, toPoint(goal), goal[2]));
    script.texts?.forEach(([label, center]) => insert({ kind: 'text', label }, toPoint(center)));
    script.zones?.forEach(([firstCorner, secondCorner]) => {
      const { center, ...size } = measureZone(toPoint(firstCorner), toPoint(secondCorner));
      insert({ kind: 'zone', ...size }, center);
    });
  });
}

function applyMove(
  board: Board,
  frameIndex: number,
  composition: Composition,
  [mover, style, target, bend = 0]: ScriptMove,
): Board {
  const { layout } = composition;
  const { id, position } = resolveKey(board, frameIndex, composition, mover);
  const end =
    typeof target === 'string'
      ? getPointAtFeet(
          layout,
          resolveKey(board, frameIndex + 1, composition, target).position,
          position,
        )
      : toPoint(target);
  return style === 'shift'
    ? editBoard(board, (draft) => updatePosition(draft, frameIndex + 1, id, end))
    : setMovement(board, frameIndex, layout, id, { style, end, bend });
}

/**
 * Builds an animated board from a script.
 *
 * @example
 * composeBoard({ pitch: 'half', markings: '11v11' }, {
 *   home: { 7: [85, 50], 9: [50, 45] }, away: { 1: [50, 4] }, balls: ['h7'],
 *   steps: [
 *     { moves: [['h7', 'dribble', [88, 15]]] },
 *     { moves: [['h9', 'run', [56, 16]], ['ball', 'pass', 'h9', 0.15]] },
 *     { moves: [['ball', 'shot', [46, 0]]], durationMs: 600 },
 *   ],
 * });
 */
export function composeBoard(settings: PitchSettings, script: BoardScript): Board {
  const composition = { layout: createPitchLayout(settings), idsByKey: new Map<string, string>() };
  let board = insertScriptObjects(script, composition);
  script.steps?.forEach(({ moves, durationMs }, frameIndex) => {
    board = addFrame(board);
    if (durationMs) board = setFrameDuration(board, frameIndex, durationMs);
    const movesToPoints = moves.filter(([, , target]) => typeof target !== 'string');
    const movesToPlayers = moves.filter(([, , target]) => typeof target === 'string');
    for (const move of [...movesToPoints, ...movesToPlayers]) {
      board = applyMove(board, frameIndex, composition, move);
    }
  });
  return board;
}
