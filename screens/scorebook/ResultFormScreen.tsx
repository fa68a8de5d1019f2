import type { ReactElement } from 'react';

import { MatchGate } from './components/MatchGate';
import { ResultView } from './components/ResultView';

export function ResultFormScreen({ route }: ScreenProps<'ResultForm'>): ReactElement {
  return <MatchGate matchId={route.params.matchId} Content={ResultView} />;
}
