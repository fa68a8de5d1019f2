import type { NavigatorScreenParams } from '@react-navigation/native';

import type { FirstRunRoutes, SignedOutRoutes } from './auth';
import { editorScreens, type EditorRoutes } from './editor';
import { libraryScreens, type LibraryRoutes } from './library';
import { matchScreens, type MatchRoutes } from './match';
import { scheduleScreens, type ScheduleRoutes } from './schedule';
import { scorebookScreens, type ScorebookRoutes } from './scorebook';
import { sessionsScreens, type SessionsRoutes } from './sessions';
import { settingsScreens, type SettingsRoutes } from './settings';
import { sharingScreens, type SharingRoutes } from './sharing';
import { subscriptionScreens, type SubscriptionRoutes } from './subscription';
import { syncScreens, type SyncRoutes } from './sync';
import { teamsScreens, type TeamsRoutes } from './teams';

export type TabRoutes = Record<
  'Library' | 'Sessions' | 'Teams' | 'Schedule' | 'Settings',
  undefined
>;

export type RootRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & SignedOutRoutes &
  FirstRunRoutes &
  EditorRoutes &
  LibraryRoutes &
  MatchRoutes &
  ScheduleRoutes &
  ScorebookRoutes &
  SessionsRoutes &
  SettingsRoutes &
  SharingRoutes &
  SubscriptionRoutes &
  SyncRoutes &
  TeamsRoutes;

/** The screens that open above the tabs. */
export const workspaceScreens = {
  ...editorScreens,
  ...libraryScreens,
  ...matchScreens,
  ...scheduleScreens,
  ...scorebookScreens,
  ...sessionsScreens,
  ...settingsScreens,
  ...sharingScreens,
  ...subscriptionScreens,
  ...syncScreens,
  ...teamsScreens,
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging requires an interface.
    interface RootParamList extends RootRoutes {}
  }

  /** The props of the screen at route `Name`. Global, because screens do not import navigation/. */
  type ScreenProps<Name extends keyof RootRoutes> = {
    readonly route: { readonly params: RootRoutes[Name] };
  };
}
