import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useAppFonts } from './hooks/useAppFonts';
import { AppRoot } from './navigation/AppRoot';
import type { AppServices } from './services/AppServices';
import { createAppStore } from './state/createAppStore';
import { launchApp, startBackgroundTasks } from './state/launchApp';

void preventAutoHideAsync();

export function App({ services }: { readonly services: AppServices }): ReactElement | null {
  const [store] = useState(() => createAppStore(services));
  const hasFonts = useAppFonts();
  const hasLaunched = useStore(store, (state) => state.launchStatus !== 'loading');

  useEffect(() => {
    void launchApp(store);
    return startBackgroundTasks(store);
  }, [store]);

  useEffect(() => {
    if (hasFonts && hasLaunched) hideSplashScreen();
  }, [hasFonts, hasLaunched]);

  return hasFonts ? <AppRoot store={store} /> : null;
}
