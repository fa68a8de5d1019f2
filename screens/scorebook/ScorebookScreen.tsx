import { memo, type ReactElement } from 'react';

import type { Match } from '../../schemas/collections';
import { KickOffView } from './components/KickOffView';
import { LiveScorebook } from './components/LiveScorebook';
import { MatchGate } from './components/MatchGate';
import { ResultView } from './components/ResultView';
import { useLiveMatch } from './hooks/useLiveMatch';

const Scorebook = memo(function Scorebook({ match }: { readonly match: Match }): ReactElement {
  const { isScheduled, hasKickedOff } = useLiveMatch(match, ({ status, clock }) => ({
    isScheduled: status === 'scheduled',
    hasKickedOff: clock.phase !== 'notStarted',
  }));
  if (hasKickedOff) return <LiveScorebook match={match} />;
  return isScheduled ? <KickOffView match={match} /> : <ResultView match={match} />;
});

export function ScorebookScreen({ route }: ScreenProps<'Scorebook'>): ReactElement {
  return <MatchGate matchId={route.params.matchId} Content={Scorebook} />;
}
