import { range } from 'es-toolkit/math';

import { ScoredMatch } from '../../../dev/testing/ScoredMatch';
import { listStarters } from '../../../domain/lineups/lineup';
import { getStarters } from '../../../domain/matches/matchLog';
import { selectLineup } from '../../matches/lineupSelectors';
import { deleteRecord, updateRecord } from '../../records/writeRecords';
import { enterResult } from '../enterResult';
import { selectProposedStarters } from '../scorebookSelectors';

const toPlayerIds = (numbers) => numbers.map((number) => `u16-${number}`);
const listIds = (players) => players.map((player) => player.id);
let match;

const updateMatch = (fields) => updateRecord(match.store, 'matches', match.id, fields);

function getDisplayedStarters() {
  const lineup = selectLineup(match.store.getState(), match.record);
  return {
    lineup: listIds(listStarters(lineup)),
    bench: listIds(lineup.bench),
    goalkeeperId: lineup.slots[0].player?.id ?? null,
  };
}

beforeEach(async () => {
  match = await ScoredMatch.open();
});

describe.each([
  [
    'a 9v9 whose goalkeeper is the last of 11 stored starters',
    () => updateMatch({ playersPerSide: 9, lineup: toPlayerIds([...range(2, 12), 1]) }),
  ],
  ['a 9v9 without a goalkeeper', () => updateMatch({ playersPerSide: 9, goalkeeperId: null })],
  ['a deleted starter', () => deleteRecord(match.store, 'players', 'u16-9')],
  ['a bench that the coach emptied', () => updateMatch({ bench: [] })],
])('%s', (_name, prepare) => {
  beforeEach(() => void prepare());

  it('proposes the displayed line-up at kick-off', () => {
    expect(selectProposedStarters(match.store.getState(), match.record)).toEqual(
      getDisplayedStarters(),
    );
  });

  it('stores the displayed line-up with a result', () => {
    enterResult(match.store, match.id, { goals: [], goalsAgainst: 0, shootout: null });
    expect(getStarters(match.live.stats)).toEqual(getDisplayedStarters());
  });
});

it('puts the roster’s goalkeeper in goal when no line-up is picked', () => {
  updateMatch({ lineup: [], bench: [], goalkeeperId: null });
  expect(selectProposedStarters(match.store.getState(), match.record)).toMatchObject({
    lineup: toPlayerIds(range(1, 12)),
    goalkeeperId: 'u16-1',
  });
});
