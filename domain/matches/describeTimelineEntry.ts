import type { TFunction } from 'i18next';

import type { Player } from '../../schemas/collections';
import { getShortName } from '../teams/playerNames';
import type { TimelineEntry } from './buildTimeline';
import { formatMinute, type PeriodFormat } from './matchTime';
import { getBreakName, getPeriodName } from './periodNames';

export type DescriptionContext = {
  readonly t: TFunction;
  readonly players: ReadonlyMap<string, Pick<Player, 'firstName' | 'lastName'>>;
  /** The match itself fits this type. */
  readonly format: PeriodFormat;
};

export type EntryDescription = {
  /** "58′" or "–". Empty for the limits of periods and for shoot-out kicks. */
  readonly minute: string;
  /** What happened: "Goal". */
  readonly title: string;
  /** Who took part: "Moreau, assist Ito". May be empty. */
  readonly detail: string;
};

type DescribedEntry = Pick<TimelineEntry, 'kind' | 'stat'>;

function describeEvent(
  { kind, stat }: DescribedEntry,
  { t, players, format }: DescriptionContext,
): Partial<EntryDescription> & { readonly title: string } {
  function getName(playerId: string | null): string {
    if (playerId === null) return '';
    const player = players.get(playerId);
    return player ? getShortName(player) : t('scorebook.formerPlayer');
  }
  const name = getName(stat.playerId);

  switch (kind) {
    case 'periodStart':
      if (stat.period === 1) return { minute: '', title: t('scorebook.periods.kickOff') };
      return { minute: '', title: getPeriodName(stat.period ?? 1, format, t) };
    case 'periodEnd':
      return { minute: '', title: getBreakName(stat.period ?? 1, format, t) };
    case 'goal': {
      const title = t('scorebook.events.goal');
      if (stat.isOwnGoal) return { title, detail: t('scorebook.details.theirOwnGoal') };
      const scorer = name || t('scorebook.details.unknownScorer');
      const assist = getName(stat.assistPlayerId);
      return { title, detail: assist ? t('scorebook.details.assist', { scorer, assist }) : scorer };
    }
    case 'goalAgainst': {
      const title = t('scorebook.events.goalAgainst');
      if (!stat.isOwnGoal) return { title };
      const detail = name
        ? t('scorebook.details.ownGoalBy', { name })
        : t('scorebook.details.ownGoal');
      return { title, detail };
    }
    case 'substitution': {
      const title = t('scorebook.events.substitution');
      const incoming = getName(stat.incomingPlayerId);
      if (!incoming) return { title, detail: t('scorebook.details.off', { name }) };
      if (!name) return { title, detail: t('scorebook.details.on', { name: incoming }) };
      return { title, detail: t('scorebook.details.swap', { incoming, outgoing: name }) };
    }
    case 'shootoutKick':
    case 'shootoutKickAgainst': {
      const outcome = stat.isScored ? 'scored' : 'missed';
      return { minute: '', title: t(`scorebook.kicks.${kind}.${outcome}`), detail: name };
    }
    default:
      return { title: t(`scorebook.events.${kind}`), detail: name };
  }
}

export function describeTimelineEntry(
  entry: DescribedEntry,
  context: DescriptionContext,
): EntryDescription {
  const minute = formatMinute(entry.stat, context.format);
  return { minute, detail: '', ...describeEvent(entry, context) };
}
