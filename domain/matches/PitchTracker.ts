import type { PlayerStatistics } from '../../schemas/matchSummary';

/** Follows who is on the pitch and in goal while a match is replayed, and credits their time. */
export class PitchTracker {
  readonly onPitchIds: Set<string>;
  /** The players who came on and had not started. */
  readonly substituteIds = new Set<string>();
  /** The players who went off and whose position is still vacant. */
  readonly withdrawnIds = new Set<string>();
  readonly sentOffIds = new Set<string>();
  /** Clock time since kick-off, over all periods. */
  matchSeconds = 0;

  private creditedSeconds = 0;

  constructor(
    private readonly starterIds: readonly string[],
    /** Keeps the role while off the pitch, until another player takes over. */
    private appointedGoalkeeperId: string | null,
    private readonly getStatistics: (playerId: string) => PlayerStatistics,
  ) {
    this.onPitchIds = new Set(starterIds);
  }

  get goalkeeperId(): string | null {
    const playerId = this.appointedGoalkeeperId;
    return playerId !== null && this.onPitchIds.has(playerId) ? playerId : null;
  }

  /** Adds the time since the previous call to the players on the pitch. */
  creditPlayingTime(): void {
    const seconds = this.matchSeconds - this.creditedSeconds;
    this.creditedSeconds = this.matchSeconds;
    for (const playerId of this.onPitchIds) this.getStatistics(playerId).secondsPlayed += seconds;
    if (this.goalkeeperId !== null) this.getStatistics(this.goalkeeperId).secondsInGoal += seconds;
  }

  /** Repeating a substitution changes nothing, so two devices may both record it. */
  substitutePlayer(outgoingId: string | null, incomingId: string | null): void {
    this.creditPlayingTime();
    const isGoalkeeperLeaving = outgoingId !== null && outgoingId === this.goalkeeperId;
    const hasLeft = outgoingId !== null && this.onPitchIds.delete(outgoingId);
    if (incomingId === null || this.sentOffIds.has(incomingId)) {
      if (hasLeft) this.withdrawnIds.add(outgoingId);
      return;
    }
    if (!hasLeft && !this.onPitchIds.has(incomingId)) this.fillVacancy(incomingId);
    this.onPitchIds.add(incomingId);
    this.withdrawnIds.delete(incomingId);
    if (!this.starterIds.includes(incomingId)) this.substituteIds.add(incomingId);
    if (isGoalkeeperLeaving) this.appointedGoalkeeperId = incomingId;
  }

  appointGoalkeeper(playerId: string | null): void {
    this.creditPlayingTime();
    this.appointedGoalkeeperId = playerId;
  }

  /** Returns false when playerId has already been sent off. */
  sendOffPlayer(playerId: string): boolean {
    if (this.sentOffIds.has(playerId)) return false;
    this.creditPlayingTime();
    this.sentOffIds.add(playerId);
    this.onPitchIds.delete(playerId);
    return true;
  }

  /** A substitution may be recorded in two steps, in which another player fills the vacancy. */
  private fillVacancy(incomingId: string): void {
    const [withdrawnId] = this.withdrawnIds;
    if (withdrawnId && !this.withdrawnIds.has(incomingId)) this.withdrawnIds.delete(withdrawnId);
  }
}
