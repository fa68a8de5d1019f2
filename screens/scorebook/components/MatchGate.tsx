import type { ComponentType, ReactElement } from 'react';

import { LoadingState } from '../../../components/ui/EmptyState';
import { MissingRecordScreen } from '../../../components/ui/MissingRecordScreen';
import { BackHeader } from '../../../components/ui/ScreenHeader';
import { ScreenLayout } from '../../../components/ui/ScreenLayout';
import { canAccessTeam } from '../../../domain/permissions/permissions';
import { useAppState } from '../../../hooks/useAppStore';
import { useLiveMatchSync } from '../../../hooks/useLiveMatchSync';
import { useMatchStats } from '../../../hooks/useMatchStats';
import type { Match } from '../../../schemas/collections';
import { selectActor } from '../../../state/account/accountSelectors';

type MatchGateProps = {
  readonly matchId: string;
  /** Unless memoized, it renders on every change to the stats. */
  readonly Content: ComponentType<{ readonly match: Match }>;
};

/** Renders Content once the match exists and its stats are loaded, and keeps them in sync. */
export function MatchGate({ matchId, Content }: MatchGateProps): ReactElement {
  const stats = useMatchStats(matchId);
  const actor = useAppState(selectActor);
  const match = useAppState((state) => state.records.matches.get(matchId));
  const isFinal = useAppState((state) => state.matchSummaries.get(matchId)?.status === 'final');
  useLiveMatchSync(match && !isFinal ? matchId : null);
  if (!match || !canAccessTeam(actor, match.teamId)) return <MissingRecordScreen />;
  if (!stats) {
    return (
      <ScreenLayout header={<BackHeader />}>
        <LoadingState />
      </ScreenLayout>
    );
  }
  return <Content key={matchId} match={match} />;
}
