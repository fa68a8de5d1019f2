import type { ScreenMap } from '../ScreenMap';

export type SignedOutRoutes = { SignIn: undefined };
export type FirstRunRoutes = { FirstRun: undefined };

export const signedOutScreens: Partial<ScreenMap<SignedOutRoutes>> = {};
export const firstRunScreens: Partial<ScreenMap<FirstRunRoutes>> = {};
