import { SyncStatusScreen } from '../../screens/sync/SyncStatusScreen';
import type { ScreenMap } from '../ScreenMap';

export type SyncRoutes = { SyncStatus: undefined };

export const syncScreens: ScreenMap<SyncRoutes> = { SyncStatus: SyncStatusScreen };
