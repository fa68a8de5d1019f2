import { PITCH_COLORS } from '../../../constants/theme';
import { fillWithSquad } from '../assignPlayers';
import { createEmptyBoard } from '../boardCodec';
import { listPlayerPositions } from '../boardQueries';
import { buildSidelineBoard } from '../buildSidelineBoard';
import {
  applyFormation,
  createFormationBoard,
  FORMATIONS,
  getDefaultFormation,
} from '../formations';
import { addFrame } from '../frameEdits';
import { pickOpponentColor } from '../pickOpponentColor';
import { createPitchLayout, PLAYER_RADIUS, toCanvasPoint } from '../pitchLayout';
import { measureDistance } from '../points';

const LAYOUT = createPitchLayout({ pitch: 'full', markings: '11v11' });
const DIAMOND = getDefaultFormation(5);

const findFormation = (name) => FORMATIONS.find((formation) => formation.name === name);
const createPlayer = (lastName, number, position = '') => ({
  id: lastName,
  firstName: '',
  lastName,
  number,
  position,
});
const listLabels = (board) => listPlayerPositions(board).map(({ label }) => label);

function measureSmallestGap(board) {
  const points = Object.values(board.frames[0].positions).map((point) =>
    toCanvasPoint(LAYOUT, point),
  );
  return Math.min(
    ...points.flatMap((point, index) =>
      points.slice(0, index).map((other) => measureDistance(point, other)),
    ),
  );
}

it.each(FORMATIONS)('lists $name from the goalkeeper forward', (formation) => {
  const numbers = listPlayerPositions(createFormationBoard(formation)).map(({ number }) => number);
  expect(numbers).toEqual([1, ...formation.lines.flat()]);
});

it('overlaps no two players when any formation meets any other of its format', () => {
  const gaps = FORMATIONS.flatMap((home) =>
    FORMATIONS.filter(({ playerCount }) => playerCount === home.playerCount).map((away) =>
      measureSmallestGap(applyFormation(createFormationBoard(home), 0, away, 'away')),
    ),
  );
  expect(Math.min(...gaps)).toBeGreaterThanOrEqual(2 * PLAYER_RADIUS);
});

it('places 22 players and a ball for both sides', () => {
  const { objects } = applyFormation(createEmptyBoard(), 0, getDefaultFormation(11), 'both');
  expect(objects.map(({ kind }) => kind)).toEqual([...Array(22).fill('player'), 'ball']);
});

it('moves the same players into a new shape on a later frame', () => {
  const board = addFrame(createFormationBoard(findFormation('4-4-2')));
  const result = applyFormation(board, 1, findFormation('3-5-2'), 'home');
  expect(result.objects).toEqual(board.objects);
  expect(result.frames[1].positions).not.toEqual(board.frames[1].positions);
});

it('removes the surplus players for a smaller format', () => {
  expect(
    applyFormation(createFormationBoard(getDefaultFormation(11)), 0, DIAMOND, 'home').objects,
  ).toHaveLength(5);
});

describe('fillWithSquad', () => {
  it('assigns by playing position when no shirt number matches', () => {
    const squad = [
      createPlayer('Striker', 20, 'Forward'),
      createPlayer('Left', 21, 'CM'),
      createPlayer('Back', 22, 'Centre back'),
      createPlayer('Keeper', 23, 'GK'),
      createPlayer('Right', 24, 'Midfielder'),
    ];
    const board = fillWithSquad(createFormationBoard(DIAMOND), 0, 'home', squad);
    expect(listLabels(board)).toEqual(['Keeper', 'Back', 'Left', 'Right', 'Striker']);
  });

  it("prefers the player who wears the position's number", () => {
    const squad = [createPlayer('Nine', 9), createPlayer('Four', 4), createPlayer('One', 1)];
    const board = fillWithSquad(createFormationBoard(DIAMOND), 0, 'home', squad);
    expect(listLabels(board)).toEqual(['One', 'Four', '', '', 'Nine']);
  });
});

describe('buildSidelineBoard', () => {
  const formationBoard = createFormationBoard(DIAMOND);
  const [keeper, back, left, right, striker] = ['A', 'B', 'C', 'D', 'E'].map((name, index) =>
    createPlayer(name, 20 + index),
  );
  const options = {
    goalkeeperId: 'A',

    formationBoard,
    positionIdByPlayerId: { A: '1', B: '2', C: '3', D: '4', E: '5' },
  };

  it('puts a substitute in the vacated position', () => {
    const players = [createPlayer('Sub', 9), striker, right, back, keeper];
    expect(listLabels(buildSidelineBoard({ ...options, players }))).toEqual([
      'A',
      'B',
      'Sub',
      'D',
      'E',
    ]);
  });

  it('omits the position of a player who was sent off', () => {
    const players = [keeper, left, right, striker];
    expect(listLabels(buildSidelineBoard({ ...options, players }))).toEqual(['A', 'C', 'D', 'E']);
  });

  it('puts the current goalkeeper in goal', () => {
    const players = [keeper, back, left, right, striker];
    const board = buildSidelineBoard({ ...options, players, goalkeeperId: 'E' });
    expect(listLabels(board)).toEqual(['E', 'B', 'C', 'D', 'A']);
  });
});

it('dresses the opponent of a red kit in blue', () => {
  expect(pickOpponentColor('#C8102E')).toBe(PITCH_COLORS.home);
});
