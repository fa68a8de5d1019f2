import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { AppState, AppStore } from '../state/AppState';

export const AppStoreContext = createContext<AppStore | null>(null);

export function useAppStore(): AppStore {
  const store = use(AppStoreContext);
  if (!store) throw new Error('AppStoreContext has no provider');
  return store;
}

/** `selector` must return a stable value: build arrays and objects with createSelector. */
export function useAppState<Value>(selector: (state: AppState) => Value): Value {
  return useStore(useAppStore(), selector);
}
