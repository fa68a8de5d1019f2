import { StarterDrillsScreen } from '../../screens/library/StarterDrillsScreen';
import { TacticPreviewScreen } from '../../screens/library/TacticPreviewScreen';
import { TrashScreen } from '../../screens/library/TrashScreen';
import type { ScreenMap } from '../ScreenMap';

export type LibraryRoutes = {
  Trash: undefined;
  StarterDrills: undefined;
  TacticPreview: { tacticId: string };
};

export const libraryScreens: ScreenMap<LibraryRoutes> = {
  Trash: TrashScreen,
  StarterDrills: StarterDrillsScreen,
  TacticPreview: TacticPreviewScreen,
};
