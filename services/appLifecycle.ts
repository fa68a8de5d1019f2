import { AppState } from 'react-native';

export type AppLifecycle = {
  /** Calls `listener` when the app enters or leaves the foreground. Returns the unsubscriber. */
  subscribe(listener: (isForeground: boolean) => void): () => void;
};

export const appLifecycle: AppLifecycle = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
