import type { ScreenMap } from '../ScreenMap';

export type EditorRoutes = {
  TacticEditor: { tacticId: string };
  TacticPresenter: { tacticId: string };
  SidelineBoard: {
    teamId: string;
    playerIds: readonly string[];
    goalkeeperId: string | null;
    matchId: string;
  };
};

export const editorScreens: Partial<ScreenMap<EditorRoutes>> = {};
