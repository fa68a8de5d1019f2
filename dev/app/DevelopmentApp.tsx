import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { App } from '../../App';
import { signInWithPassword } from '../../state/account/signIn';
import { createAppStore } from '../../state/createAppStore';
import { SAMPLE_PASSWORD } from '../standIns/createFakeAuth';
import type { DevelopmentServices } from './createDevelopmentServices';
import { DevelopmentPanel } from './DevelopmentPanel';

const OFFLINE_KEY = 'dev/isOffline';
const DATASET_ID_KEY = 'dev/datasetId';

/** The sample accounts keep their ids, so records from discarded emulator data would sync again. */
async function clearStaleStorage(): Promise<void> {
  const datasetId = process.env.EXPO_PUBLIC_DATASET_ID ?? '';
  if ((await AsyncStorage.getItem(DATASET_ID_KEY)) === datasetId) return;
  // AsyncStorage.clear rejects on iOS while nothing is stored.
  for (const key of await AsyncStorage.getAllKeys()) await AsyncStorage.removeItem(key);
  await AsyncStorage.setItem(DATASET_ID_KEY, datasetId);
}

/** The switch is stored, so that a reload tries an offline launch. */
async function restoreOfflineSwitch({
  storage,
  offlineSwitch,
}: DevelopmentServices): Promise<void> {
  offlineSwitch.set((await storage.getItem(OFFLINE_KEY)) === 'true');
  offlineSwitch.subscribe((isOffline) => void storage.setItem(OFFLINE_KEY, String(isOffline)));
}

/** The unchanged app, with the dev panel above it. */
export function DevelopmentApp({
  services,
}: {
  readonly services: DevelopmentServices;
}): ReactElement {
  const [isRunning, setIsRunning] = useState(false);
  useEffect(() => {
    void clearStaleStorage()
      .then(() => restoreOfflineSwitch(services))
      .then(() => setIsRunning(true));
  }, [services]);

  // The app owns its store, so a test login stops it, signs in through another store and relaunches.
  const signIn = async (email: string): Promise<void> => {
    setIsRunning(false);
    try {
      await signInWithPassword(createAppStore(services), { email, password: SAMPLE_PASSWORD });
    } finally {
      setIsRunning(true);
    }
  };

  return (
    <View style={styles.root}>
      {isRunning && <App services={services} />}
      <DevelopmentPanel services={services} onSignIn={signIn} />
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
