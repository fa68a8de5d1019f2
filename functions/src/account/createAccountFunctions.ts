import { onRequest } from 'firebase-functions/https';

import type { Dependencies } from '../createDependencies';
import {
  defineCallable,
  definePublicCallable,
  type CloudFunctions,
} from '../shared/defineCallable';
import { deleteUserAccount, updateDisplayName } from './accountHandlers';
import { renderSignInPage } from './renderSignInPage';
import { redeemSignInCode, requestSignInCode } from './signInHandlers';

const SIGN_IN_PAGE_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy':
    "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
  'Referrer-Policy': 'no-referrer',
  'X-Robots-Tag': 'noindex',
};

export function createAccountFunctions(dependencies: Dependencies): CloudFunctions {
  return {
    ...definePublicCallable(dependencies, 'requestSignInCode', requestSignInCode),
    ...definePublicCallable(dependencies, 'redeemSignInCode', redeemSignInCode),
    ...defineCallable(dependencies, 'updateDisplayName', updateDisplayName),
    ...defineCallable(dependencies, 'deleteUserAccount', deleteUserAccount, {
      timeoutSeconds: 540,
    }),
    openSignInLink: onRequest((request, response) => {
      response.set(SIGN_IN_PAGE_HEADERS).send(renderSignInPage(request.query, dependencies.t));
    }),
  };
}
