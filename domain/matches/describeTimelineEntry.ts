import type { TFunction } from 'i18next';

import type { MatchStat, Player } from '../../schemas/collections';
import { getShortName } from '../teams/playerNames';
import type { TimelineEntry, TimelineKind } from './buildTimeline';
import { formatMinute, type PeriodFormat } from './matchTime';
import { getBreakName, getPeriodName } from './periodNames';
import type { Substitution } from './substitutions';

type NamedPlayer = Pick<Player, 'firstName' | 'lastName'>;

type DescriptionContext = {
  readonly t: TFunction;
  readonly players: ReadonlyMap<string, NamedPlayer>;
  /** The match itself fits this type. */
  readonly format: PeriodFormat;
};

type EntryDescription = {
  /** "58′" or "–". Empty for the limits of periods and for shoot-out kicks. */
  readonly minute: string;
  /** What happened: "Goal". */
  readonly title: string;
  /** Who took part: "Moreau, assist Ito". May be empty. */
  readonly detail: string;
};

type DescribedEntry = Pick<TimelineEntry, 'kind' | 'stat' | 'mergedStats'>;

/** `player` is undefined for a player who was deleted after the match. */
export function getPlayerName(player: NamedPlayer | undefined, t: TFunction): string {
  return player ? getShortName(player) : t('scorebook.formerPlayer');
}

export function describeSubstitution(
  { playerId, incomingPlayerId }: Substitution,
  { t, players }: Pick<DescriptionContext, 't' | 'players'>,
): string {
  const [outgoing = '', incoming = ''] = [playerId, incomingPlayerId].map((id) =>
    id === null ? '' : getPlayerName(players.get(id), t),
  );
  if (!incoming) return t('scorebook.details.off', { name: outgoing });
  if (!outgoing) return t('scorebook.details.on', { name: incoming });
  return t('scorebook.details.swap', { incoming, outgoing });
}

function describeEvent(
  { kind, stat, mergedStats = [] }: DescribedEntry,
  { t, players, format }: DescriptionContext,
): Partial<EntryDescription> & { readonly title: string } {
  const getName = (playerId: string | null): string =>
    playerId === null ? '' : getPlayerName(players.get(playerId), t);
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
    case 'substitution':
      return {
        title:
          mergedStats.length > 0
            ? t('scorebook.lastEvent.substitutions', { count: mergedStats.length + 1 })
            : t('scorebook.events.substitution'),
        detail: [stat, ...mergedStats]
          .map((change) => describeSubstitution(change, { t, players }))
          .join(' · '),
      };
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

/** Describes an event in one line: "58′ Goal · Moreau". `stat` must not be a control stat. */
export function formatEvent(stat: MatchStat, context: DescriptionContext): string {
  const entry = { kind: stat.type as TimelineKind, stat };
  const { minute, title, detail } = describeTimelineEntry(entry, context);
  const heading = stat.period === null ? title : `${minute} ${title}`;
  return detail ? `${heading} · ${detail}` : heading;
}
