import { findRevertibleStats, isPeriodOpen } from '../../domain/matches/matchClock';
import { getMatchStatus, type Starters } from '../../domain/matches/matchLog';
import type { AppStore } from '../AppState';
import { UNTIMED, writeOpenMatchStats, writeStats } from './writeStats';

/** After a shorter break play is assumed to have continued; after a longer one the clock pauses. */
const MAX_ACCIDENTAL_BREAK_MS = 3 * 60_000;

// Each action does nothing when the match is already in its target state, which a double tap or
// another device can cause.

export function startMatch(store: AppStore, matchId: string, starters: Starters): void {
  writeOpenMatchStats(store, matchId, ({ clock, addStat }) => {
    if (clock.phase !== 'notStarted') return;
    addStat({
      type: 'periodStart',
      period: 1,
      elapsedSeconds: 0,
      lineup: [...starters.lineup],
      bench: [...starters.bench],
      goalkeeperId: starters.goalkeeperId,
    });
  });
}

export function startNextPeriod(store: AppStore, matchId: string): void {
  writeOpenMatchStats(store, matchId, ({ clock, addStat }) => {
    if (clock.phase !== 'break') return;
    addStat({ type: 'periodStart', period: clock.period + 1, elapsedSeconds: 0 });
  });
}

export function pauseClock(store: AppStore, matchId: string): void {
  writeOpenMatchStats(store, matchId, ({ clock, addStat }) => {
    if (clock.phase === 'running') addStat({ type: 'clockPause' });
  });
}

export function resumeClock(store: AppStore, matchId: string): void {
  writeOpenMatchStats(store, matchId, ({ clock, addStat }) => {
    if (clock.phase === 'paused') addStat({ type: 'clockResume' });
  });
}

/** Sets the reading within the current period. */
export function adjustClock(store: AppStore, matchId: string, elapsedSeconds: number): void {
  writeOpenMatchStats(store, matchId, (writer) => {
    if (isPeriodOpen(writer.clock)) writer.addStat({ type: 'clockAdjustment', elapsedSeconds });
  });
}

/** elapsedSeconds defaults to the clock's reading. */
export function endPeriod(store: AppStore, matchId: string, elapsedSeconds?: number): void {
  writeOpenMatchStats(store, matchId, ({ clock, addStat }) => {
    if (!isPeriodOpen(clock)) return;
    addStat({ type: 'periodEnd', ...(elapsedSeconds !== undefined && { elapsedSeconds }) });
  });
}

/** Takes back the end of the current period, or its start while it has no event. */
export function revertPeriodChange(store: AppStore, matchId: string): void {
  writeOpenMatchStats(store, matchId, ({ stats, clock, transaction, addStat }) => {
    for (const stat of findRevertibleStats(stats, clock)) transaction.delete('stats', stat);
    const breakDuration = store.services.clock.getTime() - clock.referenceTime;
    if (clock.phase === 'break' && breakDuration > MAX_ACCIDENTAL_BREAK_MS)
      addStat({ type: 'clockPause' });
  });
}

/** Ends the current period, if one is open, and makes the match final. */
export function endMatch(store: AppStore, matchId: string): void {
  writeStats(store, matchId, (writer) => {
    if (getMatchStatus(writer.stats) === 'final') return;
    if (isPeriodOpen(writer.clock)) writer.addStat({ type: 'periodEnd' });
    writer.addStat({ type: 'matchEnd', ...UNTIMED });
  });
}

export function reopenMatch(store: AppStore, matchId: string): void {
  writeStats(store, matchId, ({ stats, addStat }) => {
    if (getMatchStatus(stats) === 'final') addStat({ type: 'matchReopen', ...UNTIMED });
  });
}
