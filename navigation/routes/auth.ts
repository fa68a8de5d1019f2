import { FirstRunScreen } from '../../screens/auth/FirstRunScreen';
import { RemovedScreen } from '../../screens/auth/RemovedScreen';
import { SignInCodeScreen } from '../../screens/auth/SignInCodeScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import type { ScreenMap } from '../ScreenMap';
import { accountScreens } from './settings';

export type SignedOutRoutes = {
  SignIn: undefined;
  /** A deep link supplies both parameters, or neither when it is damaged. */
  SignInCode: { email?: string; code?: string } | undefined;
};
export type FirstRunRoutes = { FirstRun: undefined; Removed: undefined };

export const signedOutScreens: ScreenMap<SignedOutRoutes> = {
  SignIn: SignInScreen,
  SignInCode: SignInCodeScreen,
};
export const firstRunScreens = { FirstRun: FirstRunScreen, ...accountScreens };
export const removedScreens = { Removed: RemovedScreen, ...accountScreens };
