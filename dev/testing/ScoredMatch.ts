import { buildTimeline } from '../../domain/matches/buildTimeline';
import { describeTimelineEntry } from '../../domain/matches/describeTimelineEntry';
import type { LiveMatch } from '../../domain/matches/liveMatch';
import { readClock } from '../../domain/matches/matchClock';
import { formatClock } from '../../domain/matches/matchTime';
import { sumStatistics } from '../../domain/matches/playerStatistics';
import type { Match, MatchStat } from '../../schemas/collections';
import type { PlayerStatistics } from '../../schemas/matchSummary';
import type { StatType } from '../../schemas/stats';
import { loadMatchStats } from '../../state/records/writeRecords';
import { startMatch } from '../../state/scorebook/clockActions';
import { recordEvent, substitutePlayers } from '../../state/scorebook/eventActions';
import { selectLiveMatch, selectProposedStarters } from '../../state/scorebook/scorebookSelectors';
import type { StatDraft } from '../../state/scorebook/writeStats';
import { seedFixtures } from '../seed/seedFixtures';
import { MATCH_IDS } from '../seed/seedIds';
import { seedTeams } from '../seed/seedTeams';
import { createTestStore, type TestStore } from './createTestStore';

export function seedSchedule(store: TestStore): void {
  seedTeams(store);
  seedFixtures(store);
}

/** Scores the next U16 match on one device. Players are named by shirt number. */
export class ScoredMatch {
  readonly id = MATCH_IDS.u16Next;

  private constructor(readonly store: TestStore) {}

  /** Without `store`, creates one that holds the sample teams and fixtures. */
  static async open(store?: TestStore): Promise<ScoredMatch> {
    const match = new ScoredMatch(store ?? (await createTestStore({ seed: seedSchedule })));
    await loadMatchStats(match.store, match.id);
    return match;
  }

  static async kickOff(store?: TestStore): Promise<ScoredMatch> {
    const match = await ScoredMatch.open(store);
    const starters = selectProposedStarters(match.store.getState(), match.record);
    startMatch(match.store, match.id, starters);
    return match;
  }

  get record(): Match {
    return this.store.getState().records.matches.get(this.id) as Match;
  }

  get live(): LiveMatch {
    return selectLiveMatch(this.store.getState(), this.record);
  }

  get elapsedSeconds(): number {
    return readClock(this.live.clock, this.store.services.clock.getTime());
  }

  get clockText(): string {
    const { period } = this.live.clock;
    return formatClock({ period, elapsedSeconds: this.elapsedSeconds }, this.record);
  }

  advanceTime(minutes: number, seconds = 0): void {
    this.store.services.clock.advance((minutes * 60 + seconds) * 1000);
  }

  recordEvent(
    type: StatType,
    number: number | null = null,
    fields?: Partial<StatDraft>,
  ): MatchStat {
    return recordEvent(this.store, this.id, { type, playerId: toPlayerId(number), ...fields });
  }

  substitutePlayer(outgoingNumber: number | null, incomingNumber: number | null): void {
    substitutePlayers(this.store, this.id, [
      { playerId: toPlayerId(outgoingNumber), incomingPlayerId: toPlayerId(incomingNumber) },
    ]);
  }

  getStatistics(number: number): PlayerStatistics {
    return sumStatistics([this.live.statistics.statisticsByPlayerId[`u16-${number}`] ?? {}]);
  }

  /** Returns one line per entry: "24′ Yellow card Nguyen". */
  describeTimeline(): string[] {
    const { players } = this.store.getState().records;
    const context = { t: this.store.i18n.t, players, format: this.record };
    return buildTimeline(this.live.stats).map((entry) => {
      const { minute, title, detail } = describeTimelineEntry(entry, context);
      return `${minute} ${title} ${detail}`.trim();
    });
  }
}

function toPlayerId(number: number | null): string | null {
  return number === null ? null : `u16-${number}`;
}
