import { canAccessTeam, canManageTeam } from '../../../domain/permissions/permissions';
import { useAppState } from '../../../hooks/useAppStore';
import type { Match, ScheduleEvent, Team } from '../../../schemas/collections';
import { selectActor } from '../../../state/account/accountSelectors';

export type MatchContext = {
  readonly match: Match;
  readonly event: ScheduleEvent;
  readonly team: Team;
  readonly canManage: boolean;
};

/** Returns null when the match, its event or its team is deleted or closed to the user. */
export function useMatchContext(matchId: string): MatchContext | null {
  const actor = useAppState(selectActor);
  const match = useAppState((state) => state.records.matches.get(matchId));
  const event = useAppState((state) => state.records.events.get(matchId));
  const team = useAppState((state) => state.records.teams.get(match?.teamId ?? ''));
  if (!match || !event || !team || !canAccessTeam(actor, team.id)) return null;
  return { match, event, team, canManage: canManageTeam(actor, team.id) };
}
