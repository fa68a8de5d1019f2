import { defineSecret, defineString } from 'firebase-functions/params';
import { GoogleAuth } from 'google-auth-library';

import { createAppStoreVerifier } from './createAppStoreVerifier';
import { createPlayStoreVerifier } from './createPlayStoreVerifier';
import type { StoreVerifiers } from './StoreVerifiers';

const issuerId = defineString('APP_STORE_ISSUER_ID');
const keyId = defineString('APP_STORE_KEY_ID');
const privateKey = defineSecret('APP_STORE_PRIVATE_KEY');

export const STORE_SECRETS = [privateKey];

export function createStoreVerifiers(): StoreVerifiers {
  // Play is called as the functions' own service account, which the Play Console must list.
  const googleAuth = new GoogleAuth({ scopes: 'https://www.googleapis.com/auth/androidpublisher' });
  return {
    // Parameters have values only while a function runs.
    appStore: (token) =>
      createAppStoreVerifier({
        productionUrl: 'https://api.storekit.itunes.apple.com',
        sandboxUrl: 'https://api.storekit-sandbox.itunes.apple.com',
        issuerId: issuerId.value(),
        keyId: keyId.value(),
        privateKey: privateKey.value(),
      })(token),
    playStore: createPlayStoreVerifier({
      baseUrl: 'https://androidpublisher.googleapis.com',
      getAccessToken: async () => (await googleAuth.getAccessToken()) ?? '',
    }),
  };
}
