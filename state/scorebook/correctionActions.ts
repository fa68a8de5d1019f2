import { pickBy } from 'es-toolkit/object';

import { AppError } from '../../domain/errors/AppError';
import type { EventFields } from '../../domain/matches/eventForm';
import { findStartersStat, isControlStat, type Starters } from '../../domain/matches/matchLog';
import type { DuplicatePair } from '../../domain/matches/repeatedEvents';
import { canWriteRecord } from '../../domain/permissions/permissions';
import type { MatchStat } from '../../schemas/collections';
import { selectActor } from '../account/accountSelectors';
import type { AppStore } from '../AppState';
import { writeOpenMatchStats, writeStats } from './writeStats';

/** Unlike recordEvent, accepts a sent-off player, because the event may precede the card. */
export function addMissedEvent(store: AppStore, matchId: string, fields: EventFields): void {
  writeOpenMatchStats(store, matchId, ({ addStat }) => addStat(fields));
}

/** Writes only the `fields` that differ from `stat`, so that later edits to the others survive. */
export function correctEvent(
  store: AppStore,
  stat: MatchStat,
  fields: Partial<Omit<EventFields, 'type'>>,
): void {
  writeOpenMatchStats(store, stat.matchId, ({ stats, transaction, takeRecordedAt }) => {
    if (!stats.some(({ id }) => id === stat.id))
      throw new AppError(`stats/${stat.id} is deleted`, 'common.errors.notFound');
    const { period, elapsedSeconds } = { ...stat, ...fields };
    const isMoved = period !== stat.period || elapsedSeconds !== stat.elapsedSeconds;
    // A new recordedAt exempts the new time from the limit of an earlier clock adjustment.
    transaction.update('stats', stat, {
      ...pickBy(fields, (value, name) => value !== stat[name]),
      ...(isMoved && { period, elapsedSeconds, recordedAt: takeRecordedAt() }),
    });
  });
}

export function removeEvent(store: AppStore, stat: MatchStat): void {
  writeOpenMatchStats(store, stat.matchId, ({ transaction }) => transaction.delete('stats', stat));
}

export function restoreEvent(store: AppStore, stat: MatchStat): void {
  writeOpenMatchStats(store, stat.matchId, ({ transaction }) => transaction.restore('stats', stat));
}

/**
 * Every device removes the same stat of the pair, so simultaneous taps never remove both. It accepts
 * a final match, because an offline device's stats can arrive after the end.
 */
export function removeDuplicate(store: AppStore, { redundant }: DuplicatePair): void {
  writeStats(store, redundant.matchId, ({ transaction }) => transaction.delete('stats', redundant));
}

export function correctStarters(store: AppStore, matchId: string, starters: Starters): void {
  writeOpenMatchStats(store, matchId, ({ stats, transaction }) => {
    const stat = findStartersStat(stats);
    if (!stat) return;
    const { lineup, bench, goalkeeperId } = starters;
    transaction.update('stats', stat, { lineup: [...lineup], bench: [...bench], goalkeeperId });
  });
}

/** Moves the end of a period, and with it the events of the break that the user may write. */
export function correctPeriodEnd(store: AppStore, end: MatchStat, elapsedSeconds: number): void {
  const actor = selectActor(store.getState());
  const isAtEnd = (stat: MatchStat): boolean =>
    stat.type === 'periodEnd' ||
    (!isControlStat(stat) && stat.elapsedSeconds === end.elapsedSeconds);
  writeOpenMatchStats(store, end.matchId, ({ stats, transaction }) => {
    for (const stat of stats) {
      if (stat.period === end.period && isAtEnd(stat) && canWriteRecord(actor, 'stats', stat))
        transaction.update('stats', stat, { elapsedSeconds });
    }
  });
}
