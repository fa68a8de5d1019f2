import type { LinkingOptions } from '@react-navigation/native';

import type { RootRoutes } from './routes';

export const LINKING: LinkingOptions<RootRoutes> | undefined = undefined;
