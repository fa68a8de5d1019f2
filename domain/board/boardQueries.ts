import type { Board, BoardObject, BoardTeam, Frame, Point, Position } from '../../schemas/board';

export type PositionedObject = { readonly object: BoardObject; readonly position: Position };

/** Objects with a higher value are drawn over those with a lower one. */
const Z_INDEX_BY_KIND: Readonly<Record<BoardObject['kind'], number>> = {
  zone: 0,
  goal: 1,
  miniGoal: 1,
  cone: 2,
  arrow: 3,
  text: 4,
  player: 5,
  ball: 6,
};
/** Players whose y differs by less than this stand in one line of a formation. */
const LINE_TOLERANCE = 0.045;

export function getFrame(board: Pick<Board, 'frames'>, frameIndex: number): Frame {
  const frame = board.frames[frameIndex];
  if (!frame)
    throw new RangeError(`frameIndex ${frameIndex} is not in 0..${board.frames.length - 1}`);
  return frame;
}

export function findObject(board: Board, objectId: string): BoardObject | undefined {
  return board.objects.find(({ id }) => id === objectId);
}

export function sortByZIndex(objects: readonly BoardObject[]): BoardObject[] {
  return [...objects].sort(
    (left, right) => Z_INDEX_BY_KIND[left.kind] - Z_INDEX_BY_KIND[right.kind],
  );
}

/** Returns the frame's objects in drawing order. */
export function listVisibleObjects(objects: Board['objects'], frame: Frame): PositionedObject[] {
  return sortByZIndex(objects).flatMap((object) => {
    const position = frame.positions[object.id];
    return position ? [{ object, position }] : [];
  });
}

export type PlayerPosition = Point & {
  /** The board object's id. */
  readonly id: string;
  readonly number: number | null;
  readonly label: string;
  readonly isGoalkeeper: boolean;
};

/** Lists a team from its own goal forward, and each line from left to right: goalkeeper first. */
export function listPlayerPositions(
  board: Board,
  team: BoardTeam = 'home',
  frameIndex = 0,
): PlayerPosition[] {
  const { positions } = getFrame(board, frameIndex);
  const direction = team === 'away' ? 1 : -1;
  const players = board.objects
    .flatMap((object): PlayerPosition[] => {
      const position = positions[object.id];
      if (object.kind !== 'player' || object.team !== team || !position) return [];
      const { id, number, label = '', isGoalkeeper = false } = object;
      return [{ id, number, label, isGoalkeeper, x: position.x, y: position.y }];
    })
    .sort((left, right) => (left.y - right.y) * direction);

  const lines: PlayerPosition[][] = [];
  for (const player of players.filter(({ isGoalkeeper }) => !isGoalkeeper)) {
    const line = lines[lines.length - 1];
    if (line?.[0] && Math.abs(line[0].y - player.y) < LINE_TOLERANCE) line.push(player);
    else lines.push([player]);
  }
  return [
    ...players.filter(({ isGoalkeeper }) => isGoalkeeper),
    ...lines.flatMap((line) => line.sort((left, right) => (right.x - left.x) * direction)),
  ];
}

export type EquipmentCounts = Readonly<Record<'cone' | 'ball' | 'goal' | 'miniGoal', number>>;

/** Counts the equipment placed on the board. The goals of the pitch markings are not counted. */
export function countEquipment({ objects }: Board): EquipmentCounts {
  const countKind = (kind: BoardObject['kind']): number =>
    objects.filter((object) => object.kind === kind).length;
  return {
    cone: countKind('cone'),
    ball: countKind('ball'),
    goal: countKind('goal'),
    miniGoal: countKind('miniGoal'),
  };
}
