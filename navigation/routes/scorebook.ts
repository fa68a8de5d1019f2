import { MatchTimelineScreen } from '../../screens/scorebook/MatchTimelineScreen';
import { ResultFormScreen } from '../../screens/scorebook/ResultFormScreen';
import { ScorebookScreen } from '../../screens/scorebook/ScorebookScreen';
import type { ScreenMap } from '../ScreenMap';

export type ScorebookRoutes = {
  Scorebook: { matchId: string };
  MatchTimeline: { matchId: string };
  ResultForm: { matchId: string };
};

export const scorebookScreens: ScreenMap<ScorebookRoutes> = {
  Scorebook: ScorebookScreen,
  MatchTimeline: MatchTimelineScreen,
  ResultForm: ResultFormScreen,
};
