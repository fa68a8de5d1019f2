import { createI18n } from '../../../locales/createI18n';
import { tacticFieldsSchema } from '../../../schemas/library';
import { parseBoard } from '../../board/boardCodec';
import * as composeBoardModule from '../../board/composeBoard';
import { POSSESSION_RADIUS } from '../../board/movementEdits';
import { createPitchLayout, PLAYER_RADIUS, toCanvasPoint } from '../../board/pitchLayout';
import { measureDistance } from '../../board/points';
import { buildStarterDrillCatalog } from '../starterDrillCatalog';

const { t } = createI18n('en');
const drills = [...buildStarterDrillCatalog(t).values()];

it('has 30 drills with distinct names', () => {
  expect(new Set(drills.map(({ name }) => name)).size).toBe(30);
});

it('composes only the board that is read', () => {
  const composeBoard = jest.spyOn(composeBoardModule, 'composeBoard');
  expect(buildStarterDrillCatalog(t).get('starter-rondo')?.board).toContain('frames');
  expect(composeBoard).toHaveBeenCalledTimes(1);
  composeBoard.mockRestore();
});

describe.each(drills.map((drill) => [drill.id, drill] as const))('%s', (_id, drill) => {
  const { objects, frames } = parseBoard(drill.board)!;
  const layout = createPitchLayout(drill);
  const listIds = (kind: string) =>
    objects.filter((object) => object.kind === kind).map(({ id }) => id);
  const playerIds = listIds('player');
  const measureGap = (frameIndex: number, firstId: string, secondId: string) => {
    const { positions } = frames[frameIndex]!;
    return measureDistance(
      toCanvasPoint(layout, positions[firstId]!),
      toCanvasPoint(layout, positions[secondId]!),
    );
  };

  it('has valid tactic fields', () => {
    expect(tacticFieldsSchema.safeParse(drill).error).toBeUndefined();
  });

  it('has a set-up, coaching points and a progression in its notes', () => {
    expect(drill.notes).toMatch(
      /^Set-up\n.+\.\n\nCoaching points\n(• .+\.\n){3}\nProgression\n.+\.$/,
    );
  });

  it('has at least 4 frames', () => {
    expect(frames.length).toBeGreaterThanOrEqual(4);
  });

  it('has no overlapping players', () => {
    const gaps = frames.flatMap((_frame, frameIndex) =>
      playerIds.flatMap((id, index) =>
        playerIds.slice(index + 1).map((otherId) => measureGap(frameIndex, id, otherId)),
      ),
    );
    expect(Math.min(...gaps)).toBeGreaterThanOrEqual(2 * PLAYER_RADIUS);
  });

  it('moves a ball only from the feet of a player', () => {
    const gaps = frames.flatMap(({ movements }, frameIndex) =>
      listIds('ball')
        .filter((ballId) => movements[ballId])
        .map((ballId) => Math.min(...playerIds.map((id) => measureGap(frameIndex, ballId, id)))),
    );
    expect(Math.max(...gaps)).toBeLessThanOrEqual(POSSESSION_RADIUS);
  });

  it('takes a ball along on every dribble', () => {
    const dribblesWithoutBall = frames.flatMap(({ movements }) =>
      playerIds.filter(
        (id) =>
          movements[id]?.style === 'dribble' &&
          !Object.values(movements).some(({ carrierId }) => carrierId === id),
      ),
    );
    expect(dribblesWithoutBall).toEqual([]);
  });
});
