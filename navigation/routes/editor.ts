import { SidelineBoardScreen } from '../../screens/editor/SidelineBoardScreen';
import { TacticEditorScreen } from '../../screens/editor/TacticEditorScreen';
import { TacticPresenterScreen } from '../../screens/editor/TacticPresenterScreen';
import type { SidelineLineup } from '../../state/editor/sidelineSession';
import type { ScreenMap } from '../ScreenMap';

export type EditorRoutes = {
  TacticEditor: { tacticId: string };
  TacticPresenter: { tacticId: string };
  SidelineBoard: SidelineLineup;
};

export const editorScreens: ScreenMap<EditorRoutes> = {
  TacticEditor: TacticEditorScreen,
  TacticPresenter: TacticPresenterScreen,
  SidelineBoard: SidelineBoardScreen,
};
