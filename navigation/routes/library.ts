import type { ScreenMap } from '../ScreenMap';

export type LibraryRoutes = { Trash: undefined };

export const libraryScreens: Partial<ScreenMap<LibraryRoutes>> = {};
