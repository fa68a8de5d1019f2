import { createNavigationContainerRef } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import { delay } from 'es-toolkit/promise';
import { useEffect, type ReactElement } from 'react';

import { AppRoot } from '../../navigation/AppRoot';
import type { RootRoutes } from '../../navigation/routes';
import type { AppStore } from '../../state/AppState';
import { createAppStore } from '../../state/createAppStore';
import { launchApp, startBackgroundTasks } from '../../state/launchApp';
import { textDateInput } from '../standIns/TextDatePicker';
import { createTestStore, type TestStore, type TestStoreOptions } from './createTestStore';

type NavigationRef = ReturnType<typeof createNavigationContainerRef<RootRoutes>>;

export type RenderedApp<Store extends AppStore = TestStore> = {
  readonly store: Store;
  readonly services: Store['services'];
  navigate<Name extends keyof RootRoutes>(name: Name, params?: RootRoutes[Name]): Promise<void>;
  getRouteName(): string | undefined;
  /** Kills the app, and launches a new store on the same services and storage. */
  relaunch(): Promise<RenderedApp<Store>>;
};

function RunningApp({
  store,
  navigationRef,
}: {
  readonly store: AppStore;
  readonly navigationRef: NavigationRef;
}): ReactElement {
  useEffect(() => startBackgroundTasks(store), [store]);
  return <AppRoot store={store} navigationRef={navigationRef} />;
}

/** Lets resolved promises and the renders that follow from them complete. */
export function flushUpdates(): Promise<void> {
  return act(async () => {});
}

/** The tab view and lists set state from a timer shortly after they mount. */
const MOUNT_TIMER_MS = 40;

export function waitForMountTimers(): Promise<void> {
  return act(() => delay(MOUNT_TIMER_MS));
}

export async function renderStore<Store extends AppStore>(
  store: Store,
): Promise<RenderedApp<Store>> {
  const navigationRef = createNavigationContainerRef<RootRoutes>();
  const { unmount } = render(<RunningApp store={store} navigationRef={navigationRef} />);
  await flushUpdates();
  await waitForMountTimers();
  return {
    store,
    services: store.services,
    async navigate(name, params) {
      await act(async () =>
        navigationRef.dispatch({ type: 'NAVIGATE', payload: { name, params } }),
      );
      await waitForMountTimers();
    },
    getRouteName: () => navigationRef.getCurrentRoute()?.name,
    async relaunch() {
      await flushUpdates();
      unmount();
      const relaunchedStore = createAppStore(store.services) as Store;
      await launchApp(relaunchedStore);
      return renderStore(relaunchedStore);
    },
  };
}

/** Renders the whole app on stand-in services. */
export async function renderApp(options: TestStoreOptions = {}): Promise<RenderedApp> {
  return renderStore(await createTestStore({ dateInput: textDateInput, ...options }));
}
