import type { MatchStat } from '../../schemas/collections';
import type { Score } from '../../schemas/matchSummary';
import type { StatType } from '../../schemas/stats';
import { getMatchStatistics, isControlStat } from './matchLog';
import { orderStats } from './orderStats';

type HiddenType = 'clockPause' | 'clockResume' | 'clockAdjustment' | 'matchEnd' | 'matchReopen';
/** 'secondYellow' is the computed red card. Its `stat` is the yellow card that caused it. */
export type TimelineKind = Exclude<StatType, HiddenType> | 'secondYellow';

export type TimelineEntry = {
  readonly key: string;
  readonly kind: TimelineKind;
  readonly stat: MatchStat;
  /** The score after this entry. */
  readonly score: Score;
  /** The further substitutions that mergeSubstitutions put in this entry. */
  readonly mergedStats?: readonly MatchStat[];
};

const MINOR_KINDS: readonly TimelineKind[] = ['shot', 'shotOnTarget', 'save', 'tackle', 'foul'];

/** True for goals, cards, changes of player, shoot-out kicks and the limits of periods. */
export function isKeyEntry({ kind }: TimelineEntry): boolean {
  return !MINOR_KINDS.includes(kind);
}

/** Lists the events in match order, with one start and one end per period. */
export function buildTimeline(stats: readonly MatchStat[]): TimelineEntry[] {
  const { secondYellowIds } = getMatchStatistics(stats);
  const entries = new Map<string, TimelineEntry>();
  let score: Score = { goalsFor: 0, goalsAgainst: 0 };
  for (const stat of orderStats(stats)) {
    const isPeriodLimit = stat.type === 'periodStart' || stat.type === 'periodEnd';
    if (isControlStat(stat) && !isPeriodLimit) continue;
    if (stat.type === 'goal') score = { ...score, goalsFor: score.goalsFor + 1 };
    if (stat.type === 'goalAgainst') score = { ...score, goalsAgainst: score.goalsAgainst + 1 };

    const key = isPeriodLimit ? `${stat.type}/${stat.period}` : stat.id;
    if (!entries.has(key)) entries.set(key, { key, kind: stat.type as TimelineKind, stat, score });
    if (secondYellowIds.has(stat.id)) {
      const redCardKey = `secondYellow/${stat.id}`;
      entries.set(redCardKey, { key: redCardKey, kind: 'secondYellow', stat, score });
    }
  }
  return [...entries.values()];
}

/** Joins consecutive substitutions that were made at the same clock reading. */
export function mergeSubstitutions(entries: readonly TimelineEntry[]): TimelineEntry[] {
  const mergedEntries: TimelineEntry[] = [];
  for (const entry of entries) {
    const previous = mergedEntries.at(-1);
    const isSimultaneous =
      previous?.kind === 'substitution' &&
      entry.kind === 'substitution' &&
      previous.stat.period === entry.stat.period &&
      previous.stat.elapsedSeconds === entry.stat.elapsedSeconds;
    if (isSimultaneous) {
      const mergedStats = [...(previous.mergedStats ?? []), entry.stat];
      mergedEntries[mergedEntries.length - 1] = { ...previous, mergedStats };
    } else {
      mergedEntries.push(entry);
    }
  }
  return mergedEntries;
}
