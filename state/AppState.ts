import type { i18n } from 'i18next';
import type { StoreApi } from 'zustand/vanilla';

import type { DateFormatter } from '../domain/dates/createDateFormatter';
import type { StarterDrillCatalog } from '../domain/starterDrills/starterDrillCatalog';
import type { RecordRepository } from '../repositories/records/RecordRepository';
import type { WorkspaceSnapshot } from '../repositories/records/workspaceSnapshot';
import type { Account } from '../schemas/account';
import type { AppServices } from '../services/AppServices';
import type { SubscriptionState } from './subscription/subscriptionState';
import type { SyncState } from './sync/syncState';

export type OpenWorkspace = {
  readonly userId: string;
  readonly workspaceId: string;
  readonly repository: RecordRepository;
};

/** The inherited snapshot is that of openWorkspace, and is empty while none is open. */
export type AppState = WorkspaceSnapshot & {
  readonly launchStatus: 'loading' | 'ready' | 'failed' | 'updateRequired';
  readonly deviceId: string;
  readonly isOnline: boolean;
  readonly account: Account | null;
  readonly openWorkspace: OpenWorkspace | null;
  /** Builds the catalog on the first call, so that launch does not. */
  readonly getStarterDrills: () => StarterDrillCatalog;
  readonly sync: SyncState;
  readonly subscription: SubscriptionState;
};

/** Actions are plain functions that take this as their first parameter. */
export type AppStore = StoreApi<AppState> & {
  readonly services: AppServices;
  readonly i18n: i18n;
  readonly dateFormatter: DateFormatter;
};
