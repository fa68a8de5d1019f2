import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useAppState } from '../hooks/useAppStore';
import { selectMembership } from '../state/account/accountSelectors';
import type { AppState } from '../state/AppState';
import { workspaceScreens, type RootRoutes } from './routes';
import { firstRunScreens, removedScreens, signedOutScreens } from './routes/auth';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootRoutes>();

const SCREENS_BY_STAGE = {
  signedOut: signedOutScreens,
  firstRun: firstRunScreens,
  removed: removedScreens,
  workspace: { Tabs: TabNavigator, ...workspaceScreens },
};

function selectStage(state: AppState): keyof typeof SCREENS_BY_STAGE {
  if (!state.account) return 'signedOut';
  if (!state.openWorkspace) return 'firstRun';
  return selectMembership(state)?.isRevoked ? 'removed' : 'workspace';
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
      <Stack.Group navigationKey={`${stage}/${workspaceId}`}>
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
