import type { ScreenMap } from '../ScreenMap';

export type SyncRoutes = { SyncStatus: undefined };

export const syncScreens: Partial<ScreenMap<SyncRoutes>> = {};
