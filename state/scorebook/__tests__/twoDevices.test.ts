import { ScoredMatch, seedSchedule } from '../../../dev/testing/ScoredMatch';
import { MemoryClub } from '../../../dev/testing/sync/MemoryClub';
import { syncNow } from '../../sync/syncActions';
import { endMatch, endPeriod, reopenMatch } from '../clockActions';
import { correctEvent, removeDuplicate } from '../correctionActions';
import { undoLastEvent } from '../eventActions';
import { selectDuplicatePairs } from '../scorebookSelectors';

let coach;
let scorer;

async function syncDevices() {
  for (const { store } of [coach, scorer, coach]) await syncNow(store);
}

const listDuplicates = (match) => selectDuplicatePairs(match.store.getState(), match.record);

/** Both devices kick off offline, the scorer 20 seconds after the coach. */
beforeEach(async () => {
  const club = new MemoryClub();
  const coachStore = await club.addDevice('admin');
  const scorerStore = await club.addDevice('scorer');
  seedSchedule(coachStore);
  await syncNow(coachStore);
  await syncNow(scorerStore);
  coach = await ScoredMatch.kickOff(coachStore);
  coach.advanceTime(0, 20);
  scorer = await ScoredMatch.kickOff(scorerStore);
  coach.advanceTime(10);
});

it('starts the period once, at the earlier tap', async () => {
  await syncDevices();
  expect(scorer.describeTimeline()).toEqual(['Kick-off']);
  expect([coach.clockText, scorer.clockText]).toEqual(['10:20', '10:20']);
});

it('ends a period once, at the earlier reading', async () => {
  endPeriod(coach.store, coach.id);
  coach.advanceTime(15);
  endPeriod(scorer.store, scorer.id);
  await syncDevices();
  expect(scorer.getStatistics(4).secondsPlayed).toBe(620);
});

it('applies a substitution that both recorded once', async () => {
  coach.substitutePlayer(1, 13);
  scorer.substitutePlayer(1, 13);
  await syncDevices();
  expect(coach.live.onPitchIds).toHaveLength(11);
  expect(coach.live.statistics.pitch.goalkeeperId).toBe('u16-13');
});

it('undoes the user’s own latest event, not the other’s', async () => {
  scorer.recordEvent('tackle', 4);
  coach.advanceTime(1);
  coach.recordEvent('foul', 5);
  await syncDevices();
  undoLastEvent(scorer.store, scorer.id);
  expect(scorer.live.statistics.totals).toMatchObject({ tackleCount: 0, foulCount: 1 });
});

it('counts a goal that arrives after the end', async () => {
  scorer.recordEvent('goal', 9);
  endMatch(coach.store, coach.id);
  await syncDevices();
  expect(coach.live).toMatchObject({ status: 'final', statistics: { goalsFor: 1 } });
});

it('reopens with one tap a match that both ended', async () => {
  endMatch(coach.store, coach.id);
  endMatch(scorer.store, scorer.id);
  await syncDevices();
  reopenMatch(coach.store, coach.id);
  expect(coach.live.status).toBe('live');
});

it('refuses a scorer’s reopening', () => {
  endMatch(scorer.store, scorer.id);
  expect(() => reopenMatch(scorer.store, scorer.id)).toThrow(/may not write/);
});

it('lets the coach correct a scorer’s event', async () => {
  const goal = scorer.recordEvent('goal');
  await syncDevices();
  correctEvent(coach.store, goal, { playerId: 'u16-9' });
  await syncDevices();
  expect(scorer.getStatistics(9).goalCount).toBe(1);
});

it('refuses a scorer’s correction of the coach’s event', async () => {
  const goal = coach.recordEvent('goal');
  await syncDevices();
  expect(() => correctEvent(scorer.store, goal, { playerId: 'u16-9' })).toThrow(/may not write/);
});

describe('duplicates', () => {
  beforeEach(syncDevices);

  it.each([
    ['goal', 9, 9, 60, 1],
    ['goal', 9, null, 5, 1],
    ['yellowCard', 4, 4, 5, 1],
    ['goal', 9, 9, 61, 0],
    ['goal', 9, 7, 5, 0],
    ['tackle', 4, 4, 5, 0],
  ])(
    'a %s of %p and of %p, %i s apart, makes %i pair',
    async (type, first, second, seconds, count) => {
      coach.recordEvent(type, first);
      coach.advanceTime(0, seconds);
      scorer.recordEvent(type, second);
      await syncDevices();
      expect(listDuplicates(coach)).toHaveLength(count);
    },
  );

  it('ignores two goals from one device', () => {
    coach.recordEvent('goal', 9);
    coach.recordEvent('goal', 9);
    expect(listDuplicates(coach)).toEqual([]);
  });

  it('keeps the record that names the scorer', async () => {
    scorer.recordEvent('goal');
    coach.advanceTime(0, 5);
    coach.recordEvent('goal', 9);
    await syncDevices();
    removeDuplicate(coach.store, listDuplicates(coach)[0]);
    expect(coach.describeTimeline()).toEqual(['Kick-off', '11′ Goal Álvarez']);
  });

  it('removes the same record when both tap at once', async () => {
    coach.recordEvent('goal', 9);
    coach.advanceTime(0, 5);
    scorer.recordEvent('goal', 9);
    await syncDevices();
    for (const match of [coach, scorer]) removeDuplicate(match.store, listDuplicates(match)[0]);
    await syncDevices();
    expect(coach.live.statistics.goalsFor).toBe(1);
  });
});
