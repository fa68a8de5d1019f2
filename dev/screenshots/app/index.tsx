import { createNavigationContainerRef } from '@react-navigation/native';
import { registerRootComponent } from 'expo';
import { useEffect, useState, type ReactElement } from 'react';

import { useAppFonts } from '../../../hooks/useAppFonts';
import { AppRoot } from '../../../navigation/AppRoot';
import type { RootRoutes } from '../../../navigation/routes';
import { startBackgroundTasks } from '../../../state/launchApp';
import { textDateInput } from '../../standIns/TextDatePicker';
import { createTestStore, type TestStore } from '../../testing/createTestStore';
import { SCENES } from '../scenes';

const navigationRef = createNavigationContainerRef<RootRoutes>();
const sceneName = new URLSearchParams(location.search).get('scene');
const scene = SCENES.find(({ name }) => name === sceneName);

async function prepareStore(): Promise<TestStore> {
  const store = await createTestStore({
    isOnline: true,
    dateInput: textDateInput,
    ...scene?.store,
  });
  await scene?.prepare?.(store);
  startBackgroundTasks(store);
  return store;
}

/** Renders the scene that the URL names, on in-memory services. */
function SceneApp(): ReactElement | null {
  const hasFonts = useAppFonts();
  const [store, setStore] = useState<TestStore | null>(null);
  useEffect(() => void prepareStore().then(setStore), []);
  useEffect(() => {
    if (!store || !hasFonts) return;
    const timer = setInterval(() => {
      if (store.getState().launchStatus === 'ready' && !navigationRef.isReady()) return;
      clearInterval(timer);
      for (const payload of scene?.routes ?? [])
        navigationRef.dispatch({ type: 'NAVIGATE', payload });
      document.body.dataset.scene = 'ready';
    }, 20);
  }, [store, hasFonts]);
  return store && hasFonts ? <AppRoot store={store} navigationRef={navigationRef} /> : null;
}

registerRootComponent(SceneApp);
