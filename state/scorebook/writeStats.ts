import { AppError } from '../../domain/errors/AppError';
import { computeClock, readClock, type MatchClock } from '../../domain/matches/matchClock';
import { getMatchStatus } from '../../domain/matches/matchLog';
import type { FieldsOf, Match, MatchStat } from '../../schemas/collections';
import type { AppStore } from '../AppState';
import type { RecordTransaction } from '../records/RecordTransaction';
import { writeRecords } from '../records/writeRecords';

export type StatDraft = Pick<FieldsOf<'stats'>, 'type'> &
  Partial<Omit<FieldsOf<'stats'>, 'teamId' | 'matchId'>>;

const DEFAULT_STAT_FIELDS = {
  playerId: null,
  assistPlayerId: null,
  incomingPlayerId: null,
  isOwnGoal: false,
  isScored: false,
  groupId: null,
  lineup: null,
  bench: null,
  goalkeeperId: null,
} as const;

export const UNTIMED = { period: null, elapsedSeconds: null } as const;

type StatWriter = {
  readonly match: Match;
  /** The stats and the clock as they were before this write. */
  readonly stats: readonly MatchStat[];
  readonly clock: MatchClock;
  readonly transaction: RecordTransaction;
  /** Returns a recordedAt later than that of every known stat. */
  readonly takeRecordedAt: () => number;
  /** Creates a stat. Its time defaults to the clock's reading, and is null before kick-off. */
  readonly addStat: (draft: StatDraft) => MatchStat;
};

/** Edits the stats of a match of any status in one transaction. The stats must be loaded. */
export function writeStats<Result>(
  store: AppStore,
  matchId: string,
  applyEdits: (writer: StatWriter) => Result,
): Result {
  const { records, statsByMatchId } = store.getState();
  const match = records.matches.get(matchId);
  const stats = statsByMatchId.get(matchId);
  if (!match) throw new AppError(`matches/${matchId} does not exist`, 'common.errors.notFound');
  if (!stats) throw new Error(`Stats of matchId "${matchId}" are not loaded`);

  const now = store.services.clock.getTime();
  const clock = computeClock(stats);
  const time =
    clock.period === 0 ? UNTIMED : { period: clock.period, elapsedSeconds: readClock(clock, now) };
  let lastRecordedAt = stats.reduce((latest, stat) => Math.max(latest, stat.recordedAt), now - 1);
  const takeRecordedAt = (): number => (lastRecordedAt += 1);

  return writeRecords(store, (transaction) => {
    const addStat = (draft: StatDraft): MatchStat =>
      transaction.create('stats', {
        ...DEFAULT_STAT_FIELDS,
        ...time,
        teamId: match.teamId,
        matchId,
        recordedAt: takeRecordedAt(),
        ...draft,
      });
    return applyEdits({ match, stats, clock, transaction, takeRecordedAt, addStat });
  });
}

/** Like writeStats, but refuses a final match. */
export function writeOpenMatchStats<Result>(
  store: AppStore,
  matchId: string,
  applyEdits: (writer: StatWriter) => Result,
): Result {
  return writeStats(store, matchId, (writer) => {
    if (getMatchStatus(writer.stats) === 'final')
      throw new AppError(`Match ${matchId} is final`, 'scorebook.errors.matchIsFinal');
    return applyEdits(writer);
  });
}
