import { range } from 'es-toolkit/math';

import { AppError } from '../../domain/errors/AppError';
import { toLineupFields } from '../../domain/lineups/lineup';
import type { MatchResult } from '../../schemas/matchResult';
import type { StatType } from '../../schemas/stats';
import type { AppStore } from '../AppState';
import { selectLineup } from '../matches/lineupSelectors';
import { writeOpenMatchStats, UNTIMED, type StatDraft } from './writeStats';

const RESULT_TYPES: readonly StatType[] = [
  'goal',
  'goalAgainst',
  'shootoutKick',
  'shootoutKickAgainst',
];

function repeatDraft(count: number, draft: StatDraft): StatDraft[] {
  return range(count).map(() => draft);
}

/** Makes a match that was not scored live final, replacing any result entered before. */
export function enterResult(store: AppStore, matchId: string, result: MatchResult): void {
  writeOpenMatchStats(store, matchId, ({ match, stats, clock, transaction, addStat }) => {
    if (clock.phase !== 'notStarted')
      throw new AppError(`Match ${matchId} has timed stats`, 'scorebook.result.scoredLive');
    const previousStats = stats.filter(({ type }) => RESULT_TYPES.includes(type));
    for (const stat of previousStats) transaction.delete('stats', stat);

    const ownGoals = previousStats.filter((stat) => stat.type === 'goalAgainst' && stat.isOwnGoal);
    const { lineup, bench, goalkeeperId } = toLineupFields(selectLineup(store.getState(), match));
    const drafts: StatDraft[] = [
      ...result.goals.map((goal): StatDraft => ({ type: 'goal', ...goal })),
      ...range(result.goalsAgainst).map((index): StatDraft => ({
        type: 'goalAgainst',
        isOwnGoal: index < ownGoals.length,
        playerId: ownGoals[index]?.playerId ?? null,
      })),
      ...repeatDraft(result.shootout?.goalsFor ?? 0, { type: 'shootoutKick', isScored: true }),
      ...repeatDraft(result.shootout?.goalsAgainst ?? 0, {
        type: 'shootoutKickAgainst',
        isScored: true,
      }),
      { type: 'matchEnd', lineup, bench, goalkeeperId },
    ];
    for (const draft of drafts) addStat({ ...draft, ...UNTIMED });
  });
}
