import {
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, Ref } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { FailureScreen } from '../components/status/FailureScreen';
import { StorageAlert } from '../components/status/StorageAlert';
import { ConfirmProvider } from '../components/ui/ConfirmDialog';
import { ThemeProvider } from '../components/ui/ThemeProvider';
import { ToastOutlet } from '../components/ui/ToastOutlet';
import { AppStoreContext, useAppState, useAppStore } from '../hooks/useAppStore';
import { useThemeColors, useThemeName } from '../hooks/useTheme';
import type { AppStore } from '../state/AppState';
import { launchApp } from '../state/launchApp';
import { LINKING } from './linking';
import { RootNavigator } from './RootNavigator';
import type { RootRoutes } from './routes';

type NavigationProps = { readonly navigationRef?: Ref<NavigationContainerRef<RootRoutes>> };

function useNavigationTheme(): Theme {
  const { accentText, background, surface, textPrimary, divider, primary } = useThemeColors();
  return {
    dark: useThemeName() === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: accentText,
      background,
      card: surface,
      text: textPrimary,
      border: divider,
      notification: primary,
    },
  };
}

function AppContent({ navigationRef }: NavigationProps): ReactElement | null {
  const store = useAppStore();
  const theme = useNavigationTheme();
  const launchStatus = useAppState((state) => state.launchStatus);
  if (launchStatus === 'loading') return null;
  if (launchStatus === 'updateRequired') return <FailureScreen reason="updateRequired" />;
  if (launchStatus === 'failed')
    return <FailureScreen reason="launchFailed" onRetry={() => launchApp(store)} />;
  return (
    <NavigationContainer ref={navigationRef} theme={theme} linking={LINKING}>
      <ConfirmProvider>
        <RootNavigator />
      </ConfirmProvider>
      <StorageAlert />
      <ToastOutlet />
    </NavigationContainer>
  );
}

/** Renders the app for `store`. The caller launches the store and loads the fonts. */
export function AppRoot({
  store,
  navigationRef,
}: NavigationProps & { readonly store: AppStore }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <AppStoreContext value={store}>
            <I18nextProvider i18n={store.i18n}>
              <ThemeProvider>
                <StatusBar style="auto" />
                <ErrorBoundary
                  fallbackRender={({ resetErrorBoundary }) => (
                    <FailureScreen reason="crash" onRetry={() => resetErrorBoundary()} />
                  )}
                >
                  <AppContent navigationRef={navigationRef} />
                </ErrorBoundary>
              </ThemeProvider>
            </I18nextProvider>
          </AppStoreContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
