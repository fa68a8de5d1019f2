import {
  BottomTabBar,
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ConnectivityBanner } from '../components/status/ConnectivityBanner';
import { SyncBanner } from '../components/status/SyncBanner';
import { Icon } from '../components/ui/Icon';
import { MIN_TOUCH_SIZE, TYPOGRAPHY } from '../constants/theme';
import { isStaff } from '../domain/permissions/permissions';
import { useAppState } from '../hooks/useAppStore';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { useThemeColors } from '../hooks/useTheme';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { ScheduleScreen } from '../screens/schedule/ScheduleScreen';
import { SessionsScreen } from '../screens/sessions/SessionsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TeamsScreen } from '../screens/teams/TeamsScreen';
import { selectActor } from '../state/account/accountSelectors';
import type { TabRoutes } from './routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

const TAB_ICONS = {
  Library: 'albums',
  Sessions: 'clipboard',
  Teams: 'people',
  Schedule: 'calendar',
  Settings: 'settings',
} as const;
const TAB_BAR_HEIGHT = 58;

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return (
    <>
      <ConnectivityBanner />
      <SyncBanner />
      <BottomTabBar {...props} />
    </>
  );
}

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const isShortWindow = useIsShortWindow();
  const insets = useSafeAreaInsets();
  const hasStaffTabs = useAppState((state) => isStaff(selectActor(state)));
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={({ route: { name } }) => ({
        headerShown: false,
        freezeOnBlur: true,
        title: t(`common.tabs.${name}`),
        tabBarButtonTestID: `tab-${name}`,
        tabBarActiveTintColor: colors.accentText,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: isShortWindow ? 'beside-icon' : 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { ...TYPOGRAPHY.caption, fontWeight: 'normal' },
        tabBarStyle: {
          height: (isShortWindow ? MIN_TOUCH_SIZE : TAB_BAR_HEIGHT) + insets.bottom,
          paddingTop: 2,
        },
        tabBarIcon: ({ focused }) => (
          <Icon
            name={focused ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
            size={24}
            color={focused ? 'accentText' : 'textSecondary'}
          />
        ),
      })}
    >
      {hasStaffTabs && (
        <>
          <Tabs.Screen name="Library" component={LibraryScreen} />
          <Tabs.Screen name="Sessions" component={SessionsScreen} />
          <Tabs.Screen name="Teams" component={TeamsScreen} />
        </>
      )}
      <Tabs.Screen name="Schedule" component={ScheduleScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
