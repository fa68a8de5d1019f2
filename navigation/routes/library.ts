import { TrashScreen } from '../../screens/library/TrashScreen';
import type { ScreenMap } from '../ScreenMap';

export type LibraryRoutes = {
  Trash: undefined;
  StarterDrills: undefined;
  TacticPreview: { tacticId: string };
};

export const libraryScreens: Partial<ScreenMap<LibraryRoutes>> = { Trash: TrashScreen };
