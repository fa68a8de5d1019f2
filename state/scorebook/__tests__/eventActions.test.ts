import { createTestStore } from '../../../dev/testing/createTestStore';
import { ScoredMatch, seedSchedule } from '../../../dev/testing/ScoredMatch';
import { formatSaveRate, formatScore } from '../../../domain/matches/formatFigures';
import { computeSaveRate } from '../../../domain/matches/playerStatistics';
import { findReplaceableShot } from '../../../domain/matches/repeatedEvents';
import { pairSubstitutions } from '../../../domain/matches/substitutions';
import { deleteRecord, updateRecord, writeRecords } from '../../records/writeRecords';
import { endMatch, endPeriod, pauseClock, startNextPeriod } from '../clockActions';
import { substitutePlayers, undoLastEvent } from '../eventActions';
import { UNTIMED } from '../writeStats';

let match;
const runAction = (action, ...parameters) => action(match.store, match.id, ...parameters);
const getMinutes = (number) => match.getStatistics(number).secondsPlayed / 60;

function getSaveRateText(number) {
  const { saveCount, concededGoalCount } = match.getStatistics(number);
  return formatSaveRate(computeSaveRate(saveCount, concededGoalCount));
}

function playFirstHalf() {
  match.advanceTime(45);
  runAction(endPeriod);
  match.advanceTime(15);
}

beforeEach(async () => {
  match = await ScoredMatch.kickOff();
});

describe('cards', () => {
  it('counts a second yellow as two yellows and one red', () => {
    match.recordEvent('yellowCard', 4);
    match.recordEvent('yellowCard', 4);
    expect(match.getStatistics(4)).toMatchObject({ yellowCardCount: 2, redCardCount: 1 });
  });

  it('lists the red card after the second yellow', () => {
    match.recordEvent('yellowCard', 4);
    match.advanceTime(10);
    match.recordEvent('yellowCard', 4);
    expect(match.describeTimeline().slice(-2)).toEqual([
      '11′ Yellow card Nguyen',
      '11′ Red card (second yellow) Nguyen',
    ]);
  });

  it('removes the red card when the second yellow is undone', () => {
    match.recordEvent('yellowCard', 4);
    match.recordEvent('yellowCard', 4);
    runAction(undoLastEvent);
    expect(match.live.onPitchIds).toContain('u16-4');
    expect(match.getStatistics(4).redCardCount).toBe(0);
  });

  it('takes nobody off the pitch for a second yellow on the bench', () => {
    match.recordEvent('yellowCard', 4);
    playFirstHalf();
    match.substitutePlayer(4, 12);
    runAction(startNextPeriod);
    match.advanceTime(17);
    match.recordEvent('yellowCard', 4);
    expect(getMinutes(4)).toBe(45);
    expect(match.live.sentOffIds).toEqual(['u16-4']);
    expect(match.live.onPitchIds).toHaveLength(11);
  });

  it('refuses an event for a sent-off player', () => {
    match.recordEvent('redCard', 4);
    expect(() => match.recordEvent('tackle', 4)).toThrow(/sent off/);
  });

  it('refuses to bring a sent-off player on', () => {
    match.recordEvent('redCard', 4);
    expect(() => match.substitutePlayer(5, 4)).toThrow(/sent off/);
  });
});

describe('minutes', () => {
  it('are 14 for a player who comes on at 60:00 and is sent off at 74:00', () => {
    playFirstHalf();
    runAction(startNextPeriod);
    match.advanceTime(15);
    match.substitutePlayer(4, 12);
    match.advanceTime(14);
    match.recordEvent('redCard', 12);
    match.advanceTime(16);
    runAction(endMatch);
    expect(getMinutes(12)).toBe(14);
  });

  it('are 25 for a player who plays 0–10 and 20–35', () => {
    match.advanceTime(10);
    match.substitutePlayer(4, 12);
    match.advanceTime(10);
    match.substitutePlayer(12, 4);
    match.advanceTime(15);
    match.substitutePlayer(4, 12);
    match.advanceTime(10);
    runAction(endMatch);
    expect(getMinutes(4)).toBe(25);
  });

  it('are five fewer, with no red card, after five minutes in the sin bin', () => {
    match.advanceTime(10);
    match.substitutePlayer(4, null);
    match.advanceTime(5);
    match.substitutePlayer(null, 4);
    match.advanceTime(30);
    runAction(endMatch);
    expect(match.getStatistics(4)).toMatchObject({ secondsPlayed: 40 * 60, redCardCount: 0 });
  });

  it('order the bench, fewest first', () => {
    match.advanceTime(5);
    match.substitutePlayer(4, 12);
    match.advanceTime(2);
    match.substitutePlayer(12, 13);
    expect(match.live.benchIds).toEqual(['u16-14', 'u16-15', 'u16-16', 'u16-12', 'u16-4']);
  });
});

describe('goals', () => {
  it('counts their own goal with no scorer and no shot', () => {
    match.recordEvent('goal', null, { isOwnGoal: true });
    expect(match.live.statistics).toMatchObject({
      goalsFor: 1,
      goalsAgainst: 0,
      totals: { goalCount: 0, shotCount: 0 },
    });
  });

  it('keeps our own goal out of that player’s goals', () => {
    match.recordEvent('goalAgainst', 4, { isOwnGoal: true });
    expect(match.getStatistics(4)).toMatchObject({ goalCount: 0, ownGoalCount: 1 });
  });

  it('counts a goal as a shot on target, and a shot on target as a shot', () => {
    ['shot', 'shotOnTarget', 'goal'].forEach((type) => match.recordEvent(type, 9));
    expect(match.getStatistics(9)).toMatchObject({ shotOnTargetCount: 2, shotCount: 3 });
  });

  it('shows 1–1 and then 3–2 on penalties as 1–1 (3–2 pens)', () => {
    match.recordEvent('goal', 9);
    match.recordEvent('goalAgainst');
    runAction(endPeriod);
    for (const isTheirsScored of [true, true, false]) {
      match.recordEvent('shootoutKick', null, { isScored: true, ...UNTIMED });
      match.recordEvent('shootoutKickAgainst', null, { isScored: isTheirsScored, ...UNTIMED });
    }
    expect(formatScore(match.live.statistics, match.store.i18n.t)).toBe('1–1 (3–2 pens)');
  });

  it.each([
    [10, true],
    [11, false],
  ])('offers to replace a shot %i s before the same player’s goal: %s', (seconds, isOffered) => {
    const shot = match.recordEvent('shotOnTarget', 9);
    match.advanceTime(0, seconds);
    const goal = match.recordEvent('goal', 9);
    expect(findReplaceableShot(match.live.stats, goal)).toBe(isOffered ? shot : undefined);
  });
});

describe('goalkeepers', () => {
  it('shows a dash for no saves and no goals conceded', () => {
    expect(getSaveRateText(1)).toBe('–');
  });

  it('gives each of two goalkeepers their own save rate', () => {
    match.recordEvent('save', 1);
    match.recordEvent('goalAgainst');
    match.substitutePlayer(1, 13);
    match.recordEvent('save', 13);
    match.recordEvent('goalAgainst');
    match.recordEvent('goalAgainst');
    expect([getSaveRateText(1), getSaveRateText(13)]).toEqual(['50%', '33%']);
  });

  it('charges a goal to the outfield player who took over in goal', () => {
    match.recordEvent('redCard', 1);
    match.recordEvent('goalkeeperChange', 4);
    match.recordEvent('goalAgainst');
    expect(match.getStatistics(4).concededGoalCount).toBe(1);
  });

  it('returns the goalkeeper to goal after the sin bin', () => {
    match.substitutePlayer(1, null);
    match.substitutePlayer(null, 1);
    expect(match.live.statistics.pitch.goalkeeperId).toBe('u16-1');
  });
});

describe('undoLastEvent', () => {
  it('removes a tackle and leaves the later pause', () => {
    match.recordEvent('tackle', 4);
    runAction(pauseClock);
    runAction(undoLastEvent);
    expect(match.getStatistics(4).tackleCount).toBe(0);
    expect(match.live.clock.phase).toBe('paused');
  });

  it('removes substitutions made at once together', () => {
    const expectedIds = match.live.onPitchIds;
    runAction(substitutePlayers, pairSubstitutions(['u16-4', 'u16-5'], ['u16-12', 'u16-13']));
    runAction(undoLastEvent);
    expect(match.live.onPitchIds).toEqual(expectedIds);
  });
});

describe('the squad', () => {
  async function kickOffAfter(editRecords) {
    const store = await createTestStore({ seed: seedSchedule });
    editRecords(store);
    return (await ScoredMatch.kickOff(store)).live;
  }

  it('puts 9 of 13 players on the pitch and 4 on the bench for a 9v9', async () => {
    const { onPitchIds, benchIds } = await kickOffAfter((store) =>
      writeRecords(store, (transaction) => {
        [14, 15, 16].forEach((number) => transaction.delete('players', `u16-${number}`));
        transaction.update('matches', match.id, { playersPerSide: 9, lineup: [], bench: [] });
      }),
    );
    expect([onPitchIds.length, benchIds.length]).toEqual([9, 4]);
  });

  it('leaves out a starter who is marked absent', async () => {
    const statusByPlayerId = { 'u16-4': 'absent' };
    const { absentIds } = await kickOffAfter((store) =>
      writeRecords(store, (transaction) =>
        transaction.create(
          'attendance',
          { teamId: match.record.teamId, statusByPlayerId, markedAtByPlayerId: {} },
          match.id,
        ),
      ),
    );
    expect(absentIds).toEqual(['u16-4']);
  });

  it('is unchanged by an edit of the line-up after kick-off', () => {
    updateRecord(match.store, 'matches', match.id, { lineup: ['u16-16'] });
    expect(match.live.onPitchIds).toHaveLength(11);
  });

  it('keeps a deleted player on the pitch until replaced', () => {
    deleteRecord(match.store, 'players', 'u16-4');
    expect(match.live.onPitchIds).toContain('u16-4');
  });
});
