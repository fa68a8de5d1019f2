import { ReauthenticateScreen } from '../../screens/auth/ReauthenticateScreen';
import { SignInCodeScreen } from '../../screens/auth/SignInCodeScreen';
import { AccountScreen } from '../../screens/settings/AccountScreen';
import { AddWorkspaceScreen } from '../../screens/settings/AddWorkspaceScreen';
import { DeleteAccountScreen } from '../../screens/settings/DeleteAccountScreen';
import { InviteMemberScreen } from '../../screens/settings/InviteMemberScreen';
import { MemberScreen } from '../../screens/settings/MemberScreen';
import { MembersScreen } from '../../screens/settings/MembersScreen';
import { WorkspacesScreen } from '../../screens/settings/WorkspacesScreen';
import type { ScreenMap } from '../ScreenMap';

export type SettingsRoutes = {
  Account: undefined;
  AddWorkspace: undefined;
  DeleteAccount: undefined;
  Reauthenticate: undefined;
  Workspaces: undefined;
  Members: undefined;
  Member: { userId: string };
  InviteMember: undefined;
};

/** The screens that a signed-in user reaches with or without a workspace. */
export const accountScreens = {
  Account: AccountScreen,
  AddWorkspace: AddWorkspaceScreen,
  DeleteAccount: DeleteAccountScreen,
  Reauthenticate: ReauthenticateScreen,
  SignInCode: SignInCodeScreen,
};

export const settingsScreens: ScreenMap<SettingsRoutes> = {
  ...accountScreens,
  Workspaces: WorkspacesScreen,
  Members: MembersScreen,
  Member: MemberScreen,
  InviteMember: InviteMemberScreen,
};
