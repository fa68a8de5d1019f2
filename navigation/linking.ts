import type { LinkingOptions } from '@react-navigation/native';

import { APP_URL_PREFIX, SIGN_IN_PATH } from '../constants/account';
import type { RootRoutes } from './routes';

export const LINKING: LinkingOptions<RootRoutes> = {
  prefixes: [APP_URL_PREFIX],
  config: { screens: { SignInCode: SIGN_IN_PATH } },
};
