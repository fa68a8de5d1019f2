import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useAppState } from '../hooks/useAppStore';
import type { AppState } from '../state/AppState';
import { workspaceScreens, type RootRoutes } from './routes';
import { firstRunScreens, signedOutScreens } from './routes/auth';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootRoutes>();

const SCREENS_BY_STAGE = {
  signedOut: signedOutScreens,
  firstRun: firstRunScreens,
  workspace: { Tabs: TabNavigator, ...workspaceScreens },
};

function selectStage({ account, openWorkspace }: AppState): keyof typeof SCREENS_BY_STAGE {
  if (!account) return 'signedOut';
  return openWorkspace ? 'workspace' : 'firstRun';
}

export function RootNavigator(): ReactElement {
  const stage = useAppState(selectStage);
  const workspaceId = useAppState((state) => state.openWorkspace?.workspaceId);
  const animation = useReducedMotion() ? 'fade' : 'default';
  // A change of navigationKey closes the screens that show the previous workspace's records.
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        freezeOnBlur: true,
        fullScreenGestureEnabled: false,
        animation,
      }}
    >
      <Stack.Group navigationKey={workspaceId ?? stage}>
        {Object.entries(SCREENS_BY_STAGE[stage]).map(([name, component]) => (
          <Stack.Screen
            key={name}
            name={name as keyof RootRoutes}
            component={component as ComponentType}
          />
        ))}
      </Stack.Group>
    </Stack.Navigator>
  );
}
