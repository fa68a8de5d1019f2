import { once } from 'es-toolkit/function';
import { createStore } from 'zustand/vanilla';

import { createDateFormatter } from '../domain/dates/createDateFormatter';
import { buildStarterDrillCatalog } from '../domain/starterDrills/starterDrillCatalog';
import { createI18n } from '../locales/createI18n';
import { EMPTY_SNAPSHOT } from '../repositories/records/workspaceSnapshot';
import type { AppServices } from '../services/AppServices';
import type { AppState, AppStore } from './AppState';
import { INITIAL_SUBSCRIPTION_STATE } from './subscription/subscriptionState';
import { INITIAL_SYNC_STATE } from './sync/syncState';

export function createAppStore(services: AppServices): AppStore {
  const i18n = createI18n(services.region.locale);
  const store = createStore<AppState>(() => ({
    ...EMPTY_SNAPSHOT,
    launchStatus: 'loading',
    deviceId: '',
    isOnline: true,
    account: null,
    openWorkspace: null,
    getStarterDrills: once(() => buildStarterDrillCatalog(i18n.t)),
    sync: INITIAL_SYNC_STATE,
    subscription: INITIAL_SUBSCRIPTION_STATE,
  }));
  return {
    ...store,
    services,
    i18n,
    dateFormatter: createDateFormatter(services.region),
  };
}
