import type { ScreenMap } from '../ScreenMap';

export type SettingsRoutes = { Members: undefined; Reauthenticate: undefined };

export const settingsScreens: Partial<ScreenMap<SettingsRoutes>> = {};
